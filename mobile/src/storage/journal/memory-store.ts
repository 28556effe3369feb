import type { KeyValueStore } from '@/platform/key-value';

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** While true every write fails, as on a full disk. */
  isFull: boolean;
}

/** A store for tests and simulations. */
export function memoryStore(entries = new Map<string, string>()): MemoryStore {
  const store: MemoryStore = {
    entries,
    isFull: false,
    get: async (keys) => keys.map((key) => entries.get(key)),
    scan: async (prefix, visit) => visit([...entries].filter(([key]) => key.startsWith(prefix))),
    async update(keys, change) {
      for (const [key, value] of change(keys.map((read) => entries.get(read)))) {
        if (store.isFull) throw new Error('The store is full');
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
    },
    clear: async () => entries.clear(),
    onChangeElsewhere() {},
  };
  return store;
}
