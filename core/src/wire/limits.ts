import { TRADE_LIMITS } from '../trade';

export const API_LIMITS = {
  /** Of any request but a push. */
  bodyBytes: 64 * 1024,
  pushBytes: 8 * 1024 * 1024,
  pushTrades: 500,
  pushValues: 500,
  /** Of a push's JSON values, and their levels. The largest trade stays within both. */
  pushItems: 300_000,
  pushNesting: 32,
  /**
   * Of the different runs of field names that a push’s objects start with. Real trades have a few hundred, and past
   * this many V8 stops sharing layouts, and parses several times more slowly.
   */
  pushLayouts: 1500,
  /** Of the stored trades that one push is merged with, which bounds its work and its reply. */
  mergeBytes: 8 * 1024 * 1024,
  /** Of one trade's records as JSON, after merging. */
  tradeBytes: TRADE_LIMITS.bytes,
  /** Of all of an account's trades: room for well over 100,000. */
  accountBytes: 1024 * 1024 * 1024,
  /** Past `accountBytes`, for the trades that are already there, so that those can still be closed. */
  accountReserveBytes: 64 * 1024 * 1024,
  /** Of all of an account's settings and templates. */
  sharedValueBytes: 256 * 1024,
  pullTrades: 1000,
  /** A pull page ends at the first trade that takes it past this. */
  pullBytes: 4 * 1024 * 1024,
  pullReceipts: 100,
  checkpoints: 10,
  feedPage: 30,
  follows: 1000,
  passkeys: 20,
} as const;
