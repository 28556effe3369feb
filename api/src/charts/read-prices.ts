import {
  type PriceFile,
  type PriceFileOptions,
  TableError,
  type TableProblem,
  readPriceFile,
} from '@journal/core';
import { OperatorError } from '../operator-error';

export class PriceFileError extends OperatorError {}

const FIXES: Partial<Record<TableProblem['code'], string>> = {
  dateOrderUnknown: ' Pass --date-order dmy or --date-order mdy.',
  decimalMarkUnknown: ' Pass --decimal-mark point or --decimal-mark comma.',
};

/** `readPriceFile` for the operator: a fault names the flag that settles it. */
export function readPrices(text: string, options: PriceFileOptions): PriceFile {
  try {
    return readPriceFile(text, options);
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    throw new PriceFileError(error.message + (FIXES[error.problem.code] ?? ''));
  }
}
