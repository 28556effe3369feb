import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { newEpoch } from '../account/accounts';
import { randomToken } from '../auth/secrets';
import { OperatorError } from '../operator-error';
import { createPrivateFile, openDatabase, type Database } from './database';

/** Writes a consistent copy in one file, also while a server is running. */
export async function backUp(sqliteFile: string, target: string): Promise<void> {
  if (!existsSync(sqliteFile))
    throw new OperatorError(`There is no database at ${sqliteFile}. Check DATA_DIR.`);
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose another name.`);
  await copyDatabase(sqliteFile, target).catch((cause: Error) => {
    throw new OperatorError(`Cannot back up to ${target}: ${cause.message}`, { cause });
  });
}

/** Replaces the database with a backup. Returns where the old one now is, if there was one. */
export async function restoreBackup(backupFile: string, sqliteFile: string): Promise<string | null> {
  if (!existsSync(backupFile)) throw new OperatorError(`There is no file ${backupFile}.`);
  // All that can fail happens to a copy, before the live database is touched.
  const staged = `${sqliteFile}.${randomToken(6)}.restoring`;
  try {
    await stage(backupFile, staged).catch((cause: Error) => {
      throw new OperatorError(`Cannot restore ${backupFile}: ${cause.message}`, { cause });
    });
    const replaced = existsSync(sqliteFile) ? await setAside(sqliteFile) : null;
    // A log left by a crash would be replayed into the restored file.
    for (const suffix of ['-wal', '-shm']) await rm(sqliteFile + suffix, { force: true });
    await rename(staged, sqliteFile);
    return replaced;
  } finally {
    await rm(staged, { force: true });
  }
}

/** A backup has forgotten later withdrawals and sign-outs, so none of its setups or sessions may stand. */
export async function markRestored(db: Database, time = Date.now()): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await startNewEpoch(transaction, time);
    await transaction.deleteFrom('sessions').execute();
    await transaction.deleteFrom('tickets').execute();
  });
}

/**
 * Makes every device start its sync over, and voids every publish mark so far. `time` must be later than
 * that of any restore which a device has seen, or that device takes this one for another rollback.
 */
export async function startNewEpoch(db: Database, time = Date.now()): Promise<void> {
  const { restored_at } = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  await db
    .updateTable('installation')
    .set({ restored_at: Math.max(time, restored_at + 1) })
    .execute();
  await db.updateTable('users').set({ epoch: newEpoch(), checkpoint_id: '' }).execute();
  await db.deleteFrom('checkpoints').execute();
  await db.deleteFrom('setups').execute();
}

async function copyDatabase(source: string, target: string): Promise<void> {
  const partial = `${target}.${randomToken(6)}.partial`;
  const database = new Sqlite(source, { fileMustExist: true });
  try {
    createPrivateFile(partial);
    database.prepare('vacuum into ?').run(partial);
    await rename(partial, target);
  } finally {
    database.close();
    await rm(partial, { force: true });
  }
}

async function stage(backupFile: string, staged: string): Promise<void> {
  await copyDatabase(backupFile, staged);
  const copy = new Sqlite(staged);
  const isOurs = copy.prepare("select 1 from sqlite_master where name = 'installation'").get();
  copy.close();
  if (!isOurs) throw new Error('it is not a backup of this server');
  const db = await openDatabase({ databaseUrl: undefined, sqliteFile: staged });
  await markRestored(db).finally(() => db.destroy());
}

async function setAside(sqliteFile: string): Promise<string> {
  const database = new Sqlite(sqliteFile, { timeout: 0 });
  try {
    // Only the last connection can leave WAL mode, which also folds the log into the file.
    database.pragma('journal_mode = DELETE');
  } catch (error) {
    // Any other failure is a damaged database, which is just what a restore is for.
    if ((error as NodeJS.ErrnoException).code === 'SQLITE_BUSY') {
      throw new OperatorError('The database is in use. Stop the server, then restore.');
    }
  } finally {
    database.close();
  }
  const kept = `${sqliteFile}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
  await rename(sqliteFile, kept);
  return kept;
}
