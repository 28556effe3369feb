import {
  BackupError,
  MAX_TRADE_FILE_BYTES,
  TABLE_SOURCE,
  TableError,
  TradeFileError,
  type TradeFileProblem,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { wordTableProblem } from '@/domain/import/table-words';
import { wordBackupProblem } from './backup-words';

function wordFileProblem(problem: TradeFileProblem): string {
  const megabytes = MAX_TRADE_FILE_BYTES / 1e6;
  switch (problem.code) {
    case 'tooLarge':
      return t`The file is over ${megabytes} MB. Export a shorter period at a time.`;
    case 'empty':
      return t`The file is empty. Export it again.`;
    case 'workbook':
      return t`That is a workbook or a zip archive. Open it, save the trades as CSV, and choose that file.`;
    case 'notText':
      return t`That is not a CSV file in UTF-8, or a backup. If it came from a spreadsheet, save it as “CSV UTF-8”.`;
    case 'noHeader':
    case 'columnsMissing':
      return t`That is not a table of trades or a backup. A CSV file needs a row that names its columns.`;
    case 'noPrices': {
      const { source } = problem;
      return t`That is ${source}’s list of balance changes, which has no prices. Export your trades instead, as shown below.`;
    }
    case 'noRows':
      return t`The file names its columns but has no rows. Check the dates that you exported.`;
  }
}

/** Why a file was refused, and what to do about it. */
export function wordRefusal(error: unknown): string {
  if (error instanceof BackupError) return wordBackupProblem(error.problem);
  if (error instanceof TradeFileError) return wordFileProblem(error.problem);
  if (error instanceof TableError) return wordTableProblem(error.problem);
  return t`The file could not be read. Save a copy on this device and try that.`;
}

/** A broker's name is the same in every language. Null is a backup. */
export const wordSource = (source: string | null): string =>
  source === null ? t`Backup` : source === TABLE_SOURCE ? t`Spreadsheet` : source;
