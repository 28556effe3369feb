import {
  type ClosedResult,
  type DashboardFigures,
  type FigureOptions,
  currenciesOf,
  dashboardFigures,
  dayStart,
  isFiltering,
  periodSchema,
  tradeFilterSchema,
} from '@journal/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { useLastShown } from '@/platform/use-last-shown';
import { useToday } from '@/domain/calendar/use-today';
import { useOpenTrades } from '@/storage/journal-hooks';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { usePreference } from '@/storage/preferences';
import { useSettings } from '@/storage/settings';
import { useClosedResults } from './closed-results';

export const figuresPeriod = defineJournalPreference('figures-period', periodSchema, 'all');
export const figuresCurrency = defineJournalPreference('figures-currency', z.string().nullable(), null);
export const figuresFilter = defineJournalPreference('figures-filter', tradeFilterSchema, {});

export interface PeriodFigures {
  figures: DashboardFigures;
  options: FigureOptions;
  /** All closed trades, whatever their period or currency. */
  results: readonly ClosedResult[];
  /** Those of closed and active trades, the most used first. */
  currencies: string[];
  hasSeveralCurrencies: boolean;
  isFiltered: boolean;
}

/** The figures of the remembered period, currency and filter; null while the journal is being read. */
export function usePeriodFigures(): PeriodFigures | null {
  const results = useLastShown(useClosedResults());
  const open = useLastShown(useOpenTrades());
  const period = usePreference(figuresPeriod);
  const filter = usePreference(figuresFilter);
  const picked = usePreference(figuresCurrency);
  const accountCurrency = useSettings().currency;
  const today = useToday();

  const closedIn = useMemo(() => currenciesOf(results ?? []), [results]);
  const currencies = useMemo(() => {
    const activeIn = currenciesOf(open?.filter((trade) => trade.state === 'active') ?? []);
    return [...new Set([...closedIn, ...activeIn])];
  }, [closedIn, open]);
  const currency =
    currencies.find((code) => code === picked) ??
    closedIn.find((code) => code === accountCurrency) ??
    currencies[0] ??
    accountCurrency;

  const computed = useMemo(() => {
    const options = { period, currency, filter, now: new Date(dayStart(today)).toISOString() };
    return results && { figures: dashboardFigures(results, options), options, results };
  }, [results, period, currency, filter, today]);
  return useMemo(() => computed && { ...computed, currencies, hasSeveralCurrencies: currencies.length > 1, isFiltered: isFiltering(computed.options.filter) }, [computed, currencies]);
}
