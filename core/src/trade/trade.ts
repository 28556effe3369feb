import { z } from 'zod';
import type { Decimal, Money, Price } from '../amounts';
import type { AssetClass, Direction } from '../plan';
import type { ExecutionKind, PlannedTarget } from './records';
import type { Replaced } from './replaced';

export const tradeStateSchema = z.enum(['planned', 'active', 'closed', 'cancelled']);
export type TradeState = z.infer<typeof tradeStateSchema>;

export interface Target extends PlannedTarget {
  tradeId: string;
  order: number;
  hitAt: string | null;
  /** Once hit, the units sold. Before that, the units that Mark hit will sell: 0 on a closed trade. */
  quantity: Decimal;
}

export interface Execution {
  id: string;
  tradeId: string;
  kind: ExecutionKind;
  price: Price;
  /** 0 for a target that was hit with no units. */
  quantity: Decimal;
  /** Differs from `quantity` only where a merge flagged the trade. */
  recordedQuantity: Decimal;
  /** Before any later split. */
  traded: { price: Price; quantity: Decimal };
  fee: Money;
  rate: Decimal;
  targetId: string | null;
  /** An importer's key for the row that it came from. */
  ref: string | null;
  at: string;
}

/** A dividend or funding, or a cost if negative. */
export interface Income {
  id: string;
  amount: Money;
  at: string;
  label: string | null;
  ref: string | null;
}

export interface Split {
  id: string;
  newUnits: Decimal;
  oldUnits: Decimal;
  at: string;
}

/** What merging two devices' fills, or a mistyped year, left for the user to look at. */
export type MergeFlag = 'exitsClamped' | 'closeTookRest' | 'noteMissing' | 'oddDate';

export interface StopMove {
  at: string;
  from: Price;
  to: Price;
}

/** What the fills gained against the plan's own levels; negative for a cost. */
export interface ExecutionCost {
  entry: Money;
  targets: Money;
  pastStop: Money;
}

export interface Position {
  openQuantity: Decimal;
  enteredQuantity: Decimal;
  /** The mean of all that was entered. Averages are rounded to be shown, and no result uses them. */
  averageEntry: Price | null;
  averageExit: Price | null;
  /** What each open unit cost: a moving average, so that a later add never changes what an exit booked. */
  averageCost: Price | null;
  openCost: Money | null;
  fees: Money;
  incomeTotal: Money;
  /** With income, and net of fees. Null before Activate. */
  realizedPnl: Money | null;
  rMultiple: number | null;
  /** What the open units book if the stop is hit: negative is at risk, positive is locked in. */
  openPnlAtStop: Money | null;
}

export interface Annotations {
  setup: string | null;
  tags: string[];
  review: string | null;
  cancelReason: string | null;
}

interface AnyTrade extends Position, Annotations {
  id: string;
  ticker: string;
  assetClass: AssetClass;
  coinId: string | null;
  direction: Direction;
  state: TradeState;
  /** Of the account: risk, fees and P&L are in it. */
  currency: string;
  priceCurrency: string;
  /** False on a trade from format 1, whose prices were taken to be in the account's currency unasked. */
  namesPriceCurrency: boolean;
  /** The account's currency for 1 of the price currency, as planned or first filled. */
  rate: Decimal;
  latestRate: Decimal;
  sizedBy: 'risk' | 'quantity';
  fractionalShares: boolean;
  thesis: string;
  closeNote: string | null;
  isPublic: boolean;
  clonedFromId: string | null;
  createdAt: string;
  activatedAt: string | null;
  closedAt: string | null;
  cancelledAt: string | null;
  /** When it was last corrected after closing. */
  correctedAt: string | null;
  updatedAt: string;
  deleted: boolean;
  /** Nearest first, except that a hit target keeps its place. */
  targets: Target[];
  /** The targets as they stood at Activate. */
  plannedTargets: PlannedTarget[];
  /** The entry, then by time. */
  executions: Execution[];
  income: Income[];
  splits: Split[];
  /** The levels that a split left with endless decimals, by the rounded price that they are shown as. */
  unroundedLevels: Readonly<Record<Price, Price>>;
  stopMoves: StopMove[];
  /** The last fill was beyond the stop, so what the stop would book is not locked in. */
  isPastStop: boolean;
  /** Of a closed trade with a plan. */
  executionCost: ExecutionCost | null;
  flags: MergeFlag[];
  replaced: Replaced[];
}

interface Risk {
  /** The planned entry, or with no plan the first fill's price. */
  entry: Price;
  stop: Price;
  initialStop: Price;
  riskAmount: Money;
}

interface Sizing {
  /** The account size that the trade was sized from. */
  accountSize: Money;
  riskPct: Decimal;
  /** The planned quantity. */
  quantity: Decimal;
}

type Without<Fields> = { [Field in keyof Fields]: null };

export type Basis =
  | ({ basis: 'plan'; plannedRR: number } & Risk & Sizing)
  | ({ basis: 'stop'; plannedRR: number | null } & Risk & Without<Sizing>)
  | ({ basis: 'none'; plannedRR: null } & Without<Risk> & Without<Sizing>);

/** The view that screens see, derived from a trade's records by `foldTrade`, and restated for its splits. */
export type Trade = AnyTrade & Basis;

export type PlannedTrade = Extract<Trade, { basis: 'plan' }>;
/** Imported or logged afterwards, and given its stop. */
export type StopOnlyTrade = Extract<Trade, { basis: 'stop' }>;
export type NoStopTrade = Extract<Trade, { basis: 'none' }>;
export type RiskedTrade = PlannedTrade | StopOnlyTrade;

export function hasPlan(trade: Trade): trade is PlannedTrade {
  return trade.basis === 'plan';
}

export function hasStop(trade: Trade): trade is RiskedTrade {
  return trade.basis !== 'none';
}
