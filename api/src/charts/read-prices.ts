import type { ChartPoint } from '@journal/core';
import { type DateOrder, readDates } from './price-dates';
import { PriceFileError, faultIn } from './price-file-error';
import { type DecimalMark, closeReader, isMissingClose } from './price-numbers';
import { readPriceTable } from './price-table';

export interface ReadOptions {
  now: number;
  /** Both are needed only for a file that does not show them. */
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export interface PriceFile {
  /** Oldest first. */
  points: ChartPoint[];
  /** Rows whose close was blank, null or zero. */
  skipped: number;
}

/** Reads a download of daily prices whole, or throws a `PriceFileError` that names the line. */
export function readPrices(text: string, { now, dateOrder, decimalMark }: ReadOptions): PriceFile {
  const table = readPriceTable(text);
  const dated = table.rows.filter((row) => row.date.text !== '' || !isMissingClose(row.close));
  const dateCells = dated.map((row) => row.date);
  const days = readDates(dateCells, dateOrder, now);
  const readClose = closeReader(table, decimalMark);
  const byDay = new Map<number, { close: number; line: number }>();
  let skipped = table.rows.length - dated.length;

  dated.forEach((row, at) => {
    const close = isMissingClose(row.close) ? 0 : readClose(row.close);
    const earlier = byDay.get(days[at]!);
    if (close === 0) skipped++;
    else if (!earlier) byDay.set(days[at]!, { close, line: row.date.line });
    else if (earlier.close !== close) {
      const rule = 'A file holds one ticker and one close a day.';
      throw faultIn(row.date, `already has another close, on line ${earlier.line}. ${rule}`);
    }
  });
  if (byDay.size === 0) throw new PriceFileError('The file has a header but no closes.');
  return { points: [...byDay].map(([t, { close }]) => ({ t, close })).sort((a, b) => a.t - b.t), skipped };
}
