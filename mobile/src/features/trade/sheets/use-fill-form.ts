import { type Command, type Trade, type TradeLog, applyCommand, removeFill } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { wordRefusal } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import { confirmLoss, undoNewFill, useRecord } from '../use-record';
import { type FillField, closesTrade, fieldAtFault, readFill, startingValues } from './fill-form';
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

/** Checks each keystroke by running the real command on a copy, so the preview is what will be stored. */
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

  const form = useForm({ defaultValues });
  const values = useStore(form.store, (state) => state.values);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [leftFields, setLeftFields] = useState<readonly FillField[]>([]);

  const closes = closesTrade(task, values, trade, format.locale);
  const { input, errors } = readFill(task, values, format);
  const tryOut = (command: Command) => applyCommand(log, command, journal.commandContext());
  const command = input && task.command({ ...input, fillId });
  const checked = command && tryOut(command);
  // The result shows before the note is written.
  const preview =
    input && (checked?.ok ? checked : tryOut(task.command({ ...input, fillId, note: task.title })));

  const refusal = checked && !checked.ok ? checked.refusal : null;
  const refusedField = refusal && fieldAtFault(refusal);
  const refusalText = refusal && wordRefusal(refusal, trade, format);
  const allErrors = refusedField && refusalText ? { [refusedField]: refusalText } : errors;
  // These cannot be the start of something right, so they need not wait.
  const isPlain =
    refusedField === 'at' || refusal?.code === 'exitTooLarge' || refusal?.code === 'noteTooLong';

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
    const isSure = await confirmLoss({
      title: t`Remove this fill?`,
      message:
        trade.executions.length === 1
          ? t`The trade goes back to Planned.`
          : t`The position and the result are worked out again without it.`,
      confirmLabel: t`Remove`,
    });
    if (isSure) await store(removeFill(executionId), t`Fill removed`);
  }

  const removable =
    request.kind === 'correct' && tryOut(removeFill(request.fill.id)).ok ? request.fill : null;
  return {
    task,
    trade,
    values,
    closes,
    /** The trade as the fill would leave it. */
    after: preview?.ok ? preview.trade : null,
    isDirty: JSON.stringify(values) !== JSON.stringify(defaultValues),
    hasTypedNote: values.note !== defaultValues.note && values.note !== '',
    failure: failure ?? (refusedField ? null : refusalText),
    firstFault: Object.keys(allErrors)[0] as FillField | undefined,
    field: (name: FillField) => ({
      value: values[name],
      error:
        wasSubmitted || isPlain || (leftFields.includes(name) && values[name] !== '')
          ? allErrors[name]
          : undefined,
      onChangeText: (text: string) => {
        setFailure(null);
        form.setFieldValue(name, text);
      },
      onBlur: () => setLeftFields([...leftFields.filter((left) => left !== name), name]),
    }),
    submit: async (): Promise<void> => {
      setSubmitted(true);
      if (command && checked?.ok) await store(command, closes ? t`Trade closed` : task.doneMessage);
      else haptics.error();
    },
    remove: removable && (() => removeAfterAsking(removable.id)),
  };
}
