import {
  type Decimal,
  type Settings,
  type Target,
  type Trade,
  activate,
  adjustTrade,
  cancelPlan,
  deleteTrade,
  dismissEdit,
  keepMergedQuantities,
  markHit,
  resizePlan,
  restoreEdit,
  takesLastUnit,
} from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import { confirm, dismissToast, shieldTaps } from '@/components';
import { useFormat } from '@/i18n/use-format';
import type { InlineEdits } from './edits/use-inline-edits';
import type { SheetRequest, SheetStore } from './sheets/sheet-store';
import { wordLot } from './trade-words';
import { undoNewFill, useRecord } from './use-record';

interface Surroundings {
  sheets: SheetStore;
  edits: InlineEdits;
  onDeleted: () => void;
}

export type TradeActions = ReturnType<typeof useTradeActions>;

/** All that a button on the trade can do. */
export function useTradeActions(trade: Trade, { sheets, edits, onDeleted }: Surroundings) {
  const { t } = useLingui();
  const format = useFormat();
  const { record } = useRecord(trade);
  const { id, ticker } = trade;
  const undo = undoNewFill(trade);

  /**
   * Unsaved typing is saved or discarded before anything else is done. An action that is `atOnce` then waits
   * for another tap, as the figures that it would record may just have changed.
   */
  function whenSaved<Args extends unknown[]>(action: (...args: Args) => unknown, { atOnce = false } = {}) {
    return (...args: Args): unknown => {
      if (edits.isDirty)
        return void edits.settle().then((isSettled) => isSettled && !atOnce && action(...args));
      if (edits.isOpen) edits.discard();
      return action(...args);
    };
  }

  function visit(href: Href): void {
    shieldTaps();
    router.push(href);
  }

  function openSheet(request: SheetRequest): void {
    shieldTaps();
    dismissToast();
    sheets.getState().show(request);
  }

  function hit(target: Target): unknown {
    if (takesLastUnit(trade, target.quantity)) return openSheet({ kind: 'hit', target });
    const place = target.order + 1;
    const lot = wordLot(target, trade, format);
    return record(markHit(target.id), { message: t`Target ${place} hit: ${lot}`, undo });
  }

  function moveStop(stop: Decimal): unknown {
    const price = format.price(stop, trade.currency);
    const back = adjustTrade({ stop: trade.stop });
    return record(adjustTrade({ stop }), { message: t`Stop moved to ${price}`, undo: () => back });
  }

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t`Cancel this plan?`,
      message: t`It moves to History and counts in no figure. It can be duplicated, but not reopened.`,
      confirmLabel: t`Cancel plan`,
      cancelLabel: t`Keep plan`,
      destructive: true,
    });
    if (isSure) await record(cancelPlan(), { message: t`Plan cancelled` });
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t`Delete ${ticker}?`,
      message: t`Its plan, fills and notes are removed from your journal. This can't be undone.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (!isSure || !(await record(deleteTrade(), { message: t`${ticker} deleted` }))) return;
    edits.discard();
    onDeleted();
  }

  const lot = wordLot({ price: trade.entry, quantity: trade.quantity }, trade, format);
  return {
    activate: () => record(activate(), { message: t`Activated: ${lot}`, undo }),
    markHit: whenSaved(hit, { atOnce: true }),
    moveStop: whenSaved(moveStop, { atOnce: true }),
    openSheet: whenSaved(openSheet),
    share: whenSaved(() => visit({ pathname: '/share/[id]', params: { id } })),
    duplicate: whenSaved(() => visit({ pathname: '/editor', params: { duplicate: id } })),
    edit: () => visit({ pathname: '/editor', params: { edit: id } }),
    resize: (account: Settings) => record(resizePlan(account), { message: t`Plan re-sized` }),
    keepQuantities: () => record(keepMergedQuantities(), { message: t`Quantities kept` }),
    restoreEdit: whenSaved((editId: string) => record(restoreEdit(editId), { message: t`Edit restored` })),
    dismissEdit: (editId: string) => record(dismissEdit(editId), { message: t`Edit dismissed` }),
    cancel: () => void cancel(),
    remove,
  };
}
