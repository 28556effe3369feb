import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { OverflowMenu } from '@/components';
import type { TradeActions } from './use-trade-actions';

/** What is seldom needed. */
export function TradeMenu({ trade, actions }: { trade: Trade; actions: TradeActions }) {
  const { t } = useLingui();
  const isActive = trade.state === 'active';
  const isClosed = trade.state === 'closed';
  const opens = (kind: 'income' | 'split' | 'writeOff') => () => actions.openSheet({ kind });
  return (
    <OverflowMenu
      items={[
        isClosed && { label: t`Correct a mistake`, icon: 'correct', onPress: actions.correct },
        (isActive || isClosed) && { label: t`Income or cost`, icon: 'income', onPress: opens('income') },
        isActive && { label: t`Split`, icon: 'split', onPress: opens('split') },
        isActive && { label: t`Write off`, icon: 'cancel', onPress: opens('writeOff') },
        { label: t`Duplicate`, icon: 'duplicate', onPress: actions.duplicate },
        { label: t`Delete`, icon: 'delete', destructive: true, onPress: actions.remove },
      ]}
    />
  );
}
