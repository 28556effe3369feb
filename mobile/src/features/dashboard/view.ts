import {
  type Amounts,
  type ClosedResult,
  type Costs,
  type Course,
  type Direction,
  type OutcomeCounts,
  type TradeFilter,
  type Decimal,
  type OpenNow,
  type Totals,
  roundRatio,
} from '@journal/core';
import { z } from 'zod';
import { type Tone, toneOf } from '@/components';
import type { Format } from '@/i18n/use-format';
import type { PeriodFigures } from '@/domain/figures/period-figures';
import { defineJournalPreference } from '@/storage/journal-preferences';

const unitSchema = z.enum(['money', 'r']);
export type Unit = z.infer<typeof unitSchema>;
export const dashboardUnit = defineJournalPreference('dashboard-unit', unitSchema, 'money');

/** Money is a decimal string and R is a number, so an amount says which it is. */
export type Amount = Decimal | number;

/** All that the tab's parts draw from. */
export interface DashboardView extends Pick<PeriodFigures, 'figures' | 'options' | 'trades'> {
  /** In any period, and whatever the filter. */
  hasClosedTrades: boolean;
  open: OpenNow;
  unit: Unit;
  format: Format;
  explain: (topic: Topic) => void;
}

/** One line of a sum. */
export interface Term {
  operator?: '+' | '−' | '×' | '÷';
  label: string;
  value: string;
}

/** One trade in an explanation's list, with the value that it adds to the sum. */
export interface TradeLine {
  ticker: string;
  direction: Direction;
  caption: string;
  value: string;
  tone?: Tone;
}

export interface Listing {
  /** Names the values. */
  heading: string;
  trades: readonly { id: string }[];
  /** Only the lines in view are worded, since there can be many thousands. */
  lineAt: (place: number) => TradeLine;
}

export interface Explanation {
  title: string;
  definition: string;
  /** Names the sum's last line. */
  label: string;
  value: string;
  tone?: Tone;
  terms: Term[];
  /** True of active trades, which belong to no period. */
  isAboutNow?: boolean;
  /** Said under the sum. */
  note?: string;
  listing: Listing;
  /** Narrows the whole tab to these trades. */
  filter?: TradeFilter;
}

/** A function of the view, so that an open sheet follows the journal and the eye. */
export type Topic = (view: DashboardView) => Explanation;

/** In R, these cover only the trades that have an R multiple, and so do their counts. */
export function amountsOf({
  figures,
  unit,
}: DashboardView): Amounts<Amount> & Costs<Amount> & Course<Amount> & OutcomeCounts {
  return unit === 'r' ? figures.inR : figures;
}

export const inMoney = (view: DashboardView): DashboardView => ({ ...view, unit: 'money' });
export const inR = (view: DashboardView): DashboardView => ({ ...view, unit: 'r' });
export const inOtherUnit = (view: DashboardView): DashboardView => (view.unit === 'r' ? inMoney : inR)(view);

/** The trades that have a result in the view's unit. */
export function tradesInUnit({ trades, unit, figures }: DashboardView): readonly ClosedResult[] {
  return unit === 'r' && figures.inR.tradeCount < trades.length
    ? trades.filter(({ r }) => r !== null)
    : trades;
}

export function totalIn({ unit }: DashboardView, totals: Totals): Amount | null {
  return unit === 'r' ? totals.totalR : totals.realizedPnl;
}

export function amountText({ format, options }: DashboardView, amount: Amount | null): string {
  return typeof amount === 'number' ? format.signedR(amount) : format.signedMoney(amount, options.currency);
}

/** An R that is too small to show reads "0.0R", as on a card. With no sign, it has no colour either. */
export function amountTone(amount: Amount | null | undefined): Tone {
  return toneOf(typeof amount === 'number' ? roundRatio(amount) : amount);
}

/** For what is neither a gain nor a loss, such as fees. */
export function sizeText({ format, options }: DashboardView, amount: Amount | null): string {
  return typeof amount === 'number' ? format.r(amount) : format.money(amount, options.currency);
}

/** Few digits and no currency symbol, for cells and bars. */
export function shortText({ format }: DashboardView, amount: Amount | null): string {
  if (typeof amount !== 'number') return format.shortMoney(amount, null, { signed: true });
  return format.signedR(Math.abs(amount) < 10 ? amount : Number(amount.toFixed(1)));
}

export function shareText({ format }: DashboardView, share: number | null): string {
  return format.percent(share === null ? null : share * 100, { places: 1 });
}
