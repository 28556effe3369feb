import type { TimeSpan } from '../../figures/calendar-days';
import { type DateOrder, findDateOrder } from '../../table/dates';
import type { DecimalMark } from '../../table/numbers';
import type { Cell } from '../../table/table-error';
import { type Mapping, missingFields } from '../mapping/fields';
import { tableLayout } from '../mapping/table-layout';
import type { FlaggedRow, LeftOutRow, Movement } from '../movement';
import { ROWS_A_STEP, type Steps, asPart } from '../steps';
import { TradeFileError } from '../trade-file-error';
import { instantReader } from './instants';
import type { ImportAccount, Layout } from './layout';
import { MovementMaker } from './movement-maker';
import type { OpenedFile } from './open-file';
import { placeRows } from './place-rows';
import { type ReadRow, readRows } from './read-rows';

/** What the user may say of a file. Each is needed only where the file does not show it. */
export interface ReadChoices {
  timeZone?: string;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  mapping?: Mapping;
}

export interface FileReading {
  source: string;
  /** Fills and income oldest first, then what moves shares. */
  movements: Movement[];
  leftOut: LeftOutRow[];
  flagged: FlaggedRow[];
  /** The times of its first and last rows; null where none has one. */
  span: TimeSpan | null;
  hasWholeTrades: boolean;
  /** Whether its trades have times of day, and whether any of those names no zone. */
  times: 'none' | 'haveZone' | 'needZone';
  /** Undefined is the device's own. */
  timeZone: string | undefined;
  dateOrder: DateOrder;
  /** A date that reads either way, where the order is the source's usual one or the user's. */
  unclearDate: Cell | null;
}

function layoutOf(file: OpenedFile, chosen: Mapping | undefined): Layout {
  if (file.layout) return file.layout;
  const mapping = chosen ?? file.table.guess;
  const fields = missingFields(mapping);
  if (fields.length > 0) throw new TradeFileError({ code: 'columnsMissing', fields });
  return tableLayout(mapping);
}

/** Those of every row that has one, since a deposit's date shows the order as well as a fill's. */
function datesOf(rows: readonly ReadRow[]): Cell[] {
  const cells: Cell[] = [];
  for (const { row, time, readings, leftOut } of rows) {
    if (leftOut?.reason !== 'unreadable') cells.push({ line: row.line, text: time });
    for (const reading of readings) if (reading.time) cells.push({ line: row.line, text: reading.time });
  }
  return cells;
}

/** What each row says, with no look at the journal. Throws a `TradeFileError` or a `TableError`. */
export function* readOpenedFile(
  file: OpenedFile,
  account: ImportAccount,
  now: number,
  choices: ReadChoices = {},
): Steps<FileReading> {
  const layout = layoutOf(file, choices.mapping);
  const rows = yield* asPart(readRows(file, layout, account, choices.decimalMark), 0, 0.4);
  const dates = findDateOrder(datesOf(rows), now, layout.dateOrder, choices.dateOrder);
  yield 0.4;
  const timeZone = choices.timeZone ?? layout.timeZone ?? account.timeZone;
  const calendar = { order: dates.order, now, instantOf: instantReader(timeZone, account.timeZone) };
  const placed = yield* asPart(placeRows(rows, calendar, layout.isNewestFirst ?? false), 0.4, 0.6);

  const maker = new MovementMaker(
    layout,
    layout.source + (layout.hasWholeTrades ? '' : (file.table?.key ?? '')),
  );
  const span = { from: Infinity, to: -Infinity };
  let times: FileReading['times'] = 'none';
  for (const [count, row] of placed.entries()) {
    maker.add(row);
    for (const { at, written } of row.placed.length > 0 ? row.placed : row.moment ? [row.moment] : []) {
      span.from = Math.min(span.from, at);
      span.to = Math.max(span.to, at);
      if (row.placed.length > 0 && written.clock !== null && times !== 'needZone')
        times = written.offset === null ? 'needZone' : 'haveZone';
    }
    if (count % ROWS_A_STEP === 0) yield 0.6 + (0.4 * count) / placed.length;
  }
  maker.finish();
  return {
    source: layout.source,
    movements: maker.movements,
    leftOut: maker.leftOut,
    flagged: maker.flagged,
    span: span.from <= span.to ? span : null,
    hasWholeTrades: layout.hasWholeTrades ?? false,
    times,
    timeZone,
    dateOrder: dates.order,
    unclearDate: dates.assumedFor,
  };
}
