import type { Trade } from '../trade';
import { EMPTY_JOURNAL, type ImportDecisions } from './journal/plan';
import { planImport } from './journal/plan-import';
import type { FlaggedRow, LeftOutRow } from './movement';
import type { ImportAccount } from './reading/layout';
import { openTradeFile } from './reading/open-file';
import { type ReadChoices, readOpenedFile } from './reading/read-file';
import { allAtOnce } from './steps';

/** Core has no clock. Where the caller lends none, only a mistyped year is in the future. */
const FAR_AHEAD = '2050-01-01T00:00:00.000Z';

export interface TradeFileOptions
  extends ImportAccount, Omit<ReadChoices, 'timeZone'>, Pick<ImportDecisions, 'shorts' | 'released'> {
  /** The zone of the file's times, where it is not its source's usual one. */
  fileTimeZone?: string;
  now?: string;
}

export interface TradeFile {
  source: string;
  /** Oldest first. */
  trades: Trade[];
  leftOut: LeftOutRow[];
  flagged: FlaggedRow[];
}

/**
 * A broker's export or a spreadsheet, as if imported into an empty journal. Throws a `TradeFileError` or a
 * `TableError` that names the cause.
 */
export function readTradeFile(text: string, options: TradeFileOptions): TradeFile {
  const now = new Date(options.now ?? FAR_AHEAD).toISOString();
  const file = allAtOnce(openTradeFile(text));
  const reading = allAtOnce(
    readOpenedFile(file, options, Date.parse(now), { ...options, timeZone: options.fileTimeZone }),
  );
  let ids = 0;
  const context = { now, newId: () => String(++ids).padStart(9, '0') };
  const { changes, leftOut, flagged } = allAtOnce(planImport(reading, EMPTY_JOURNAL, options, context));
  const trades = changes
    .map(({ after }) => after().trade)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return { source: reading.source, trades, leftOut, flagged };
}
