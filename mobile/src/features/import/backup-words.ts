import { MAX_BACKUP_BYTES, type BackupProblem } from '@journal/core';
import { t } from '@lingui/core/macro';

function wordInvalidField({ trade, field, reason }: Extract<BackupProblem, { code: 'invalid' }>): string {
  if (!trade) return t`In this file, “${field}” ${reason}.`;
  const { position, ticker, id } = trade;
  const names = [ticker, id && t`id ${id}`].filter(Boolean).join(', ');
  return names
    ? t`In trade ${position} (${names}), “${field}” ${reason}.`
    : t`In trade ${position}, “${field}” ${reason}.`;
}

export function wordBackupProblem(problem: BackupProblem): string {
  switch (problem.code) {
    case 'tooLarge': {
      const gigabytes = MAX_BACKUP_BYTES / 1e9;
      return t`The file is over ${gigabytes} GB, the most that a backup can be.`;
    }
    case 'empty':
      return t`The file is empty. Choose one made by Export JSON.`;
    case 'cutOff':
      return t`The file is cut off before its end. Copy or export it again.`;
    case 'notJson': {
      const { reason } = problem;
      return t`The file is not valid JSON: ${reason}`;
    }
    case 'notABackup':
      return t`The file is not a backup of this journal. Choose one made by Export JSON.`;
    case 'newerVersion': {
      const { version } = problem;
      return t`The file is version ${version}, from a newer app. Update this app to import it.`;
    }
    case 'invalid':
      return wordInvalidField(problem);
  }
}
