import { type Decimal, MAX_DECIMALS, exact, fitsDigitLimits, toDecimal } from '../amounts';

/** A rate is an amount of `currency`, the account's, for 1 of `priceCurrency`. */
export interface CurrencyPair {
  priceCurrency: string;
  currency: string;
}

/** A rate as people quote it: between main units, and either way round. */
export interface Quote {
  amount: Decimal;
  /** The amount is in the price currency, for 1 of the account's: 7.8 HKD to the dollar. */
  isInverse: boolean;
}

const DOLLARS = ['USD', 'USDT', 'USDC'];
const MANY_TO_THE_DOLLAR =
  'BRL CNY CZK DKK HKD HUF IDR ILS INR JPY KRW MXN MYR NOK PHP PLN SEK THB TRY TWD ZAR'.split(' ');
/** No quote that a person types is longer. */
const QUOTE_DIGITS = 10;

/** The currency that a code is a unit of. Nobody quotes a rate in pence. */
export function mainUnitOf(code: string): string {
  return code === 'GBX' ? 'GBP' : code;
}

const placesBelowMain = (code: string): number => (code === 'GBX' ? 2 : 0);
const shiftOf = (pair: CurrencyPair): number =>
  placesBelowMain(pair.currency) - placesBelowMain(pair.priceCurrency);

/** False where the rate is a matter of definition, as between pence and pounds. */
export function needsRate({ priceCurrency, currency }: CurrencyPair): boolean {
  return mainUnitOf(priceCurrency) !== mainUnitOf(currency);
}

/** The rate that a pair starts with: fixed where it needs none, and 1 between dollars and their stablecoins. */
export function startingRate(pair: CurrencyPair): Decimal | null {
  const isAtPar =
    !needsRate(pair) || (DOLLARS.includes(pair.priceCurrency) && DOLLARS.includes(pair.currency));
  return isAtPar ? toDecimal(exact(1).shiftedBy(shiftOf(pair))) : null;
}

/** Whether people know this pair's rate the other way round: 7.8 HKD to the dollar, and not 0.128. */
export function isQuotedInverse({ priceCurrency, currency }: CurrencyPair): boolean {
  return MANY_TO_THE_DOLLAR.includes(priceCurrency) && !MANY_TO_THE_DOLLAR.includes(currency);
}

/** Rounded down, so that a size never falls a share short. Null where no rate that can be stored comes of it. */
export function rateFromQuote({ amount, isInverse }: Quote, pair: CurrencyPair): Decimal | null {
  if (!exact(amount).gt(0)) return null;
  const scale = exact(1).shiftedBy(shiftOf(pair) + MAX_DECIMALS);
  const steps = isInverse ? scale.idiv(amount) : scale.times(amount).idiv(1);
  const rate = toDecimal(steps.shiftedBy(-MAX_DECIMALS));
  return rate !== '0' && fitsDigitLimits(rate) ? rate : null;
}

/** The quote that was typed for a rate: of the two that give it back exactly, the shorter. */
export function quoteOf(rate: Decimal, pair: CurrencyPair): Quote {
  const direct = exact(rate).shiftedBy(-shiftOf(pair));
  const inverse = exact(1).div(direct).precision(QUOTE_DIGITS);
  const turned = { amount: toDecimal(inverse), isInverse: true };
  return inverse.precision() < direct.precision() && rateFromQuote(turned, pair) === rate
    ? turned
    : { amount: toDecimal(direct), isInverse: false };
}
