import { API_LIMITS, type SharedValue, type TradeLog } from '@journal/core';
import type { Database } from '../db/database';
import { tradeIdOf, tradeKey } from '../db/trade-key';
import { mergeValues, valuesChangedBetween } from './shared-values';
import type { SyncState } from './sync-state';
import { pacer } from './taking-turns';

export interface TradeEntry {
  json: string;
  bytes: number;
  /** Parsed when first read. */
  log?: TradeLog;
  /** Only while it is as stored. */
  rev?: number;
}

/** Some of one user's trades as they were read, and the changes to them that are yet to be committed. */
export class TradeWriter {
  readonly changed = new Map<string, TradeEntry & { log: TradeLog }>();
  changedValues: SharedValue[] | null = null;
  storedBytes: number;
  readonly pause = pacer();

  private constructor(
    private readonly db: Database,
    readonly state: SyncState,
    private readonly held: Map<string, TradeEntry>,
    /** Stored trades that were not read, since those before them are as much as one call may take on. */
    readonly outOfReach: ReadonlySet<string>,
  ) {
    this.storedBytes = state.stored_bytes;
  }

  static async open(db: Database, state: SyncState, ids: readonly string[]): Promise<TradeWriter> {
    const among = (keys: string[]) =>
      db.selectFrom('trades').where('owner_id', '=', state.id).where('id', 'in', keys);
    const keys = [...new Set(ids)].map(tradeKey);
    const found = keys.length > 0 ? await among(keys).select(['id', 'bytes']).execute() : [];
    const sizes = new Map(found.map(({ id, bytes }) => [id, bytes]));

    const [within, beyond]: [string[], string[]] = [[], []];
    let total = 0;
    for (const key of keys.filter((each) => sizes.has(each))) {
      total += sizes.get(key)!;
      (within.length === 0 || total <= API_LIMITS.mergeBytes ? within : beyond).push(key);
    }
    const rows =
      within.length > 0
        ? await among(within).select(['id', 'records as json', 'bytes', 'rev']).execute()
        : [];
    const held = new Map<string, TradeEntry>(rows.map(({ id, ...entry }) => [tradeIdOf(id), entry]));
    return new TradeWriter(db, state, held, new Set(beyond.map(tradeIdOf)));
  }

  get epoch(): string {
    return this.state.epoch;
  }

  entryOf(id: string): Readonly<TradeEntry> | undefined {
    return this.held.get(id);
  }

  read(id: string): TradeLog | undefined {
    const entry = this.held.get(id);
    return entry && (entry.log ??= { id, records: JSON.parse(entry.json) });
  }

  /** Takes the log, or names the limit that it would pass. */
  write(log: TradeLog): 'trade_too_large' | 'account_full' | undefined {
    const entry = measure(log);
    const before = this.held.get(log.id)?.bytes;
    const growth = entry.bytes - (before ?? 0);
    const room = API_LIMITS.accountBytes + (before ? API_LIMITS.accountReserveBytes : 0) - this.storedBytes;
    if (growth > 0 && entry.bytes > API_LIMITS.tradeBytes) return 'trade_too_large';
    return growth > 0 && growth > room ? 'account_full' : this.keep(entry);
  }

  /** For a log that only adds a hide mark: no limit may keep a setup public. */
  writeWithdrawal(log: TradeLog): void {
    this.keep(measure(log));
  }

  /** Returns all of the account's values, with these merged in. */
  async writeValues(values: readonly SharedValue[]): Promise<SharedValue[]> {
    const held = await valuesChangedBetween(this.db, this.state.id, 0, this.state.rev);
    const merged = mergeValues(held, values);
    if (merged !== held) this.changedValues = merged;
    return merged;
  }

  private keep(entry: TradeEntry & { log: TradeLog }): undefined {
    const { id } = entry.log;
    this.storedBytes += entry.bytes - (this.held.get(id)?.bytes ?? 0);
    this.held.set(id, entry);
    this.changed.set(id, entry);
  }
}

function measure(log: TradeLog): TradeEntry & { log: TradeLog } {
  const json = JSON.stringify(log.records);
  return { log, json, bytes: Buffer.byteLength(json) };
}
