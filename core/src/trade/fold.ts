import { type Price, compareDecimals } from '../amounts';
import { type Direction, harmlessTicker, isBeyond } from '../plan';
import { annotationsOf } from './annotations';
import { basisOf } from './basis';
import { type TradeLog, compareText } from './envelope';
import { executionCostOf } from './execution-cost';
import { EARLIEST_TIME } from './fill-times';
import { type CountedFill, type CountedFills, countFills, lastExitOf } from './fill-slots';
import { type PlanInForce, planInForce, stopMovesOf } from './plan-in-force';
import { positionOf } from './position';
import { type Records, readRecords } from './read-records';
import { isSized } from './records';
import { replacedIn } from './replaced';
import { slotsOf } from './slots';
import { splitSlotsOf } from './split-slots';
import type { Restating } from './splits';
import { targetsOf } from './targets';
import type { Execution, MergeFlag, StopMove, Trade, TradeState } from './trade';
import { isPublicIn } from './visibility';

function executionOf(tradeId: string, { id, fill, quantity }: CountedFill, restating: Restating): Execution {
  const { kind, price, fee, rate = '1', ref = null, at } = fill;
  return {
    id,
    tradeId,
    kind,
    price: restating.price(price, at),
    quantity: restating.quantity(quantity, at),
    recordedQuantity: restating.quantity(fill.quantity, at),
    traded: { price, quantity },
    fee,
    rate,
    targetId: fill.target?.id ?? null,
    ref,
    at,
  };
}

/** Income by time, each under the id of its slot's first record. */
function incomeOf({ income }: Records): Trade['income'] {
  return slotsOf(income)
    .filter(({ winner }) => !winner.removed)
    .sort(({ winner: a }, { winner: b }) => compareText(a.at, b.at) || compareText(a.slot, b.slot))
    .map(({ records, winner: { amount, at, label = null, ref = null } }) => ({
      id: records[0]!.id,
      amount,
      at,
      label,
      ref,
    }));
}

function splitsOf({ split }: Records): Trade['splits'] {
  if (split.length === 0) return [];
  return splitSlotsOf(split).counted.map(({ records, winner: { newUnits, oldUnits, at } }) => ({
    id: records[0]!.id,
    newUnits,
    oldUnits,
    at,
  }));
}

function flagsOf({ fills, closing }: CountedFills): MergeFlag[] {
  const differences = fills.map(({ fill, quantity }) => compareDecimals(quantity, fill.quantity));
  const flags: MergeFlag[] = [];
  if (differences.some((difference) => difference < 0)) flags.push('exitsClamped');
  if (differences.some((difference) => difference > 0)) flags.push('closeTookRest');
  if (closing && closing.fill.note === undefined) flags.push('noteMissing');
  if (fills.some(({ fill }) => fill.at < EARLIEST_TIME)) flags.push('oddDate');
  return flags;
}

function closedAtOf({ fills, closing }: CountedFills): string | null {
  if (!closing) return null;
  const exitAt = (lastExitOf(fills) ?? closing).fill.at;
  const entryAt = fills[0]!.fill.at;
  // The entry that counts may be another device's, timed after this one's exit.
  return exitAt > entryAt ? exitAt : entryAt;
}

function isPastStop(
  direction: Direction,
  stop: Price | null,
  executions: Execution[],
  moves: StopMove[],
): boolean {
  const last = executions[executions.length - 1]!;
  return stop !== null && isBeyond(direction, stop, last.price) && !moves.some(({ at }) => at > last.at);
}

function stateOf({ fills, closing }: CountedFills, { newest }: PlanInForce): TradeState {
  if (fills.length > 0) return closing ? 'closed' : 'active';
  return newest.cancelledAt || !isSized(newest) ? 'cancelled' : 'planned';
}

function unroundedLevelsOf(
  { fixed, targets, adjustments }: PlanInForce,
  { fills, restating }: CountedFills,
): Trade['unroundedLevels'] {
  if (!restating.isNeeded) return {};
  const stops = [fixed.initialStop, ...adjustments.map(({ stop }) => stop)].filter(
    (stop) => stop !== undefined,
  );
  const ladders = [...(fixed.targets ?? []), ...targets].map(({ price }) => price);
  return restating.unrounded([fixed.entry ?? fills[0]!.fill.price, ...stops, ...ladders]);
}

/** When something was last entered beside the plan. Anything newer than a deletion brings the trade back. */
function lastEntryIn({ fill, income, split, annotation }: Records): string {
  return [fill, income, split, annotation].reduce((latest, some) => {
    const updatedAt = some[some.length - 1]?.updatedAt ?? '';
    return updatedAt > latest ? updatedAt : latest;
  }, '');
}

