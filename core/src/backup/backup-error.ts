export const BACKUP_FORMAT = 'trade-planning-journal';
export const BACKUP_VERSION = 2;
/** Room for the export of some 500,000 trades. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

export interface TradeInFile {
  /** From 1. */
  position: number;
  id: string | null;
  ticker: string | null;
}

export type BackupProblem =
  | { code: 'tooLarge' | 'empty' | 'cutOff' | 'notABackup' }
  | { code: 'notJson'; reason: string }
  | { code: 'newerVersion'; version: number }
  | { code: 'invalid'; trade: TradeInFile | null; field: string; reason: string };

function describe(problem: BackupProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return `The file is over ${MAX_BACKUP_BYTES / 1e6} MB.`;
    case 'empty':
      return 'The file is empty.';
    case 'cutOff':
      return 'The file is cut off: its JSON stops before the end.';
    case 'notJson':
      return `The file is not valid JSON: ${problem.reason}`;
    case 'notABackup':
      return `The file is not a journal backup: its "format" is not "${BACKUP_FORMAT}".`;
    case 'newerVersion':
      return `The file is version ${problem.version}, from a newer app; this one reads up to version ${BACKUP_VERSION}.`;
    case 'invalid': {
      const { trade, field, reason } = problem;
      const names = [trade?.ticker, trade?.id && `id ${trade.id}`].filter(Boolean).join(', ');
      const place = trade ? `Trade ${trade.position}${names && ` (${names})`}: ` : '';
      return `${place}${field} ${reason}.`;
    }
  }
}

/** `problem` is for the app to word; `message` says the same in English. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(describe(problem));
    this.name = 'BackupError';
    this.problem = problem;
  }
}
