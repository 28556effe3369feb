import { lightFormat } from 'date-fns/lightFormat';
import type { SaveOutcome } from '@/platform/json-file-types';
import { jsonFiles } from '@/platform/json-files';
import { currentJournal } from './current-journal';
import { exportBackup } from './journal';
import { savedTemplates } from './saved-templates';
import { settings } from './settings';

/** Export JSON. It needs no screen, so it also works after a crash. Rejects if the file cannot be made. */
export async function saveBackup(): Promise<SaveOutcome> {
  const text = await exportBackup(currentJournal(), settings.get(), savedTemplates.get());
  return jsonFiles.save(`trade-journal-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`, text);
}
