import { type SharedValue, replacesValue, sharedValueSchema } from '@journal/core';
import { z } from 'zod';
import type { KeyValueStore } from '@/platform/key-value';
import { SHARED_PREFIX } from './keys';
import { type EntryChange, ValueTable } from './value-table';
import type { WriteGuard } from './write-guard';

/** `refused` is sent again only once it changes, or when the user asks. */
const entrySchema = sharedValueSchema.extend({ sync: z.enum(['waiting', 'refused', 'confirmed']) });
type Entry = z.infer<typeof entrySchema>;

const BEFORE_ANY_CHOICE = new Date(0).toISOString();

const withoutSync = ({ sync: _sync, ...value }: Entry): SharedValue => value;
const byKey = (values: readonly SharedValue[]) => new Map(values.map((value) => [value.key, value]));

/** Never before the value that it replaces, so that a slow clock's choice still counts. */
function timeAfter(held: Entry | undefined, now: string): string {
  return !held || now > held.updatedAt ? now : new Date(Date.parse(held.updatedAt) + 1).toISOString();
}

/** What follows a journal's owner to their other devices, key by key: sizing settings and templates. */
export class SharedValues extends ValueTable<Entry> {
  private readonly senders = new Set<() => void>();

  constructor(
    store: KeyValueStore,
    private readonly now: () => string,
  ) {
    super(store, SHARED_PREFIX);
  }

  /** Only for what the user chose: a default that is never set can never beat another device's choice. */
  set(key: string, value: unknown): Promise<void> {
    return this.setAll({ [key]: value });
  }

  /** Undefined removes a value. They show at once; if they cannot be stored, this rejects and takes them back. */
  setAll(values: Record<string, unknown>): Promise<void> {
    return this.showWhile(values, () =>
      this.update(Object.keys(values), (held, key) => {
        // Parsed, so that nothing is stored that could not be read back.
        return entrySchema.parse({
          key,
          updatedAt: timeAfter(held, this.now()),
          value: values[key],
          sync: 'waiting',
        });
      }),
    );
  }

  /** For choices whose time is unknown. They fill only keys that were never set, and lose to any dated choice. */
  adopt(values: Record<string, unknown>): Promise<void> {
    return this.update(
      Object.keys(values),
      (held, key) => held ?? { key, updatedAt: BEFORE_ANY_CHOICE, value: values[key], sync: 'waiting' },
    );
  }

  /** With their times, removed ones too. */
  all(): SharedValue[] {
    return this.entries().map(withoutSync);
  }

  /** Takes another journal's values where they are newer. */
  merge(values: readonly SharedValue[]): Promise<void> {
    const given = byKey(values);
    return this.update([...given.keys()], (held, key) =>
      replacesValue(given.get(key)!, held) ? { ...given.get(key)!, sync: 'waiting' } : held,
    );
  }

  waiting({ withRefused = false } = {}): SharedValue[] {
    return this.entries()
      .filter(({ sync }) => sync === 'waiting' || (withRefused && sync === 'refused'))
      .map(withoutSync);
  }

  /** Hears whenever a stored change leaves values waiting to be sent. */
  onWaiting(sender: () => void): () => void {
    this.senders.add(sender);
    return () => void this.senders.delete(sender);
  }

  /** Merges the server's values in. One of `sent` that the server did not take counts as refused. */
  receive(values: readonly SharedValue[], sent: readonly SharedValue[], guard: WriteGuard): Promise<void> {
    const [onServer, offered] = [byKey(values), byKey(sent)];
    const change = (held: Entry | undefined, key: string): Entry | undefined => {
      const copy = onServer.get(key);
      if (copy && replacesValue(copy, held)) return { ...copy, sync: 'confirmed' };
      if (!held || held.sync === 'confirmed') return held;
      if (!replacesValue(held, copy)) return { ...held, sync: 'confirmed' };
      return replacesValue(held, offered.get(key)) ? held : { ...held, sync: 'refused' };
    };
    return this.update([...new Set([...onServer.keys(), ...offered.keys()])], change, guard);
  }

  /** For a server that may have lost them. */
  markAllWaiting(): Promise<void> {
    const keys = this.entries().map(({ key }) => key);
    return this.update(keys, (held) => held && { ...held, sync: 'waiting' });
  }

  protected override async update(
    keys: readonly string[],
    change: EntryChange<Entry>,
    guard?: WriteGuard,
  ): Promise<void> {
    await super.update(keys, change, guard);
    if (this.waiting().length > 0) this.senders.forEach((sender) => sender());
  }

  protected entryIn(json: unknown): Entry | undefined {
    return entrySchema.safeParse(json).data;
  }
}
