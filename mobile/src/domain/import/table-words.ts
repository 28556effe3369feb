import type { TableProblem } from '@journal/core';
import { t } from '@lingui/core/macro';

const LONGEST_QUOTE = 40;

/** Why a file's table cannot be read, with the line at fault. */
export function wordTableProblem(problem: TableProblem): string {
  const line = 'line' in problem ? problem.line : 1;
  const text = 'text' in problem ? problem.text.slice(0, LONGEST_QUOTE) : '';
  switch (problem.code) {
    case 'noPriceHeader':
      return t`That file has no Date and Close columns. Choose a CSV file of daily prices.`;
    case 'noCloses':
      return t`That file has a header but no closes.`;
    case 'brokenQuote':
      return t`Line ${line} has a quotation mark that is misplaced or not closed.`;
    case 'twinColumns':
      return t`Line ${line} has two columns of the same name. Keep one.`;
    case 'extraCells':
      return t`Line ${line} has more cells than the header.`;
    case 'cutOff':
      return t`The file seems cut off at line ${line}. Download it again.`;
    case 'notADate':
      return t`Line ${line}: “${text}” is not a date.`;
    case 'inFuture':
      return t`Line ${line}: “${text}” is in the future.`;
    case 'notAPrice':
      return t`Line ${line}: “${text}” is not a price.`;
    case 'dateOrderUnknown':
      return t`Line ${line}: “${text}” may have its day or its month first.`;
    case 'yearUnknown':
      return t`Line ${line}: “${text}” may have its year first or last. Write the years in full.`;
    case 'dateOrdersMixed':
      return t`Line ${line}: “${text}” has its day first, but other dates in the file do not.`;
    case 'secondClose':
      return t`Line ${line}: “${text}” already has another close. A file holds one ticker and one close a day.`;
    case 'decimalMarkUnknown':
      return t`Line ${line}: “${text}” may have a decimal mark or a thousands mark.`;
  }
}
