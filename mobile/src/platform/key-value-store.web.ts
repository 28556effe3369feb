import { type IDBPDatabase, openDB, unwrap, wrap } from 'idb';
import { type KeyValueStore, SCAN_PAGE_SIZE, StoreLost } from './key-value';
import { askToPersist } from './storage-safety.web';

const ENTRIES = 'entries';
/** Written as a database is made, so that an erased one that was made again is not taken for an empty journal. */
const STAMP = 'stamp';
/** A connection that is asked for while the browser is still erasing is aborted, and would not reveal the loss. */
const RECONNECT_MS = 1000;

type Database = IDBPDatabase<{ [ENTRIES]: { key: string; value: string } }>;

/** Requests finish in order, so only the last needs a promise and listeners, which for thousands cost as much as the reads. */
async function readEach(store: IDBObjectStore, keys: readonly string[]): Promise<(string | undefined)[]> {
  const requests = keys.map((key): IDBRequest<string | undefined> => store.get(key));
  if (requests.length > 0) await wrap(requests[requests.length - 1]!);
  return requests.map(({ result }) => result);
}

export async function findStoreNames(): Promise<string[]> {
  return (await indexedDB.databases()).flatMap(({ name }) => name ?? []);
}

export function openKeyValueStore(name: string, onLost?: () => void): KeyValueStore {
  const channel = new BroadcastChannel(name);
  let connection: Promise<Database> | null = null;
  let firstSeen: { stamp: string | undefined } | null = null;

  // Safari closes the connection of a tab that was long in the background, and so does an eviction.
  function reconnect(): void {
    connection = null;
    setTimeout(() => connect().catch(() => undefined), RECONNECT_MS);
  }

  async function open(): Promise<Database> {
    const db: Database = await openDB(name, 1, {
      upgrade: (made) => void made.createObjectStore(ENTRIES).put(String(Math.random()), STAMP),
      terminated: reconnect,
      blocking() {
        db.close();
        reconnect();
      },
    });
    const stamp = await db.get(ENTRIES, STAMP);
    firstSeen ??= { stamp };
    if (stamp === firstSeen.stamp) return db;
    db.close();
    onLost?.();
    throw new StoreLost();
  }

  function connect(): Promise<Database> {
    connection ??= open().catch((error: unknown) => {
      if (!(error instanceof StoreLost)) connection = null;
      throw error;
    });
    return connection;
  }

  return {
    async get(keys) {
      const { store } = (await connect()).transaction(ENTRIES);
      return readEach(unwrap(store), keys);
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
        const plainStore: IDBObjectStore = unwrap(store);
        const writes = change(await readEach(plainStore, keys));
        // A failed write aborts the transaction, so none needs a promise and listeners of its own.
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
      const { store, done } = (await connect()).transaction(ENTRIES, 'readwrite');
      const stamp = firstSeen?.stamp;
      await Promise.all([store.clear(), stamp && store.put(stamp, STAMP), done]);
      channel.postMessage(null);
    },
    onChangeElsewhere(listener) {
      channel.addEventListener('message', (event: MessageEvent<string[] | null>) => listener(event.data));
    },
  };
}
