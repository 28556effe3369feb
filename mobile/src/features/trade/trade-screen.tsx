import { useState } from 'react';
import { goBack } from '@/components';
import { useTrade } from '@/storage/journal-hooks';
import type { TradeSlots } from './lower-cards';
import { TradeDetail } from './trade-detail';
import { UnopenedTrade } from './unopened-trade';

export function TradeScreen({ id, ...slots }: TradeSlots & { id: string }) {
  const view = useTrade(id);
  // The screen is still in view while it slides away, and must not call the trade lost.
  const [wasDeleted, setDeleted] = useState(false);
  const leave = () => {
    setDeleted(true);
    goBack();
  };
  return view.status === 'ready' ? (
    <TradeDetail shown={view} onDeleted={leave} {...slots} />
  ) : (
    <UnopenedTrade id={id} view={wasDeleted ? { status: 'loading' } : view} />
  );
}
