import {
  type ClosedResult,
  EXECUTION_PARTS,
  type ExecutionPart,
  type Measured,
  executionPartOf,
  sumMeasured,
  totalsOf,
  wasPlanned,
} from '@journal/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { type DashboardView, type Listing, type Term, amountText, amountsOf, totalIn } from '../view';
import { tradeCountText } from '../words';
import type { Figure } from './figure';
import { gainOrLoss, listOf, measuredIn } from './listings';
import { counted, minus, plus, unsigned } from './terms';

type CostOf = (trade: ClosedResult) => Measured | null;

const coveredByPlans = ({ figures }: DashboardView): number => figures.plannedCount;

const NO_COST: Measured = { money: 0n, r: 0 };

/** The trades that have a cost, the dearest first. */
function listByCost(view: DashboardView, heading: string, costOf: CostOf): Listing {
  const ranked: { trade: ClosedResult; rank: number }[] = [];
  for (const trade of view.trades) {
    const cost = costOf(trade);
    if (cost) ranked.push({ trade, rank: view.unit === 'r' ? cost.r : Number(cost.money) });
  }
  const trades = ranked
    .sort((a, b) => a.rank - b.rank || b.trade.closedAt - a.trade.closedAt)
    .map(({ trade }) => trade);
  return listOf(view, trades, {
    heading: () => heading,
    read: (_, trade) => gainOrLoss(view, measuredIn(view, costOf(trade)!)),
  });
}

function betterAndWorse(view: DashboardView, costOf: CostOf): Term[] {
  const costs = view.trades.map(costOf).filter((cost) => cost !== null);
  const side = (some: Measured[]) => ({
    count: view.format.count(some.length),
    value: amountText(view, measuredIn(view, sumMeasured(some))),
  });
  const { count: better, value: gained } = side(costs.filter(({ money }) => money > 0n));
  const { count: worse, value: lost } = side(costs.filter(({ money }) => money < 0n));
  return [
    { label: t`Better than planned (${better})`, value: gained },
    minus(unsigned({ label: t`Worse than planned (${worse})`, value: lost })),
  ];
}

const PART_WORDS: Record<ExecutionPart, { label: MessageDescriptor; definition: MessageDescriptor }> = {
  entry: {
    label: msg`Entry fills`,
    definition: msg`How far each entry was filled from its planned price, times its quantity.`,
  },
  targets: {
    label: msg`Target fills`,
    definition: msg`How far each target's exit was filled from that target, times its quantity.`,
  },
  pastStop: {
    label: msg`Exits past the stop`,
    definition: msg`How far exits went beyond the stop as it stood at Activate, times their quantity.`,
  },
  fees: { label: msg`Fees`, definition: msg`The fees on every fill of the trades that had a plan.` },
};

export function executionPart(part: ExecutionPart): Figure {
  const costOf: CostOf = (trade) => executionPartOf(trade, part);
  const hasTwoSides = part === 'entry' || part === 'targets';
  return {
    id: `executionCost-${part}`,
    ...PART_WORDS[part],
    kind: 'amount',
    value: (view) => amountsOf(view).executionCost[part],
    covers: coveredByPlans,
    terms: (view) => (hasTwoSides ? betterAndWorse(view, costOf) : []),
    listing: (view) => listByCost(view, t`Against the plan`, costOf),
  };
}

function wholeCostOf(trade: ClosedResult): Measured | null {
  if (trade.slips === null) return executionPartOf(trade, 'fees');
  const parts = EXECUTION_PARTS.map((part) => executionPartOf(trade, part)).filter((cost) => cost !== null);
  return parts.length > 0 ? sumMeasured(parts) : null;
}

export const executionTotal: Figure = {
  id: 'executionCost',
  label: msg`Execution cost`,
  kind: 'amount',
  value: (view) => amountsOf(view).executionTotal,
  covers: coveredByPlans,
  definition: msg`What your planned trades lost or gained by being filled away from their own levels, and in fees.`,
  terms: (view) =>
    EXECUTION_PARTS.map((part, place) => {
      const term = {
        label: t(PART_WORDS[part].label),
        value: amountText(view, amountsOf(view).executionCost[part]),
      };
      return place > 0 ? plus(term) : term;
    }),
  listing: (view) => listByCost(view, t`Against the plan`, wholeCostOf),
};

/** A count of trades, and what they cost. Both open the same list. */
export interface Lapse {
  count: Figure;
  cost: Figure;
}

const pastRiskOf: CostOf = ({ slips }) => slips?.pastRisk ?? null;
const PAST_RISK = {
  covers: ({ figures }) => figures.inR.tradeCount,
  listing: (view) => listByCost(view, t`Beyond 1R`, pastRiskOf),
} satisfies Partial<Figure>;

export const lossesPastRisk: Lapse = {
  count: {
    id: 'lossesPastRisk',
    label: msg`Losses past 1R`,
    kind: 'count',
    value: ({ figures }) => (figures.inR.tradeCount > 0 ? figures.lossesPastRisk : null),
    caption: ({ figures }) => {
      const trades = tradeCountText(figures.inR.tradeCount);
      return t`in ${trades}`;
    },
    definition: msg`The trades that lost more than the amount that they set out to risk, before fees.`,
    terms: () => [],
    ...PAST_RISK,
  },
  cost: {
    id: 'lossesPastRiskCost',
    label: msg`Lost beyond 1R`,
    kind: 'amount',
    value: (view) => amountsOf(view).lossesPastRiskCost,
    definition: msg`What the losses past 1R lost on top of the amount that they set out to risk, before fees.`,
    terms: (view) => [counted(view, t`Losses past 1R`, view.figures.lossesPastRisk)],
    ...PAST_RISK,
  },
};

const wasWidened = (trade: ClosedResult): boolean => wasPlanned(trade) && Boolean(trade.slips?.stopWidened);
const widenedCostOf: CostOf = (trade) =>
  wasWidened(trade) ? (executionPartOf(trade, 'pastStop') ?? NO_COST) : null;
const WIDENED = {
  covers: coveredByPlans,
  listing: (view) => listByCost(view, t`Past the first stop`, widenedCostOf),
} satisfies Partial<Figure>;

export const stopsWidened: Lapse = {
  count: {
    id: 'stopsWidened',
    label: msg`Stops widened`,
    kind: 'count',
    value: ({ figures }) => (figures.plannedCount > 0 ? figures.stopsWidened : null),
    caption: ({ figures }) => {
      const trades = tradeCountText(figures.plannedCount);
      return t`in ${trades}`;
    },
    definition: msg`The trades whose stop was at any time moved beyond where it stood at Activate.`,
    terms: () => [],
    ...WIDENED,
  },
  cost: {
    id: 'stopsWidenedCost',
    label: msg`Lost past the first stop`,
    kind: 'amount',
    value: (view) => amountsOf(view).stopsWidenedCost,
    definition: msg`On the trades whose stop was widened, what exits beyond the stop as it stood at Activate cost.`,
    terms: (view) => [
      counted(view, t`Stops widened`, view.figures.stopsWidened),
      {
        label: t`Their whole result`,
        value: amountText(view, totalIn(view, totalsOf(view.trades.filter(wasWidened)))),
      },
    ],
    ...WIDENED,
  },
};
