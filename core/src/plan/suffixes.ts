import type { AssetClass } from './plan';

export interface Instrument {
  assetClass: AssetClass;
  priceCurrency: string;
}

const EXCHANGES: Record<string, string> = {
  AUD: 'AX',
  BRL: 'SA',
  CAD: 'TO V NE CN',
  CHF: 'SW',
  CNY: 'SS SZ',
  DKK: 'CO',
  EUR: 'AS AT BR DE F HE IR LS MC MI PA VI',
  GBX: 'L',
  HKD: 'HK',
  IDR: 'JK',
  INR: 'NS BO',
  JPY: 'T',
  KRW: 'KS KQ',
  MXN: 'MX',
  MYR: 'KL',
  NOK: 'OL',
  NZD: 'NZ',
  PLN: 'WA',
  SEK: 'ST',
  SGD: 'SI',
  THB: 'BK',
  TRY: 'IS',
  TWD: 'TW TWO',
  USD: 'US',
};

const CURRENCY_BY_EXCHANGE = new Map(
  Object.entries(EXCHANGES).flatMap(([currency, suffixes]) =>
    suffixes.split(' ').map((suffix) => [suffix, currency] as const),
  ),
);

const COIN_PAIR =
  /.[-/](USDT|USDC|USD|EUR|GBP|JPY|AUD|CAD|CHF|KRW|BRL|TRY|INR|BTC|ETH)$|[A-Z0-9]{2}(USDT|USDC)$/;

/** What the end of a ticker shows: `VOD.L`, `BTC/USDT`. A share class, as in `BRK.B`, shows nothing. */
export function instrumentFromSuffix(ticker: string): Instrument | null {
  const pair = COIN_PAIR.exec(ticker);
  if (pair) return { assetClass: 'crypto', priceCurrency: (pair[1] ?? pair[2])! };
  const priceCurrency = CURRENCY_BY_EXCHANGE.get(/.\.([A-Z]+)$/.exec(ticker)?.[1] ?? '');
  return priceCurrency ? { assetClass: 'stock', priceCurrency } : null;
}
