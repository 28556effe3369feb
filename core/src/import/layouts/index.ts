import type { Layout } from '../reading/layout';
import { binance } from './binance';
import { coinbase } from './coinbase';
import { fidelity } from './fidelity';
import { ibkrActivity } from './ibkr-activity';
import { ibkrFlex } from './ibkr-flex';
import { kraken } from './kraken';
import { robinhood } from './robinhood';
import { schwab } from './schwab';
import { thinkorswim } from './thinkorswim';
import { trading212 } from './trading-212';
import { webull } from './webull';

/** Every export that is recognized with no set-up. */
export const LAYOUTS: readonly Layout[] = [
  ibkrActivity,
  ibkrFlex,
  schwab,
  thinkorswim,
  fidelity,
  robinhood,
  webull,
  trading212,
  coinbase,
  kraken,
  binance,
];

/** Exports that list each change of a balance, and so have no prices. Their sources have another that does. */
export const BALANCE_LISTS = [
  { source: kraken.source, columns: ['txid', 'refid', 'asset', 'amount'] },
  { source: binance.source, columns: ['operation', 'coin', 'change'] },
];
