import { type Decimal, sumOf, toDecimal } from '../../amounts';
import { type NumberReader, holdsNoValue } from '../../table/numbers';
import { type TableRow, asKeyword, bareName, widthOf } from '../../table/rows';
import type { RowFault, Side } from '../movement';

/** Thrown while one row is read. The row is left out, and the rest of the file is still read. */
export class UnreadableRow {
  constructor(readonly fault: RowFault) {}
}

/** A header. A column is found by the letters of its name, with or without what stands in brackets. */
export class Columns {
  readonly width: number;
  private readonly places = new Map<string, number>();

  constructor(readonly headings: readonly string[]) {
    this.width = widthOf(headings);
    const whole = headings.map((heading) => bareName(asKeyword(heading).replace(/[()[\]]/g, '')));
    for (const names of [whole, headings.map(bareName)])
      names.forEach((name, at) => this.places.has(name) || this.places.set(name, at));
  }

  has(...names: string[]): boolean {
    return names.every((name) => this.places.has(name));
  }

  hasAny(...names: string[]): boolean {
    return names.some((name) => this.places.has(name));
  }

  placeOf(column: Column): number {
    return typeof column === 'number' ? column : (this.places.get(column) ?? -1);
  }

  heading(column: Column): string {
    return this.headings[this.placeOf(column)] ?? '';
  }
}

/** A name as `bareName` gives it, or a place from 0. */
export type Column = string | number;

/** A row under its header. Given several columns, a getter takes the first that holds something. */
export class Row {
  readonly line: number;
  readonly cells: readonly string[];

  constructor(
    { line, cells }: TableRow,
    readonly columns: Columns,
    private readonly readNumber: NumberReader,
  ) {
    this.line = line;
    this.cells = cells;
  }

  text(...columns: Column[]): string {
    for (const column of columns) {
      const text = this.cells[this.columns.placeOf(column)];
      if (text) return text;
    }
    return '';
  }

  upper(...columns: Column[]): string {
    return asKeyword(this.text(...columns));
  }

  side(...columns: Column[]): Side {
    const side = this.upper(...columns).toLowerCase();
    if (side === 'buy' || side === 'sell') return side;
    throw new UnreadableRow({ code: 'notASide', text: this.text(...columns) });
  }

  /** A number from a part of a cell. */
  numberIn(text: string): Decimal | null {
    if (text === '') return null;
    const value = this.readNumber({ line: this.line, text });
    if (value === null && !holdsNoValue(text)) throw new UnreadableRow({ code: 'notANumber', text });
    return value;
  }

  number(...columns: Column[]): Decimal | null {
    return this.numberIn(this.text(...columns));
  }

  required(...columns: Column[]): Decimal {
    return this.number(...columns) ?? this.missing(...columns);
  }

  missing(...columns: Column[]): never {
    const column = columns.map((name) => this.columns.heading(name)).find(Boolean) ?? String(columns[0]);
    throw new UnreadableRow({ code: 'missing', column });
  }

  sum(...columns: Column[]): Decimal {
    const values = columns.map((column) => this.number(column)).filter((value) => value !== null);
    return values.length > 1 ? toDecimal(sumOf(values)) : (values[0] ?? '0');
  }
}

export const unsigned = (value: Decimal): Decimal => (value[0] === '-' ? value.slice(1) : value);

export const negated = (value: Decimal): Decimal =>
  value[0] === '-' || value === '0' ? unsigned(value) : `-${value}`;
