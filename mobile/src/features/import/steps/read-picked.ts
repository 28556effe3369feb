import { type ImportAccount, MAX_TRADE_FILE_BYTES, TradeFileError } from '@journal/core';
import type { IncomingFile } from '@/platform/file-types';
import type { Journal } from '@/storage/journal';
import { type BackupOffer, readBackupOffer } from './backup-file';
import { type TableOffer, readTable } from './table-file';
import type { Progress } from './task';

export type Offer = { kind: 'backup'; backup: BackupOffer } | { kind: 'table'; table: TableOffer };

async function isBackup(file: IncomingFile): Promise<boolean> {
  for await (const chunk of file.chunks())
    return /^\s*\{/.test(new TextDecoder().decode(chunk.subarray(0, 1000)));
  return false;
}

/** What importing a file would do. Its first character says whether it is a backup, whose size limit is far higher. */
export async function readPicked(
  journal: Journal,
  file: IncomingFile,
  account: ImportAccount,
  progress: Progress,
): Promise<Offer> {
  try {
    const isTooLarge = file.size > MAX_TRADE_FILE_BYTES;
    const isPlainlyTable = isTooLarge && /\.[ct]sv$/i.test(file.name);
    if (!isPlainlyTable && (await isBackup(file)))
      return { kind: 'backup', backup: await readBackupOffer(journal, file, progress) };
    if (isTooLarge) throw new TradeFileError({ code: 'tooLarge' });
    return {
      kind: 'table',
      table: await readTable(journal, new TextDecoder().decode(await file.bytes()), account, progress),
    };
  } finally {
    file.release();
  }
}
