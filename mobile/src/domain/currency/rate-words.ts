import { type CurrencyPair, type Decimal, type Quote, mainUnitOf, quoteOf, signOf } from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordAmountProblem } from '@/components';
import type { Format } from '@/i18n/use-format';
import type { TypedRate } from './typed-rate';

/** The currency of which there is 1, and the one that it is quoted in. */
export function sidesOf(pair: CurrencyPair, isInverse: boolean): { one: string; other: string } {
  const [prices, account] = [mainUnitOf(pair.priceCurrency), mainUnitOf(pair.currency)];
  return isInverse ? { one: account, other: prices } : { one: prices, other: account };
}

export function wordQuote({ amount, isInverse }: Quote, pair: CurrencyPair, format: Format): string {
  const { one, other } = sidesOf(pair, isInverse);
  return `1 ${one} = ${format.quantity(amount)} ${other}`;
}

/** "1 USD = 7.8 HKD": the way round that it was typed. */
export function wordRate(rate: Decimal, pair: CurrencyPair, format: Format): string {
  return wordQuote(quoteOf(rate, pair), pair, format);
}

/** Why `readRate` gave null. */
export function wordRateProblem({ text }: TypedRate, format: Format): string {
  const amount = format.read(text);
  if (amount.ok)
    return signOf(amount.value) > 0 ? t`That rate is too large or too small` : t`The rate must be above 0`;
  return amount.problem === 'empty' ? t`Enter the exchange rate` : wordAmountProblem(amount, format.locale);
}
