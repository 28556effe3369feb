import { DAY_MS } from '../../figures/calendar-days';
import type { WrittenTime } from '../../table/dates';

const HOUR_MS = 3_600_000;
/** 10:30 UTC is the same calendar day from Hawaii to New Zealand. */
const DATE_ONLY_CLOCK = 10.5 * HOUR_MS;

type OffsetAt = (time: number) => number;

/** How far a zone's clocks are ahead of UTC. It reads the clock, since Hermes cannot name a zone's offset. */
function offsetReader(timeZone: string | undefined): OffsetAt {
  if (timeZone === undefined) return (time) => -new Date(time).getTimezoneOffset() * 60_000;
  if (timeZone === 'UTC') return () => 0;
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    ...({ year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const),
  });
  return (time) => {
    const [month, day, year, hour, minute] = clock.format(time).match(/\d+/g)!.map(Number) as number[];
    return Date.UTC(year!, month! - 1, day!, hour! % 24, minute!) - Math.floor(time / 60_000) * 60_000;
  };
}

/** Asks `Intl`, which is slow, once a week except around a change of the clocks. */
function remembered(offsetAt: OffsetAt): OffsetAt {
  const span = 7 * DAY_MS;
  const atStart = new Map<number, number>();
  const ofWeek = (week: number) => atStart.get(week) ?? atStart.set(week, offsetAt(week * span)).get(week)!;
  const byHalfHour = new Map<number, number>();
  return (time) => {
    const week = Math.floor(time / span);
    if (ofWeek(week) === ofWeek(week + 1)) return ofWeek(week);
    const start = time - (time % (HOUR_MS / 2));
    return byHalfHour.get(start) ?? byHalfHour.set(start, offsetAt(start)).get(start)!;
  };
}

/** Turns written times into instants, in whole seconds. Undefined is the device's own zone. */
export function instantReader(
  fileZone: string | undefined,
  traderZone: string | undefined,
): (time: WrittenTime) => number {
  const inFile = remembered(offsetReader(fileZone));
  const ofTrader = remembered(offsetReader(traderZone));
  return ({ day, clock, offset }) => {
    if (clock === null) {
      const usual = day * DAY_MS + DATE_ONLY_CLOCK;
      const local = DATE_ONLY_CLOCK + ofTrader(usual);
      // Only the islands next to the date line need it moved.
      return usual + (local < 0 ? 2 * HOUR_MS : local >= DAY_MS ? -2 * HOUR_MS : 0);
    }
    const wall = day * DAY_MS + clock - (clock % 1000);
    return wall - (offset === null ? inFile(wall - inFile(wall)) : offset * 60_000);
  };
}

export const isDateOnly = (at: number): boolean => Math.abs((at % DAY_MS) - DATE_ONLY_CLOCK) < 1000;
