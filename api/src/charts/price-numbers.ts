import { readAmountIn } from '@journal/core';
import { type Cell, faultIn } from './price-file-error';
import type { PriceTable } from './price-table';

export type DecimalMark = '.' | ',';

const MARKS_UNKNOWN = { decimalMark: '', groupMark: '' };
const NO_CLOSE = /^(?:|null|nan|none|#?n\/?a|\.|\W?\s*[-–—]+)$/i;
// An exponent or a float's long tail, which no typed amount has.
const FLOAT = /^\d+(?:[.,]\d+)?e[-+]?\d+$|^\d+[.,]\d{15,}$/i;

export const isMissingClose = (cell: Cell): boolean => NO_CLOSE.test(cell.text);

/** The mark of a cell that can be read only one way, such as 12,5 or 1,234.56. */
function provenDecimalMark(text: string): string | undefined {
  return readAmountIn(text, MARKS_UNKNOWN).ok
    ? /([.,])\d+\D*$/.exec(text.replace(/([.,])\d{3}(?:\1\d{3})+/, ''))?.[1]
    : undefined;
}

/** What the closes show, or else the other columns. Null where they show nothing, or both. */
function decimalMarkOf({ rows, delimiter }: PriceTable): string | null {
  for (const texts of [() => rows.map((row) => row.close.text), () => rows.flatMap((row) => row.cells)]) {
    const marks = new Set(texts().flatMap((text) => provenDecimalMark(text) ?? []));
    if (marks.size > 0) return marks.size === 1 ? [...marks][0]! : null;
  }
  // Where commas separate the cells and no close has one, a point is a decimal point.
  return delimiter === ',' && !rows.some((row) => row.close.text.includes(',')) ? '.' : null;
}

/** Returns a reader for the table's closes, which settles "1,234" and "1.234" from the whole file. */
export function closeReader(table: PriceTable, givenMark: DecimalMark | undefined): (cell: Cell) => number {
  let fileMark: string | null | undefined = givenMark;
  return (cell) => {
    const text = cell.text.replace(/^[A-Z]{3} ?(?=\d)| ?[A-Z]{3}$/, '');
    const float = FLOAT.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (Number.isFinite(float)) return float;

    const reading = readAmountIn(text, MARKS_UNKNOWN);
    if (reading.ok && !text.includes('%')) return Number(reading.value);
    if (reading.ok || reading.problem !== 'ambiguous') throw faultIn(cell, 'is not a price.');

    fileMark ??= decimalMarkOf(table);
    if (fileMark) return Number(text.includes(fileMark) ? reading.asDecimal : reading.asThousands);
    const fix = 'Pass --decimal-mark point or --decimal-mark comma.';
    throw faultIn(cell, `is ambiguous: it could be ${reading.asDecimal} or ${reading.asThousands}. ${fix}`);
  };
}
