import type { Decimal } from '../amounts';
import { MAX_TARGETS } from '../plan';
import { type ClosedResult, type Measured, hadTarget, hitTarget, wasPlanned } from './result';
import type { PeriodSums } from './sums';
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
  /** The winners that have a planned R:R, with the R that they planned and realized. */
  plannedWinners: { planned: number; realized: number };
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

export function sumMeasured(amounts: readonly Measured[]): Measured {
  return amounts.reduce((sum, { money, r }) => ({ money: sum.money + money, r: sum.r + r }), {
    money: 0n,
    r: 0,
  });
}

/** One trade's share of a part of execution cost. Null where it is nothing, or the trade had no plan. */
export function executionPartOf(trade: ClosedResult, part: ExecutionPart): Measured | null {
  if (part !== 'fees') return trade.slips?.[part] ?? null;
  return wasPlanned(trade) && trade.fees !== null ? { money: -trade.fees, r: -trade.feesInR! } : null;
}

/** Sets results against their plans. */
export function planFigures(sums: PeriodSums): PlanFigures {
  const { tradeCount, tradesWithR, fees: allFees, lossesPastRisk, pastRisk } = sums.all;
  const planned = sums.over(({ isPlanned }) => isPlanned);
  const { tradeCount: plannedCount, accountShare, entry, targets, pastStop, fees, stopsWidened } = planned;
  const winners = sums.over(({ sign, hasPlannedRR }) => sign > 0 && hasPlannedRR);
  const lessFees = { money: -fees.money, r: -fees.r };
  const total = sumMeasured([entry, targets, pastStop, lessFees]);
  const costsIn = <Amount>(read: (sum: Measured) => Amount, feesCover: number): Costs<Amount> => {
    const ofPlans = (sum: Measured): Amount | null => (plannedCount > 0 ? read(sum) : null);
    return {
      fees: feesCover > 0 ? read(allFees) : null,
      executionCost: {
        entry: ofPlans(entry),
        targets: ofPlans(targets),
        pastStop: ofPlans(pastStop),
        fees: ofPlans(lessFees),
      },
      executionTotal: ofPlans(total),
      lossesPastRiskCost: tradesWithR > 0 ? read(pastRisk) : null,
      stopsWidenedCost: ofPlans(planned.pastWidenedStop),
    };
  };
  const realized = winners.totalR ?? 0;
  return {
    ...costsIn(({ money }) => fromUnits(money), tradeCount),
    inR: costsIn(({ r }) => withoutDust(r), tradesWithR),
    plannedCount,
    returnOnAccount: plannedCount > 0 ? withoutDust(accountShare) : null,
    plannedWinners: { planned: winners.plannedRR, realized },
    planCapture: ratio(realized, winners.plannedRR),
    targetHits: targetHitsOf(sums.ladderCounts),
    lossesPastRisk,
    stopsWidened,
  };
}
