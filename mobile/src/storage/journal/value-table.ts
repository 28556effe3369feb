import type { KeyValueStore } from '@/platform/key-value';
import { type WriteGuard, updateGuarded } from './write-guard';

/** Returns the entry as it should be stored: `held` to leave it, or nothing to remove it. */
export type EntryChange<Entry> = (held: Entry | undefined, key: string) => Entry | undefined;

/** The small values under one prefix of a journal's store, all held in memory so that screens read them at once. */
export abstract class ValueTable<Entry extends { value?: unknown }> {
  private readonly stored = new Map<string, { text: string; entry: Entry }>();
  /** Shown while they are being stored, so that typing does not lag behind the disk. */
  private readonly beingStored = new Map<string, { value: unknown }>();
  private readonly listeners = new Set<(key: string) => void>();
  private loading: Promise<void> | null = null;
  /** Keys written since the first read began, whose scanned values may be out of date. */
  private writtenSinceScan: Set<string> | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Nothing where the text is not an entry. */
  protected abstract entryIn(json: unknown): Entry | undefined;

  /** Unchecked JSON, and the same object until it changes. Undefined if never set, removed or not yet loaded. */
  get(key: string): unknown {
    return (this.beingStored.get(key) ?? this.stored.get(key)?.entry)?.value;
  }

  keys(): string[] {
    const known = new Set([...this.stored.keys(), ...this.beingStored.keys()]);
    return [...known].filter((key) => this.get(key) !== undefined);
  }

  /** Hears of each key whose value changes: here, in another tab, by sync, or by a wipe. */
  subscribe(listener: (key: string) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Rejects if the store cannot be read; it may then be called again. */
  load(): Promise<void> {
    this.loading ??= this.scan().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** For the keys of the store that another tab wrote. */
  async refresh(storeKeys: readonly string[]): Promise<void> {
    const own = storeKeys.filter((key) => key.startsWith(this.prefix));
    if (own.length === 0) return;
    const texts = await this.store.get(own);
    const keys = own.map((key) => key.slice(this.prefix.length));
    this.announce(keys, () => keys.forEach((key, at) => this.remember(key, texts[at])));
  }

  forget(): void {
    const keys = [...this.stored.keys(), ...this.beingStored.keys()];
    this.announce(keys, () => {
      this.beingStored.clear();
      for (const key of keys) this.remember(key, undefined);
    });
  }

  protected entries(): Entry[] {
    return [...this.stored.values()].map(({ entry }) => entry);
  }

  /** Shows the values at once, and takes them back if `storing` fails. */
  protected async showWhile(values: Record<string, unknown>, storing: () => Promise<void>): Promise<void> {
    const shown = new Map(Object.entries(values).map(([key, value]) => [key, { value }]));
    const keys = [...shown.keys()];
    // Begun first, so that what a listener sets in answer is stored after this.
    const stored = storing();
    this.announce(keys, () => shown.forEach((entry, key) => this.beingStored.set(key, entry)));
    try {
      await stored;
    } finally {
      const settled = keys.filter((key) => this.beingStored.get(key) === shown.get(key));
      this.announce(settled, () => settled.forEach((key) => this.beingStored.delete(key)));
    }
  }

  /** Changes entries from their stored values, which another tab may have written. */
  protected async update(
    keys: readonly string[],
    change: EntryChange<Entry>,
    guard?: WriteGuard,
  ): Promise<void> {
    if (keys.length === 0) return;
    let results: { key: string; entry?: Entry; text?: string }[] = [];
    const storeKeys = keys.map((key) => this.prefix + key);
    await updateGuarded(this.store, storeKeys, guard, (texts) => {
      results = keys.map((key, at) => {
        const held = this.decode(key, texts[at]);
        const entry = change(held, key);
        return { key, entry, text: entry && (entry === held ? texts[at] : JSON.stringify(entry)) };
      });
      return results.flatMap(({ text }, at) =>
        text === texts[at] ? [] : [[storeKeys[at]!, text ?? null] as const],
      );
    });
    this.announce(keys, () => results.forEach(({ key, text, entry }) => this.remember(key, text, entry)));
  }

  private async scan(): Promise<void> {
    const written = (this.writtenSinceScan = new Set<string>());
    const found = new Map<string, string>();
    await this.store.scan(this.prefix, (page) => {
      for (const [key, text] of page) found.set(key.slice(this.prefix.length), text);
    });
    this.writtenSinceScan = null;
    const keys = [...found.keys()].filter((key) => !written.has(key));
    this.announce(keys, () => keys.forEach((key) => this.remember(key, found.get(key))));
  }

  private decode(key: string, text: string | undefined): Entry | undefined {
    const known = this.stored.get(key);
    if (text === undefined || text === known?.text) return text === undefined ? undefined : known?.entry;
    try {
      return this.entryIn(JSON.parse(text));
    } catch {
      return undefined;
    }
  }

  private remember(key: string, text: string | undefined, entry = this.decode(key, text)): void {
    this.writtenSinceScan?.add(key);
    if (text !== undefined && entry) this.stored.set(key, { text, entry });
    else this.stored.delete(key);
  }

  private announce(keys: readonly string[], change: () => void): void {
    const before = new Map(keys.map((key) => [key, this.get(key)]));
    change();
    for (const [key, value] of before) {
      if (this.get(key) !== value) this.listeners.forEach((listener) => listener(key));
    }
  }
}
