import {
  csvHeader,
  csvRows,
  foldTrade,
  isReadable,
  numberStyle,
  type CsvKind,
  type CsvStyle,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { lightFormat } from 'date-fns/lightFormat';
import { toast } from '@/components';
import { useRegion } from '@/i18n/region';
import { files } from '@/platform/files';
import { letScreenDraw } from '@/platform/key-value';
import { currentJournal } from '@/storage/current-journal';

type OnProgress = (share: number) => void;

const TRADES_AT_ONCE = 100;

async function* csvOf(
  ids: readonly string[],
  kind: CsvKind,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const journal = currentJournal();
  const style: CsvStyle = {
    decimalMark: numberStyle(useRegion.getState().locale).decimalMark,
    clock: (instant) => lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm:ss'),
  };
  yield csvHeader(kind, style);
  for (let start = 0; start < ids.length; start += TRADES_AT_ONCE) {
    const stored = await journal.read(ids.slice(start, start + TRADES_AT_ONCE));
    const trades = stored.flatMap((held) => (held && isReadable(held.log) ? foldTrade(held.log) : []));
    yield csvRows(kind, trades, style);
    onProgress?.(Math.min(1, (start + TRADES_AT_ONCE) / ids.length));
    await letScreenDraw();
  }
}

/** Saves these trades, or their fills, as a spreadsheet file, with a toast for how it went. */
export async function exportCsv(
  ids: readonly string[],
  kind: CsvKind,
  onProgress?: OnProgress,
): Promise<void> {
  try {
    const name = `${kind}-${lightFormat(new Date(), 'yyyy-MM-dd')}.csv`;
    const outcome = await files.save({ name, type: 'csv', chunks: csvOf(ids, kind, onProgress) });
    if (outcome === 'saved') toast(kind === 'trades' ? t`Trades exported` : t`Fills exported`);
  } catch {
    toast({ kind: 'error', message: t`Could not export the file. Free some storage and try again.` });
  }
}
