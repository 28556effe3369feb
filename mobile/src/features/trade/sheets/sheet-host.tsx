import type { Trade, TradeLog } from '@journal/core';
import { useStore } from 'zustand';
import { CancelSheet } from './cancel-sheet';
import { FillSheet } from './fill-sheet';
import { GiveStopSheet } from './give-stop-sheet';
import { IncomeSheet } from './income-sheet';
import type { SheetStore } from './sheet-store';
import { SplitSheet } from './split-sheet';

/** Whichever of the trade's sheets was opened last. */
export function SheetHost({ sheets, trade, log }: { sheets: SheetStore; trade: Trade; log: TradeLog }) {
  const { sheet, isOpen, show, hide } = useStore(sheets);
  if (!sheet) return null;
  const { request, openingId } = sheet;
  const props = { trade, log, openingId, isOpen, onDone: hide };
  switch (request.kind) {
    case 'income':
      return <IncomeSheet key={openingId} income={request.income} {...props} />;
    case 'split':
      return <SplitSheet key={openingId} split={request.split} {...props} />;
    case 'giveStop':
      return <GiveStopSheet key={openingId} {...props} />;
    case 'cancel':
      return <CancelSheet key={openingId} {...props} />;
    default:
      return <FillSheet key={openingId} request={request} onOpenOther={show} {...props} />;
  }
}
