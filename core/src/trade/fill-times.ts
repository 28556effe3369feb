import type { Refusal, TradeInput } from './command';

/** An earlier time is a mistyped year, such as 26 for 2026. */
export const EARLIEST_TIME = '1900-01-01T00:00:00.000Z';

/** Two devices' clocks may be this far apart before one of them counts as wrong. */
const CLOCK_LEEWAY_MS = 24 * 60 * 60 * 1000;

export function latestPlausible(now: string): string {
  return new Date(Date.parse(now) + CLOCK_LEEWAY_MS).toISOString();
}

export function isInFuture(at: string, now: string): boolean {
  return at > latestPlausible(now);
}

export function typedTime(typed: string, now: string): string | Refusal {
  const time = Date.parse(typed);
  if (Number.isNaN(time)) return { code: 'timeInvalid' };
  if (time < Date.parse(EARLIEST_TIME)) return { code: 'timeTooEarly' };
  return time > Date.parse(now) ? { code: 'timeInFuture' } : new Date(time).toISOString();
}

const minuteOf = (instant: string): string => instant.slice(0, 16);
const justAfter = (instant: string): string => new Date(Date.parse(instant) + 1).toISOString();

/** Pickers drop the seconds, so a time in the minute of earlier events is taken as just after them. */
export function afterSameMinute(at: string, events: readonly { at: string }[]): string {
  return events.reduce(
    (time, event) => (event.at >= time && minuteOf(event.at) === minuteOf(at) ? justAfter(event.at) : time),
    at,
  );
}

export function latestOf<Event extends { at: string }>(events: readonly Event[]): Event | undefined {
  return events.reduce<Event | undefined>(
    (last, event) => (last && last.at > event.at ? last : event),
    undefined,
  );
}

/** When a new fill or split happened: as typed, or else now, and after all that the trade has. */
export function timeOfNewEvent({ trade, now }: TradeInput, typed: string | undefined): string | Refusal {
  const events = [...trade.executions, ...trade.splits];
  const last = latestOf(events);
  if (last && isInFuture(last.at, now)) return { code: 'fillInFuture', executionId: last.id, at: last.at };
  if (typed === undefined) return last && last.at >= now ? justAfter(last.at) : now;

  const time = typedTime(typed, now);
  if (typeof time !== 'string') return time;
  const at = afterSameMinute(time, events);
  return trade.activatedAt && at < trade.activatedAt
    ? { code: 'timeBeforeEntry', limit: trade.activatedAt }
    : at;
}
