import {
  type CurrencyPair,
  type Decimal,
  type Quote,
  amountAsTyped,
  isQuotedInverse,
  needsRate,
  parseAmount,
  quoteOf,
  rateFromQuote,
  startingRate,
} from '@journal/core';
import { z } from 'zod';

/** A rate as the text of its field, and which way round that is. */
export const typedRateSchema = z.object({ text: z.string(), isInverse: z.boolean() });
export type TypedRate = z.infer<typeof typedRateSchema>;

export function typedQuote({ amount, isInverse }: Quote, locale: string): TypedRate {
  return { text: amountAsTyped(amount, locale), isInverse };
}

/** With no rate, it is the pair's starting one: empty, but for a stablecoin against the dollar. */
export function typedRateOf(rate: Decimal | null, pair: CurrencyPair, locale: string): TypedRate {
  const known = rate ?? startingRate(pair);
  return known !== null && needsRate(pair)
    ? typedQuote(quoteOf(known, pair), locale)
    : { text: '', isInverse: isQuotedInverse(pair) };
}

/** The account's currency for 1 of the price currency. A pair that needs no rate has its fixed one. */
export function readRate({ text, isInverse }: TypedRate, pair: CurrencyPair, locale: string): Decimal | null {
  if (!needsRate(pair)) return startingRate(pair);
  const amount = parseAmount(text, locale);
  return amount === null ? null : rateFromQuote({ amount, isInverse }, pair);
}
