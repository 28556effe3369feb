import { OperatorError } from '../operator-error';

export class PriceFileError extends OperatorError {}

/** One cell of a price file, with its line for messages. */
export interface Cell {
  line: number;
  text: string;
}

/** Quotes a cell safely: a file's control characters must not reach the terminal. */
export const quoted = (text: string): string => JSON.stringify(text.slice(0, 40));

export function faultIn(cell: Cell, reason: string): PriceFileError {
  return new PriceFileError(`Line ${cell.line}: ${quoted(cell.text)} ${reason}`);
}
