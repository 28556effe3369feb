import { type BackupContents, type ImportedLog, templatesNewTo } from '@journal/core';
import type { IncomingFile } from '@/platform/file-types';
import {
  type SortedBackupTrades,
  type Journal,
  importTrades,
  inPages,
  isLive,
  previewImport,
  readBackupFile,
} from '@/storage/journal';
import { savedTemplates } from '@/storage/saved-templates';
import { restoreSettings } from '@/storage/settings';
import * as ledger from './ledger';
import { StoppedPartWay, undoably } from './store-import';
import { type Progress, stretchOf } from './task';
import { TRADES_A_WRITE } from './undo-import';

export interface BackupOffer extends Pick<BackupContents, 'settings' | 'templates' | 'unreadableCount'> {
  trades: SortedBackupTrades;
  replacesSettings: boolean;
  restoresDeleted: boolean;
}

export async function readBackupOffer(
  journal: Journal,
  file: IncomingFile,
  progress: Progress,
): Promise<BackupOffer> {
  const { settings, templates, unreadableCount, logs } = await readBackupFile(
    file,
    stretchOf(progress, 0, 0.8),
  );
  const preview = await previewImport(journal, logs, stretchOf(progress, 0.8, 1));
  const [withdrawnIds] = await Promise.all([ledger.withdrawn.read(journal), journal.loadEverything()]);
  const withdrawn = new Set(withdrawnIds);
  return {
    settings,
    templates: templatesNewTo(savedTemplates.get(), templates),
    unreadableCount,
    trades: {
      ...preview,
      added: preview.added.concat(preview.deleted.filter(({ id }) => withdrawn.has(id))),
      deleted: preview.deleted.filter(({ id }) => !withdrawn.has(id)),
    },
    // Into an empty journal it is a restore, whose next plan must not be sized from a default account.
    replacesSettings: ![...journal.listings.values()].some(isLive),
    restoresDeleted: false,
  };
}

const newTrades = ({ trades, restoresDeleted }: BackupOffer): ImportedLog[] =>
  restoresDeleted ? trades.added.concat(trades.deleted) : trades.added;

export const backupTradeCount = (offer: BackupOffer): number =>
  newTrades(offer).length + offer.trades.updated.length;

export async function storeBackup(
  journal: Journal,
  fileName: string,
  offer: BackupOffer,
  progress: Progress,
): Promise<void> {
  const added = newTrades(offer);
  // A merge into a held trade cannot be taken back, so those come last, when the import can no longer be cancelled.
  const store = async () => {
    await inPages(added, (page) => importTrades(journal, page), progress, TRADES_A_WRITE);
    await importTrades(journal, offer.trades.updated).catch(() => Promise.reject(new StoppedPartWay()));
    const saved = savedTemplates.get();
    if (offer.templates.length > 0)
      await savedTemplates.set([...saved, ...templatesNewTo(saved, offer.templates)]);
    if (offer.replacesSettings) await restoreSettings(offer.settings);
  };
  if (added.length === 0) return store();
  const trace = { ...ledger.NO_TRACE, added: added.map(({ id }) => id) };
  await undoably(journal, { fileName, source: null, tradeCount: added.length }, trace, store);
}
