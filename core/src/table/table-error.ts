import type { Decimal } from '../amounts';

/** One cell of a file, with its line for messages. */
export interface Cell {
  line: number;
  text: string;
}

export type TableProblem =
  | { code: 'noPriceHeader' | 'noCloses' }
  | { code: 'brokenQuote'; line: number }
  | { code: 'twinColumns'; line: number; name: string }
  | { code: 'extraCells'; line: number; width: number }
  | { code: 'cutOff'; line: number; width: number; found: number }
  | (Cell & { code: 'notADate' | 'inFuture' | 'notAPrice' | 'dateOrderUnknown' | 'yearUnknown' })
  | (Cell & { code: 'dateOrdersMixed'; other: Cell })
  | (Cell & { code: 'secondClose'; otherLine: number })
  | (Cell & { code: 'decimalMarkUnknown'; asDecimal: Decimal; asThousands: Decimal });

/** Quotes a cell safely: a file's control characters must not reach a terminal. */
export const quoted = (text: string): string => JSON.stringify(text.slice(0, 40));

function reasonOf(problem: TableProblem): string {
  switch (problem.code) {
    case 'noPriceHeader':
      return (
        'Line 1: found no header with a Date column and a Close, Close/Last or Price column. ' +
        'The file must be UTF-8 text, separated by commas, semicolons or tabs.'
      );
    case 'noCloses':
      return 'The file has a header but no closes.';
    case 'brokenQuote':
      return 'a quotation mark is misplaced or not closed.';
    case 'twinColumns':
      return `two columns are named "${problem.name}". Keep one.`;
    case 'extraCells':
      return `has more cells than the header's ${problem.width}. Put quotes around values that hold the separator.`;
    case 'cutOff':
      return `stops after ${problem.found} of ${problem.width} cells, so the file seems cut off.`;
    case 'notADate':
      return 'is not a date.';
    case 'inFuture':
      return 'is in the future.';
    case 'notAPrice':
      return 'is not a price.';
    case 'dateOrderUnknown':
      return 'is ambiguous: no date in the file shows whether the day or the month comes first.';
    case 'yearUnknown':
      return 'may have its year first or last. Write the years in full.';
    case 'dateOrdersMixed':
      return `has the day first, but line ${problem.other.line} has ${quoted(problem.other.text)}.`;
    case 'secondClose':
      return `already has another close, on line ${problem.otherLine}. A file holds one ticker and one close a day.`;
    case 'decimalMarkUnknown':
      return `is ambiguous: it could be ${problem.asDecimal} or ${problem.asThousands}.`;
  }
}

/** `problem` is for the app to word; `message` says the same in English. */
export class TableError extends Error {
  readonly problem: TableProblem;

  constructor(problem: TableProblem) {
    const line = 'line' in problem ? `Line ${problem.line}: ` : '';
    super(`${line}${'text' in problem ? `${quoted(problem.text)} ` : ''}${reasonOf(problem)}`);
    this.name = 'TableError';
    this.problem = problem;
  }
}
