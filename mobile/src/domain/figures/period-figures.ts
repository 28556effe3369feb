import {
  type ClosedResult,
  type DashboardFigures,
  type Day,
  type FigureOptions,
  type Period,
  type TradeFilter,
  type TradeSummary,
  currenciesOf,
  dashboardFigures,
  dayStart,
  periodResults,
  periodSchema,
  tradeFilterSchema,
} from '@journal/core';
import { z } from 'zod';
import { useLastShown } from '@/platform/use-last-shown';
import { useToday } from '@/domain/calendar/use-today';
import { useFinishedTrades, useOpenTrades } from '@/storage/journal-hooks';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { usePreference } from '@/storage/preferences';
import { useSettings } from '@/storage/settings';
import { orderedResultsOf } from './closed-results';
import { useHasResults } from './use-has-results';

export const figuresPeriod = defineJournalPreference('figures-period', periodSchema, 'all');
export const figuresCurrency = defineJournalPreference('figures-currency', z.string().nullable(), null);
export const figuresFilter = defineJournalPreference('figures-filter', tradeFilterSchema, {});

export interface PeriodFigures {
  figures: DashboardFigures;
  options: FigureOptions;
  /** The trades behind the figures, oldest close first. */
  trades: readonly ClosedResult[];
  /** All closed trades, whatever their period or currency. */
  results: readonly ClosedResult[];
  /** Those of closed and active trades, the most used first. */
  currencies: string[];
  hasSeveralCurrencies: boolean;
}

/** What the user has chosen, and the device's date. */
interface Choices {
  period: Period;
  filter: TradeFilter;
  picked: string | null;
  accountCurrency: string;
  today: Day;
}

interface Kept {
  closedIn: string[];
  /** By their options as JSON, the oldest first. */
  recent: Map<string, Pick<PeriodFigures, 'figures' | 'options' | 'trades'>>;
}

/** Enough to go back and forth among the four periods, with and without a filter. */
const MOST_KEPT = 8;

// The Dashboard and its Share Card show the same figures, and a change to an open trade leaves them as they are.
const keptByResults = new WeakMap<readonly ClosedResult[], Kept>();

export function periodFiguresOf(
  results: readonly ClosedResult[],
  open: readonly TradeSummary[],
  { period, filter, picked, accountCurrency, today }: Choices,
): PeriodFigures {
  const kept: Kept = keptByResults.get(results) ?? { closedIn: currenciesOf(results), recent: new Map() };
  keptByResults.set(results, kept);
  const activeIn = currenciesOf(open.filter((trade) => trade.state === 'active'));
  const currencies = [...new Set([...kept.closedIn, ...activeIn])];
  const currency =
    currencies.find((code) => code === picked) ??
    kept.closedIn.find((code) => code === accountCurrency) ??
    currencies[0] ??
    accountCurrency;

  const options = { period, currency, filter, now: new Date(dayStart(today)).toISOString() };
  const { recent } = kept;
  const key = JSON.stringify(options);
  const worked = recent.get(key) ?? {
    figures: dashboardFigures(results, options),
    trades: periodResults(results, options),
    options,
  };
  if (recent.set(key, worked).size > MOST_KEPT) recent.delete(recent.keys().next().value!);
  return { ...worked, results, currencies, hasSeveralCurrencies: currencies.length > 1 };
}

/** The figures of the remembered period, currency and filter; null while they are being read and worked out. */
export function usePeriodFigures(): PeriodFigures | null {
  const finished = useLastShown(useFinishedTrades());
  const results = useHasResults(finished) ? orderedResultsOf(finished!) : null;
  const open = useLastShown(useOpenTrades());
  const choices = {
    period: usePreference(figuresPeriod),
    filter: usePreference(figuresFilter),
    picked: usePreference(figuresCurrency),
    accountCurrency: useSettings().currency,
    today: useToday(),
  };
  return results && periodFiguresOf(results, open ?? [], choices);
}
