import Papa from 'papaparse';
import { type Cell, PriceFileError } from './price-file-error';

export interface PriceRow {
  date: Cell;
  close: Cell;
  cells: string[];
}

export interface PriceTable {
  delimiter: string;
  rows: PriceRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
// Most specific first: a file may have several of these.
const DATE_NAMES = 'date tradedate day datetime timeopen opentime timestamp time unix snappedat'.split(' ');
const CLOSE_NAMES = 'close closelast closeprice closingprice price last adjclose'.split(' ');
const SUMMARY_LABEL = /^(grand )?(total|sum|average)s?:?$/i;

/** "Close/Last", " CLOSE* " and "Close (USD)" each give their bare name. */
const bareName = (heading: string): string => heading.toLowerCase().replace(/[([].*[)\]]|[^a-z]/g, '');

const parseRows = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

function findHeader(lines: readonly string[]) {
  for (const [index, line] of lines.slice(0, MAX_TITLE_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = (parseRows(line.slice(0, 10_000), delimiter).data[0] ?? []).map(bareName);
      const [date, close] = [DATE_NAMES, CLOSE_NAMES].map((known) =>
        known.find((name) => names.includes(name)),
      );
      if (!date || !close) continue;
      if (names.indexOf(close) !== names.lastIndexOf(close)) {
        throw new PriceFileError(`Line ${index + 1}: two columns are named "${close}". Keep one.`);
      }
      const width = names.findLastIndex((name) => name !== '') + 1;
      return { index, delimiter, width, dateAt: names.indexOf(date), closeAt: names.indexOf(close), date };
    }
  }
  throw new PriceFileError(
    'Line 1: found no header with a Date column and a Close, Close/Last or Price column. ' +
      'The file must be UTF-8 text, separated by commas, semicolons or tabs.',
  );
}

/** Finds the header, and gives the date and close of each row below it. Blank rows and footers are left out. */
export function readPriceTable(text: string): PriceTable {
  const lines = text.split(/\r\n|\r|\n/);
  const { index, delimiter, width, dateAt, closeAt, date: dateName } = findHeader(lines);
  const { data, errors } = parseRows(lines.slice(index + 1).join('\n'), delimiter);
  const rows: PriceRow[] = [];

  let nextLine = index + 2;
  for (const [at, raw] of data.entries()) {
    const line = nextLine;
    nextLine += raw.join('').split('\n').length;
    const fault = (reason: string) => new PriceFileError(`Line ${line}: ${reason}`);
    if (errors[0]?.row === at) throw fault('a quotation mark is misplaced or not closed.');

    const cells = raw.map((cell) => cell.trim());
    const filled = cells.filter(Boolean);
    const [date = '', close = ''] = [cells[dateAt], cells[closeAt]];
    const isNote = filled.length === 1 && /^\D/.test(filled[0]!) && close === '';
    if (filled.length === 0 || isNote || SUMMARY_LABEL.test(filled[0]!) || bareName(date) === dateName)
      continue;

    // Either would put another number, or a part of one, under the close.
    if (cells.slice(width).some(Boolean)) {
      throw fault(
        `has more cells than the header's ${width}. Put quotes around values that hold the separator.`,
      );
    }
    const isCutOff = cells.length < width && cells.length === closeAt + 1 && at === data.length - 1;
    if (isCutOff) throw fault(`stops after ${cells.length} of ${width} cells, so the file seems cut off.`);
    rows.push({ date: { line, text: date }, close: { line, text: close }, cells });
  }
  return { delimiter, rows };
}
