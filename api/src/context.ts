import type { Database } from './db/database';
import type { Settings } from './settings';

/** All that a route needs from outside the request. */
export interface ServerContext {
  db: Database;
  settings: Settings;
  /** Epoch milliseconds. */
  now: () => number;
  /** Writes a line to the operator's console. */
  print: (line: string) => void;
}
