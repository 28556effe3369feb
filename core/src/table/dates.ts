import { DAY_MS } from '../figures/calendar-days';
import { type Cell, TableError } from './table-error';

/** `ymd` is only ever needed for two-digit years. */
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A date and time as a file writes it. */
export interface WrittenTime {
  /** Days since 1 January 1970. */
  day: number;
  /** Milliseconds since midnight, or null for a date alone. */
  clock: number | null;
  /** Minutes ahead of UTC, where the cell names its zone. */
  offset: number | null;
}

const MAX_DATE_LENGTH = 60;
/** 1970-01-01 as a spreadsheet's day number. */
const SPREADSHEET_EPOCH = 25_569;
// How each month's name starts in English, German, French, Spanish, Italian, Dutch and Portuguese.
const MONTHS =
  'jan|jän|ene|gen f[eé][bv] m[aä]r|mrz|mrt|maa a[pbv]r ma[yig]|mei jun|juin|giu jul|juil|lug aug|ao[uû]|ago se[pt] o[ckut]t nov d[eéi][cz]'
    .split(' ')
    .map((starts) => new RegExp(`^(?:${starts})`, 'i'));
// Only names with one meaning: "CST" is also China's, and "ET" may be summer or winter.
const ZONE_HOURS: Record<string, number> = {
  ...{ Z: 0, UTC: 0, GMT: 0, BST: 1, CET: 1, CEST: 2, HKT: 8, SGT: 8, JST: 9, AEST: 10, AEDT: 11 },
  ...{ EDT: -4, EST: -5, CDT: -5, MDT: -6, MST: -7, PDT: -7, PST: -8 },
};

