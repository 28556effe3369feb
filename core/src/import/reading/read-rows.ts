import { MAX_TICKER_LENGTH, harmlessTicker } from '../../plan';
import { type DecimalMark, decimalMarkOf, numberReader } from '../../table/numbers';
import { isSummaryLabel, widthOf } from '../../table/rows';
import type { LeftOutReason, LeftOutRow, RowFault } from '../movement';
import { ROWS_A_STEP, type Steps } from '../steps';
import { isCusip, isOptionSymbol } from '../symbols';
import { type ImportAccount, type Layout, type Reading, type RowReader, holdsNoDigit } from './layout';
import type { OpenedFile } from './open-file';
import { Columns, Row, UnreadableRow } from './row';

/** A row and what it says. Even one that is left out shows which days the file covers. */
export interface ReadRow {
  row: Row;
  time: string;
  readings: Reading[];
  leftOut?: Omit<LeftOutRow, 'line'>;
}

const NUMBER_LIKE = /^[^\d\n]{0,5}\d[\d.,' \u00a0\u202f]*[^\d\n]{0,6}$/;
const MONEY_FUND = /^[A-Z]{3}XX$/;
const BOND_WORDS = /%|\b(?:TREAS\w*|DUE|BILLS?|NOTES?|BONDS?|CD|CPN)\b/;

function decimalMarkIn({ rows, delimiter }: OpenedFile): DecimalMark | undefined {
  const numbers = new Set<string>();
  for (const { cells } of rows) for (const cell of cells) if (NUMBER_LIKE.test(cell)) numbers.add(cell);
  return decimalMarkOf([...numbers], delimiter);
}

/** Each row under its own header: a statement has one a section, and files joined end to end have one each. */
function* underHeaders(file: OpenedFile, layout: Layout, mark: DecimalMark | undefined): Steps<Row[]> {
  const readNumber = numberReader(() => mark ?? decimalMarkIn(file));
  const rows: Row[] = [];
  let columns = new Columns(file.header.cells);
  for (const row of file.rows) {
    const { cells } = row;
    const isRepeated = cells[0] === file.header.cells[0] && cells[1] === file.header.cells[1];
    const isOwnHeader = () => !file.layout || layout.recognizes(new Columns(cells));
    if (layout.isSectionHeader?.(cells) || (isRepeated && holdsNoDigit(cells) && isOwnHeader()))
      columns = new Columns(cells);
    else if (rows.push(new Row(row, columns, readNumber)) % ROWS_A_STEP === 0) yield 0;
  }
  return rows;
}

/** What no layout need know: options, bonds and money funds that are written as if they were shares. */
function otherThanShares(reading: Reading): LeftOutReason | undefined {
  const { ticker, name = '' } = reading;
  if (isOptionSymbol(ticker)) return 'option';
  if (isCusip(ticker) && (reading.kind === 'shares' ? /TREAS|MATURED/ : BOND_WORDS).test(name)) return 'bond';
  if (MONEY_FUND.test(ticker) && (reading.kind !== 'fill' || reading.price === '1')) return 'cash';
  if (reading.kind !== 'fill') return undefined;
  if (reading.quantity === '0') return 'notFilled';
  if (reading.price === '1' && isCusip(ticker)) return 'cash';
  // A bond's price is for 100 of its face value.
  const share = Math.abs(
    Number(reading.cash ?? NaN) / Number(reading.price ?? NaN) / Number(reading.quantity),
  );
  return isCusip(ticker) && share < 0.02 ? 'bond' : undefined;
}

function faultIn(reading: Reading, row: Row): RowFault | undefined {
  const { ticker } = reading;
  if (ticker === '') return { code: 'missing', column: row.columns.heading('symbol') || 'Ticker' };
  if (ticker.length > MAX_TICKER_LENGTH || harmlessTicker(ticker) !== ticker || ticker.includes('\ufffd'))
    return { code: 'notATicker', text: ticker };
  if (reading.kind === 'shares') return undefined;
  const currencies = [
    reading.currency,
    (reading.kind === 'fill' && reading.priceCurrency) || reading.currency,
  ];
  const odd = currencies.find((code) => !/^[A-Z]{3,5}$/.test(code));
  if (odd !== undefined) return { code: 'notACurrency', text: odd };
  if (reading.kind === 'fill' && reading.price === null && reading.cash == null)
    return { code: 'missing', column: row.columns.heading('price') || 'Price' };
  return undefined;
}

function readRow(
  row: Row,
  layout: Layout,
  read: RowReader,
  isCutOff: boolean,
): Pick<ReadRow, 'readings' | 'leftOut'> {
  const leftOut = (reason: LeftOutReason, more?: Pick<LeftOutRow, 'ticker' | 'fault'>) => ({
    readings: [],
    leftOut: { reason, ...more },
  });
  const first = row.cells.findIndex(Boolean);
  const width = widthOf(row.cells);
  if (isSummaryLabel(row.cells[first]!)) return leftOut('total');
  if (
    width === first + 1 ||
    (row.cells.length * 2 <= row.columns.width && /^\D/.test(row.cells[first]!) && width < 4)
  )
    return leftOut('note');

  let ticker: string | undefined;
  try {
    const result = read(row);
    if (result === 'otherSection' || result === 'total') return leftOut(result);
    const readings = typeof result === 'string' ? [] : Array.isArray(result) ? result : [result];
    ticker = readings[0]?.ticker;
    // Either would put another number, or a part of one, under a column.
    if (width > row.columns.width) throw new UnreadableRow({ code: 'shiftedCells' });
    if (isCutOff) throw new UnreadableRow({ code: 'cutOff' });
    if (typeof result === 'string') return leftOut(result);
    for (const reading of readings) {
      const other = otherThanShares(reading);
      if (other) return leftOut(other, { ticker });
      const fault = faultIn(reading, row);
      if (fault) throw new UnreadableRow(fault);
    }
    return { readings };
  } catch (error) {
    if (!(error instanceof UnreadableRow)) throw error;
    ticker ??= (layout.ticker?.(row) ?? row.upper('symbol', 'ticker', 'instrument', 'asset')) || undefined;
    return leftOut('unreadable', { ticker, fault: error.fault });
  }
}

/** What the layout makes of each row. Throws a `TableError` where the decimal mark cannot be told. */
export function* readRows(
  file: OpenedFile,
  layout: Layout,
  account: ImportAccount,
  mark: DecimalMark | undefined,
): Steps<ReadRow[]> {
  const rows = yield* underHeaders(file, layout, mark);
  const read = layout.reader(rows, account);
  const isShort = (row: Row | undefined) => row !== undefined && row.cells.length < row.columns.width;
  const cutOff = file.endsAbruptly && isShort(rows.at(-1)) && !isShort(rows.at(-2)) ? rows.at(-1) : undefined;
  const result: ReadRow[] = [];
  for (const row of rows) {
    const { readings, leftOut } = readRow(row, layout, read, row === cutOff);
    const count = result.push({ row, time: layout.time(row), readings, leftOut });
    if (count % ROWS_A_STEP === 0) yield count / rows.length;
  }
  return result;
}
