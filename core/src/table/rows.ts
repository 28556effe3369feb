import Papa from 'papaparse';
import { TableError } from './table-error';

export interface TableRow {
  /** Where the row starts, from 1. A quoted cell may hold line breaks. */
  line: number;
  /** Trimmed. */
  cells: string[];
}

/** A line near the top of a file, split at one of the separators. */
export interface HeaderCandidate extends TableRow {
  delimiter: string;
  /** The cells as `bareName` gives them. */
  names: string[];
  /** The text from this line on. */
  rest: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
const MAX_HEADER_LENGTH = 10_000;
/** Characters parsed at a time, so that a caller can pause between rows. */
const CHUNK = 100_000;
const SUMMARY_LABEL = /^(?:grand |transactions |sub ?)?(?:total|sum|average)s?:?$/i;

/** In capitals, with full-width letters and loose accents in their usual form. */
export const asKeyword = (text: string): string =>
  (/[^\0-~]/.test(text) ? text.normalize('NFKC') : text).toUpperCase();

/** "Close/Last", " CLOSE* " and "Close (USD)" give closelast, close and close. */
export const bareName = (heading: string): string =>
  asKeyword(heading)
    .toLowerCase()
    .replace(/[([].*[)\]]|[^a-z\u00df-\u02af\u0370-\u1fff\u3040-\ud7af]/g, '');

export const isSummaryLabel = (text: string): boolean => SUMMARY_LABEL.test(text);

/** The number of cells up to the last that holds something. */
export function widthOf(cells: readonly string[]): number {
  let width = cells.length;
  while (width > 0 && cells[width - 1] === '') width--;
  return width;
}

function parse(text: string, delimiter: string, isCutShort: boolean): Papa.ParseResult<string[]> {
  return new Papa.Parser({ delimiter, newline: '\n' }).parse(text, 0, isCutShort);
}

/** Every way to read the first lines as a header, since titles may stand above it. */
export function* headerCandidates(file: string): Generator<HeaderCandidate> {
  let rest = file.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  for (let line = 1; line <= MAX_TITLE_LINES && rest !== ''; line++) {
    const end = rest.includes('\n') ? rest.indexOf('\n') : rest.length;
    const text = rest.slice(0, Math.min(end, MAX_HEADER_LENGTH));
    for (const delimiter of DELIMITERS) {
      const cells = (parse(text, delimiter, false).data[0] ?? []).map((cell) => cell.trim());
      if (cells.length > 1) yield { line, cells, delimiter, names: cells.map(bareName), rest };
    }
    rest = rest.slice(end + 1);
  }
}

function lineBreaksIn(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

/** The rows that hold anything, from the header itself on. `share` is how much of the text is read. */
export function* rowsFrom(header: HeaderCandidate): Generator<TableRow & { share: number }> {
  const { rest, delimiter } = header;
  let { line } = header;
  for (let start = 0, size = CHUNK; start < rest.length;) {
    const isLast = start + size >= rest.length;
    const { data, errors, meta } = parse(rest.slice(start, start + size), delimiter, !isLast);
    const brokenRows = new Set(errors.map((error) => error.row));
    for (const [at, raw] of data.entries()) {
      const cells = raw.map((cell) => cell.trim());
      // A stray quote swallows the rows below it. A footer such as `"Saved" 1 May` loses nothing.
      const isFooter = isLast && at === data.length - 1 && cells.length === 1 && !cells[0]!.includes('\n');
      if (brokenRows.has(at) && !isFooter) throw new TableError({ code: 'brokenQuote', line });
      if (widthOf(cells) > 0) yield { line, cells, share: start / rest.length };
      line += 1 + lineBreaksIn(raw);
    }
    if (isLast) return;
    start += meta.cursor;
    size = data.length === 0 ? size * 2 : CHUNK;
  }
}
