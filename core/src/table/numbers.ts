import { type Decimal, MAX_DECIMALS, fitsDigitLimits, readAmountIn, roundTo, trimZeros } from '../amounts';
import { type Cell, TableError } from './table-error';

export type DecimalMark = '.' | ',';

const MARKS_UNKNOWN = { decimalMark: '', groupMark: '' };
const MAX_NUMBER_LENGTH = 100;
const NO_VALUE = /^(?:|null|nan|none|#?n\/?a|not available|\.|\W?\s*[-–—]+\s*\W?)$/i;
const PLAIN = /^-?\d{1,15}(?:\.\d{1,18})?$/;
// As American brokers write every amount: "-$1,234.50" or "($1,234.50)".
const DOLLARS = /^(?:-?\$\d{1,3}(?:,\d{3}){0,4}\.\d\d|\(\$\d{1,3}(?:,\d{3}){0,4}\.\d\d\))$/;
const HAS_SPARE_ZERO = /^-?0\d|\.\d*0$|^-0$/;
const EITHER_READING = /^-?[1-9]\d{0,2}\.\d{3}$/;
// An exponent or a float's long tail, which no typed amount has.
const FLOAT = /^[$€£¥]?(\d+(?:[.,]\d+)?e[-+]?\d{1,3}|\d+[.,]\d{15,})$/i;
// "-$5", "$-5", "($5)", "$ (5)" and "5-".
const NEGATIVE = /^([^\d(]{0,4}?)[-−–]\s?(.+)$|^([^\d(]{0,4})\((.+)\)(\D{0,4})$|^(.+)-$/;

export const holdsNoValue = (text: string): boolean => NO_VALUE.test(text);

/** Without its sign, and without a currency code, an "@" or a spreadsheet's leading apostrophe. */
function magnitudeOf(cell: string): { text: string; isNegative: boolean } {
  const bare = cell.replace(/^[@']\s?|^[A-Z]{3,4} ?(?=[-\d])| ?[A-Z]{3,4}$/g, '');
  const negative = NEGATIVE.exec(bare);
  return { text: negative ? negative.slice(1).join('') : bare, isNegative: negative !== null };
}

/** The mark of a cell that can be read only one way, such as 12,5 or 1,234.56. */
function provenMark(cell: string): string | undefined {
  const { text } = magnitudeOf(cell.slice(0, MAX_NUMBER_LENGTH));
  if (!/[.,]/.test(text) || !readAmountIn(text, MARKS_UNKNOWN).ok) return undefined;
  return /([.,])\d+\D*$/.exec(text.replace(/([.,])\d{3}(?:\1\d{3})+/, ''))?.[1];
}

/** The decimal marks that these cells prove: none, one, or both where they are mixed. */
export function marksShownBy(cells: Iterable<string>): DecimalMark[] {
  const marks = new Set<string | undefined>();
  for (const cell of cells) {
    const mayShowMore = cell.includes(',') ? !marks.has(',') : !marks.has('.');
    if (mayShowMore) marks.add(provenMark(cell));
  }
  return (['.', ','] as const).filter((mark) => marks.has(mark));
}

/** A signed decimal, rounded to the decimals that an amount may have; null where the cell is no number. */
export type NumberReader = (cell: Cell) => Decimal | null;

/** `fileMark` is asked once, and only if a cell such as "1,234" needs it. If it has no answer, the reader throws. */
export function numberReader(fileMark: () => DecimalMark | undefined): NumberReader {
  let mark: DecimalMark | undefined;

  const readMagnitude = (cell: Cell, text: string): Decimal | null => {
    const float = FLOAT.exec(text)?.[1];
    if (float) {
      const value = roundTo(float.replace(',', '.'), MAX_DECIMALS);
      return fitsDigitLimits(value) ? value : null;
    }
    const reading = readAmountIn(text, MARKS_UNKNOWN);
    if (reading.ok) return text.includes('%') ? null : reading.value;
    if (reading.problem !== 'ambiguous') return null;
    const { asDecimal, asThousands } = reading;
    mark ??= fileMark();
    if (!mark) throw new TableError({ code: 'decimalMarkUnknown', ...cell, asDecimal, asThousands });
    return text.includes(mark) ? asDecimal : asThousands;
  };

  return (cell) => {
    if (cell.text.length > MAX_NUMBER_LENGTH) return null;
    const plain = DOLLARS.test(cell.text) ? cell.text.replace(/[$,)]/g, '').replace('(', '-') : cell.text;
    if (PLAIN.test(plain) && (mark === '.' || !EITHER_READING.test(plain))) {
      if (!HAS_SPARE_ZERO.test(plain)) return plain;
      const value = trimZeros(plain.replace('-', ''));
      return plain[0] === '-' && value !== '0' ? `-${value}` : value;
    }
    const { text, isNegative } = magnitudeOf(cell.text);
    const value = readMagnitude(cell, text);
    return value !== null && isNegative && value !== '0' ? `-${value}` : value;
  };
}

/** What the columns of numbers show. Where commas separate the cells and no number has one, it is a point. */
export function decimalMarkOf(cells: readonly string[], delimiter: string): DecimalMark | undefined {
  const marks = marksShownBy(cells);
  if (marks.length > 0) return marks.length === 1 ? marks[0] : undefined;
  return delimiter === ',' && !cells.some((cell) => cell.includes(',')) ? '.' : undefined;
}
