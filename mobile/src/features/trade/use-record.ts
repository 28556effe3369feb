import { type Command, type Trade, removeFill } from '@journal/core';
import { t } from '@lingui/core/macro';
import { shieldTaps, toast } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import type { RunResult } from '@/storage/journal';

export interface Announcement {
  message: string;
  /** From the trade as the command left it. Null where it cannot be undone. */
  undo?: (after: Trade) => Command | null;
}

/** Undoes the fill that a command added to this trade, unless that fill closed it. */
export function undoNewFill(before: Trade): Announcement['undo'] {
  return (after) => {
    const fill = after.executions.find(({ id }) => !before.executions.some((old) => old.id === id));
    return fill && after.state === 'active' ? removeFill(fill.id) : null;
  };
}

/** Stores commands on a trade, and lets the user feel and read that it happened. */
export function useRecord(trade: Trade) {
  const format = useFormat();
  const journal = useJournal();

  async function store(command: Command): Promise<RunResult> {
    shieldTaps();
    const result = await journal.run(trade.id, command);
    // A slow write can outlast the first shield.
    shieldTaps();
    (result.ok ? haptics.success : haptics.error)();
    return result;
  }

  function report(result: RunResult): boolean {
    if (!result.ok) toast({ kind: 'error', message: wordRefusal(result.refusal, trade, format) });
    return result.ok;
  }

  async function undoWith(command: Command): Promise<void> {
    if (report(await store(command))) toast(t`Undone`);
  }

  /** For a form, which shows a refusal itself. */
  async function attempt(command: Command, { message, undo }: Announcement): Promise<RunResult> {
    const result = await store(command);
    if (!result.ok) return result;
    const reverse = undo?.(result.trade);
    const action = reverse ? { label: t`Undo`, onPress: () => undoWith(reverse) } : undefined;
    // A toast can outlast this screen, so an Undo says whose it is.
    toast({ message: action ? `${trade.ticker} · ${message}` : message, action });
    return result;
  }

  return {
    attempt,
    record: async (command: Command, announcement: Announcement) =>
      report(await attempt(command, announcement)),
  };
}
