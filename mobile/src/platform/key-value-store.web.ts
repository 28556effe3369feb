import { type IDBPDatabase, openDB, unwrap } from 'idb';
import { type KeyValueStore, SCAN_PAGE_SIZE } from './key-value';

const ENTRIES = 'entries';

type Database = IDBPDatabase<{ [ENTRIES]: { key: string; value: string } }>;

let hasAskedToPersist = false;

/** Without this a browser may evict the journal when the disk runs low. */
function askToPersist(): void {
  if (hasAskedToPersist) return;
  hasAskedToPersist = true;
  void navigator.storage?.persist?.();
}

export function openKeyValueStore(name: string): KeyValueStore {
  const channel = new BroadcastChannel(name);
  let connection: Promise<Database> | null = null;
  const forget = (): void => void (connection = null);

  // Safari closes the connection of a tab that was long in the background.
  function connect(): Promise<Database> {
    connection ??= openDB(name, 1, { upgrade: (db) => db.createObjectStore(ENTRIES), terminated: forget });
    connection.catch(forget);
    return connection;
  }

  return {
    async get(keys) {
      const { store } = (await connect()).transaction(ENTRIES);
      return Promise.all(keys.map((key) => store.get(key)));
    },
    async scan(prefix, visit) {
      const end = prefix.slice(0, -1) + String.fromCharCode(prefix.charCodeAt(prefix.length - 1) + 1);
      for (let after: string | undefined = prefix; after !== undefined;) {
        const range = IDBKeyRange.bound(after, end, true, true);
        const { store } = (await connect()).transaction(ENTRIES);
        const [keys, values]: [string[], string[]] = await Promise.all([
          store.getAllKeys(range, SCAN_PAGE_SIZE),
          store.getAll(range, SCAN_PAGE_SIZE),
        ]);
        visit(keys.map((key, index) => [key, values[index]!]));
        after = keys[SCAN_PAGE_SIZE - 1];
      }
    },
    async update(keys, change) {
      const { store, done } = (await connect()).transaction(ENTRIES, 'readwrite', { durability: 'strict' });
      const write = async (): Promise<string[]> => {
        const writes = change(await Promise.all(keys.map((key) => store.get(key))));
        // A failed write aborts the transaction, so none needs a promise and listeners of its own.
        const plainStore: IDBObjectStore = unwrap(store);
        for (const [key, value] of writes) {
          if (value === null) plainStore.delete(key);
          else plainStore.put(value, key);
        }
        return writes.map(([key]) => key);
      };
      const [written] = await Promise.all([write(), done]);
      if (written.length === 0) return;
      channel.postMessage(written);
      askToPersist();
    },
    async clear() {
      await (await connect()).clear(ENTRIES);
      channel.postMessage(null);
    },
    onChangeElsewhere(listener) {
      channel.addEventListener('message', (event: MessageEvent<string[] | null>) => listener(event.data));
    },
  };
}
