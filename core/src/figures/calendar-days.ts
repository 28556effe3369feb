import { tzOffset } from '@date-fns/tz/tzOffset';

/** A calendar date, as days since 1 January 1970. It belongs to no time zone. */
export type Day = number;

/** A calendar month, as year × 12 + month, with January as 0. */
export type Month = number;

/**
 * An IANA name, or undefined for the device's own zone. The app passes undefined: named zones are read through
 * `Intl`'s "longOffset", which Hermes lacks, while the device's zone needs only `Date`.
 */
export type TimeZone = string | undefined;

/** Epoch milliseconds, from `from` up to but not including `to`. */
export interface TimeSpan {
  from: number;
  to: number;
}

export const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

function offsetAt(time: number, timeZone: TimeZone): number {
  const date = new Date(time);
  const minutes = timeZone === undefined ? -date.getTimezoneOffset() : tzOffset(timeZone, date);
  if (Number.isNaN(minutes)) throw new RangeError(`Unknown time zone: ${timeZone}`);
  return Math.round(minutes * MINUTE_MS);
}

/** The date that a clock in that zone shows at that time. */
export function dayAt(time: number, timeZone?: TimeZone): Day {
  return Math.floor((time + offsetAt(time, timeZone)) / DAY_MS);
}

function findDayStart(day: Day, timeZone: TimeZone): number {
  const midnight = day * DAY_MS;
  const byOffsetBefore = midnight - offsetAt(midnight - DAY_MS, timeZone);
  const byOffsetAfter = midnight - offsetAt(midnight + DAY_MS, timeZone);
  if (byOffsetBefore === byOffsetAfter) return byOffsetBefore;
  const earlier = Math.min(byOffsetBefore, byOffsetAfter);
  return dayAt(earlier, timeZone) >= day ? earlier : Math.max(byOffsetBefore, byOffsetAfter);
}

// A look-up in a named zone goes through Intl, which is slow. The device's zone can change, so it is not kept.
const startsByZone = new Map<string, Map<Day, number>>();

/** The first instant of a date, also where a clock change skips or repeats midnight. */
export function dayStart(day: Day, timeZone?: TimeZone): number {
  if (timeZone === undefined) return findDayStart(day, timeZone);
  const starts = startsByZone.get(timeZone) ?? new Map<Day, number>();
  if (!starts.has(day)) startsByZone.set(timeZone, starts.set(day, findDayStart(day, timeZone)));
  return starts.get(day)!;
}

/** From the start of `first` to the end of `last`. Null leaves that end open. */
export function spanOfDays(first: Day | null, last: Day | null, timeZone?: TimeZone): TimeSpan {
  return {
    from: first === null ? -Infinity : dayStart(first, timeZone),
    to: last === null ? Infinity : dayStart(last + 1, timeZone),
  };
}

/** Reads "2026-05-18". */
export function dayFromIso(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

export function isoFromDay(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function monthOfDay(day: Day): Month {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function firstDayOfMonth(month: Month): Day {
  return new Date(0).setUTCFullYear(Math.floor(month / 12), month % 12) / DAY_MS;
}

/** Sunday is 0. */
function weekdayOf(day: Day): number {
  return new Date(day * DAY_MS).getUTCDay();
}

/** Weeks run from Monday to Sunday. */
export function mondayOf(day: Day): Day {
  return day - ((weekdayOf(day) + 6) % 7);
}
