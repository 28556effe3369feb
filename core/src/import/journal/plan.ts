import type { Decimal } from '../../amounts';
import type { Trade, TradeLog } from '../../trade';
import type { FlaggedRow, LeftOutRow, Movement } from '../movement';
import type { Stretch } from './row-order';

export interface LoggedTrade {
  log: TradeLog;
  trade: Trade;
}

/** What an import must know of the journal. */
export interface JournalFacts {
  /** Every trade that `reachOf` names, and that is not deleted. */
  held: ReadonlyMap<string, LoggedTrade>;
  /** Whether any trade has this id, whether or not it is in `held`. */
  has: (id: string) => boolean;
  /** Whether the user deleted this trade. One that an import or its undo removed does not count. */
  isDeleted: (id: string) => boolean;
  /** What is left of deleted trades, which a new trade of the same id must be written over. */
  deletedLogs: ReadonlyMap<string, TradeLog>;
  /** Rows of earlier files that made no trade, and may once other rows arrive. */
  waiting: readonly Movement[];
  /** The order of earlier files' rows that share a time. */
  order: readonly Stretch[];
}

export const EMPTY_JOURNAL: JournalFacts = {
  held: new Map(),
  has: () => false,
  isDeleted: () => false,
  deletedLogs: new Map(),
  waiting: [],
  order: [],
};

/** The user's answers to a preview. */
export interface ImportDecisions {
  /** Tickers in which a sale of more than is held opens a short. */
  shorts?: readonly string[];
  /** Tickers whose trades are imported although shares came or went unexplained. */
  released?: readonly string[];
  /** By trade id: whether the file's fills replace that trade's. */
  matches?: Readonly<Record<string, boolean>>;
  restoresDeleted?: boolean;
}

export interface ImportedResult {
  currency: string;
  /** Null while the trade is open. */
  pnl: Decimal | null;
  /** When it closed, or else opened, in epoch milliseconds. */
  at: number;
}

export interface TradeChange extends ImportedResult {
  /** `matched` gives a trade its real fills. `removed` is an imported trade that more rows have shown to be part of another. */
  kind: 'added' | 'continued' | 'matched' | 'removed';
  id: string;
  before: LoggedTrade | null;
  /** The trade as it will be stored. A new one is written only when this is called. */
  after: () => LoggedTrade;
}

/** All that importing a file would do. Nothing is stored yet. */
export interface ImportPlan {
  changes: TradeChange[];
  /** The file's trades that the journal has already. */
  unchangedCount: number;
  /** The file's trades that the user deleted from the journal. */
  deletedCount: number;
  /** Trades of the journal that the file seems to have the real fills of. */
  offered: { trade: Trade; isTaken: boolean }[];
  /** By line. */
  leftOut: LeftOutRow[];
  flagged: FlaggedRow[];
  /** These two replace those of `JournalFacts`. */
  waiting: Movement[];
  order: Stretch[];
}
