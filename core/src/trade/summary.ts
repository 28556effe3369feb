import { z } from 'zod';
import { type Decimal, signOf } from '../amounts';
import { assetClassSchema, directionSchema, isBeyond } from '../plan';
import { type Trade, tradeStateSchema } from './trade';

const EXCERPT_LENGTH = 120;
const decimal = z.string().regex(/^-?\d+(?:\.\d+)?$/);

/** All that lists and figures need of a trade. It is stored with the trade, so that neither has to fold. */
export const tradeSummarySchema = z.object({
  id: z.string(),
  ticker: z.string(),
  assetClass: assetClassSchema,
  direction: directionSchema,
  state: tradeStateSchema,
  currency: z.string(),
  entry: decimal,
  stop: decimal,
  riskAmount: decimal,
  plannedRR: z.number(),
  /** The planned quantity, or all that was entered once there are fills. */
  quantity: decimal,
  openQuantity: decimal,
  averageEntry: decimal.nullable(),
  averageExit: decimal.nullable(),
  fees: decimal,
  realizedPnl: decimal.nullable(),
  rMultiple: z.number().nullable(),
  openPnlAtStop: decimal.nullable(),
  /** Whether each target was hit, nearest first. */
  targetHits: z.array(z.boolean()),
  stopWidened: z.boolean(),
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
  return {
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    direction: trade.direction,
    state: trade.state,
    currency: trade.currency,
    entry: trade.entry,
    stop: trade.stop,
    riskAmount: trade.riskAmount,
    plannedRR: trade.plannedRR,
    quantity: trade.activatedAt ? trade.enteredQuantity : trade.quantity,
    openQuantity: trade.openQuantity,
    averageEntry: trade.averageEntry,
    averageExit: trade.averageExit,
    fees: trade.fees,
    realizedPnl: trade.realizedPnl,
    rMultiple: trade.rMultiple,
    openPnlAtStop: trade.openPnlAtStop,
    targetHits: trade.targets.map((target) => target.hitAt !== null),
    stopWidened: trade.stopMoves.some((move) => isBeyond(trade.direction, trade.initialStop, move.to)),
    excerpt: excerptOf(trade.closeNote ?? trade.thesis),
    isPublic: trade.isPublic,
    isFlagged: trade.flags.length > 0,
    createdAt: Date.parse(trade.createdAt),
    activatedAt: epochMs(trade.activatedAt),
    endedAt: epochMs(trade.closedAt ?? trade.cancelledAt),
  };
}

export type Outcome = 'win' | 'loss' | 'breakeven';

export function outcomeOf(pnl: Decimal): Outcome {
  return (['loss', 'breakeven', 'win'] as const)[signOf(pnl) + 1]!;
}
