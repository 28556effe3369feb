import type { Trade, TradeLog } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { type ComponentType, useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { OverflowMenu, Screen, shieldTaps } from '@/components';
import { EyeButton } from '@/domain/mask/eye-button';
import { ExecutionsCard } from './cards/executions-card';
import { LadderCard } from './cards/ladder-card';
import { CloseNoteCard, NotesCard } from './cards/note-cards';
import { PlanCard } from './cards/plan-card';
import { ReviewCard } from './cards/review-card';
import { StopCard } from './cards/stop-card';
import { SummaryCard } from './cards/summary-card';
import { StrandedEdits } from './edits/stranded-edits';
import { TargetsForm } from './edits/targets-form';
import { useInlineEdits } from './edits/use-inline-edits';
import { LostEdits } from './notices/lost-edits';
import { MergeNotices } from './notices/merge-notices';
import { ResizeNotice } from './notices/resize-notice';
import { FillSheetHost } from './sheets/fill-sheet';
import { createSheetStore } from './sheets/sheet-store';
import { TradeFooter } from './trade-footer';
import { useTradeActions } from './use-trade-actions';

/** Sections of other features, which the route puts on the screen. */
export interface TradeSlots {
  ChartSection?: ComponentType<{ trade: Trade }>;
  PublicToggle?: ComponentType<{ trade: Trade }>;
}

interface TradeDetailProps extends TradeSlots {
  trade: Trade;
  log: TradeLog;
  onDeleted: () => void;
}

export function TradeDetail({ trade, log, onDeleted, ChartSection, PublicToggle }: TradeDetailProps) {
  const { t } = useLingui();
  const [sheets] = useState(createSheetStore);
  const edits = useInlineEdits(trade);
  const actions = useTradeActions(trade, { sheets, edits, onDeleted });
  // Activate appears where the Editor's Save was, and Mark hit where a list's row was.
  useFocusEffect(shieldTaps);

  // A trade is often closed from far down the page, and its result is at the top.
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const isClosed = trade.state === 'closed';
  useEffect(() => {
    if (isClosed) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isClosed]);

  return (
    <Screen
      title={trade.ticker}
      testID="trade-screen"
      scrollRef={scroller}
      footer={<TradeFooter trade={trade} actions={actions} edits={edits} />}
      actions={
        <>
          <EyeButton />
          <OverflowMenu
            items={[
              { label: t`Duplicate`, icon: 'duplicate', onPress: actions.duplicate },
              { label: t`Delete`, icon: 'delete', destructive: true, onPress: actions.remove },
            ]}
          />
        </>
      }
    >
      <MergeNotices trade={trade} actions={actions} />
      <LostEdits trade={trade} log={log} actions={actions} />
      <StrandedEdits trade={trade} edits={edits} />
      <SummaryCard trade={trade} onShare={actions.share} />
      <ResizeNotice trade={trade} log={log} onResize={actions.resize} />
      <CloseNoteCard trade={trade} />
      {trade.state === 'closed' && <ReviewCard trade={trade} />}
      {edits.targets ? (
        <TargetsForm trade={trade} log={log} targets={edits.targets} edits={edits} />
      ) : (
        <LadderCard trade={trade} actions={actions} onEditTargets={edits.editTargets} />
      )}
      <StopCard trade={trade} edits={edits} />
      {ChartSection && <ChartSection trade={trade} />}
      <ExecutionsCard trade={trade} onCorrect={(fill) => actions.openSheet({ kind: 'correct', fill })} />
      <NotesCard trade={trade} edits={edits} />
      <PlanCard trade={trade} />
      {PublicToggle && <PublicToggle trade={trade} />}
      <FillSheetHost sheets={sheets} trade={trade} log={log} />
    </Screen>
  );
}
