import { readFile, readdir, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import {
  type PriceFileOptions,
  assetClassSchema,
  chartQuerySchema,
  exact,
  toDecimal,
  tradingDayOf,
} from '@journal/core';
import { z } from 'zod';
import { type SeriesKey, storeCloses, storedCloses } from '../charts/price-store';
import { readPrices } from '../charts/read-prices';
import { type Database, openDatabase } from '../db/database';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';

export const PRICES_USAGE = [
  'prices import FILE|FOLDER [--ticker T] --asset-class stock|crypto [--date-order dmy|mdy] [--decimal-mark point|comma]',
  'prices show --ticker T --asset-class stock|crypto',
].join('\n  ');

const MAX_FILE_BYTES = 50_000_000;
const PRICE_FILE = /^[^.].*\.(csv|tsv|txt)$/i;

const choice = <const Name extends string>(names: readonly [Name, Name]) =>
  z
    .string({ error: 'is required' })
    .toLowerCase()
    .pipe(z.enum(names, { error: `must be ${names.join(' or ')}` }));

const flagsSchema = z.object({
  ticker: chartQuerySchema.shape.ticker.optional(),
  'asset-class': choice([assetClassSchema.enum.stock, assetClassSchema.enum.crypto]),
  'date-order': choice(['dmy', 'mdy']).optional(),
  'decimal-mark': choice(['point', 'comma']).optional(),
});
type Flags = z.infer<typeof flagsSchema>;

async function importFile(
  db: Database,
  path: string,
  key: SeriesKey,
  options: PriceFileOptions,
): Promise<string> {
  if ((await stat(path)).size > MAX_FILE_BYTES)
    throw new OperatorError(`The file is over ${MAX_FILE_BYTES / 1e6} MB.`);
  const { points, skipped } = readPrices(await readFile(path, 'utf8'), options);
  const { added, changed } = await storeCloses(db, key, points);
  const span = `${tradingDayOf(points[0]!)} to ${tradingDayOf(points.at(-1)!)}`;
  return `${key.ticker}: ${points.length} closes, ${span} (${added} new, ${changed} changed, ${skipped} skipped as blank or zero)`;
}

/** Each file with the ticker that it holds, which is its name unless --ticker says otherwise. */
async function filesAt(path: string, ticker: string | undefined): Promise<[path: string, ticker: string][]> {
  const found = await stat(path).catch((error: Error) => Promise.reject(new OperatorError(error.message)));
  if (!found.isDirectory()) {
    if (!ticker) throw new OperatorError('--ticker is required for a file.');
    return [[path, ticker]];
  }
  if (ticker)
    throw new OperatorError(
      "--ticker is for one file. A folder's files are named by ticker, as in AAPL.csv.",
    );
  const names = (await readdir(path)).filter((name) => PRICE_FILE.test(name)).sort();
  if (names.length === 0) throw new OperatorError(`${path} has no .csv, .tsv or .txt files.`);
  return names.map((name) => [join(path, name), parse(name).name]);
}

async function importPrices(db: Database, path: string, flags: Flags): Promise<void> {
  const files = await filesAt(path, flags.ticker);
  const decimalMark = flags['decimal-mark'] && ({ point: '.', comma: ',' } as const)[flags['decimal-mark']];
  const options = { now: Date.now(), dateOrder: flags['date-order'], decimalMark };
  let refused = 0;

  for (const [index, [file, name]] of files.entries()) {
    const progress = files.length > 1 ? `[${index + 1}/${files.length}] ` : '';
    try {
      const ticker = flagsSchema.shape.ticker.safeParse(name).data;
      if (!ticker) throw new OperatorError('Its name is not a ticker of 1 to 20 characters.');
      console.log(
        progress + (await importFile(db, file, { assetClass: flags['asset-class'], ticker }, options)),
      );
    } catch (error) {
      if (!(error instanceof OperatorError) && !(error as NodeJS.ErrnoException).syscall) throw error;
      console.error(`${progress}${file}: ${(error as Error).message}`);
      refused++;
    }
  }
  if (refused === files.length) throw new OperatorError('Nothing was changed.');
  if (refused > 0) throw new OperatorError(`Imported ${files.length - refused} of ${files.length} files.`);
}

async function showPrices(db: Database, { ticker, 'asset-class': assetClass }: Flags): Promise<void> {
  if (!ticker) throw new OperatorError('--ticker is required.');
  const points = await storedCloses(db, { assetClass, ticker });
  if (points.length === 0) throw new OperatorError(`No ${assetClass} closes are stored for ${ticker}.`);
  console.log(points.map((point) => `${tradingDayOf(point)},${toDecimal(exact(point.close))}`).join('\n'));
}

export async function prices(args: string[]): Promise<void> {
  const options = Object.fromEntries(
    Object.keys(flagsSchema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [action, ...paths] = positionals;
  const isImport = action === 'import' && paths.length === 1;
  if (!isImport && !(action === 'show' && paths.length === 0))
    throw new OperatorError(`Usage:\n  ${PRICES_USAGE}`);

  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error)
    throw new OperatorError(
      error.issues.map(({ path, message }) => `--${String(path[0])} ${message}.`).join('\n'),
    );

  const db = await openDatabase(readSettings(process.env));
  await (isImport ? importPrices(db, paths[0]!, flags) : showPrices(db, flags)).finally(() => db.destroy());
}
