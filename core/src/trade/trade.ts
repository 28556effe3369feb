import { z } from 'zod';
import type { Decimal } from '../amounts';
import type { AssetClass, Direction } from '../plan';
import type { ExecutionKind, PlannedTarget } from './records';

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
  price: Decimal;
  /** 0 for a target that was hit with no units. */
  quantity: Decimal;
  /** Differs from `quantity` only where a merge flagged the trade. */
  recordedQuantity: Decimal;
  fee: Decimal;
  targetId: string | null;
  at: string;
}

/** What merging two devices' fills left for the user to look at. */
export type MergeFlag = 'exitsClamped' | 'closeTookRest' | 'noteMissing';

export interface StopMove {
  at: string;
  from: Decimal;
  to: Decimal;
}

export interface Position {
  openQuantity: Decimal;
  enteredQuantity: Decimal;
  /** Rounded to two more decimals than the fills have. Results use the unrounded mean. */
  averageEntry: Decimal | null;
  averageExit: Decimal | null;
  fees: Decimal;
  /** Net of fees. Null before Activate. */
  realizedPnl: Decimal | null;
  rMultiple: number | null;
  /** What the open units book if the stop is hit: negative is at risk, positive is locked in. */
  openPnlAtStop: Decimal | null;
}

/** The view that screens see, derived from a trade's records by `foldTrade`. */
export interface Trade extends Position {
  id: string;
  ticker: string;
  assetClass: AssetClass;
  coinId: string | null;
  direction: Direction;
  state: TradeState;
  currency: string;
  /** The account size that the trade was sized from. */
  accountSize: Decimal;
  /** The planned entry; the fills are in `executions`. */
  entry: Decimal;
  stop: Decimal;
  initialStop: Decimal;
  riskPct: Decimal;
  riskAmount: Decimal;
  /** The planned quantity. */
  quantity: Decimal;
  plannedRR: number;
  thesis: string;
  closeNote: string | null;
  isPublic: boolean;
  clonedFromId: string | null;
  createdAt: string;
  activatedAt: string | null;
  closedAt: string | null;
  cancelledAt: string | null;
  updatedAt: string;
  deleted: boolean;
  /** Nearest first. */
  targets: Target[];
  /** The targets as they stood at Activate. */
  plannedTargets: PlannedTarget[];
  /** The entry, then by time. */
  executions: Execution[];
  stopMoves: StopMove[];
  flags: MergeFlag[];
}
