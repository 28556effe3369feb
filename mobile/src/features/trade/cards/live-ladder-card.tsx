import { type RiskedTrade, type Target, type TradeLog, breakevenStop, hasPlan } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useStore } from '@tanstack/react-form';
import { View, useWindowDimensions } from 'react-native';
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
import { type TargetLayout, targetLayout } from './target-layout';
import { rungKeyOf, tradeRungs } from './trade-rungs';

interface OpenTargetProps {
  target: Target;
  rung: Rung;
  details: string[];
  isNext: boolean;
  layout: TargetLayout;
  actions: TradeActions;
}

function OpenTarget({ target, rung, details, isNext, layout, actions }: OpenTargetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const detailLines = (layout.details === 'stacked' ? details : [joinPhrases(details)]).map((line) => (
    <OneLineText key={line} variant="caption" tone="muted">
      {line}
    </OneLineText>
  ));
  return (
    <View testID={rung.testID} className="py-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Touchable
          testID={`other-fill-${target.order}`}
          accessibilityHint={t`Records this target at another price, fee or time`}
          onPress={() => actions.openSheet({ kind: 'hit', target })}
          className="min-h-11 min-w-0 shrink grow-[100] justify-center"
          style={{ flexBasis: layout.nameWidth }}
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
          {layout.details !== 'beneath' && detailLines}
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
      {layout.details === 'beneath' && detailLines}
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
  const textWidth = useTextWidth();
  const { width } = useWindowDimensions();
  const { trade, log, form, actions } = props;
  const isEditingTargets = useStore(form.store, ({ values }) => values.targets !== undefined);
  if (isEditingTargets) return <TargetsForm {...{ trade, log, form }} />;

  const levels = tradeRungs(trade, format);
  const open = trade.targets.flatMap((target) => {
    const rung = levels.find(({ key }) => key === rungKeyOf(target))!;
    const details = [wordUnits(target.quantity, trade.assetClass, format), rung.figure ?? []].flat();
    return target.hitAt === null ? [{ target, rung, details }] : [];
  });
  const layout = targetLayout(open, width, textWidth);

  const rungs = levels.map((rung) => {
    if (rung.kind === 'stop') return { ...rung, content: <StopRung {...props} /> };
    const shown = open.find((each) => each.rung === rung);
    return shown
      ? {
          ...rung,
          content: <OpenTarget {...shown} isNext={shown === open[0]} layout={layout} actions={actions} />,
        }
      : rung;
  });
  return (
    <Card
      label={t`Levels`}
      className="gap-2.5 pb-3"
      action={hasPlan(trade) && <CardAction label={t`Edit targets`} onPress={actions.editTargets} />}
    >
      <Ladder compact direction={trade.direction} rungs={rungs} />
    </Card>
  );
}
