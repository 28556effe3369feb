import type { Generated } from 'kysely';

/** Times are epoch milliseconds. Both databases store JSON as text, which also escapes NUL for PostgreSQL. */
export interface Tables {
  /** One row. */
  installation: {
    id_secret: string;
    /** The version of the public fields that the stored setups were built with. */
    setups_format: Generated<number>;
    /** When the last restore was announced or noticed. It only ever rises. */
    restored_at: Generated<number>;
  };
  users: {
    id: string;
    email: string | null;
    handle: string;
    /** The handle in lower case, which is what must be unique. */
    handle_key: string;
    /** Changes whenever the account's history is replaced, as by a restore. */
    epoch: string;
    /** The last revision given to one of the user's trades, or to their shared values. */
    rev: number;
    /** The id of the newest of the user's checkpoints, or empty. */
    checkpoint_id: Generated<string>;
    stored_bytes: number;
    created_at: number;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  passkeys: { id: string; user_id: string; public_key: string; counter: number };
  /** Short-lived secrets that work once: e-mail codes and the steps of a passkey sign-in. */
  tickets: { key: string; payload: string; expires_at: number };
  /** Fixed-window counts behind the rate limits. */
  counters: { key: string; hits: number; expires_at: number };
  trades: {
    owner_id: string;
    id: string;
    rev: number;
    bytes: number;
    records: string;
    /** When it last changed, if it may be deleted. The sweep finds out, once that is long enough ago. */
    maybe_deleted_at: number | null;
  };
  /** An account's settings and templates, as one list. */
  shared_values: { owner_id: string; rev: number; entries: string };
  /** One for each write to an account. A device that saw one which is not here saw data that was rolled back. */
  checkpoints: { owner_id: string; id: string };
  /** When each account was made. It outlasts the account, which tells a deleted one from one that a rollback lost. */
  sign_ups: { created_at: number };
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
