import { shareCardContent, tradeCardDeductions } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useTrade } from '@/storage/journal-hooks';
import { NothingToShare, ShareScreen } from './share-screen';
import { TradeToggles } from './toggle-rows';
import { useCardToggles } from './use-card-toggles';

export function TradeCardScreen({ id }: { id: string }) {
  const { t } = useLingui();
  const { status, trade } = useTrade(id);
  const state = useCardToggles();
  if (status === 'loading') return <NothingToShare />;
  if (!trade || trade.deleted) {
    const reason = {
      title: t`Trade not found`,
      message: t`It was deleted, or cannot be read on this device.`,
    };
    return <NothingToShare reason={reason} />;
  }
  const content = shareCardContent(trade, state.toggles);
  return (
    <ShareScreen content={content} deductions={tradeCardDeductions(trade, content)} currency={trade.currency}>
      <TradeToggles state={state} trade={trade} />
    </ShareScreen>
  );
}
