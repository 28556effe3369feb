/** A null value removes the key. */
export type KeyWrite = readonly [key: string, value: string | null];

export type KeyEntry = readonly [key: string, value: string];

export interface KeyValueStore {
  get(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Visits every entry under a prefix, a page at a time, letting the screen draw between pages. */
  scan(prefix: string, visit: (page: KeyEntry[]) => void): Promise<void>;
  /** Reads the keys and makes the writes that `change` returns, in order, with no other write between. */
  update(keys: readonly string[], change: (values: (string | undefined)[]) => KeyWrite[]): Promise<void>;
  clear(): Promise<void>;
  /** Tells of another browser tab's writes: their keys, or null when it cleared the store. */
  onChangeElsewhere(listener: (keys: string[] | null) => void): void;
}

/** The browser erased the store while it was open. Every later call fails with this, until a restart. */
export class StoreLost extends Error {
  override readonly name = 'StoreLost';
}

export const SCAN_PAGE_SIZE = 400;

export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
