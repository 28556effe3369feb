import { backupEntry, writeBackup } from '../backup';
import { defaultSettings } from '../plan';
import type { TradeScript } from './trade-script';

/** A backup file's text, to start a test's device with these trades. */
export function backupOf(...scripts: TradeScript[]): string {
  return writeBackup({
    settings: defaultSettings('USD'),
    exportedAt: '2026-12-31T00:00:00Z',
    entries: scripts.map((script) => backupEntry(script.log)),
  });
}
