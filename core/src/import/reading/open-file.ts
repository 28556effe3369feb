import { type HeaderCandidate, type TableRow, headerCandidates, rowsFrom, widthOf } from '../../table/rows';
import { fingerprint } from '../keys';
import { BALANCE_LISTS, LAYOUTS } from '../layouts';
import { type Mapping, guessMapping } from '../mapping/fields';
import { ROWS_A_STEP, type Steps } from '../steps';
import { MAX_TRADE_FILE_BYTES, TradeFileError } from '../trade-file-error';
import type { Layout } from './layout';
import { Columns } from './row';

/** A table that is no known broker's, whose columns the user may reassign. */
export interface UnknownTable {
  /** The same for every file with this header. */
  key: string;
  headings: string[];
  /** The first value of each column. */
  examples: string[];
  guess: Mapping;
}

/** A file cut into rows. What they mean may still depend on the user's choices. */
export type OpenedFile = {
  delimiter: string;
  header: TableRow;
  rows: TableRow[];
  /** The last row has no line break after it, as where a download stopped. */
  endsAbruptly: boolean;
} & ({ layout: Layout; table: null } | { layout: null; table: UnknownTable });

const SAMPLE_ROWS = 200;
const MIN_COLUMNS = 3;

function refuseUnlessText(text: string): void {
  if (text.length > MAX_TRADE_FILE_BYTES) throw new TradeFileError({ code: 'tooLarge' });
  if (!/\S/.test(text)) throw new TradeFileError({ code: 'empty' });
  if (text.startsWith('PK\u0003\u0004')) throw new TradeFileError({ code: 'workbook' });
  if (/^%PDF|[\0-\u0008]/.test(text.slice(0, 1000))) throw new TradeFileError({ code: 'notText' });
}

/** A known broker's header, or else the line that names the most columns that are understood. */
function findHeader(text: string): { header: HeaderCandidate; layout: Layout | null } {
  let best: { header: HeaderCandidate; score: number } | undefined;
  for (const header of headerCandidates(text)) {
    const columns = new Columns(header.cells);
    const layout = LAYOUTS.find(({ recognizes }) => recognizes(columns));
    if (layout) return { header, layout };
    const source = BALANCE_LISTS.find((list) => columns.has(...list.columns))?.source;
    if (source) throw new TradeFileError({ code: 'noPrices', source });
    const words = header.names.filter((name, at) => name !== '' && !/^\W*\d/.test(header.cells[at]!)).length;
    if (words < MIN_COLUMNS || words * 2 <= columns.width) continue;
    const score = guessMapping(header.cells, []).filter(Boolean).length * 100 + words;
    if (score > (best?.score ?? 0)) best = { header, score };
  }
  if (!best || /^\s*[<{[]/.test(text)) throw new TradeFileError({ code: 'noHeader' });
  return { header: best.header, layout: null };
}

function describeTable(header: HeaderCandidate, rows: readonly TableRow[]): UnknownTable {
  const headings = header.cells.slice(0, widthOf(header.cells));
  const sample = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  return {
    key: fingerprint(header.names.slice(0, headings.length).join()),
    headings,
    examples: headings.map((_, at) => sample.find((cells) => cells[at])?.[at] ?? ''),
    guess: guessMapping(headings, sample),
  };
}

/** Throws a `TradeFileError` or a `TableError`. */
export function* openTradeFile(text: string): Steps<OpenedFile> {
  refuseUnlessText(text);
  const { header, layout } = findHeader(text);
  // A broker's file has no text that is used. A spreadsheet would lose its notes, or a heading such as "Gebühren".
  if (!layout && text.includes('\ufffd')) throw new TradeFileError({ code: 'notText' });
  const rows: TableRow[] = [];
  for (const row of rowsFrom(header)) {
    if (row.line > header.line && rows.push(row) % ROWS_A_STEP === 0) yield row.share;
  }
  if (rows.length === 0) throw new TradeFileError({ code: 'noRows' });
  const { delimiter, line, cells } = header;
  const file = { delimiter, header: { line, cells }, rows, endsAbruptly: !/[\r\n]$/.test(text.slice(-1)) };
  return layout ? { ...file, layout, table: null } : { ...file, layout, table: describeTable(header, rows) };
}
