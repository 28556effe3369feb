import {
  type Day,
  type TimeSpan,
  type TimeZone,
  dayAt,
  dayStart,
  firstDayOfMonth,
  mondayOf,
  monthOfDay,
} from './calendar-days';
import type { Group } from './breakdowns';
import { type ClosedResult, firstClosedFrom } from './result';
import { totalsOf } from './totals';

export type DatedGroup<Key> = Group<Key> & { span: TimeSpan };

/** A numbered day, week or month, and the trades that closed in it. */
interface Stretch {
  key: number;
  span: TimeSpan;
  results: ClosedResult[];
}

interface Ruler {
  keyOf: (day: Day) => number;
  firstDayOf: (key: number) => Day;
  /** From one key to the next. */
  step: number;
}

const RULERS = {
  day: { keyOf: (day) => day, firstDayOf: (day) => day, step: 1 },
  week: { keyOf: mondayOf, firstDayOf: (monday) => monday, step: 7 },
  month: { keyOf: monthOfDay, firstDayOf: firstDayOfMonth, step: 1 },
} satisfies Record<string, Ruler>;

/** A day's key is itself, a week's its Monday, and a month's its `Month`. */
export type StretchLength = keyof typeof RULERS;

/** Cuts results that are in order into stretches of time, leaving out those with no close. */
export function stretchesOf(
  ordered: readonly ClosedResult[],
  length: StretchLength,
  timeZone: TimeZone,
): Stretch[] {
  const { keyOf, firstDayOf, step }: Ruler = RULERS[length];
  const keyAt = (place: number): number => keyOf(dayAt(ordered[place]!.closedAt, timeZone));
  const startOf = (key: number): number => dayStart(firstDayOf(key), timeZone);
  const stretches: Stretch[] = [];
  let key = ordered.length > 0 ? keyAt(0) : 0;
  for (let first = 0; first < ordered.length;) {
    const span = { from: startOf(key), to: startOf(key + step) };
    const end = firstClosedFrom(ordered, span.to);
    if (end > first) stretches.push({ key, span, results: ordered.slice(first, end) });
    // After an empty stretch, jump to the next close.
    key = end > first ? key + step : Math.max(key + step, keyAt(first));
    first = end;
  }
  return stretches;
}

export function totalsOverTime(
  ordered: readonly ClosedResult[],
  length: StretchLength,
  timeZone?: TimeZone,
): DatedGroup<number>[] {
  return stretchesOf(ordered, length, timeZone).map(({ key, span, results }) => ({
    key,
    span,
    ...totalsOf(results),
  }));
}
