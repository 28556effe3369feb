import {
  type Adjustment,
  MAX_REVIEW_LENGTH,
  type Trade,
  type TradeLog,
  adjustTrade,
  adjustmentProblems,
  applyCommand,
} from '@journal/core';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { fieldProblems } from '@/domain/plan/field-problems';
import { type Format, useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { type EditDraft, type Edited, adjustmentIn, changesIn, editDrafts, fieldsIn } from './edit-draft';

export interface EditValues extends EditDraft {
  /** Why the last Save did not go through. */
  failure?: string;
}

export type EditForm = ReturnType<typeof useEditForm>;

/** The stop, targets, notes and review, typed in place. Holding it re-renders nothing: each field subscribes. */
export function useEditForm(tradeId: string) {
  const { locale } = useFormat();
  const [defaultValues] = useState((): EditValues => editDrafts.get(tradeId, locale) ?? {});
  return useForm({ defaultValues });
}

/** What can be saved of a draft, and what is wrong with that. */
export function readEdits(draft: EditDraft, trade: Trade, format: Format) {
  const { review, ...live } = changesIn(draft, trade, format);
  const isActive = trade.state === 'active';
  const changes: Edited = isActive ? { ...live, review } : { review };
  const read = adjustmentIn(changes, trade, format.locale);
  const adjusts = isActive && fieldsIn(live).length > 0;
  const faults = adjusts ? adjustmentProblems(trade, read) : [];
  const { direction, assetClass } = trade;
  return {
    changes,
    isDirty: fieldsIn(changes).length > 0,
    /** Null where there is none, or while a field is wrong. With no problem, no amount is missing. */
    adjustment: adjusts && faults.length === 0 ? (read as Adjustment) : null,
    problems: fieldProblems(faults, { ...changes, direction, assetClass }, format),
    isReviewTooLong: (review?.trim().length ?? 0) > MAX_REVIEW_LENGTH,
    /** Typing that can no longer be saved, as the trade stopped being active beneath it. */
    stranded: !isActive && fieldsIn(live).length > 0 ? live : null,
  };
}

/** Follows every keystroke, so call it in the smallest component that needs it. */
export function useEditReading(form: EditForm, trade: Trade) {
  const format = useFormat();
  const values = useStore(form.store, (state) => state.values);
  return { values, ...readEdits(values, trade, format) };
}

/** The trade as the typed stop and targets would leave it. */
export function useAdjusted(log: TradeLog, adjustment: Adjustment | null): Trade | null {
  const journal = useJournal();
  if (!adjustment || (adjustment.stop === undefined && !adjustment.targets)) return null;
  const adjusted = applyCommand(log, adjustTrade(adjustment), journal.commandContext());
  return adjusted.ok ? adjusted.trade : null;
}
