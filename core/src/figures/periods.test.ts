import { describe, expect, test } from 'vitest';
import { closedAs } from '../testing';
import {
  dashboardFigures,
  dayAt,
  dayFromIso,
  dayStart,
  daysBeforePeriod,
  daysOfPeriod,
  isoFromDay,
  totalsOverTime,
} from '.';

const figuresAt = (now, timeZone, period, ...closes) =>
  dashboardFigures(
    closes.map((close) => closedAs('1', close)),
    { period, now, timeZone, currency: 'USD' },
  );
const justBefore = (instant) => new Date(Date.parse(instant) - 1).toISOString();

describe('a period is whole calendar days', () => {
  test.each([
    ['UTC', '30d', '2026-06-30T23:59:59Z', '2026-06-01T00:00:00Z'],
    ['UTC', '30d', '2026-07-01T00:00:00Z', '2026-06-02T00:00:00Z'],
    ['UTC', '90d', '2026-06-30T12:00:00Z', '2026-04-02T00:00:00Z'],
    ['UTC', '1y', '2028-06-30T12:00:00Z', '2027-07-02T00:00:00Z'],
    ['Asia/Singapore', '30d', '2026-06-30T16:00:00Z', '2026-06-01T16:00:00Z'],
    ['Asia/Kathmandu', '30d', '2026-06-30T12:00:00Z', '2026-05-31T18:15:00Z'],
    ['Pacific/Kiritimati', '30d', '2026-06-30T12:00:00Z', '2026-06-01T10:00:00Z'],
    ['Pacific/Pago_Pago', '30d', '2026-06-30T10:00:00Z', '2026-05-31T11:00:00Z'],
    ['America/New_York', '30d', '2026-03-20T04:00:00Z', '2026-02-19T05:00:00Z'],
    ['America/New_York', '30d', '2026-11-21T04:59:00Z', '2026-10-22T04:00:00Z'],
    ['Australia/Sydney', '30d', '2026-04-20T00:00:00Z', '2026-03-21T13:00:00Z'],
  ])('in %s, %s at %s starts at %s', (timeZone, period, now, start) => {
    const figures = figuresAt(now, timeZone, period, start, justBefore(start));
    expect(figures).toMatchObject({ tradeCount: 1, previous: { tradeCount: 1 } });
    expect(figures.curve.times).toEqual([Date.parse(start), Date.parse(start)]);
  });

  test('it runs to the end of today, and all time has no end', () => {
    const closes = ['2026-07-01T03:59:59Z', '2026-07-01T04:00:00Z'];
    expect(figuresAt('2026-06-30T12:00:00Z', 'America/New_York', '30d', ...closes).tradeCount).toBe(1);
    expect(figuresAt('2026-06-30T12:00:00Z', 'America/New_York', 'all', ...closes).tradeCount).toBe(2);
  });

  test('the period before is just as long', () => {
    const start = '2026-05-02T00:00:00Z';
    const { previous } = figuresAt('2026-06-30T12:00:00Z', 'UTC', '30d', start, justBefore(start));
    expect(previous.tradeCount).toBe(1);
  });
});

test.each([
  ['week', '2026-03-01', '2026-02-23 2026-03-01', '2026-02-16 2026-02-22'],
  ['week', '2026-03-02', '2026-03-02 2026-03-08', '2026-02-23 2026-03-01'],
  ['month', '2028-03-31', '2028-03-01 2028-03-31', '2028-02-01 2028-02-29'],
  ['month', '2026-01-01', '2026-01-01 2026-01-31', '2025-12-01 2025-12-31'],
  [{ year: 2025 }, '2026-06-01', '2025-01-01 2025-12-31', '2024-01-01 2024-12-31'],
  [{ from: '2026-05-10', to: '2026-05-12' }, '2026-06-01', '2026-05-10 2026-05-12', '2026-05-07 2026-05-09'],
])('%j on %s is %s, and is compared with %s', (period, date, days, before) => {
  const written = ({ first, last }) => `${isoFromDay(first)} ${isoFromDay(last)}`;
  expect(written(daysOfPeriod(period, dayFromIso(date)))).toBe(days);
  expect(written(daysBeforePeriod(period, dayFromIso(date)))).toBe(before);
});

test('a period with a day that does not exist is refused', () => {
  expect(() => figuresAt('2026-06-30T12:00:00Z', 'UTC', { from: '2026-02-30', to: null })).toThrow(
    'Unknown period',
  );
  expect(() => figuresAt('2026-06-30T12:00:00Z', 'UTC', '7d')).toThrow('Unknown period: "7d"');
});

test('19:16 UTC on 17 May is 18 May in Singapore', () => {
  const close = '2026-05-17T19:16:00Z';
  const dateIn = (zone) => isoFromDay(totalsOverTime([closedAs('1', close)], 'day', zone)[0].key);
  expect([dateIn('Asia/Singapore'), dateIn('UTC')]).toEqual(['2026-05-18', '2026-05-17']);
});

test.each([
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00Z', 'midnight is skipped'],
  ['America/Santiago', '2026-04-05', '2026-04-05T04:00:00Z', 'the hour before midnight repeats'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00:00Z', 'midnight repeats'],
  ['Asia/Beirut', '2026-03-29', '2026-03-28T22:00:00Z', 'midnight is skipped'],
  ['Europe/London', '2026-03-30', '2026-03-29T23:00:00Z', 'the day before was short'],
])('in %s, %s starts at %s: %s', (timeZone, date, start) => {
  const day = dayFromIso(date);
  expect(dayStart(day, timeZone)).toBe(Date.parse(start));
  expect([dayAt(Date.parse(start) - 1, timeZone), dayAt(Date.parse(start), timeZone)]).toEqual([
    day - 1,
    day,
  ]);
});

test('with no zone named, days follow the device', () => {
  const midnight = new Date(2026, 4, 18).getTime();
  expect(dayStart(dayFromIso('2026-05-18'))).toBe(midnight);
  expect(isoFromDay(dayAt(midnight - 1))).toBe('2026-05-17');
});

test('a wrong zone or time is named', () => {
  expect(() => figuresAt('2026-06-30T12:00:00Z', 'Mars/Olympus', 'all')).toThrow(
    'Unknown time zone: Mars/Olympus',
  );
  expect(() => figuresAt('soon', 'UTC', 'all')).toThrow('"now" is not a date and time: soon');
});
