import type { Decimal } from '../amounts';
import type { AssetClass } from './plan';
import { type CurrencyPair, type Quote, mainUnitOf, needsRate, quoteOf } from './rates';
import { instrumentFromSuffix } from './suffixes';
import { normalizeTicker } from './ticker';

/** What a new plan learns from a trade. Times are epoch milliseconds. */
export interface EarlierTrade extends CurrencyPair {
  ticker: string;
  assetClass: AssetClass;
  /** False where nobody chose the price currency, which then teaches nothing. */
  namesPriceCurrency: boolean;
  createdAt: number;
  rate: Decimal;
  rateAt: number;
}

/** The latest trade of each kind. */
export interface Habits {
  byTicker: Map<string, EarlierTrade>;
  byAssetClass: Map<AssetClass, EarlierTrade>;
  byPair: Map<string, EarlierTrade>;
}

const pairKey = (pair: CurrencyPair): string =>
  `${mainUnitOf(pair.priceCurrency)}/${mainUnitOf(pair.currency)}`;

function keepLatest<Key>(
  latest: Map<Key, EarlierTrade>,
  key: Key,
  trade: EarlierTrade,
  by: 'createdAt' | 'rateAt',
): void {
  const held = latest.get(key);
  if (!held || trade[by] > held[by]) latest.set(key, trade);
}

export function habitsFrom(trades: readonly EarlierTrade[]): Habits {
  const habits: Habits = { byTicker: new Map(), byAssetClass: new Map(), byPair: new Map() };
  for (const trade of trades) {
    keepLatest(habits.byTicker, trade.ticker, trade, 'createdAt');
    keepLatest(habits.byAssetClass, trade.assetClass, trade, 'createdAt');
    if (needsRate(trade)) keepLatest(habits.byPair, pairKey(trade), trade, 'rateAt');
  }
  return habits;
}

const chosenIn = (trade: EarlierTrade | undefined): string | undefined =>
  trade?.namesPriceCurrency ? trade.priceCurrency : undefined;

/**
 * What a ticker was last planned as, or else what its suffix shows. A null price currency has to be asked for.
 * Pass `assetClass` once the user has chosen it.
 */
export function suggestInstrument(
  typedTicker: string,
  habits: Habits,
  known: { currency: string; assetClass?: AssetClass },
): { assetClass: AssetClass; priceCurrency: string | null } {
  const ticker = normalizeTicker(typedTicker);
  const last = habits.byTicker.get(ticker);
  const shown = instrumentFromSuffix(ticker);
  const tradesOnlyCoins = habits.byAssetClass.has('crypto') && !habits.byAssetClass.has('stock');
  const assetClass =
    known.assetClass ?? last?.assetClass ?? shown?.assetClass ?? (tradesOnlyCoins ? 'crypto' : 'stock');
  const priceCurrency =
    chosenIn(last?.assetClass === assetClass ? last : undefined) ??
    shown?.priceCurrency ??
    chosenIn(habits.byAssetClass.get(assetClass)) ??
    (known.currency === 'USD' ? 'USD' : null);
  return { assetClass, priceCurrency };
}

/** The rate last used between two currencies, and when. Pence and pounds share theirs. */
export function lastQuote(habits: Habits, pair: CurrencyPair): (Quote & { at: number }) | null {
  const trade = habits.byPair.get(pairKey(pair));
  return trade ? { ...quoteOf(trade.rate, trade), at: trade.rateAt } : null;
}
