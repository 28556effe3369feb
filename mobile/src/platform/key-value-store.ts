import { createMMKV } from 'react-native-mmkv';
import { type KeyEntry, type KeyValueStore, SCAN_PAGE_SIZE, letScreenDraw } from './key-value';

/** A phone's stores lie beside its preferences, which list them, and neither is erased without the other. */
export async function findStoreNames(): Promise<string[]> {
  return [];
}

export function openKeyValueStore(name: string, _onLost?: () => void): KeyValueStore {
  // By default MMKV discards the whole file when a checksum fails.
  const mmkv = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
  const read = (keys: readonly string[]) => keys.map((key) => mmkv.getString(key));

  return {
    get: async (keys) => read(keys),
    async scan(prefix, visit) {
      const keys = mmkv.getAllKeys().filter((key) => key.startsWith(prefix));
      for (let start = 0; start < keys.length; start += SCAN_PAGE_SIZE) {
        if (start > 0) await letScreenDraw();
        const page = keys
          .slice(start, start + SCAN_PAGE_SIZE)
          .map((key) => [key, mmkv.getString(key)] as const);
        visit(page.filter((entry): entry is KeyEntry => entry[1] !== undefined));
      }
    },
    async update(keys, change) {
      for (const [key, value] of change(read(keys))) {
        if (value === null) mmkv.remove(key);
        else mmkv.set(key, value);
      }
    },
    clear: async () => mmkv.clearAll(),
    onChangeElsewhere() {},
  };
}
