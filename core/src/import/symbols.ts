const DOLLARS = new Set('USD USDT USDC BUSD FDUSD TUSD USDP DAI PYUSD'.split(' '));
const OTHER_MONEY = new Set(
  'EUR GBP CAD AUD CHF JPY TRY BRL RUB UAH PLN RON ZAR NGN ARS MXN IDR SGD AED EURC EURT'.split(' '),
);
// Longest first, so that BTCFDUSD is not read as BTCFD and USD.
const QUOTES = [...DOLLARS, ...OTHER_MONEY, 'BTC', 'ETH', 'BNB', 'SOL', 'XRP', 'DOT'].sort(
  (a, b) => b.length - a.length,
);
// "AAPL  260116C00150000", "-SPY180125C260", "MAR 12/28/2018 112.00 C" and "HAZL 20MAR26 9.0 C".
const OPTION = /^-?[A-Z.]+\d? *\d{6}[CP][\d.]+$|\d [CP]$|\d.*\b(?:CALL|PUT)\b|\b(?:CALL|PUT) \$?\d/i;

/** A coin that stands for the dollar is worth one, so a position may be opened in one and closed in another. */
export const currencyFamily = (code: string): string => (DOLLARS.has(code) ? 'USD' : code);

export const isMoney = (code: string): boolean => DOLLARS.has(code) || OTHER_MONEY.has(code);

export const isOptionSymbol = (symbol: string): boolean => symbol.length > 7 && OPTION.test(symbol);

export const isCusip = (symbol: string): boolean => /^[\dA-Z]\d{2}[\dA-Z]{5}\d$/.test(symbol);

export interface Pair {
  base: string;
  quote: string;
}

/** "BTC/USD", "BTC-USD" or "BTCUSD". Null where no known currency ends it. */
export function splitPair(pair: string): Pair | null {
  const [, base, quote] = /^(.+)[-/_]([A-Z]{3,5})$/.exec(pair) ?? [];
  if (base && quote) return { base, quote };
  // "DOTUSD" ends in TUSD and "BNBUSD" in BUSD, but no base is left of two letters unless nothing else fits.
  const endings = QUOTES.filter((code) => pair.length > code.length && pair.endsWith(code));
  const ending = endings.find((code) => pair.length - code.length > 2) ?? endings[0];
  return ending ? { base: pair.slice(0, -ending.length), quote: ending } : null;
}

/** The coin and currency of a ticker written as a pair, such as "SOL/USDT". */
export function writtenPair(ticker: string): Pair | null {
  const pair = /[-/]/.test(ticker) ? splitPair(ticker) : null;
  return pair && QUOTES.includes(pair.quote) ? pair : null;
}

/** What is the same in a typed ticker and a broker's: "BTC-USD" and "BTC", "VOD.L" and "VOD", "BRK.B" and "BRK B". */
export function tickerStem(ticker: string): string {
  return (writtenPair(ticker)?.base ?? ticker.replace(/\.(?:[LT]|[A-Z]{2})$/, '')).replace(/[ ./-]/g, '');
}
