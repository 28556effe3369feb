import { DAY } from '../durations';
import { type Cell, faultIn, quoted } from './price-file-error';

export type DateOrder = 'dmy' | 'mdy';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
// A time after the date is dropped: the day is the one that the file names.
const TIME = String.raw`(?:(?:T|,? +)\d{1,2}:\d\d.*)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})${TIME}`, 'i');
const EITHER_ORDER = new RegExp(String.raw`^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)${TIME}`, 'i');
const NAMED_MONTH = new RegExp(
  String.raw`^(?:[a-z]+,? )??(?:(\d{1,2})\.?[- /]?([a-z]{3,})|([a-z]{3,})\.?[- /](\d{1,2}))[.,]*[- /]?(\d{4}|\d\d)${TIME}`,
  'i',
);
/** 1970-01-01 as a spreadsheet's day number. */
const SPREADSHEET_EPOCH = 25_569;

/** Midnight UTC, or NaN where there is no such day. */
function dayOf(year: string, month: string | number, day: string, now: number): number {
  const inThisCentury = 2000 + Number(year);
  const isRecent = inThisCentury <= new Date(now).getUTCFullYear() + 1;
  const fullYear = year.length === 4 ? Number(year) : isRecent ? inThisCentury : inThisCentury - 100;
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists && fullYear >= 1800 ? date.getTime() : NaN;
}

function dayOfNumber(digits: string, now: number): number {
  const value = Number(digits);
  if (digits.length === 8) return dayOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6), now);
  if (digits.length === 5) return value >= SPREADSHEET_EPOCH ? (value - SPREADSHEET_EPOCH) * DAY : NaN;
  if (digits.length < 9) return NaN;
  const milliseconds = digits.length <= 10 ? value * 1000 : digits.length <= 13 ? value : value / 1000;
  return Math.floor(milliseconds / DAY) * DAY;
}

function readDay(text: string, order: DateOrder, now: number): number {
  // A UTC day's start, written in another zone: "2024-03-11T20:00-04:00" is the bar of the 12th.
  const instant = /:\d\d(?:\.\d+)?[+-]\d\d:\d\d$/.test(text) ? Date.parse(text) : NaN;
  if (instant % DAY === 0) return instant;

  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return dayOf(yearFirst[1]!, yearFirst[2]!, yearFirst[3]!, now);

  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (year) return order === 'dmy' ? dayOf(year, second!, first!, now) : dayOf(year, first!, second!, now);

  const named = NAMED_MONTH.exec(text);
  if (named) {
    const name = (named[2] ?? named[3]!).toLowerCase();
    return dayOf(
      named[5]!,
      MONTHS.findIndex((month) => month.startsWith(name)) + 1,
      named[1] ?? named[4]!,
      now,
    );
  }
  const digits = /^(\d+)(?:\.0+)?$/.exec(text)?.[1];
  return digits ? dayOfNumber(digits, now) : NaN;
}

/** Decides between day-first and month-first from the whole column. */
function dateOrderOf(cells: readonly Cell[]): DateOrder {
  const dates = cells.flatMap((cell) => {
    const match = EITHER_ORDER.exec(cell.text);
    return match ? [{ cell, first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const dayFirst = dates.find(({ first, second }) => first > 12 && second <= 12)?.cell;
  const monthFirst = dates.find(({ first, second }) => second > 12 && first <= 12)?.cell;
  if (dayFirst && monthFirst) {
    throw faultIn(dayFirst, `has the day first, but line ${monthFirst.line} has ${quoted(monthFirst.text)}.`);
  }
  const ambiguous = !dayFirst && !monthFirst && dates.find(({ first, second }) => first !== second);
  if (ambiguous) {
    const fix = 'Pass --date-order dmy or --date-order mdy.';
    throw faultIn(
      ambiguous.cell,
      `is ambiguous: no date in the file shows whether the day or the month comes first. ${fix}`,
    );
  }
  return dayFirst ? 'dmy' : 'mdy';
}

/** Each cell's day, as midnight UTC. */
export function readDates(cells: readonly Cell[], givenOrder: DateOrder | undefined, now: number): number[] {
  const order = givenOrder ?? dateOrderOf(cells);
  const days = cells.map((cell) => {
    const day = cell.text.length > 60 ? NaN : readDay(cell.text, order, now);
    if (Number.isNaN(day)) throw faultIn(cell, 'is not a date.');
    if (day > now + DAY) throw faultIn(cell, 'is in the future.');
    return day;
  });

  // "20-06-15, 20-06-16" read with the year last are a year apart, which daily closes never are.
  const [first, second] = cells.slice(0, 2).map((cell) => EITHER_ORDER.exec(cell.text)?.[3]);
  const yearsApart = (day: number, at: number) => at === 0 || Math.abs(day - days[at - 1]!) > 300 * DAY;
  if (first?.length === 2 && second && days.slice(0, 4).every(yearsApart)) {
    throw faultIn(cells[0]!, 'may have its year first or last. Write the years in full.');
  }
  return days;
}
