import { t } from '@lingui/core/macro';
import { dismissToast, toast } from '@/components';
import { progressToasts } from '@/domain/journal/progress-toasts';
import { StoreLost } from '@/platform/key-value';
import { currentJournal } from '@/storage/current-journal';
import type { Journal } from '@/storage/journal';
import { saveBackup } from '@/storage/save-backup';

const underWay = new Map<Journal, Promise<boolean>>();

async function saveAndSay(journal: Journal, suffix: string | undefined): Promise<boolean> {
  try {
    const outcome = await saveBackup(journal, {
      suffix,
      onProgress: progressToasts((percent) => t`Exporting… ${percent}%`),
    });
    if (outcome === 'saved') toast(t`Journal exported`);
    else dismissToast();
    return outcome !== 'cancelled';
  } catch (error) {
    const message =
      error instanceof StoreLost
        ? t`The browser erased this journal, so there is nothing to export.`
        : t`Could not export the journal. Free some storage and try again.`;
    toast({ kind: 'error', message });
    return false;
  }
}

/** Export JSON, with a toast for how it went. False if it failed or was cancelled. A tap while it runs saves no second file. */
export function exportJournal(journal: Journal = currentJournal(), suffix?: string): Promise<boolean> {
  const saving = underWay.get(journal) ?? saveAndSay(journal, suffix).finally(() => underWay.delete(journal));
  underWay.set(journal, saving);
  return saving;
}