/** A trade, and the steps to it, which commands build their records from. */
export interface Folded {
  records: Records;
  counted: CountedFills;
  plan: PlanInForce;
  trade: Trade;
}

export function foldRecords(log: TradeLog, records: Records): Folded {
  const counted = countFills(records);
  const { fills, closing, restating } = counted;
  const plan = planInForce(records, counted);
  const { newest, fixed } = plan;
  const { direction, currency } = fixed;
  const state = stateOf(counted, plan);
  const basis = basisOf(plan, counted);

  const rate = fixed.rate ?? fills[0]?.fill.rate ?? '1';
  const latestRate = fills[fills.length - 1]?.fill.rate ?? rate;
  const income = incomeOf(records);
  const stop = basis.stop && plan.stop!;
  const position = positionOf(
    { direction, stop, riskAmount: basis.riskAmount, latestRate, income: income.map(({ amount }) => amount) },
    counted,
  );

  const lastEntry = lastEntryIn(records);
  // Without its fills, nothing is left of a trade that had no plan.
  const deleted =
    (newest.deleted && lastEntry <= newest.updatedAt) || (fills.length === 0 && !isSized(newest));
  const closedAt = closedAtOf(counted);
  const executions = fills.map((fill) => executionOf(log.id, fill, restating));
  const stopMoves = stopMovesOf(plan, counted, closedAt);
  const { setup, tags, review, cancelReason } = annotationsOf(records.annotation);

  const fields = {
    id: log.id,
    ticker: harmlessTicker(fixed.ticker),
    assetClass: fixed.assetClass,
    coinId: newest.coinId,
    direction,
    state,
    currency,
    priceCurrency: fixed.priceCurrency ?? currency,
    namesPriceCurrency: records.plan[0]!.changed !== undefined || fixed.priceCurrency !== undefined,
    rate,
    latestRate,
    sizedBy: fixed.sizedBy ?? 'risk',
    fractionalShares: fixed.fractionalShares ?? false,
    thesis: plan.thesis,
    closeNote: closing?.fill.note ?? null,
    setup,
    tags,
    review,
    cancelReason,
    isPublic: records.published.length > 0 && !deleted && isPublicIn(log),
    clonedFromId: newest.clonedFromId,
    createdAt: newest.createdAt,
    activatedAt: fills[0]?.fill.at ?? null,
    closedAt,
    cancelledAt: state === 'cancelled' ? (newest.cancelledAt ?? newest.createdAt) : null,
    correctedAt: records.fill.filter(({ corrects }) => corrects).pop()?.updatedAt ?? null,
    updatedAt: lastEntry > newest.updatedAt ? lastEntry : newest.updatedAt,
    deleted,
    targets: stop
      ? targetsOf(log.id, plan, counted, plan.terms ? position.openQuantity : fixed.quantity!)
      : [],
    plannedTargets: (fixed.targets ?? []).map(({ id, price, weightPct }) => ({
      id,
      price: restating.price(price),
      weightPct,
    })),
    executions,
    income,
    splits: splitsOf(records),
    unroundedLevels: unroundedLevelsOf(plan, counted),
    stopMoves,
    isPastStop: state === 'active' && isPastStop(direction, basis.stop, executions, stopMoves),
    executionCost: closing && isSized(fixed) ? executionCostOf(fixed, counted) : null,
    flags: flagsOf(counted),
    replaced: replacedIn(records, counted, plan),
  };
  return { records, counted, plan, trade: Object.assign(fields, basis, position) };
}

/**
 * Derives the spec's Trade, Targets and Executions. The order of the records makes no difference.
 * Throws unless the log `isReadable`.
 */
export function foldTrade(log: TradeLog): Trade {
  const records = readRecords(log);
  if (!records) throw new Error('This trade needs a later version');
  return foldRecords(log, records).trade;
}

/** What a closed trade held before each correction, the latest first. */
export function correctionsOf(log: TradeLog): { at: string; before: Trade }[] {
  const corrections = readRecords(log)?.fill.filter(({ corrects }) => corrects) ?? [];
  return [...new Set(corrections.map(({ updatedAt }) => updatedAt))].reverse().flatMap((at) => {
    const earlier = { id: log.id, records: log.records.filter(({ updatedAt }) => updatedAt < at) };
    return readRecords(earlier) ? [{ at, before: foldTrade(earlier) }] : [];
  });
}