const TIME = String.raw`(?:(?:T|[,;] *| +)(\d{1,2}:\d\d.*|\d{6}(?: .*)?))?$`;
const WORD = '[a-zà-ü]';
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})日?${TIME}`, 'i');
const COMPACT = new RegExp(String.raw`^(\d{4})(\d\d)(\d\d)(?:\.0+)?${TIME}`, 'i');
const EITHER_ORDER = new RegExp(String.raw`^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)${TIME}`, 'i');
const NAMED_MONTH = new RegExp(
  String.raw`^(?:${WORD}+,? )??(?:(\d{1,2})\.?[- /]?(${WORD}{3,})|(${WORD}{3,})\.?[- /](\d{1,2}))[.,]*[- /]?(\d{4}|\d\d)${TIME}`,
  'i',
);
const CLOCK =
  /^(\d{1,2}):?(\d\d)(?::?(\d\d)(?:[.,](\d{1,3})\d*)?)?\s*(?:([ap])\.?m\.?)?[\s,]*\(?([a-z][a-z/_]*)?\s?(?:([-+])(\d{1,2}):?(\d\d)?)?\)?$/i;

function dayOf(year: string, month: string | number, day: string, now: number): number | null {
  const inThisCentury = 2000 + Number(year);
  const isRecent = year.length === 4 || inThisCentury <= new Date(now).getUTCFullYear() + 1;
  const fullYear = year.length === 4 ? Number(year) : isRecent ? inThisCentury : inThisCentury - 100;
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists && fullYear >= 1800 ? date.getTime() / DAY_MS : null;
}

function withClock(day: number | null, time: string | undefined): WrittenTime | null {
  if (day === null) return null;
  if (time === undefined) return { day, clock: null, offset: null };
  const [, h, minutes, seconds = '0', fraction = '', half, zone, sign, zoneHours, zoneMinutes = '0'] =
    CLOCK.exec(time) ?? [];
  if (h === undefined || Number(h) > 23 || Number(minutes) > 59 || Number(seconds) > 60) return null;
  const hours = half ? (Number(h) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(h);
  const clock =
    ((hours * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));
  if (sign)
    return { day, clock, offset: Number(`${sign}1`) * (Number(zoneHours) * 60 + Number(zoneMinutes)) };
  const named = zone === undefined ? undefined : ZONE_HOURS[zone.toUpperCase()];
  return { day, clock, offset: named === undefined ? null : named * 60 };
}

/** A spreadsheet's day number, or Unix time in seconds, milliseconds or microseconds. */
function fromNumber(text: string): WrittenTime | null {
  const [, digits, fraction = '0'] = /^(\d+)(?:[.,](\d+))?$/.exec(text) ?? [];
  if (digits === undefined) return null;
  const value = Number(digits);
  if (digits.length === 5 && value >= SPREADSHEET_EPOCH) {
    const clock = Math.min(86_399, Math.round(Number(`0.${fraction}`) * 86_400)) * 1000;
    return { day: value - SPREADSHEET_EPOCH, clock: clock || null, offset: null };
  }
  if (digits.length < 9 || digits.length > 16) return null;
  const time = Math.floor(digits.length <= 10 ? value * 1000 : digits.length <= 13 ? value : value / 1000);
  return { day: Math.floor(time / DAY_MS), clock: time % DAY_MS, offset: 0 };
}

/** Null where the text is no date. `now` settles the century of a two-digit year. */
export function readWrittenTime(text: string, order: DateOrder, now: number): WrittenTime | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const full = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (full) return withClock(dayOf(full[1]!, full[2]!, full[3]!, now), full[4]);

  const [, first = '', second = '', last, time] = EITHER_ORDER.exec(text) ?? [];
  if (last !== undefined) {
    if (order === 'ymd') return last.length > 2 ? null : withClock(dayOf(first, second, last, now), time);
    return withClock(
      order === 'dmy' ? dayOf(last, second, first, now) : dayOf(last, first, second, now),
      time,
    );
  }
  const named = NAMED_MONTH.exec(text);
  if (!named) return fromNumber(text);
  const month = MONTHS.findIndex((start) => start.test(named[2] ?? named[3]!)) + 1;
  return withClock(dayOf(named[5]!, month, named[1] ?? named[4]!, now), named[6]);
}

interface NumericDate {
  cell: Cell;
  parts: [number, number, number];
}

/** Whether "26-03-02" is as likely 2026 as 2002: read year first, the dates are as close together, and past. */
function mayHaveYearFirst(dates: readonly NumericDate[], now: number): boolean {
  const thisYear = new Date(now).getUTCFullYear() % 100;
  const fits = ({ parts: [year, month, day] }: NumericDate) =>
    year >= 10 && year <= thisYear && month <= 12 && day >= 1 && day <= 31;
  if (!dates.every(fits)) return false;
  const [firsts, lasts] = [0, 2].map((at) => new Set(dates.map(({ parts }) => parts[at])).size);
  return firsts! < lasts! || (firsts === lasts && /^\d\d-/.test(dates[0]!.cell.text));
}

export interface DateOrderFinding {
  order: DateOrder;
  /** A date that reads either way, where `usual` or the user decided. */
  assumedFor: Cell | null;
}

/**
 * Decides the order from all of a file's dates, and throws where they do not show it. `usual` is how the
 * file's source writes them, which is believed only while they keep that source's separator.
 */
export function findDateOrder(
  cells: readonly Cell[],
  now: number,
  usual?: DateOrder,
  chosen?: DateOrder,
): DateOrderFinding {
  const dates: NumericDate[] = [];
  for (const cell of cells) {
    const match = EITHER_ORDER.exec(cell.text);
    if (match) dates.push({ cell, parts: [Number(match[1]), Number(match[2]), Number(match[3])] });
  }
  if (dates.length === 0) return { order: 'mdy', assumedFor: null };
  if (chosen)
    return {
      order: chosen,
      assumedFor: (dates.find(({ parts }) => parts[0] !== parts[1]) ?? dates[0]!).cell,
    };
  const isAsWritten = (usual === 'ymd' ? /^\d\d-\d\d-\d\d\b/ : /^\d+\//).test(dates[0]!.cell.text);
  if (usual === 'ymd' && isAsWritten) return { order: usual, assumedFor: null };
  const believed = isAsWritten ? usual : undefined;
  if (!believed && mayHaveYearFirst(dates, now))
    throw new TableError({ code: 'yearUnknown', ...dates[0]!.cell });

  const dayFirst = dates.find(({ parts }) => parts[0] > 12 && parts[1] <= 12)?.cell;
  const monthFirst = dates.find(({ parts }) => parts[1] > 12 && parts[0] <= 12)?.cell;
  if (dayFirst && monthFirst)
    throw new TableError({ code: 'dateOrdersMixed', ...dayFirst, other: monthFirst });
  const unclear = dayFirst || monthFirst ? undefined : dates.find(({ parts }) => parts[0] !== parts[1])?.cell;
  if (!unclear) return { order: dayFirst ? 'dmy' : 'mdy', assumedFor: null };
  if (!believed) throw new TableError({ code: 'dateOrderUnknown', ...unclear });
  return { order: believed, assumedFor: unclear };
}
