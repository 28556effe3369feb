import { t } from '@lingui/core/macro';
import { saveBackup } from '@/storage/save-backup';
import { toast } from '@/components';

/** Export JSON, with a toast for how it went. False if it failed or was cancelled. */
export async function exportJournal(): Promise<boolean> {
  try {
    const outcome = await saveBackup();
    if (outcome === 'saved') toast(t`Journal exported`);
    return outcome !== 'cancelled';
  } catch {
    toast({ kind: 'error', message: t`Could not export the journal. Free some storage and try again.` });
    return false;
  }
}
