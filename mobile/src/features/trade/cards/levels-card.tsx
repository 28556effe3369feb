import { type Trade, type TradeLog, hasStop } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Card } from '@/components';
import { Ladder } from '@/domain/ladder/ladder';
import { useFormat } from '@/i18n/use-format';
import type { EditForm } from '../edits/edit-form';
import type { TradeActions } from '../use-trade-actions';
import { CardAction } from './card-action';
import { LiveLadderCard } from './live-ladder-card';
import { NoStopCard } from './no-stop-card';
import { tradeRungs } from './trade-rungs';

interface LevelsCardProps {
  trade: Trade;
  log: TradeLog;
  form: EditForm;
  actions: TradeActions;
}

export function LevelsCard({ trade, log, form, actions }: LevelsCardProps) {
  const { t } = useLingui();
  const format = useFormat();
  if (!hasStop(trade))
    return <NoStopCard trade={trade} onGiveStop={() => actions.openSheet({ kind: 'giveStop' })} />;
  if (trade.state === 'active') return <LiveLadderCard {...{ trade, log, form, actions }} />;
  const otherFill = trade.state === 'planned' && (
    <CardAction label={t`Filled at another price`} onPress={() => actions.openSheet({ kind: 'activate' })} />
  );
  return (
    <Card label={t`Levels`} action={otherFill}>
      <Ladder direction={trade.direction} rungs={tradeRungs(trade, format)} />
    </Card>
  );
}
