import type { MergeFlag, Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';
import { Banner } from '@/components';
import type { TradeActions } from '../use-trade-actions';

/** What joining two devices' fills left to look at, and the way to settle each. */
export function MergeNotices({ trade, actions }: { trade: Trade; actions: TradeActions }) {
  const { t } = useLingui();
  const keep = { label: t`Keep these quantities`, onPress: actions.keepQuantities };
  const notices: Record<MergeFlag, ComponentProps<typeof Banner>> = {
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
      message: t`Exits from two devices added up to the whole position.`,
      action: { label: t`Add the note`, onPress: () => actions.openSheet({ kind: 'note' }) },
    },
  };
  return trade.flags.map((flag) => (
    <Banner key={flag} kind="warning" testID={`flag-${flag}`} {...notices[flag]} />
  ));
}
