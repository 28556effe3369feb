import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { backUp, markRestored, restoreBackup } from '../db/backups';
import { openDatabase } from '../db/database';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';

const AFTER_RESTORE =
  'Everyone signs in again; devices then upload what the backup lacks, and setups start private.';

function fileArgument(command: string, positionals: string[]): string {
  const [file, ...others] = positionals;
  if (!file || others.length > 0)
    throw new OperatorError(`Name one file: trade-planning-journal ${command} FILE`);
  return resolve(file);
}

export async function backup(args: string[]): Promise<void> {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const { databaseUrl, sqliteFile } = readSettings(process.env);
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
  const file = fileArgument('backup', positionals);
  await backUp(sqliteFile, file);
  console.log(`Backed up to ${file}`);
}

export async function restore(args: string[]): Promise<void> {
  const options = { 'in-place': { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({
    args,
    options,
    allowPositionals: !args.includes('--in-place'),
  });
  const settings = readSettings(process.env);
  if (values['in-place']) {
    const db = await openDatabase(settings);
    await markRestored(db).finally(() => db.destroy());
    return console.log(`Marked the database as restored.\n${AFTER_RESTORE}`);
  }
  if (settings.databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set: load the dump with pg_restore, then run `restore --in-place`.',
    );
  }
  const file = fileArgument('restore', positionals);
  const replaced = await restoreBackup(file, settings.sqliteFile);
  console.log(`Restored ${file}\n${AFTER_RESTORE}`);
  if (replaced) console.log(`The database that it replaced is kept as ${replaced}`);
}
