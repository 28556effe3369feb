import { type Command, type Trade, type TradeLog, applyCommand, removeFill } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { confirm } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import { undoNewFill, useRecord } from '../use-record';
import { type FillField, checkFill, startingValues } from './fill-form';
import { fillTask } from './fill-task';
import type { SheetRequest } from './sheet-store';

export interface FillFormOptions {
  request: SheetRequest;
  fillId: string;
  trade: Trade;
  log: TradeLog;
  onDone: () => void;
}

export type FillForm = ReturnType<typeof useFillForm>;

export function useFillForm({ request, fillId, onDone, ...live }: FillFormOptions) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  // From the tap on, the sheet keeps the trade as it was: it is still in view after the fill is stored.
  const [submittedOn, setSubmittedOn] = useState<typeof live | null>(null);
  const { trade, log } = submittedOn ?? live;
  const { attempt } = useRecord(trade);
  const task = fillTask(request, trade, format);
  const [defaultValues] = useState(() => startingValues(task, format));
  const [failure, setFailure] = useState<string | null>(null);

  const tryOut = (command: Command) => applyCommand(log, command, journal.commandContext());
  const subject = { task, fillId, trade, tryOut };

  async function store(change: Command, message: string): Promise<void> {
    setSubmittedOn(live);
    const result = await attempt(change, { message, undo: undoNewFill(trade) });
    if (result.ok) {
      Keyboard.dismiss();
      return onDone();
    }
    setSubmittedOn(null);
    setFailure(wordRefusal(result.refusal, trade, format));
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
    if (isSure) await store(removeFill(executionId), t`Fill removed`);
  }

  const form = useForm({
    defaultValues,
    onSubmit: async ({ value }) => {
      const { command, closes } = checkFill(value, subject, format);
      if (command) await store(command, closes ? t`Trade closed` : task.doneMessage);
      else haptics.error();
    },
  });
  const { values, fieldMeta, submissionAttempts } = useStore(form.store, (state) => state);
  const { closes, after, errors, showsAtOnce, obstacle } = checkFill(values, subject, format);
  const showsError = (name: FillField) =>
    submissionAttempts > 0 || showsAtOnce || (fieldMeta[name]?.isBlurred && values[name] !== '');

  const removable =
    request.kind === 'correct' && tryOut(removeFill(request.fill.id)).ok ? request.fill : null;
  return {
    task,
    trade,
    values,
    closes,
    after,
    isDirty: JSON.stringify(values) !== JSON.stringify(defaultValues),
    hasTypedNote: values.note !== defaultValues.note && values.note !== '',
    failure: failure ?? obstacle,
    firstFault: Object.keys(errors)[0] as FillField | undefined,
    field: (name: FillField) => ({
      value: values[name],
      error: showsError(name) ? errors[name] : undefined,
      onChangeText: (text: string) => {
        setFailure(null);
        form.setFieldValue(name, text);
      },
      onBlur: () =>
        values[name] !== defaultValues[name] &&
        form.setFieldMeta(name, (meta) => ({ ...meta, isBlurred: true })),
    }),
    submit: () => form.handleSubmit(),
    remove: removable && (() => void removeAfterAsking(removable.id)),
  };
}
