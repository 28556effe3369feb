import type { Decimal } from '../amounts';
import type { AssetClass } from '../plan';

export type Side = 'buy' | 'sell';

/**
 * What the file says a fill does to the position. `flips` closes one and opens the opposite, `either` may do
 * anything, and `adds` counts only while a position is open, as a staking reward does.
 */
export type Effect = 'unmarked' | 'opens' | 'closes' | 'flips' | 'either' | 'adds';

/** What a spreadsheet may say of a trade besides its fills. */
export interface TradeDetails {
  /** From this app's own export. */
  id?: string;
  stop?: Decimal;
  target?: Decimal;
  setup?: string;
  tags?: string[];
  notes?: string;
  review?: string;
}

interface Placed {
  /** The same for the same row in any file and on any device. Null for what the user typed. */
  key: string | null;
  /** Stands for the source, account and ticker. Movements become trades lane by lane. */
  lane: string;
  ticker: string;
  /** Epoch milliseconds. */
  at: number;
  /** Its lines in the file being imported; none where only the journal knows it. */
  lines: number[];
  /** The trade of the journal that holds it now. */
  tradeId?: string;
}

export interface FillMovement extends Placed {
  kind: 'fill';
  side: Side;
  effect: Effect;
  assetClass: AssetClass;
  quantity: Decimal;
  price: Decimal;
  priceCurrency: string;
  /** Of the fee, and of price × quantity × rate. */
  currency: string;
  rate: Decimal;
  fee: Decimal;
  /** Its `ref` in the journal, whose effect is the file's own word. */
  storedRef?: string;
  /** One of the two parts of a fill that crossed zero. */
  isPart?: boolean;
  /** A whole order, which a later file may show further filled. */
  isOrder?: boolean;
  details?: TradeDetails;
}

export interface IncomeMovement extends Placed {
  kind: 'income';
  amount: Decimal;
  currency: string;
  label: string;
}

export interface SplitMovement extends Placed {
  kind: 'split';
  /** The shares added, or with a minus those taken away. */
  change: Decimal;
  /** The shares given up, where the file says. */
  before?: Decimal;
}

/** Shares that came or went in a way that is not understood, or a row of the ticker that cannot be read. */
export interface UnclearMovement extends Placed {
  kind: 'unclear';
  change: Decimal;
  cause: 'sharesMoved' | 'besideUnreadable';
}

export interface RenameMovement extends Placed {
  kind: 'rename';
  from: { lane: string; ticker: string };
}

/** What one row, or a pair of rows, does to a position. */
export type Movement = FillMovement | IncomeMovement | SplitMovement | UnclearMovement | RenameMovement;

export type LeftOutReason =
  | 'option'
  | 'bond'
  /** Futures, warrants and the like. */
  | 'otherInstrument'
  | 'currencyConversion'
  | 'cash'
  | 'notFilled'
  | 'total'
  | 'note'
  /** Another row, which is read, gives the same fill. */
  | 'repeated'
  | 'otherSection'
  | 'unreadable'
  | 'boughtBeforeFile'
  | 'shortedBeforeFile'
  | 'sharesMoved'
  | 'besideUnreadable'
  | 'mixedCurrencies'
  /** Income, or a split, while nothing is held. */
  | 'noPosition'
  | 'doesNotFit'
  | 'tooManyFills'
  | 'deleted';

export type RowFault =
  | {
      code: 'notANumber' | 'notADate' | 'inFuture' | 'notATicker' | 'notASide' | 'notACurrency';
      text: string;
    }
  | { code: 'missing'; column: string }
  | { code: 'shiftedCells' | 'cutOff' | 'exitBeforeEntry' | 'exitTooLarge' };

export interface LeftOutRow {
  line: number;
  reason: LeftOutReason;
  ticker?: string;
  /** Why it is unreadable. */
  fault?: RowFault;
}

/** A row that is imported, and that the user should look at. */
export type FlaggedRow = { line: number; ticker: string } & (
  { code: 'amountOff' | 'stopNotUsed' | 'sideAssumed' } | { code: 'feeNotCounted'; currency: string }
);

export const isFill = (movement: Movement): movement is FillMovement => movement.kind === 'fill';
