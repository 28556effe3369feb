import { type Decimal, decimalPlaces, exact, roundTo, signOf } from './decimal';
import { currencyStyle, numberStyle } from './number-style';

/** What stands in for a figure that cannot be computed. */
export const NO_VALUE = '—';

export interface SignOption {
  /** Puts "+" before a gain. A loss always has its minus. */
  signed?: boolean;
}

/** Groups the digits itself: `Intl` would take the amount as a float and lose digits. */
function digits(value: Decimal, minPlaces: number, locale: string): string {
  const { decimalMark, groupMark, upperGroupSize } = numberStyle(locale);
  const [whole = '0', fraction = ''] = value.replace('-', '').split('.');
  let grouped = whole.slice(-3);
  for (let end = whole.length - 3; end > 0; end -= upperGroupSize) {
    grouped = whole.slice(Math.max(0, end - upperGroupSize), end) + groupMark + grouped;
  }
  const shown = fraction.padEnd(minPlaces, '0');
  return shown ? grouped + decimalMark + shown : grouped;
}

function signText(value: Decimal, { signed = false }: SignOption): string {
  const sign = signOf(value);
  if (sign < 0) return '−';
  return signed && sign > 0 ? '+' : '';
}

/** Rounds to the currency's minor unit. A loss smaller than that keeps its sign, since it counts as a loss. */
export function formatMoney(
  value: Decimal | null,
  currency: string,
  locale: string,
  options: SignOption = {},
): string {
  if (value === null) return NO_VALUE;
  const { prefix, suffix, minorDigits, paddedDigits } = currencyStyle(currency, locale);
  return (
    signText(value, options) + prefix + digits(roundTo(value, minorDigits), paddedDigits, locale) + suffix
  );
}

const NO_SYMBOL = { prefix: '', suffix: '', minorDigits: 2 };
const SCALES = ['', 'K', 'M', 'B', 'T'];

/** Three significant digits ("$1.25K"), for axes and calendar cells. A null currency leaves the symbol out. */
export function formatShortMoney(
  value: Decimal | null,
  currency: string | null,
  locale: string,
  options: SignOption = {},
): string {
  if (value === null) return NO_VALUE;
  const size = exact(value).abs().precision(3);
  const scale = Math.max(0, Math.min(SCALES.length - 1, Math.floor((size.e ?? 0) / 3)));
  const { prefix, suffix, minorDigits } = currency ? currencyStyle(currency, locale) : NO_SYMBOL;
  const places = Math.max(2, minorDigits);
  const short = digits(roundTo(size.shiftedBy(-3 * scale), places), 0, locale) + SCALES[scale];
  return signText(value, options) + prefix + short + suffix;
}

/** Keeps every digit. A null currency leaves the symbol out. */
export function formatPrice(value: Decimal | null, currency: string | null, locale: string): string {
  if (value === null) return NO_VALUE;
  if (currency === null) return signText(value, {}) + digits(value, 0, locale);
  const { prefix, suffix, paddedDigits } = currencyStyle(currency, locale);
  return signText(value, {}) + prefix + digits(value, paddedDigits, locale) + suffix;
}

/** An average of these prices, to as many decimals as they have, or five significant digits if that is more. */
export function roundAverage(average: Decimal, prices: readonly Decimal[]): Decimal {
  const forFiveDigits = 4 - (exact(average).e ?? 0);
  return roundTo(
    average,
    prices.reduce((most, price) => Math.max(most, decimalPlaces(price)), Math.max(0, forFiveDigits)),
  );
}

/** A price with no currency, to as many decimals as any of its neighbours has and at least two, so that they line up. */
export function formatPriceAmong(value: Decimal, neighbours: readonly Decimal[], locale: string): string {
  return digits(value, Math.max(2, ...neighbours.map((price) => exact(price).decimalPlaces() ?? 0)), locale);
}

const MOST_TRADED_DIGITS = 15;
const ENDLESS_PLACES = 8;

/** Keeps every digit, short of the endless ones that a 1-for-3 split leaves. */
export function formatQuantity(value: Decimal | null, locale: string): string {
  const isEndless = value !== null && exact(value).precision() > MOST_TRADED_DIGITS;
  return formatPrice(isEndless ? roundTo(value, ENDLESS_PLACES) : value, null, locale);
}

// A float's last digits are noise: the mean of −1.4 and −0.41 is −0.9049999999999999, and must round as −0.905.
const withoutNoise = (value: number): number => Number(value.toPrecision(13));

/** A ratio as it is shown: two decimals, half away from zero. One too small to show is 0, which has no sign. */
export function roundRatio(value: number): Decimal {
  return roundTo(withoutNoise(value), 2);
}

const isMissing = (value: number | null): value is null => value === null || !Number.isFinite(value);

/** One or two decimals: 2.0, 1.57. */
export function formatRatio(value: number | null, locale: string, options: SignOption = {}): string {
  if (isMissing(value)) return NO_VALUE;
  const ratio = roundRatio(value);
  return signText(ratio, options) + digits(ratio, 1, locale);
}

export function formatR(value: number | null, locale: string, options: SignOption = {}): string {
  return isMissing(value) ? NO_VALUE : `${formatRatio(value, locale, options)}R`;
}

/** Takes a percentage (60 is "60%"), and shows up to two decimals unless told otherwise. */
export function formatPercent(
  value: Decimal | number | null,
  locale: string,
  options: SignOption & { places?: number } = {},
): string {
  if (typeof value !== 'string' && isMissing(value)) return NO_VALUE;
  const percent = roundTo(typeof value === 'string' ? value : withoutNoise(value), options.places ?? 2);
  return `${signText(percent, options)}${digits(percent, 0, locale)}%`;
}
