import { type Execution, type MergeFlag, type Trade, isInFuture, keepMergedQuantities } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { Banner, type BannerProps } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import type { TradeActions } from '../use-trade-actions';

type Notice = MergeFlag | 'futureDate';

/** What joining two devices' fills, a mistyped year or a wrong clock left to look at, and the way to settle each. */
export function FillNotices({ trade, actions }: { trade: Trade; actions: TradeActions }) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const future = trade.executions.find(({ at }) => isInFuture(at, journal.commandContext().now));
  const shown: Notice[] = future ? [...trade.flags, 'futureDate'] : trade.flags;
  if (shown.length === 0) return null;

  const earliest = trade.executions.reduce((first, each) => (each.at < first.at ? each : first));
  function misdated(fill: Execution) {
    const day = format.date(fill.at);
    const correct =
      trade.state === 'closed' ? actions.correct : () => actions.openSheet({ kind: 'correct', fill });
    return { title: t`A fill is dated ${day}`, action: { label: t`Correct the date`, onPress: correct } };
  }
  const keep = {
    label: t`Keep these quantities`,
    onPress: () => actions.apply(keepMergedQuantities(), t`Quantities kept`),
  };
  const notices: Record<Notice, BannerProps> = {
    exitsClamped: {
      title: t`The exits add up to more than you held`,
      message: t`Two devices each recorded exits, so the later ones count only for what was left. Correct the fills under Executions, or keep them as counted.`,
      action: keep,
    },
    closeTookRest: {
      title: t`The close took more than you recorded`,
      message: t`Another device left more units open, so the closing exit counts for those too. Correct the fills under Executions, or keep them as counted.`,
      action: keep,
    },
    noteMissing: {
      title: t`This trade closed without a note`,
      message: t`Exits from two devices added up to the whole position, or a backup file gave no note.`,
      action: { label: t`Add the note`, onPress: () => actions.openSheet({ kind: 'note' }) },
    },
    oddDate: { ...misdated(earliest), message: t`Its year looks mistyped.` },
    futureDate: {
      ...misdated(future ?? earliest),
      message: t`That is in the future, so a clock was wrong, or is now.`,
    },
  };
  return shown.map((notice) => (
    <Banner key={notice} kind="warning" testID={`flag-${notice}`} {...notices[notice]} />
  ));
}
