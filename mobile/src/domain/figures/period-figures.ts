import {
  type ClosedResult,
  type DashboardFigures,
  type FigureOptions,
  currenciesOf,
  dashboardFigures,
  dayStart,
  periodSchema,
} from '@journal/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { useLastShown } from '@/platform/use-last-shown';
import { useToday } from '@/domain/calendar/use-today';
import { useClosedResults } from './closed-results';
import { useOpenTrades } from '@/storage/journal-hooks';
import { definePreference, usePreference } from '@/storage/preferences';
import { useSettings } from '@/storage/settings';

export const figuresPeriod = definePreference('figures-period', periodSchema, 'all');
export const figuresCurrency = definePreference('figures-currency', z.string().nullable(), null);

export interface PeriodFigures {
  figures: DashboardFigures;
  options: FigureOptions;
  /** All closed trades, whatever their period or currency. */
  results: readonly ClosedResult[];
  /** Those of closed and active trades, the most used first. */
  currencies: string[];
}

/** The figures of the remembered period and currency; null while the journal is being read. */
export function usePeriodFigures(): PeriodFigures | null {
  const results = useLastShown(useClosedResults());
  const open = useLastShown(useOpenTrades());
  const period = usePreference(figuresPeriod);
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
    const options = { period, currency, now: new Date(dayStart(today)).toISOString() };
    return results && { figures: dashboardFigures(results, options), options, results };
  }, [results, period, currency, today]);
  return useMemo(() => computed && { ...computed, currencies }, [computed, currencies]);
}
