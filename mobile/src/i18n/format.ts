import {
  amountAsTyped,
  currencyStyle,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatR,
  formatRatio,
  formatShortMoney,
  languageOf,
  NO_VALUE,
  readAmount,
  readSignedAmount,
  roundAverage,
  type Decimal,
  type SignOption,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { Region } from './region';

export const MASKED_MONEY = '••••';

/** An ISO instant, a calendar day (`YYYY-MM-DD`), epoch milliseconds or a date. */
type Moment = string | number | Date;
type Amount = Decimal | null;

const SIGNED = { signed: true };

function holdTime(milliseconds: number | null): string {
  if (milliseconds === null) return NO_VALUE;
  const total = millisecondsToMinutes(milliseconds);
  const days = Math.floor(total / 1440);
  const hours = Math.floor(total / 60) % 24;
  const minutes = total % 60;
  if (days > 0) return hours > 0 ? t`${days}d ${hours}h` : t`${days}d`;
  if (hours > 0) return minutes > 0 ? t`${hours}h ${minutes}m` : t`${hours}h`;
  return minutes > 0 ? t`${minutes}m` : t`under 1m`;
}

export function createFormat({ locale, timeZone }: Region, masked: boolean) {
  const hidden = (value: Amount) => masked && value !== null;
  // Hermes keeps the time zone that it started in, so each formatter is told the zone. A bare day parses as
  // midnight UTC and is written in UTC: in any other zone, May 1 could come out as April 30.
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const formats: Record<string, Intl.DateTimeFormat> = {};
    return (moment: Moment | null): string => {
      if (moment === null) return NO_VALUE;
      const zone = typeof moment === 'string' && !moment.includes('T') ? 'UTC' : timeZone;
      formats[zone] ??= new Intl.DateTimeFormat(languageOf(locale), { ...options, timeZone: zone });
      return formats[zone].format(new Date(moment));
    };
  };
  const money = (value: Amount, currency: string, options?: SignOption) =>
    hidden(value) ? MASKED_MONEY : formatMoney(value, currency, locale, options);

  return {
    locale,
    timeZone,
    /** Whether the eye is shut. It hides money, but not prices, quantities or R. */
    masked,
    money,
    signedMoney: (value: Amount, currency: string) => money(value, currency, SIGNED),
    /** "$1.25K", for axes and calendar cells. */
    shortMoney: (value: Amount, currency: string | null, options?: SignOption) =>
      hidden(value) ? MASKED_MONEY : formatShortMoney(value, currency, locale, options),
    price: (value: Amount, currency: string | null) => formatPrice(value, currency, locale),
    /** An average of these prices, with no more digits than they justify. */
    average: (value: Amount, currency: string | null, prices: readonly Decimal[]) =>
      formatPrice(value && roundAverage(value, prices), currency, locale),
    quantity: (value: Amount) => formatQuantity(value, locale),
    count: (value: number) => formatQuantity(String(value), locale),
    r: (value: number | null, options?: SignOption) => formatR(value, locale, options),
    signedR: (value: number | null) => formatR(value, locale, SIGNED),
    ratio: (value: number | null, options?: SignOption) => formatRatio(value, locale, options),
    /** Takes a percentage: 60 is "60%". */
    percent: (value: Decimal | number | null, options?: SignOption & { places?: number }) =>
      formatPercent(value, locale, options),
    currencySymbol: (currency: string) => currencyStyle(currency, locale).symbol,
    /** An amount as the text of a field, and back. With a currency it keeps its cents (132.40). */
    typed: (value: Decimal, currency?: string) => amountAsTyped(value, locale, currency),
    read: (text: string) => readAmount(text, locale),
    readSigned: (text: string) => readSignedAmount(text, locale),
    date: dates({ year: 'numeric', month: 'short', day: 'numeric' }),
    dateTime: dates({ year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
    dayMonth: dates({ month: 'short', day: 'numeric' }),
    monthYear: dates({ year: 'numeric', month: 'long' }),
    shortMonth: dates({ month: 'short' }),
    weekday: dates({ weekday: 'short' }),
    /** Takes milliseconds: "3d 4h". */
    holdTime,
  };
}

export type Format = ReturnType<typeof createFormat>;
