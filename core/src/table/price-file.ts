import { DAY_MS } from '../figures/calendar-days';
import type { ChartPoint } from '../wire';
import { type DateOrder, findDateOrder, readWrittenTime } from './dates';
import { type DecimalMark, decimalMarkOf, holdsNoValue, marksShownBy, numberReader } from './numbers';
import { bareName, headerCandidates, isSummaryLabel, rowsFrom, widthOf } from './rows';
import { type Cell, TableError } from './table-error';

export interface PriceFileOptions {
  now: number;
  /** Both are needed only for a file that does not show them. */
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export interface PriceFile {
  /** Oldest first. */
  points: ChartPoint[];
  /** Rows whose close was blank, null or zero. */
  skipped: number;
}

interface PriceRow {
  date: Cell;
  close: Cell;
  cells: string[];
}

// Most specific first: a file may have several of these.
const DATE_NAMES = 'date tradedate day datetime timeopen opentime timestamp time unix snappedat'.split(' ');
const CLOSE_NAMES = 'close closelast closeprice closingprice price last adjclose'.split(' ');

function findHeader(text: string) {
  for (const header of headerCandidates(text)) {
    const { names, line } = header;
    const [date, close] = [DATE_NAMES, CLOSE_NAMES].map((known) =>
      known.find((name) => names.includes(name)),
    );
    if (!date || !close) continue;
    if (names.indexOf(close) !== names.lastIndexOf(close))
      throw new TableError({ code: 'twinColumns', line, name: close });
    return { header, dateName: date, dateAt: names.indexOf(date), closeAt: names.indexOf(close) };
  }
  throw new TableError({ code: 'noPriceHeader' });
}

/** The date and close of each row below the header. Notes, totals and repeated headers are left out. */
function readRows(text: string): { delimiter: string; rows: PriceRow[] } {
  const { header, dateName, dateAt, closeAt } = findHeader(text);
  const width = widthOf(header.names);
  const all = [...rowsFrom(header)];
  const rows = all.flatMap(({ line, cells }, at) => {
    const filled = cells.filter(Boolean);
    const [date = '', close = ''] = [cells[dateAt], cells[closeAt]];
    const isNote = filled.length === 1 && /^\D/.test(filled[0]!) && close === '';
    if (isNote || isSummaryLabel(filled[0]!) || bareName(date) === dateName) return [];

    // Either would put another number, or a part of one, under the close.
    if (widthOf(cells) > width) throw new TableError({ code: 'extraCells', line, width });
    if (cells.length < width && cells.length === closeAt + 1 && at === all.length - 1)
      throw new TableError({ code: 'cutOff', line, width, found: cells.length });
    return [{ date: { line, text: date }, close: { line, text: close }, cells }];
  });
  return { delimiter: header.delimiter, rows };
}

/** The day that the file names, as midnight UTC. */
function readDay(cell: Cell, order: DateOrder, now: number): number {
  const time = readWrittenTime(cell.text, order, now);
  if (!time) throw new TableError({ code: 'notADate', ...cell });
  // A UTC day's start, written in another zone: "2024-03-11T20:00-04:00" is the bar of the 12th.
  const instant = time.day * DAY_MS + (time.clock ?? 0) - (time.offset ?? 0) * 60_000;
  const day = instant % DAY_MS === 0 ? instant : time.day * DAY_MS;
  if (day > now + DAY_MS) throw new TableError({ code: 'inFuture', ...cell });
  return day;
}

function markOfCloses(rows: readonly PriceRow[], delimiter: string): DecimalMark | undefined {
  const closes = rows.map((row) => row.close.text);
  const others = marksShownBy(closes).length > 0 ? [] : marksShownBy(rows.flatMap((row) => row.cells));
  if (others.length === 0) return decimalMarkOf(closes, delimiter);
  return others.length === 1 ? others[0] : undefined;
}

/** Reads a download of daily prices whole, or throws a `TableError` that names the line. */
export function readPriceFile(text: string, { now, dateOrder, decimalMark }: PriceFileOptions): PriceFile {
  const { rows, delimiter } = readRows(text);
  const dated = rows.filter((row) => row.date.text !== '' || !holdsNoValue(row.close.text));
  const dates = dated.map((row) => row.date);
  const order = dateOrder ?? findDateOrder(dates, now).order;
  const readNumber = numberReader(() => decimalMark ?? markOfCloses(rows, delimiter));
  const byDay = new Map<number, { close: number; line: number }>();
  let skipped = rows.length - dated.length;

  for (const row of dated) {
    const day = readDay(row.date, order, now);
    const close = holdsNoValue(row.close.text) ? 0 : Number(readNumber(row.close) ?? NaN);
    if (!(close >= 0)) throw new TableError({ code: 'notAPrice', ...row.close });
    const earlier = byDay.get(day);
    if (close === 0) skipped++;
    else if (!earlier) byDay.set(day, { close, line: row.date.line });
    else if (earlier.close !== close)
      throw new TableError({ code: 'secondClose', ...row.date, otherLine: earlier.line });
  }
  if (byDay.size === 0) throw new TableError({ code: 'noCloses' });
  return { points: [...byDay].map(([t, { close }]) => ({ t, close })).sort((a, b) => a.t - b.t), skipped };
}
