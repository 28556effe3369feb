import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as accountsAndSync from './migrations/0001-accounts-and-sync';
import * as prices from './migrations/0002-prices';
import * as formatTwo from './migrations/0003-format-2';

/** Listed rather than read from a folder, so that the bundle holds them. Never edit a released one. */
const migrations: Record<string, Migration> = {
  '0001-accounts-and-sync': accountsAndSync,
  '0002-prices': prices,
  '0003-format-2': formatTwo,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  // Kysely's wording for a migration that the database has and this list lacks.
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('it was written by a newer version of this server', { cause: error });
  }
  if (error) throw error;
}
