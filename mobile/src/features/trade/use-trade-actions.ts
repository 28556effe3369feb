import {
  type Command,
  type Price,
  type Target,
  type Trade,
  activate,
  adjustTrade,
  deleteTrade,
  doubtAbout,
  feeUnder,
  hasPlan,
  markHit,
  takesLastUnit,
  undoAdjustment,
  type Lot,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { confirm, dismissToast } from '@/components';
import { passesDoubt } from '@/domain/trade/fill-questions';
import { useFormat } from '@/i18n/use-format';
import { fieldsIn } from './edits/edit-draft';
import type { EditForm } from './edits/edit-form';
import { useInlineEdits } from './edits/use-inline-edits';
import type { SheetRequest, SheetStore } from './sheets/sheet-store';
import { wordLot } from './trade-words';
import { undoNewFill, useRecord } from './use-record';
import { useUsualFee } from './usual-fee';

/** What one screen's parts share. It never changes, so passing it re-renders nothing. */
export interface Desk {
  sheets: SheetStore;
  form: EditForm;
  onDeleted: () => void;
}

export type TradeActions = ReturnType<typeof useTradeActions>;

/** All that a button on the trade can do. */
export function useTradeActions(trade: Trade, { sheets, form, onDeleted }: Desk) {
  const format = useFormat();
  const { record } = useRecord(trade);
  const edits = useInlineEdits(trade, form);
  const usualFee = useUsualFee(trade);
  const { id, ticker, priceCurrency } = trade;
  const undo = undoNewFill(trade);

  /**
   * Unsaved typing is saved or discarded before anything else is done. An action that is `atOnce` then waits
   * for another tap, as the figures that it would record may just have changed.
   */
  function whenSaved<Args extends unknown[]>(action: (...args: Args) => unknown, atOnce = false) {
    return (...args: Args): unknown => {
      if (edits.isDirty())
        return void edits.settle().then((isSettled) => isSettled && !atOnce && action(...args));
      if (fieldsIn(form.state.values).length > 0) edits.discard();
      return action(...args);
    };
  }

  function openSheet(request: SheetRequest): void {
    dismissToast();
    sheets.getState().show(request);
  }

  /** "30 @ $54.00, fee $1.00" */
  function wordOneTap(filled: Lot): string {
    const lot = wordLot(filled, trade, format);
    const charged = feeUnder(usualFee, { ...filled, rate: trade.latestRate });
    const fee = format.money(charged, trade.currency);
    return charged === '0' ? lot : t`${lot}, fee ${fee}`;
  }

  function activateAsPlanned(): unknown {
    const lot = hasPlan(trade) ? wordOneTap({ price: trade.entry, quantity: trade.quantity }) : '';
    return record(activate({ usualFee }), { message: t`Activated: ${lot}`, undo });
  }

  async function hit(target: Target): Promise<unknown> {
    const request = { kind: 'hit', target } as const;
    if (takesLastUnit(trade, target.quantity)) return openSheet(request);
    const doubt = target.quantity === '0' ? null : doubtAbout(trade, { ...target, kind: 'targetExit' });
    if (doubt && !(await passesDoubt({ doubt, price: target.price }, trade, format)))
      return openSheet(request);
    const place = target.order + 1;
    const lot = wordOneTap(target);
    return record(markHit(target.id, { usualFee }), { message: t`Target ${place} hit: ${lot}`, undo });
  }

  function moveStop(stop: Price): unknown {
    const price = format.price(stop, priceCurrency);
    return record(adjustTrade({ stop }), {
      message: t`Stop moved to ${price}`,
      undo: ({ added }) => undoAdjustment(added),
    });
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t`Delete ${ticker}?`,
      message: t`Its plan, fills and notes are removed from your journal. This can't be undone.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (!isSure || !(await record(deleteTrade(), { message: t`${ticker} deleted` }))) return;
    edits.drop(fieldsIn(form.state.values));
    onDeleted();
  }

  return {
    activate: whenSaved(activateAsPlanned),
    markHit: whenSaved(hit, true),
    moveStop: whenSaved(moveStop, true),
    openSheet: whenSaved(openSheet),
    /** For a notice's one-tap remedy. */
    apply: whenSaved((command: Command, message: string) => record(command, { message }), true),
    share: whenSaved(() => router.push({ pathname: '/share/[id]', params: { id } })),
    duplicate: whenSaved(() => router.push({ pathname: '/editor', params: { duplicate: id } })),
    edit: whenSaved(() => router.push({ pathname: '/editor', params: { edit: id } })),
    correct: whenSaved(() => router.push({ pathname: '/trade/correct/[id]', params: { id } })),
    editTargets: edits.editTargets,
    remove,
  };
}
