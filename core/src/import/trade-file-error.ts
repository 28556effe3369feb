import type { Field } from './mapping/fields';

export const MAX_TRADE_FILE_BYTES = 50_000_000;

export type TradeFileProblem =
  | { code: 'tooLarge' | 'empty' | 'workbook' | 'notText' | 'noHeader' | 'noRows' }
  | { code: 'noPrices'; source: string }
  | { code: 'columnsMissing'; fields: Field[] };

function describe(problem: TradeFileProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return `The file is over ${MAX_TRADE_FILE_BYTES / 1e6} MB.`;
    case 'empty':
      return 'The file is empty.';
    case 'workbook':
      return 'The file is a workbook or a zip archive, not a CSV file. Save the sheet as CSV.';
    case 'notText':
      return 'The file is not UTF-8 text. Save it as CSV UTF-8.';
    case 'noHeader':
      return 'The file is not a table: no line near its top names columns.';
    case 'noRows':
      return 'The file has a header but no rows.';
    case 'noPrices':
      return `This export of ${problem.source} has no prices. Export the trades instead.`;
    case 'columnsMissing':
      return `The file has no column for: ${problem.fields.join(', ')}.`;
  }
}

/** `problem` is for the app to word; `message` says the same in English. */
export class TradeFileError extends Error {
  readonly problem: TradeFileProblem;

  constructor(problem: TradeFileProblem) {
    super(describe(problem));
    this.name = 'TradeFileError';
    this.problem = problem;
  }
}
