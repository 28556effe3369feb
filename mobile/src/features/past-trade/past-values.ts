import {
  type AssetClass,
  type CurrencyPair,
  DAY_MS,
  type Direction,
  type PastTrade,
  type Refusal,
  dayFromIso,
  dayStart,
  signOf,
  tickerProblems,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { INCOMPLETE_DATE } from '@/components';
import type { TypedRate } from '@/domain/currency/typed-rate';
import { wordPlanProblem } from '@/domain/plan/problem-words';
import { formReader } from '@/domain/trade/form-reader';
import { wordRefusal } from '@/domain/trade/problem-words';
import type { Format } from '@/i18n/use-format';

export interface TypedLeg {
  price: string;
  /** `YYYY-MM-DD`. */
  day: string | null;
  /** Null until it is typed: the entry then takes the pair's starting rate, and the exit the entry's. */
  rate: TypedRate | null;
}

export interface PastValues {
  ticker: string;
  /** Each of these two is null until chosen, and follows the ticker meanwhile. */
  assetClass: AssetClass | null;
  priceCurrency: string | null;
  direction: Direction;
  quantity: string;
  entry: TypedLeg;
  exit: TypedLeg;
  isOpen: boolean;
  fees: string;
  stop: string;
  note: string;
}

const BLANK_LEG: TypedLeg = { price: '', day: null, rate: null };

export const BLANK_VALUES: PastValues = {
  ticker: '',
  assetClass: null,
  priceCurrency: null,
  direction: 'long',
  quantity: '',
  entry: BLANK_LEG,
  exit: BLANK_LEG,
  isOpen: false,
  fees: '',
  stop: '',
  note: '',
};

export type Leg = 'entry' | 'exit';
export type PastPlace =
  'ticker' | 'priceCurrency' | 'quantity' | 'fees' | 'stop' | 'note' | `${Leg}.${keyof TypedLeg}`;

export interface Instrument {
  assetClass: AssetClass;
  currency: string;
  /** Null where it has to be asked for. */
  priceCurrency: string | null;
}

export const pairOf = ({ currency, priceCurrency }: Instrument): CurrencyPair => ({
  currency,
  priceCurrency: priceCurrency ?? currency,
});

export function rateShown(values: PastValues, leg: Leg, starting: TypedRate): TypedRate {
  return values[leg].rate ?? values.entry.rate ?? starting;
}

/** The trade that the form describes. It is of no use unless `read.isClean()`. */
export function readPast(
  values: PastValues,
  instrument: Instrument,
  starting: TypedRate,
  now: string,
  format: Format,
) {
  const read = formReader<PastPlace>(format);
  const { ticker, direction, isOpen, note } = values;
  const { assetClass } = instrument;
  const pair = pairOf(instrument);
  for (const problem of tickerProblems(ticker))
    read.fault('ticker', wordPlanProblem(problem, { direction, assetClass }, format));
  if (instrument.priceCurrency === null) read.fault('priceCurrency', t`Choose the currency of the prices`);
  const quantity = read.amount('quantity', values.quantity, t`Enter the quantity`);
  if (signOf(quantity) === 0) read.fault('quantity', t`The quantity must be above 0`);

  /** Midday, so that the day stays the same in most other time zones. */
  function instantOf(place: PastPlace, day: string | null): string {
    if (day === null || day === INCOMPLETE_DATE) return read.fault(place, t`Enter the date`);
    if (day < '1900')
      return read.fault(place, wordRefusal({ code: 'timeTooEarly' }, { direction, assetClass }, format));
    const start = dayStart(dayFromIso(day), format.timeZone);
    if (start > Date.parse(now)) return read.fault(place, t`The date can't be in the future`);
    return new Date(Math.min(start + DAY_MS / 2, Date.parse(now))).toISOString();
  }

  const legs: Leg[] = isOpen ? ['entry'] : ['entry', 'exit'];
  const fee = read.fee('fees', values.fees);
  const fills = legs.map((leg, index) => ({
    adds: leg === 'entry',
    quantity,
    price: read.amount(`${leg}.price`, values[leg].price, t`Enter the price`),
    at: instantOf(`${leg}.day`, values[leg].day),
    rate: read.rate(`${leg}.rate`, rateShown(values, leg, starting), pair),
    fee: index === legs.length - 1 ? fee : '0',
  }));
  const [entry, exit] = fills;
  if (signOf(entry!.price) === 0) read.fault('entry.price', t`A price must be above 0`);
  if (exit && exit.at < entry!.at) read.fault('exit.day', t`The exit can't be before the entry`);

  const stop = read.optional('stop', values.stop) ?? undefined;
  const words = isOpen ? { thesis: note } : { closeNote: note };
  const past: PastTrade = { ticker, assetClass, direction, ...pair, fills, stop, ...words };
  return { past, read };
}

export function placeOf(refusal: Refusal): PastPlace | undefined {
  if (refusal.code === 'noteRequired' || refusal.code === 'noteTooLong') return 'note';
  if (refusal.code !== 'invalidPlan') return undefined;
  return refusal.problems[0]?.field === 'thesis' ? 'note' : 'stop';
}
