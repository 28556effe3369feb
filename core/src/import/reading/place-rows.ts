import { DAY_MS } from '../../figures/calendar-days';
import { type DateOrder, type WrittenTime, readWrittenTime } from '../../table/dates';
import type { RowFault } from '../movement';
import { ROWS_A_STEP, type Steps } from '../steps';
import type { Reading } from './layout';
import type { ReadRow } from './read-rows';

export interface Moment {
  written: WrittenTime;
  at: number;
}

export interface PlacedReading extends Moment {
  reading: Reading;
  /** When a whole order was placed. */
  ordered: WrittenTime | null;
}

/** A row with its time, and each reading with its own. */
export interface PlacedRow extends Pick<ReadRow, 'row' | 'leftOut'> {
  moment: Moment | null;
  placed: PlacedReading[];
}

interface Calendar {
  order: DateOrder;
  now: number;
  instantOf: (time: WrittenTime) => number;
}

const EARLIEST_DAY = Date.UTC(1970, 0, 1) / DAY_MS;

function momentOf(text: string, { order, now, instantOf }: Calendar): Moment | RowFault {
  const written = readWrittenTime(text, order, now);
  if (!written || written.day < EARLIEST_DAY) return { code: 'notADate', text };
  const at = instantOf(written);
  return at > now + DAY_MS ? { code: 'inFuture', text } : { written, at };
}

const unreadable = (row: PlacedRow, { ticker }: Reading, fault: RowFault): PlacedRow => ({
  ...row,
  placed: [],
  leftOut: { reason: 'unreadable', ticker, fault },
});

function place({ row, time, readings, leftOut }: ReadRow, calendar: Calendar): PlacedRow {
  const own = momentOf(time, calendar);
  const result: PlacedRow = { row, leftOut, moment: 'at' in own ? own : null, placed: [] };
  for (const reading of readings) {
    const moment = reading.time === undefined ? own : momentOf(reading.time, calendar);
    if ('code' in moment) return unreadable(result, reading, moment);
    const first = result.placed[0] ?? moment;
    const isTimed = first.written.clock !== null && moment.written.clock !== null;
    // An hour back is the clocks changing. An exit with no time may be earlier in the day than its entry.
    if (moment.written.day < first.written.day || (isTimed && moment.at < first.at - DAY_MS / 24))
      return unreadable(result, reading, { code: 'exitBeforeEntry' });
    const placedTime = reading.kind === 'fill' && reading.placedTime;
    const ordered = placedTime ? readWrittenTime(placedTime, calendar.order, calendar.now) : null;
    result.moment ??= moment;
    result.placed.push({ reading, ordered, written: moment.written, at: Math.max(moment.at, first.at) });
  }
  return result;
}

/** By the steps between one ticker's rows, since a statement may be sorted by ticker first; else by all steps. */
function runsNewestFirst(rows: readonly PlacedRow[], usually: boolean): boolean {
  const lastOfTicker = new Map<string, number>();
  let [inTickers, inFile, last] = [0, 0, NaN];
  for (const { moment, placed } of rows) {
    if (!moment) continue;
    inFile += Math.sign(moment.at - last) || 0;
    last = moment.at;
    if (placed[0]?.reading.kind !== 'fill') continue;
    const { ticker } = placed[0].reading;
    inTickers += Math.sign(moment.at - (lastOfTicker.get(ticker) ?? moment.at));
    lastOfTicker.set(ticker, moment.at);
  }
  const steps = inTickers || inFile;
  return steps === 0 ? usually : steps < 0;
}

const fractionOf = ({ moment }: PlacedRow): number => (moment?.written.clock ?? 0) % 1000;

/** Gives rows their times, oldest first. Rows of one time keep the file's order, reversed where it runs newest first. */
export function* placeRows(
  rows: readonly ReadRow[],
  calendar: Calendar,
  isNewestFirst: boolean,
): Steps<PlacedRow[]> {
  const placed: PlacedRow[] = [];
  for (const row of rows) {
    if (placed.push(place(row, calendar)) % ROWS_A_STEP === 0) yield placed.length / rows.length;
  }
  if (runsNewestFirst(placed, isNewestFirst)) placed.reverse();
  yield 1;
  return placed.sort((a, b) => (a.moment?.at ?? 0) - (b.moment?.at ?? 0) || fractionOf(a) - fractionOf(b));
}
