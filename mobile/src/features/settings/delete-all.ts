import { t } from '@lingui/core/macro';
import { choose, toast } from '@/components';
import { exportJournal } from '@/domain/backup/export-journal';
import { deleteAllLocalData } from '@/storage/current-journal';

/** Runs once the user has agreed, to send what is pending and sign out. False calls the deletion off. */
export type BeforeDelete = () => Promise<boolean>;

export async function askToDeleteAll(beforeDelete?: BeforeDelete): Promise<void> {
  const answer = await choose({
    title: t`Delete all local data?`,
    message: t`Every trade, note and setting on this device will be erased. This cannot be undone.`,
    choices: [
      { value: 'export', label: t`Export first`, variant: 'tinted' },
      { value: 'delete', label: t`Delete everything`, variant: 'danger' },
    ],
  });
  if (answer === 'export' && (await exportJournal())) return askToDeleteAll(beforeDelete);
  if (answer !== 'delete') return;
  try {
    if (beforeDelete && !(await beforeDelete())) return;
    await deleteAllLocalData();
    toast(t`All local data deleted`);
  } catch {
    toast({ kind: 'error', message: t`Could not delete everything. Try again.` });
  }
}
