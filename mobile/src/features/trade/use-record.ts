import { type Command, type Trade, removeFill } from '@journal/core';
import { t } from '@lingui/core/macro';
import { toast } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import type { RunResult } from '@/storage/journal';

type Stored = Extract<RunResult, { ok: true }>;

/** Stored all together, or not at all. */
export type Commands = Command | [Command, ...Command[]];

export interface Announcement {
  /** Left out where the screen itself shows the change. */
  message?: string;
  /** Null where it cannot be undone. */
  undo?: (stored: Stored) => Command | null;
}

/** Undoes the fill that a command added to this trade, unless that fill closed it. */
export function undoNewFill(before: Trade): Announcement['undo'] {
  return ({ trade }) => {
    const fill = trade.executions.find(({ id }) => !before.executions.some((old) => old.id === id));
    return fill && trade.state === 'active' ? removeFill(fill.id) : null;
  };
}

/** Stores commands on a trade, and lets the user feel and read that it happened. */
export function useRecord(trade: Trade) {
  const format = useFormat();
  const journal = useJournal();

  async function store(commands: Commands): Promise<RunResult> {
    const result = await (Array.isArray(commands)
      ? journal.run(trade.id, ...commands)
      : journal.run(trade.id, commands));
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
  async function attempt(commands: Commands, { message, undo }: Announcement): Promise<RunResult> {
    const result = await store(commands);
    if (!result.ok || message === undefined) return result;
    const reverse = undo?.(result);
    const action = reverse ? { label: t`Undo`, onPress: () => undoWith(reverse) } : undefined;
    // A toast can outlast this screen, so an Undo says whose it is.
    toast({ message: action ? `${trade.ticker} · ${message}` : message, action });
    return result;
  }

  return {
    attempt,
    record: async (commands: Commands, announcement: Announcement = {}) =>
      report(await attempt(commands, announcement)),
  };
}
