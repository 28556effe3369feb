import {
  type Amounts,
  type ClosedResult,
  type Costs,
  type Decimal,
  type OpenNow,
  type Totals,
} from '@journal/core';
import { z } from 'zod';
import type { Format } from '@/i18n/use-format';
import type { PeriodFigures } from '@/domain/figures/period-figures';
import { definePreference } from '@/storage/preferences';

const unitSchema = z.enum(['money', 'r']);
export type Unit = z.infer<typeof unitSchema>;
export const dashboardUnit = definePreference('dashboard-unit', unitSchema, 'money');

/** Money is a decimal string and R is a number, so an amount says which it is. */
export type Amount = Decimal | number;

/** All that the tab's parts draw from. */
export interface DashboardView extends Pick<PeriodFigures, 'figures' | 'options'> {
  /** The period's trades, oldest close first. */
  trades: readonly ClosedResult[];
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

export interface Explanation {
  title: string;
  definition: string;
  /** Names the sum's last line. */
  label: string;
  value: string;
  /** Gives the value its colour. */
  sign?: Amount | null;
  terms: Term[];
  /** True of active trades, which belong to no period. */
  isAboutNow?: boolean;
  /** Said under the sum. */
  note?: string;
  trades: readonly { id: string }[];
}

/** A function of the view, so that an open sheet follows the journal and the eye. */
export type Topic = (view: DashboardView) => Explanation;

export function amountsOf({ figures, unit }: DashboardView): Amounts<Amount> & Costs<Amount> {
  return unit === 'r' ? figures.inR : figures;
}

export function totalIn({ unit }: DashboardView, totals: Totals): Amount {
  return unit === 'r' ? totals.totalR : totals.realizedPnl;
}

export function amountText({ format, options }: DashboardView, amount: Amount | null): string {
  return typeof amount === 'number' ? format.signedR(amount) : format.signedMoney(amount, options.currency);
}

/** For what is neither a gain nor a loss, such as fees. */
export function sizeText({ format, options }: DashboardView, amount: Amount | null): string {
  return typeof amount === 'number' ? format.r(amount) : format.money(amount, options.currency);
}

/** Few digits and no currency symbol, for cells and bars. */
export function shortText({ format }: DashboardView, amount: Amount): string {
  if (typeof amount === 'string') return format.shortMoney(amount, null, { signed: true });
  return format.signedR(Math.abs(amount) < 10 ? amount : Math.round(amount * 10) / 10);
}

export function shareText({ format }: DashboardView, share: number | null): string {
  return format.percent(share === null ? null : share * 100, { places: 1 });
}
