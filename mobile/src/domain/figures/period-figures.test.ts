import { dayFromIso } from '@journal/core';
import { closedAs, closedSummary } from '@journal/core/testing';
import { expect, test, vi } from 'vitest';
import { periodFiguresOf } from './period-figures';

vi.mock('@/domain/calendar/use-today', () => ({}));
vi.mock('@/platform/use-last-shown', () => ({}));
vi.mock('@/storage/journal-hooks', () => ({}));
vi.mock('@/storage/journal-preferences', () => ({ defineJournalPreference: () => ({}) }));
vi.mock('@/storage/preferences', () => ({}));
vi.mock('@/storage/settings', () => ({}));
vi.mock('./closed-results', () => ({}));

const AT = '2026-06-10T12:00:00Z';
const CHOICES = {
  period: '30d',
  filter: {},
  picked: null,
  accountCurrency: 'USD',
  today: dayFromIso('2026-06-15'),
};
const results = [
  closedAs('200', AT, { setup: 'Breakout' }),
  ...['-5', '-7'].map((pnl) => closedAs(pnl, AT, { currency: 'EUR' })),
];
const pnlWith = (changes, list = results) =>
  periodFiguresOf(list, [], { ...CHOICES, ...changes }).figures.realizedPnl;

test('the currency is the one picked, else the account’s, else the most used', () => {
  expect(pnlWith({ picked: 'EUR' })).toBe('-12');
  expect(pnlWith({ picked: 'JPY' })).toBe('200');
  expect(pnlWith({ accountCurrency: 'GBP' })).toBe('-12');
});

test('figures are kept until a closed trade, a choice or the date changes', () => {
  const active = closedSummary('0', AT, { state: 'active', currency: 'GBP' });
  const { figures } = periodFiguresOf(results, [], CHOICES);
  const withActive = periodFiguresOf(results, [active], { ...CHOICES });
  expect(withActive.figures).toBe(figures);
  expect(withActive.currencies).toEqual(['EUR', 'USD', 'GBP']);

  expect(pnlWith({}, [...results, closedAs('1', AT)])).toBe('201');
  expect(pnlWith({ filter: { setup: null } })).toBeNull();
  expect(pnlWith({})).toBe('200');
  expect(pnlWith({ today: CHOICES.today + 30 })).toBeNull();
});
