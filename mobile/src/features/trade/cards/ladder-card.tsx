import { type Trade, breakevenStop } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button, type ButtonProps, Card } from '@/components';
import { Ladder } from '@/domain/ladder/ladder';
import type { Rung } from '@/domain/ladder/rung';
import { useFormat } from '@/i18n/use-format';
import type { TradeActions } from '../use-trade-actions';
import { tradeRungs } from './trade-rungs';

interface LadderCardProps {
  trade: Trade;
  actions: TradeActions;
  onEditTargets: () => void;
}

/** The live ladder, with each level's actions on its rung. */
export function LadderCard({ trade, actions, onEditTargets }: LadderCardProps) {
  const { t } = useLingui();
  const format = useFormat();

  function buttonsOn({ key }: Rung): ButtonProps[] {
    if (trade.state === 'planned' && key === 'entry') {
      return [{ label: t`Filled at another price`, onPress: () => actions.openSheet({ kind: 'activate' }) }];
    }
    if (trade.state !== 'active') return [];
    if (key === 'stop') {
      const stoppedOut = { label: t`Stopped out`, onPress: () => actions.openSheet({ kind: 'stoppedOut' }) };
      const stop = breakevenStop(trade);
      if (stop === null) return [stoppedOut];
      return [
        {
          label: t`Breakeven`,
          accessibilityLabel: t`Move stop to breakeven`,
          variant: 'tinted',
          onPress: () => actions.moveStop(stop),
        },
        stoppedOut,
      ];
    }
    const target = trade.targets.find(({ id }) => key === `target:${id}`);
    if (!target || target.hitAt) return [];
    const place = target.order + 1;
    return [
      {
        label: t`Mark hit`,
        variant: 'tinted',
        testID: `mark-hit-${target.order}`,
        onPress: () => actions.markHit(target),
      },
      {
        label: t`Other fill`,
        accessibilityLabel: t`Other fill for target ${place}`,
        onPress: () => actions.openSheet({ kind: 'hit', target }),
      },
    ];
  }

  const rungs = tradeRungs(trade, format).map((rung) => {
    const buttons = buttonsOn(rung);
    const row = (
      <View className="flex-row flex-wrap gap-2 pb-2">
        {buttons.map((button) => (
          <Button
            key={button.label}
            size="small"
            variant="secondary"
            className="max-w-full px-3"
            {...button}
          />
        ))}
      </View>
    );
    return buttons.length > 0 ? { ...rung, actions: row } : rung;
  });

  return (
    <Card
      label={t`Levels`}
      action={
        trade.state === 'active' && (
          <Button
            size="small"
            variant="plain"
            className="-my-3.5 -mr-3 px-3"
            label={t`Edit targets`}
            onPress={onEditTargets}
          />
        )
      }
    >
      <Ladder direction={trade.direction} rungs={rungs} />
    </Card>
  );
}
