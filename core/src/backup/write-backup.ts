import type { LadderTemplate } from '../ladder';
import type { Settings } from '../plan';
import { type Trade, type TradeLog, foldTrade } from '../trade';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup-error';

export interface SyncFields {
  ownerId: string | null;
  rev: string | null;
  dirty: boolean;
}

/** A stored value that could not be read, exported as it stands. */
export interface UnreadableEntry {
  key: string;
  text: string;
}

/** A file can never make a trade public, so it carries no publish marks. */
export function withoutPublishing(log: TradeLog): TradeLog {
  return { id: log.id, records: log.records.filter((record) => record.type !== 'published') };
}

export function specFieldsOf(trade: Trade) {
  return {
    id: trade.id,
    ticker: trade.ticker,
    assetClass: trade.assetClass,
    coinId: trade.coinId,
    direction: trade.direction,
    state: trade.state,
    currency: trade.currency,
    accountSize: trade.accountSize,
    entry: trade.entry,
    stop: trade.stop,
    initialStop: trade.initialStop,
    riskPct: trade.riskPct,
    riskAmount: trade.riskAmount,
    quantity: trade.quantity,
    thesis: trade.thesis,
    closeNote: trade.closeNote,
    isPublic: trade.isPublic,
    clonedFromId: trade.clonedFromId,
    createdAt: trade.createdAt,
    activatedAt: trade.activatedAt,
    closedAt: trade.closedAt,
    cancelledAt: trade.cancelledAt,
    updatedAt: trade.updatedAt,
    deleted: trade.deleted,
    targets: trade.targets.map(({ quantity, ...target }) => target),
    executions: trade.executions.map(({ recordedQuantity, traded, rate, ref, ...execution }) => execution),
  };
}

const NEVER_SYNCED: SyncFields = { ownerId: null, rev: null, dirty: true };

/** One trade of a backup, as JSON: the spec's fields for readers, and its records for a whole restore. */
export function backupEntry(
  log: TradeLog,
  sync: SyncFields = NEVER_SYNCED,
  trade: Trade = foldTrade(log),
): string {
  return JSON.stringify({
    ...specFieldsOf(trade),
    ...sync,
    records: withoutPublishing(log).records,
  });
}

export interface BackupParts {
  settings: Settings;
  templates?: readonly LadderTemplate[];
  exportedAt: string;
  /** From `backupEntry`, so that a large journal can be written a page at a time. */
  entries: readonly string[];
  unreadable?: readonly UnreadableEntry[];
}

export function writeBackup({
  settings,
  templates = [],
  exportedAt,
  entries,
  unreadable = [],
}: BackupParts): string {
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    templates,
    unreadable,
  });
  return `${head.slice(0, -1)},"trades":[\n${entries.join(',\n')}\n]}\n`;
}
