/** Times are epoch milliseconds. Both databases store JSON as text, which also escapes NUL for PostgreSQL. */
export interface Tables {
  /** One row. */
  installation: { id_secret: string };
  users: {
    id: string;
    email: string | null;
    handle: string;
    /** The handle in lower case, which is what must be unique. */
    handle_key: string;
    /** Changes whenever the account's history is replaced, as by a restore. */
    epoch: string;
    /** The last revision given to one of the user's trades. */
    rev: number;
    stored_bytes: number;
    created_at: number;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  passkeys: { id: string; user_id: string; public_key: string; counter: number };
  /** Short-lived secrets that work once: e-mail codes and the steps of a passkey sign-in. */
  tickets: { key: string; payload: string; expires_at: number };
  /** Fixed-window counts behind the rate limits. */
  counters: { key: string; hits: number; expires_at: number };
  trades: { owner_id: string; id: string; rev: number; bytes: number; records: string };
  setups: {
    author_id: string;
    trade_id: string;
    /** Sorts by the time of the last public change, and is unique: the Feed's order and its cursor. */
    position: string;
    fields: string;
  };
  follows: { follower_id: string; followee_id: string; created_at: number };
  /** A ticker's daily closes, as a list of [days since 1970, close], oldest first. */
  prices: { asset_class: string; ticker: string; closes: string };
  /** What the price source last said of a ticker. It is not asked again until this lapses. */
  price_checks: { key: string; answer: 'found' | 'unknown' | 'failed'; expires_at: number };
}
