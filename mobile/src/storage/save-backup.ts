import { lightFormat } from 'date-fns/lightFormat';
import type { SaveOutcome } from '@/platform/file-types';
import { files } from '@/platform/files';
import { type Journal, exportBackup } from './journal';
import { noteExport } from './last-export';
import { templatesOf } from './saved-templates';
import { settingsOf } from './settings';

interface SaveOptions {
  /** Tells the files of several journals apart. */
  suffix?: string;
  onProgress?: (share: number) => void;
}

/** Export JSON. It needs no screen, so it also works after a crash. Rejects if the file cannot be made. */
export async function saveBackup(
  journal: Journal,
  { suffix, onProgress }: SaveOptions = {},
): Promise<SaveOutcome> {
  await journal.loadValues();
  const name = ['trade-journal', lightFormat(new Date(), 'yyyy-MM-dd'), suffix].filter(Boolean).join('-');
  const chunks = exportBackup(
    journal,
    { settings: settingsOf(journal), templates: templatesOf(journal) },
    onProgress,
  );
  const outcome = await files.save({ name: `${name}.json`, type: 'json', chunks });
  if (outcome !== 'cancelled') await noteExport(journal);
  return outcome;
}
