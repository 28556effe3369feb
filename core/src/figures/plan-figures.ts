import type { Decimal } from '../amounts';
import { MAX_TARGETS } from '../plan';
import { type ClosedResult, type Measured, type Slips, hadTarget, hitTarget, wasPlanned } from './result';
import { ratio, withoutDust } from './totals';
import { fromUnits } from './units';

export interface TargetHits {
  /** The trades that had a target in this place, and those that hit it. */
  had: number;
  hit: number;
  rate: number | null;
}

export const EXECUTION_PARTS = ['entry', 'targets', 'pastStop', 'fees'] as const;
export type ExecutionPart = (typeof EXECUTION_PARTS)[number];

/** Each but `fees` is signed, so that a cost is negative. */
export interface Costs<Amount> {
  /** Of every trade, as a positive amount. */
  fees: Amount | null;
  /** What planned trades lost or gained against their own levels. */
  executionCost: Record<ExecutionPart, Amount | null>;
  executionTotal: Amount | null;
  /** What was lost beyond the risk amount, before fees. */
  lossesPastRiskCost: Amount | null;
  /** What exits past the first stop cost, on the trades whose stop was widened. */
  stopsWidenedCost: Amount | null;
}

export interface PlanFigures extends Costs<Decimal> {
  /** The trades that were planned here, which execution cost, stops widened and return on account cover. */
  plannedCount: number;
  /** A fraction: 0.05 is 5%. */
  returnOnAccount: number | null;
  /** The trades with a planned R:R, which an import can also give, and its sum. */
  plannedRRCount: number;
  plannedTotal: number;
  avgPlannedRR: number | null;
  /** The winners among those, with the R that they planned and realized. */
  plannedWinners: { count: number; planned: number; realized: number };
  planCapture: number | null;
  /** Nearest first. */
  targetHits: TargetHits[];
  lossesPastRisk: number;
  stopsWidened: number;
  inR: Costs<number>;
}

function targetHitsOf(ladderCounts: readonly number[]): TargetHits[] {
  const targets = Array.from({ length: MAX_TARGETS }, () => ({ had: 0, hit: 0 }));
  ladderCounts.forEach((count, ladder) => {
    for (let place = 0; count > 0 && hadTarget(ladder, place); place++) {
      targets[place]!.had += count;
      if (hitTarget(ladder, place)) targets[place]!.hit += count;
    }
  });
  return targets.map(({ had, hit }) => ({ had, hit, rate: ratio(hit, had) }));
}

const nothing = (): Measured => ({ money: 0n, r: 0 });

function add(sum: Measured, more: Measured): Measured {
  sum.money += more.money;
  sum.r += more.r;
  return sum;
}

export const sumMeasured = (amounts: readonly Measured[]): Measured => amounts.reduce(add, nothing());

/** One trade's share of a part of execution cost. Null where it is nothing, or the trade had no plan. */
export function executionPartOf(trade: ClosedResult, part: ExecutionPart): Measured | null {
  if (part !== 'fees') return trade.slips?.[part] ?? null;
  return wasPlanned(trade) && trade.fees !== null ? { money: -trade.fees, r: -trade.feesInR! } : null;
}

function sumSlips(slipped: readonly Slips[]) {
  const sums = { entry: nothing(), targets: nothing(), pastStop: nothing(), pastRisk: nothing(), widened: nothing() };
  let [lossesPastRisk, stopsWidened] = [0, 0];
  for (let index = 0, { length } = slipped; index < length; index++) {
    const { entry, targets, pastStop, pastRisk, stopWidened } = slipped[index]!;
    if (entry) add(sums.entry, entry);
    if (targets) add(sums.targets, targets);
    if (pastStop) add(sums.pastStop, pastStop);
    if (pastRisk) {
      lossesPastRisk++;
      add(sums.pastRisk, pastRisk);
    }
    if (stopWidened) {
      stopsWidened++;
      if (pastStop) add(sums.widened, pastStop);
    }
  }
  return { ...sums, lossesPastRisk, stopsWidened };
}

/** Sets results against their plans. `tradesWithR` counts those that have a stop, planned or not. */
export function planFigures(results: readonly ClosedResult[], tradesWithR: number): PlanFigures {
  const { length } = results;
  const ladderCounts = Array<number>(2 ** (MAX_TARGETS + 1)).fill(0);
  const slipped: Slips[] = [];
  const otherFees = nothing();
  let plannedFees = 0n;
  let [plannedFeesInR, plannedCount, accountShares, slipCount] = [0, 0, 0, 0];
  let [plannedRRCount, plannedOnOthers, winners, plannedOnWinners, realizedOnWinners] = [0, 0, 0, 0, 0];
  for (let index = 0; index < length; index++) {
    const result = results[index]!;
    const { accountShare, plannedRR, fees, slips } = result;
    if (accountShare !== null) {
      plannedCount++;
      accountShares += accountShare;
      ladderCounts[result.ladder]!++;
      if (fees !== null) {
        plannedFees += fees;
        plannedFeesInR += result.feesInR!;
      }
    } else if (fees !== null) add(otherFees, { money: fees, r: result.feesInR ?? 0 });
    if (slips !== null) slipped[slipCount++] = slips;
    if (plannedRR === null) continue;
    plannedRRCount++;
    if (result.sign <= 0) plannedOnOthers += plannedRR;
    else {
      winners++;
      plannedOnWinners += plannedRR;
      realizedOnWinners += result.r!;
    }
  }

  const { entry, targets, pastStop, pastRisk, widened, lossesPastRisk, stopsWidened } = sumSlips(slipped);
  const lessFees = { money: -plannedFees, r: -plannedFeesInR };
  const total = sumMeasured([entry, targets, pastStop, lessFees]);
  const allFees = add({ money: plannedFees, r: plannedFeesInR }, otherFees);
  const costsIn = <Amount>(read: (sum: Measured) => Amount, feesCover: number): Costs<Amount> => {
    const ofPlans = (sum: Measured): Amount | null => (plannedCount > 0 ? read(sum) : null);
    return {
      fees: feesCover > 0 ? read(allFees) : null,
      executionCost: { entry: ofPlans(entry), targets: ofPlans(targets), pastStop: ofPlans(pastStop), fees: ofPlans(lessFees) },
      executionTotal: ofPlans(total),
      lossesPastRiskCost: tradesWithR > 0 ? read(pastRisk) : null,
      stopsWidenedCost: ofPlans(widened),
    };
  };
  const plannedTotal = plannedOnWinners + plannedOnOthers;
  return {
    ...costsIn(({ money }) => fromUnits(money), length),
    inR: costsIn(({ r }) => withoutDust(r), tradesWithR),
    plannedCount,
    returnOnAccount: plannedCount > 0 ? withoutDust(accountShares) : null,
    plannedRRCount,
    plannedTotal,
    avgPlannedRR: ratio(plannedTotal, plannedRRCount),
    plannedWinners: { count: winners, planned: plannedOnWinners, realized: realizedOnWinners },
    planCapture: ratio(realizedOnWinners, plannedOnWinners),
    targetHits: targetHitsOf(ladderCounts),
    lossesPastRisk,
    stopsWidened,
  };
}
