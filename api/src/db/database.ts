import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** A connection or a transaction, on either database. */
export type Database = Kysely<Tables>;

export type DatabaseLocation = Pick<Settings, 'databaseUrl' | 'sqliteFile'>;

/** Opens the database, creating it and bringing its tables up to date as needed. */
export async function openDatabase({ databaseUrl, sqliteFile }: DatabaseLocation): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile) });
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    const place = databaseUrl ? 'that DATABASE_URL names' : `at ${sqliteFile}`;
    throw new OperatorError(`Cannot open the database ${place}: ${message || code}`, { cause });
  }
}

function postgresDialect(connectionString: string): Dialect {
  // Every bigint here is a time or a counter, well inside a number's exact range.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and is replaced; unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Kysely leaves SQLite's migrations outside a transaction, where a crash would leave half of one behind. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteDialect(file: string): Dialect {
  if (file !== ':memory:') createPrivateFile(file);
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A reply to a push promises that the trades are on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new TransactionalSqliteAdapter(),
  });
}

/** Journals are for their owner's eyes, not for the machine's other users. */
export function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}
