import { type RiskedTrade, type Target, type TradeLog, breakevenStop, hasPlan } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { View } from 'react-native';
import { Button, Card, OneLineText, Text, Touchable, useTextWidth } from '@/components';
import { Ladder } from '@/domain/ladder/ladder';
import { wordUnits } from '@/domain/ladder/level-words';
import type { Rung } from '@/domain/ladder/rung';
import { joinPhrases } from '@/domain/trade/phrases';
import { useFormat } from '@/i18n/use-format';
import type { EditForm } from '../edits/edit-form';
import { StopField } from '../edits/stop-field';
import { TargetsForm } from '../edits/targets-form';
import type { TradeActions } from '../use-trade-actions';
import { CardAction } from './card-action';
import { rungKeyOf, tradeRungs } from './trade-rungs';

const DIGIT_WIDTH = 9;
const NAME_WIDTH = 64;

interface OpenTargetProps {
  trade: RiskedTrade;
  target: Target;
  rung: Rung;
  isNext: boolean;
  /** Characters in the ladder's longest price, so that every target's button wraps at the same width. */
  priceLength: number;
  actions: TradeActions;
}

function OpenTarget({ trade, target, rung, isNext, priceLength, actions }: OpenTargetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const flexBasis = useTextWidth()(NAME_WIDTH + priceLength * DIGIT_WIDTH);
  const place = target.order + 1;
  const details = joinPhrases([wordUnits(target.quantity, trade.assetClass, format), rung.figure]);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 py-1">
      <Touchable
        testID={rung.testID}
        aria-label={t`Other fill for target ${place}`}
        accessibilityHint={`${rung.price}, ${details}`}
        onPress={() => actions.openSheet({ kind: 'hit', target })}
        className="min-h-11 min-w-0 shrink grow-[100] justify-center"
        style={{ flexBasis }}
      >
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="caption" tone="muted" className="font-medium">
            {rung.title}
          </Text>
          <OneLineText variant="strong" tone="accent">
            {rung.price}
          </OneLineText>
          <Text variant="caption" tone="muted" tabular>
            {format.signedR(rung.r)}
          </Text>
        </View>
        <Text variant="caption" tone="muted" tabular>
          {details}
        </Text>
      </Touchable>
      <Button
        size="small"
        variant={isNext ? 'primary' : 'plain'}
        className="max-w-full grow px-3"
        label={t`Mark hit`}
        testID={`mark-hit-${target.order}`}
        onPress={() => actions.markHit(target)}
      />
    </View>
  );
}

interface LiveLadderProps {
  trade: RiskedTrade;
  log: TradeLog;
  form: EditForm;
  actions: TradeActions;
}

function StopRung({ trade, log, form, actions }: LiveLadderProps) {
  const { t } = useLingui();
  const breakeven = breakevenStop(trade);
  return (
    <View testID="rung-stop" className="py-1">
      <StopField
        {...{ trade, log, form }}
        beside={
          <Button
            size="small"
            variant="secondary"
            className="max-w-full grow px-3"
            label={t`Stopped out`}
            onPress={() => actions.openSheet({ kind: 'stoppedOut' })}
          />
        }
        besideHint={
          breakeven !== null && (
            <Button
              size="small"
              variant="plain"
              className="-mb-2.5 -mt-1 px-1"
              label={t`Breakeven`}
              accessibilityLabel={t`Move stop to breakeven`}
              onPress={() => actions.moveStop(breakeven)}
            />
          )
        }
      />
    </View>
  );
}

/** An active trade's levels, each with its own action. Its open targets give way to their form while edited. */
export function LiveLadderCard(props: LiveLadderProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { trade, log, form, actions } = props;
  const isEditingTargets = useStore(form.store, ({ values }) => values.targets !== undefined);
  if (isEditingTargets) return <TargetsForm {...{ trade, log, form }} />;

  const levels = tradeRungs(trade, format);
  const open = trade.targets.filter(({ hitAt }) => hitAt === null);
  const priceLength = Math.max(...levels.map(({ price = '' }) => price.length));
  const rungs = levels.map((rung) => {
    if (rung.kind === 'stop') return { ...rung, content: <StopRung {...props} /> };
    const target = open.find((each) => rungKeyOf(each) === rung.key);
    if (!target) return rung;
    const isNext = target === open[0];
    return { ...rung, content: <OpenTarget {...{ trade, target, rung, isNext, priceLength, actions }} /> };
  });
  return (
    <Card
      label={t`Levels`}
      className="gap-2 pb-3"
      action={hasPlan(trade) && <CardAction label={t`Edit targets`} onPress={actions.editTargets} />}
    >
      <Ladder compact direction={trade.direction} rungs={rungs} />
    </Card>
  );
}
