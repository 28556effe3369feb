import { exact } from '../amounts';
import { nearestFirst, plannedRR, splitAcrossTargets } from '../plan';
import { type CountedFill, type CountedFills, countFills, lastExitOf } from './fill-slots';
import { positionOf } from './position';
import { type PlanVersion, type PlannedTarget, type Terms, type TradeLog, recordsOf } from './records';
import type { Execution, MergeFlag, StopMove, Target, Trade, TradeState } from './trade';
import { isPublicIn } from './visibility';

/** The plan whose stop and targets apply. A stale edit that made it another trade has none to offer. */
function levelsUnder(terms: Terms, plans: readonly PlanVersion[]): PlanVersion | undefined {
  return plans.filter((plan) => plan.direction === terms.direction && plan.ticker === terms.ticker).pop();
}

function stopMovesTo(
  levels: PlanVersion | undefined,
  terms: Terms,
  plans: readonly PlanVersion[],
): StopMove[] {
  const unvisited = new Map(plans.map((plan) => [plan.id, plan]));
  const edits: PlanVersion[] = [];
  for (let plan = levels; plan; plan = unvisited.get(plan.basedOn[0] ?? '')) {
    if (plan.updatedAt <= terms.fixedAt) break;
    unvisited.delete(plan.id);
    if (plan.direction === terms.direction) edits.unshift(plan);
  }
  return edits
    .map((plan, index) => ({
      at: plan.updatedAt,
      from: edits[index - 1]?.stop ?? terms.initialStop,
      to: plan.stop,
    }))
    .filter((move) => move.from !== move.to);
}

function targetsOf(
  trade: Pick<Trade, 'id' | 'direction' | 'assetClass'>,
  planned: readonly PlannedTarget[],
  fills: readonly CountedFill[],
  unitsToSplit: string,
): Target[] {
  const ladder = new Map(
    planned.map((target) => [target.id, { ...target, hitAt: null as string | null, quantity: '0' }]),
  );
  for (const { fill, quantity } of fills) {
    if (fill.target) ladder.set(fill.target.id, { ...fill.target, hitAt: fill.at, quantity });
  }
  const targets = nearestFirst(trade.direction, [...ladder.values()]).map((target, order) => ({
    ...target,
    tradeId: trade.id,
    order,
  }));
  if (unitsToSplit !== '0') {
    const open = targets.filter((target) => target.hitAt === null);
    const weights = open.map((target) => target.weightPct);
    splitAcrossTargets(unitsToSplit, weights, trade.assetClass).forEach((slice, index) => {
      open[index]!.quantity = slice;
    });
  }
  return targets;
}

function executionOf(tradeId: string, { first, fill, quantity }: CountedFill): Execution {
  const { kind, price, fee, at } = fill;
  const targetId = fill.target?.id ?? null;
  return { id: first.id, tradeId, kind, price, quantity, recordedQuantity: fill.quantity, fee, targetId, at };
}

function flagsOf({ fills, closing }: CountedFills): MergeFlag[] {
  const adjusted = fills.filter(({ fill, quantity }) => quantity !== fill.quantity);
  const flags: MergeFlag[] = [];
  if (adjusted.some(({ fill, quantity }) => exact(quantity).lt(fill.quantity))) flags.push('exitsClamped');
  if (adjusted.some(({ fill, quantity }) => exact(quantity).gt(fill.quantity))) flags.push('closeTookRest');
  if (closing && closing.fill.note === undefined) flags.push('noteMissing');
  return flags;
}

function closedAtOf({ fills, closing }: CountedFills): string | null {
  if (!closing) return null;
  const exitAt = (lastExitOf(fills) ?? closing).fill.at;
  const entryAt = fills[0]!.fill.at;
  // The entry that counts may be another device's, timed after this one's exit.
  return exitAt > entryAt ? exitAt : entryAt;
}

function stateOf({ fills, closing }: CountedFills, plan: PlanVersion): TradeState {
  if (fills.length > 0) return closing ? 'closed' : 'active';
  return plan.cancelledAt ? 'cancelled' : 'planned';
}

/** Derives the spec's Trade, Targets and Executions. The order of the records makes no difference. */
export function foldTrade(log: TradeLog): Trade {
  const plans = recordsOf(log, 'plan');
  const plan = plans[plans.length - 1]!;
  const counted = countFills(log);
  const { fills, closing } = counted;
  const state = stateOf(counted, plan);

  const entry = fills[0]?.fill;
  const terms = entry?.terms;
  const fixed = terms ?? plan;
  const levels = terms ? levelsUnder(terms, plans) : plan;
  // A stop that was moved during an activation that was then undone no longer counts.
  const stop =
    terms && levels && levels.updatedAt > terms.fixedAt ? levels.stop : (levels ?? fixed).initialStop;

  const identity = { id: log.id, direction: fixed.direction, assetClass: fixed.assetClass };
  const executions = fills.map((fill) => executionOf(log.id, fill));
  const position = positionOf({ direction: fixed.direction, stop, riskAmount: fixed.riskAmount }, executions);
  const lastFillEdit = recordsOf(log, 'fill').pop()?.updatedAt ?? '';
  const deleted = plan.deleted && lastFillEdit <= plan.updatedAt;

  return {
    ...identity,
    ticker: fixed.ticker,
    coinId: plan.coinId,
    state,
    currency: fixed.currency,
    accountSize: fixed.accountSize,
    entry: fixed.entry,
    stop,
    initialStop: fixed.initialStop,
    riskPct: fixed.riskPct,
    riskAmount: fixed.riskAmount,
    quantity: fixed.quantity,
    plannedRR: plannedRR({ entry: fixed.entry, stop: fixed.initialStop, targets: fixed.targets }),
    thesis: plan.thesis,
    closeNote: closing?.fill.note ?? null,
    isPublic: !deleted && isPublicIn(log),
    clonedFromId: plan.clonedFromId,
    createdAt: plan.createdAt,
    activatedAt: entry?.at ?? null,
    closedAt: closedAtOf(counted),
    cancelledAt: state === 'cancelled' ? plan.cancelledAt : null,
    updatedAt: lastFillEdit > plan.updatedAt ? lastFillEdit : plan.updatedAt,
    deleted,
    targets: targetsOf(
      identity,
      (levels ?? fixed).targets,
      fills,
      terms ? position.openQuantity : fixed.quantity,
    ),
    plannedTargets: fixed.targets,
    executions,
    stopMoves: terms ? stopMovesTo(levels, terms, plans) : [],
    flags: flagsOf(counted),
    ...position,
  };
}
