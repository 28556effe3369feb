import { type BackupHead, BackupWriter, type UnreadableEntry, backupEntry, isErased } from '@journal/core';
import type { Journal } from './journal';
import { DAMAGED_PREFIX, TRADE_PREFIX, idInKey } from './keys';
import { decodeTrade } from './stored-trade';
import { workSlices } from './work-slices';

/** The name, for `readMeta`, of the id of the account that a journal belongs to. */
export const OWNER_META = 'owner';

const PAGE_SIZE = 100;

/** The text of a backup file, a piece at a time. It reads the store, not memory, so it works even after a crash. */
export async function* exportBackup(
  journal: Journal,
  head: Omit<BackupHead, 'exportedAt'>,
  onProgress?: (share: number) => void,
): AsyncGenerator<string> {
  const ownerId = (await journal.readMeta(OWNER_META)) ?? null;
  const keys: string[] = [];
  await journal.store.scan(TRADE_PREFIX, (page) => keys.push(...page.map(([key]) => key)));

  const writer = new BackupWriter();
  const unreadable: UnreadableEntry[] = [];
  const pauseIfDue = workSlices();
  yield writer.start({ ...head, exportedAt: journal.commandContext().now });

  for (let start = 0; start < keys.length; start += PAGE_SIZE) {
    const page = keys.slice(start, start + PAGE_SIZE);
    const texts = await journal.store.get(page);
    let piece = '';
    for (const [at, key] of page.entries()) {
      const text = texts[at];
      if (text === undefined) continue;
      const stored = decodeTrade(idInKey(key), text);
      if (!stored) unreadable.push({ key, text });
      else if (!isErased(stored.log)) {
        const { confirmedRev, dirty } = stored.sync;
        piece += writer.add(
          backupEntry(stored.log, { ownerId, rev: confirmedRev?.toString() ?? null, dirty }),
        );
      }
      await pauseIfDue();
    }
    onProgress?.((start + page.length) / keys.length);
    yield piece;
  }

  await journal.store.scan(DAMAGED_PREFIX, (page) =>
    unreadable.push(...page.map(([key, text]) => ({ key, text }))),
  );
  yield writer.end(unreadable);
}
