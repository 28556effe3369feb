import { hasPlan } from '@journal/core';
import { useEffect, useRef, useState } from 'react';
import { DrawnLater, Screen, type ScreenScroll, useIsPastFirstFrame } from '@/components';
import { EyeButton } from '@/domain/mask/eye-button';
import { LevelsCard } from './cards/levels-card';
import { EndingCard } from './cards/note-cards';
import { PositionCard } from './cards/position-card';
import { useEditForm } from './edits/edit-form';
import { StrandedEdits } from './edits/stranded-edits';
import { LowerCards, type ShownTrade, type TradeSlots } from './lower-cards';
import { FillNotices } from './notices/fill-notices';
import { ReplacedCards } from './notices/replaced-cards';
import { SizeNotices } from './notices/size-notices';
import { SheetHost } from './sheets/sheet-host';
import { createSheetStore } from './sheets/sheet-store';
import { TradeFooter } from './trade-footer';
import { TradeMenu } from './trade-menu';
import { type Desk, useTradeActions } from './use-trade-actions';

interface TradeDetailProps extends TradeSlots {
  shown: ShownTrade;
  onDeleted: () => void;
}

export function TradeDetail({ shown, onDeleted, ...slots }: TradeDetailProps) {
  const { trade, log } = shown;
  const form = useEditForm(trade.id);
  const [desk] = useState((): Desk => ({ sheets: createSheetStore(), form, onDeleted }));
  const actions = useTradeActions(trade, desk);
  // The screen arrives with its summary, and the ladder joins it a frame later.
  const hasArrived = useIsPastFirstFrame();

  // A trade is often closed from far down the page, and its result is at the top.
  const scroller = useRef<ScreenScroll>(null);
  const isOpen = trade.state === 'planned' || trade.state === 'active';
  useEffect(() => {
    if (!isOpen) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isOpen]);

  return (
    <Screen
      title={trade.ticker}
      testID="trade-screen"
      scrollRef={scroller}
      footer={<TradeFooter trade={trade} actions={actions} form={form} />}
      actions={
        <>
          <EyeButton />
          <TradeMenu trade={trade} actions={actions} />
        </>
      }
    >
      <FillNotices trade={trade} actions={actions} />
      <ReplacedCards trade={trade} log={log} actions={actions} />
      <StrandedEdits trade={trade} form={form} />
      <PositionCard trade={trade} onShare={actions.share} />
      {trade.state === 'planned' && hasPlan(trade) && (
        <SizeNotices trade={trade} log={log} actions={actions} />
      )}
      {!isOpen && <EndingCard trade={trade} />}
      {hasArrived && (
        <>
          {isOpen && <LevelsCard {...{ trade, log, form, actions }} />}
          <DrawnLater>
            <LowerCards shown={shown} desk={desk} {...slots} />
          </DrawnLater>
        </>
      )}
      <SheetHost sheets={desk.sheets} trade={trade} log={log} />
    </Screen>
  );
}
