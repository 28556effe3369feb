import { z } from 'zod';
import { type Decimal, type Money, type Price, exact, signOf, toMoney } from '../amounts';
import { assetClassSchema, directionSchema, isBeyond, perUnitRisk } from '../plan';
import { type Trade, hasPlan, tradeStateSchema } from './trade';

const EXCERPT_LENGTH = 120;
const decimal = z.string().regex(/^-?\d+(?:\.\d+)?$/);
const price = decimal as z.ZodType<Price>;
const money = decimal as z.ZodType<Money>;

/** All that lists and figures need of a trade. It is stored with the trade, so that neither has to fold. */
export const tradeSummarySchema = z.object({
  id: z.string(),
  ticker: z.string(),
  assetClass: assetClassSchema,
  direction: directionSchema,
  state: tradeStateSchema,
  basis: z.enum(['plan', 'stop', 'none']),
  currency: z.string(),
  priceCurrency: z.string(),
  namesPriceCurrency: z.boolean(),
  /** The latest rate, and when it was typed or filled. */
  rate: decimal,
  rateAt: z.number(),
  accountSize: money.nullable(),
  entry: price.nullable(),
  stop: price.nullable(),
  riskAmount: money.nullable(),
  plannedRR: z.number().nullable(),
  /** What a planned trade would risk and cost. */
  plannedRisk: money.nullable(),
  plannedValue: money.nullable(),
  /** The planned quantity, or all that was entered once there are fills. */
  quantity: decimal,
  openQuantity: decimal,
  averageEntry: price.nullable(),
  averageExit: price.nullable(),
  averageCost: price.nullable(),
  openCost: money.nullable(),
  fees: money,
  income: money,
  realizedPnl: money.nullable(),
  rMultiple: z.number().nullable(),
  openPnlAtStop: money.nullable(),
  executionCost: z.object({ entry: money, targets: money, pastStop: money }).nullable(),
  /** Whether each target was hit, nearest first. */
  targetHits: z.array(z.boolean()),
  nextTarget: z.object({ place: z.number(), price }).nullable(),
  stopWidened: z.boolean(),
  isPastStop: z.boolean(),
  setup: z.string().nullable(),
  tags: z.array(z.string()),
  /** The thesis, close note, review and reason for cancelling, to search. */
  notes: z.string(),
  /** The start of the close note, or else of the thesis. */
  excerpt: z.string(),
  isPublic: z.boolean(),
  isFlagged: z.boolean(),
  /** Times are epoch milliseconds. */
  createdAt: z.number(),
  activatedAt: z.number().nullable(),
  /** When it was closed or cancelled. */
  endedAt: z.number().nullable(),
});
export type TradeSummary = z.infer<typeof tradeSummarySchema>;

const epochMs = (instant: string | null): number | null => (instant === null ? null : Date.parse(instant));

function excerptOf(text: string): string {
  // Cut by code point, so that no emoji is split.
  return Array.from(text.slice(0, 2 * EXCERPT_LENGTH).replace(/\s+/g, ' '))
    .slice(0, EXCERPT_LENGTH)
    .join('');
}

export function summarizeTrade(trade: Trade): TradeSummary {
  const planned = trade.state === 'planned' && hasPlan(trade) ? trade : null;
  const next = trade.state === 'active' ? trade.targets.find(({ hitAt }) => hitAt === null) : undefined;
  const notes = [trade.thesis, trade.closeNote, trade.review, trade.cancelReason];
  return {
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    direction: trade.direction,
    state: trade.state,
    basis: trade.basis,
    currency: trade.currency,
    priceCurrency: trade.priceCurrency,
    namesPriceCurrency: trade.namesPriceCurrency,
    rate: trade.latestRate,
    rateAt: Date.parse(trade.executions[trade.executions.length - 1]?.at ?? trade.updatedAt),
    accountSize: trade.accountSize,
    entry: trade.entry,
    stop: trade.stop,
    riskAmount: trade.riskAmount,
    plannedRR: trade.plannedRR,
    plannedRisk: planned && toMoney(perUnitRisk(planned).times(planned.quantity), planned.rate),
    plannedValue: planned && toMoney(exact(planned.entry).times(planned.quantity), planned.rate),
    quantity: trade.activatedAt ? trade.enteredQuantity : (trade.quantity ?? '0'),
    openQuantity: trade.openQuantity,
    averageEntry: trade.averageEntry,
    averageExit: trade.averageExit,
    averageCost: trade.averageCost,
    openCost: trade.openCost,
    fees: trade.fees,
    income: trade.incomeTotal,
    realizedPnl: trade.realizedPnl,
    rMultiple: trade.rMultiple,
    openPnlAtStop: trade.openPnlAtStop,
    executionCost: trade.executionCost,
    nextTarget: next ? { place: next.order, price: next.price } : null,
    targetHits: trade.targets.map((target) => target.hitAt !== null),
    stopWidened: trade.stopMoves.some((move) => isBeyond(trade.direction, trade.initialStop!, move.to)),
    isPastStop: trade.isPastStop,
    setup: trade.setup,
    tags: trade.tags,
    notes: notes.filter(Boolean).join('\n'),
    excerpt: excerptOf(trade.closeNote ?? (trade.cancelledAt && trade.cancelReason) ?? trade.thesis),
    isPublic: trade.isPublic,
    isFlagged: trade.flags.length > 0 || trade.replaced.length > 0,
    createdAt: Date.parse(trade.createdAt),
    activatedAt: epochMs(trade.activatedAt),
    endedAt: epochMs(trade.closedAt ?? trade.cancelledAt),
  };
}

export type Outcome = 'win' | 'loss' | 'breakeven';

export function outcomeOf(pnl: Decimal): Outcome {
  return (['loss', 'breakeven', 'win'] as const)[signOf(pnl) + 1]!;
}
