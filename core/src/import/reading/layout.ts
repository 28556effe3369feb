import type { Decimal } from '../../amounts';
import type { AssetClass } from '../../plan';
import type { DateOrder } from '../../table/dates';
import type { Effect, LeftOutReason, Side, TradeDetails } from '../movement';
import type { Columns, Row } from './row';

/** The trader's account, as the app knows it. */
export interface ImportAccount {
  currency: string;
  /** An IANA name, or undefined for the device's own zone. */
  timeZone?: string;
}

interface OfTicker {
  ticker: string;
  /** The security's name, which ties a CUSIP to its ticker. */
  name?: string;
  /** Where it differs from the row's. */
  time?: string;
}

export interface FillReading extends OfTicker {
  kind: 'fill';
  side: Side;
  effect?: Effect;
  assetClass?: AssetClass;
  /** Its sign is ignored. */
  quantity: Decimal;
  /** Null where only the cash amount is given. */
  price: Decimal | null;
  /** Of the cash amount and the fee. */
  currency: string;
  priceCurrency?: string;
  /** `currency` for 1 of the price currency. Where it is missing, the cash amount gives it. */
  rate?: Decimal;
  /** What left or reached the account, fees included. */
  cash?: Decimal | null;
  /** A cost is positive. */
  fee?: Decimal;
  /** A fee taken in the coin that was traded. */
  feeUnits?: Decimal;
  /** The currency of a fee that the file gives no value for. */
  unvaluedFee?: string;
  /** When the order was placed, which names it, where the row is a whole order and not one fill. */
  placedTime?: string;
  details?: TradeDetails;
}

export interface IncomeReading extends OfTicker {
  kind: 'income';
  amount: Decimal;
  currency: string;
  label: string;
}

export interface SharesReading extends OfTicker {
  kind: 'shares';
  change: Decimal;
  /** `split` gives the added shares. `exchange` is one of two rows, the old shares out and the new ones in. */
  cause: 'split' | 'exchange' | 'other';
}

export type Reading = FillReading | IncomeReading | SharesReading;

/** What a row is, or why it is left out. */
export type RowReader = (row: Row) => Reading | Reading[] | LeftOutReason;

/** How one source writes its export. */
export interface Layout {
  source: string;
  /** The zone of times that name none. Without one, it is the trader's. */
  timeZone?: string;
  /** Believed where the file's own dates do not show the order. */
  dateOrder?: DateOrder;
  /** Believed likewise. */
  isNewestFirst?: boolean;
  assetClass?: AssetClass;
  /** Each row is a whole trade, so a changed row replaces what was imported of it. */
  hasWholeTrades?: boolean;
  /** Only the sign of a quantity tells a sale. */
  hasNoSides?: boolean;
  recognizes: (columns: Columns) => boolean;
  /** For a statement in sections, each with a header of its own. */
  isSectionHeader?: (cells: readonly string[]) => boolean;
  time: (row: Row) => string;
  /** For a row that cannot be read, where no column has a usual name for it. */
  ticker?: (row: Row) => string;
  account?: (row: Row) => string;
  /** Sees all the rows first, for a layout in which one row depends on others. */
  reader: (rows: readonly Row[], account: ImportAccount) => RowReader;
}

/** The value for the first pattern that fits a text, such as a broker's word for what happened. */
export function firstFit<Value>(
  text: string,
  table: readonly (readonly [RegExp, Value])[],
): Value | undefined {
  return table.find(([pattern]) => pattern.test(text))?.[1];
}

export const holdsNoDigit = (cells: readonly string[]): boolean => !cells.some((cell) => /\d/.test(cell));
