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
import { dismissToast, toast } from '@/components';
import { progressToasts } from '@/domain/journal/progress-toasts';
import { useRegion } from '@/i18n/region';
import { files } from '@/platform/files';
import { currentJournal } from '@/storage/current-journal';
import { workSlices } from '@/storage/journal/work-slices';

const TRADES_AT_ONCE = 50;

async function* csvOf(ids: readonly string[], kind: CsvKind): AsyncGenerator<string> {
  const journal = currentJournal();
  const style: CsvStyle = {
    decimalMark: numberStyle(useRegion.getState().locale).decimalMark,
    clock: (instant) => lightFormat(new Date(instant), 'yyyy-MM-dd HH:mm:ss'),
  };
  const showProgress = progressToasts((percent) => t`Exporting… ${percent}%`);
  const pauseIfDue = workSlices();
  yield csvHeader(kind, style);
  for (let start = 0; start < ids.length; start += TRADES_AT_ONCE) {
    let rows = '';
    for (const held of await journal.read(ids.slice(start, start + TRADES_AT_ONCE))) {
      if (held && isReadable(held.log)) rows += csvRows(kind, [foldTrade(held.log)], style);
      await pauseIfDue();
    }
    yield rows;
    showProgress(Math.min(1, (start + TRADES_AT_ONCE) / ids.length));
  }
}

/** Saves these trades, or their fills, as a spreadsheet file, with a toast for how it went. */
export async function exportCsv(ids: readonly string[], kind: CsvKind): Promise<void> {
  try {
    const name = `${kind}-${lightFormat(new Date(), 'yyyy-MM-dd')}.csv`;
    const outcome = await files.save({ name, type: 'csv', chunks: csvOf(ids, kind) });
    if (outcome === 'saved') toast(kind === 'trades' ? t`Trades exported` : t`Fills exported`);
    else dismissToast();
  } catch {
    toast({ kind: 'error', message: t`Could not export the file. Free some storage and try again.` });
  }
}
