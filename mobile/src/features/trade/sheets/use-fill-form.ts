import {
  type Execution,
  type Trade,
  annotate,
  doubtAbout,
  isSameJson,
  newlyDoubted,
  removeFill,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { confirm } from '@/components';
import { tagChange } from '@/domain/labels/tag-change';
import { askIfWholePosition, askWhichToKeep, passesDoubt } from '@/domain/trade/fill-questions';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { wordLot } from '../trade-words';
import { undoNewFill } from '../use-record';
import { useUsualFee } from '../usual-fee';
import { type FillCheck, type FillValues, checkFill, startingValues } from './fill-form';
import { type FillInput, changedFrom, fillTask } from './fill-task';
import type { FillRequest } from './sheet-store';
import { type TradeSheetProps, useSheetSave } from './use-sheet-save';

export type FillForm = ReturnType<typeof useFillForm>;

/** The fill as it now is, if another device changed a value that this correction changes too. */
function contestedFill(seen: Execution, change: Partial<FillInput>, trade: Trade): Execution | undefined {
  const fields = Object.keys(change) as ('price' | 'quantity' | 'fee' | 'rate' | 'at')[];
  return trade.executions.find(
    (fill) => fill.id === seen.id && fields.some((field) => fill[field] !== seen[field]),
  );
}

export function useFillForm(request: FillRequest, sheet: TradeSheetProps) {
  const format = useFormat();
  const save = useSheetSave(sheet);
  const { trade, tryOut } = save;
  const task = fillTask(request, trade, format);
  const [defaultValues] = useState(() => startingValues(task, trade, format));
  const [tagsSeen] = useState(trade.tags);
  const subject = { task, fillId: sheet.openingId, trade, usualFee: useUsualFee(trade), tryOut };
  const commandFor = (input: FillInput) => task.command({ ...input, fillId: sheet.openingId });

  async function isPriceMeant(input: FillInput, after: Trade): Promise<boolean> {
    // The 0 of a write-off was not typed, so it is no typing mistake.
    if (request.kind === 'writeOff' && input.price === '0') return true;
    if (!task.records) return passesDoubt(newlyDoubted(trade, after), trade, format);
    const doubt = doubtAbout(trade, { ...input, kind: task.records });
    return passesDoubt(doubt && { doubt, price: input.price }, trade, format);
  }

  async function winsOverOthers(input: FillInput): Promise<boolean> {
    const current =
      request.kind === 'correct' && contestedFill(request.fill, changedFrom(task.start, input), trade);
    if (!current) return true;
    const [lot, when] = [wordLot(current, trade, format), format.dateTime(current.at)];
    const answer = await askWhichToKeep(t`This fill is now ${lot}, on ${when}.`);
    if (answer === 'theirs') save.onDone();
    return answer === 'mine';
  }

  /** The input with every question about it answered, or null if the user backs out. */
  async function answered({ input, after, refusal }: FillCheck): Promise<FillInput | null> {
    if (!input || !after || !(await isPriceMeant(input, after)) || !(await winsOverOthers(input)))
      return null;
    if (refusal?.code !== 'sizeQuestion') return input;
    const isWholePosition = await askIfWholePosition(
      refusal.planned,
      (answer) => tryOut(commandFor({ ...input, isWholePosition: answer })),
      format,
    );
    return isWholePosition === null ? null : { ...input, isWholePosition };
  }

  async function submit(values: FillValues): Promise<void> {
    const check = checkFill(values, subject, format);
    if (!check.input) return haptics.error();
    const input = await answered(check);
    if (!input) return;
    const tagging = values.tags ? [annotate(tagChange(tagsSeen, values.tags))] : [];
    const message = check.closes ? t`Trade closed` : task.doneMessage;
    await save.store([commandFor(input), ...tagging], { message, undo: undoNewFill(trade) });
  }

  async function removeAfterAsking(executionId: string): Promise<void> {
    const isSure = await confirm({
      title: t`Remove this fill?`,
      message:
        trade.executions.length === 1
          ? t`The trade goes back to Planned.`
          : t`The position and the result are worked out again without it.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (isSure) await save.store(removeFill(executionId), { message: t`Fill removed` });
  }

  const form = useForm({ defaultValues, onSubmit: ({ value }) => submit(value) });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const check = checkFill(values, subject, format);

  const removal = request.kind === 'correct' && tryOut(removeFill(request.fill.id));
  // A fill that the rest depends on has no Remove. Any other refusal is worth reading, so the button stays.
  const canRemove = removal && (removal.ok || removal.refusal.code !== 'fillRequired');
  return {
    ...check,
    form,
    save,
    task,
    trade,
    values,
    tagsSeen,
    isUrgent: wasSubmitted || check.showsAtOnce,
    isDirty: !isSameJson(values, defaultValues),
    hasTypedNote: values.note !== defaultValues.note && values.note !== '',
    remove: canRemove ? () => void removeAfterAsking(request.fill.id) : null,
  };
}
