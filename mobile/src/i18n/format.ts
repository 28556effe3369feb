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
  NO_VALUE,
  readAmount,
  type Decimal,
  type SignOption,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { parseISO } from 'date-fns/parseISO';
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
  const dates = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (moment: Moment | null): string => {
      if (moment === null) return NO_VALUE;
      format ??= new Intl.DateTimeFormat(locale, options);
      // `parseISO` reads a bare day as local midnight, where `new Date` would read it as UTC.
      return format.format(typeof moment === 'string' ? parseISO(moment) : moment);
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
    quantity: (value: Amount) => formatQuantity(value, locale),
    count: (value: number) => formatQuantity(String(value), locale),
    r: (value: number | null, options?: SignOption) => formatR(value, locale, options),
    signedR: (value: number | null) => formatR(value, locale, SIGNED),
    ratio: (value: number | null, options?: SignOption) => formatRatio(value, locale, options),
    /** Takes a percentage: 60 is "60%". */
    percent: (value: Decimal | number | null, options?: SignOption & { places?: number }) =>
      formatPercent(value, locale, options),
    currencySymbol: (currency: string) => currencyStyle(currency, locale).symbol,
    /** An amount as the text of a field, and back. */
    typed: (value: Decimal) => amountAsTyped(value, locale),
    read: (text: string) => readAmount(text, locale),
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
