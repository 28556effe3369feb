import { type Trade, type TradeLog, hasPlan, hasStop } from '@journal/core';
import type { ComponentType } from 'react';
import { Corrections } from './cards/corrections-card';
import { ExecutionsCard, IncomeCard } from './cards/executions-card';
import { NotesCard, ReviewCard } from './cards/note-cards';
import { PlanCard } from './cards/plan-card';
import { StopMovesCard } from './cards/stop-moves-card';
import { LevelsCard } from './cards/levels-card';
import { OutcomeCard } from './cards/outcome-card';
import { type Desk, useTradeActions } from './use-trade-actions';

/** Sections of other features, which the route puts on the screen. */
export interface TradeSlots {
  ChartSection?: ComponentType<{ trade: Trade }>;
  PublicToggle?: ComponentType<{ trade: Trade }>;
}

export interface ShownTrade {
  trade: Trade;
  log: TradeLog;
}

/** What lies below the fold. */
export function LowerCards({
  shown: { trade, log },
  desk,
  ChartSection,
  PublicToggle,
}: TradeSlots & { shown: ShownTrade; desk: Desk }) {
  const actions = useTradeActions(trade, desk);
  const { form } = desk;
  const isOpen = trade.state === 'planned' || trade.state === 'active';
  return (
    <>
      {!isOpen && <ReviewCard trade={trade} form={form} />}
      {trade.state === 'closed' && hasPlan(trade) && <OutcomeCard trade={trade} />}
      {!isOpen && <LevelsCard {...{ trade, log, form, actions }} />}
      {ChartSection && <ChartSection trade={trade} />}
      <ExecutionsCard trade={trade} actions={actions} />
      <IncomeCard trade={trade} actions={actions} />
      {hasStop(trade) && <StopMovesCard trade={trade} />}
      <NotesCard trade={trade} form={form} />
      {isOpen && <ReviewCard trade={trade} form={form} />}
      {hasStop(trade) && (
        <PlanCard trade={trade} onChangeStop={() => actions.openSheet({ kind: 'giveStop' })} />
      )}
      <Corrections trade={trade} log={log} />
      {PublicToggle && hasPlan(trade) && <PublicToggle trade={trade} />}
    </>
  );
}
