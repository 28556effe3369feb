export const API_LIMITS = {
  /** Of any request but a push. */
  bodyBytes: 64 * 1024,
  pushBytes: 8 * 1024 * 1024,
  pushTrades: 500,
  /** Of one trade's records as JSON, after merging. */
  tradeBytes: 1024 * 1024,
  /** Of all of an account's trades: room for well over 100,000. */
  accountBytes: 1024 * 1024 * 1024,
  pullTrades: 1000,
  /** A pull page ends at the first trade that takes it past this. */
  pullBytes: 8 * 1024 * 1024,
  pullReceipts: 100,
  feedPage: 30,
  follows: 1000,
  passkeys: 20,
} as const;
