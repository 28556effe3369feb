import {
  type PriceFile,
  type PriceFileOptions,
  TableError,
  type TableProblem,
  readPriceFile,
  tradingDayOf,
} from '@journal/core';
import { plural, t } from '@lingui/core/macro';
import { choose, storeOrWarn, toast } from '@/components';
import { wordTableProblem } from '@/domain/import/table-words';
import type { Format } from '@/i18n/use-format';
import { files } from '@/platform/files';
import type { FilePrices } from './file-prices';

/** Sixty years of daily rows take about 1 MB. */
const MAX_MEGABYTES = 5;

type Answer = Omit<PriceFileOptions, 'now'>;

/** Asks what the file itself does not show. Null if the user backs out; undefined if no answer would help. */
async function askAbout(problem: TableProblem, format: Format): Promise<Answer | null | undefined> {
  if (problem.code === 'dateOrderUnknown') {
    const { text } = problem;
    const dateOrder = await choose({
      title: t`Which comes first in ${text}?`,
      message: t`No date in the file shows it.`,
      choices: [
        { value: 'dmy', label: t`The day`, variant: 'tinted' },
        { value: 'mdy', label: t`The month`, variant: 'tinted' },
      ],
    });
    return dateOrder && { dateOrder };
  }
  if (problem.code !== 'decimalMarkUnknown') return undefined;
  const { text, asDecimal, asThousands } = problem;
  const [written, other] = text.includes(',') ? ([',', '.'] as const) : (['.', ','] as const);
  const decimalMark = await choose({
    title: t`What price is ${text}?`,
    message: t`No number in the file shows its decimal mark.`,
    choices: [
      { value: written, label: format.price(asDecimal, null), variant: 'tinted' },
      { value: other, label: format.price(asThousands, null), variant: 'tinted' },
    ],
  });
  return decimalMark && { decimalMark };
}

async function readAsking(
  text: string,
  options: PriceFileOptions,
  format: Format,
): Promise<PriceFile | null> {
  try {
    return readPriceFile(text, options);
  } catch (error) {
    const answer = error instanceof TableError ? await askAbout(error.problem, format) : undefined;
    if (answer === undefined) throw error;
    return answer && readAsking(text, { ...options, ...answer }, format);
  }
}

const refuse = (message: string): null => {
  toast({ kind: 'error', message });
  return null;
};

async function pickPriceFile(format: Format): Promise<PriceFile | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    if (file.size > MAX_MEGABYTES * 1e6) {
      return refuse(
        t`That file is over ${MAX_MEGABYTES} MB. Choose one with a single ticker’s daily closes.`,
      );
    }
    return await readAsking(new TextDecoder().decode(await file.bytes()), { now: Date.now() }, format);
  } finally {
    file.release();
  }
}

/** Reads a file that the user picks, on the device, and keeps its closes for the ticker. A bad file changes nothing. */
export async function loadPriceFile({ keep }: FilePrices, format: Format): Promise<void> {
  const read = await pickPriceFile(format).catch((error: unknown) =>
    refuse(error instanceof TableError ? wordTableProblem(error.problem) : t`That file could not be read.`),
  );
  if (!read || !(await storeOrWarn(() => keep(read.points)))) return;
  const day = format.date(tradingDayOf(read.points[read.points.length - 1]!));
  const { skipped } = read;
  toast(
    skipped === 0
      ? t`Prices loaded, up to ${day}`
      : t`Prices loaded, up to ${day}. ${plural(skipped, { one: '# row has', other: '# rows have' })} no close.`,
  );
}
