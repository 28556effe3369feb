import {
  type LadderTemplate,
  type Settings,
  type UnreadableEntry,
  backupEntry,
  foldTrade,
  writeBackup,
} from '@journal/core';
import type { Journal } from './journal';
import { DAMAGED_PREFIX, TRADE_PREFIX, idInKey } from './keys';
import { decodeTrade } from './stored-trade';

/** The name, for `readMeta`, of the id of the account that a journal belongs to. */
export const OWNER_META = 'owner';

/** The text of a backup file. It reads the store, not memory, so it works even after a crash. */
export async function exportBackup(
  journal: Journal,
  settings: Settings,
  templates: readonly LadderTemplate[] = [],
): Promise<string> {
  const ownerId = (await journal.readMeta(OWNER_META)) ?? null;
  const entries: string[] = [];
  const unreadable: UnreadableEntry[] = [];

  await journal.store.scan(TRADE_PREFIX, (page) => {
    for (const [key, text] of page) {
      const stored = decodeTrade(idInKey(key), text);
      if (!stored) {
        unreadable.push({ key, text });
        continue;
      }
      const trade = foldTrade(stored.log);
      const { rev, dirty } = stored.sync;
      if (!trade.deleted) entries.push(backupEntry(stored.log, { ownerId, rev, dirty }, trade));
    }
  });
  await journal.store.scan(DAMAGED_PREFIX, (page) =>
    unreadable.push(...page.map(([key, text]) => ({ key, text }))),
  );
  return writeBackup({ settings, templates, exportedAt: journal.commandContext().now, entries, unreadable });
}
