import {
  type Refusal,
  type Trade,
  type TradeLog,
  applyCommand,
  correctTrade,
  isSameJson,
  newlyDoubted,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { askIfWholePosition, askWhichToKeep, passesDoubt } from '@/domain/trade/fill-questions';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useLeaveWhenSaved } from '@/domain/trade/use-leave-guard';
import { goBack } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import { useRecord } from '../use-record';
import { type CorrectionPlace, type CorrectionValues, readCorrection, valuesOf } from './correction-values';

function placeOf(refusal: Refusal): CorrectionPlace | undefined {
  if (refusal.code === 'noteRequired' || refusal.code === 'noteTooLong') return 'closeNote';
  return refusal.code === 'invalidPlan' && refusal.problems[0]?.field === 'ticker' ? 'ticker' : undefined;
}

export type Correction = ReturnType<typeof useCorrection>;

export function useCorrection(trade: Trade, log: TradeLog) {
  const format = useFormat();
  const journal = useJournal();
  const { attempt } = useRecord(trade);
  const [start] = useState(() => valuesOf(trade, format));
  const [failure, setFailure] = useState<string | null>(null);

  function check(values: CorrectionValues) {
    const { correction, read, isContested } = readCorrection(values, start, trade, format);
    const commandFor = (isWholePosition?: boolean) => correctTrade({ ...correction, isWholePosition });
    const tryOut = (answer?: boolean) => applyCommand(log, commandFor(answer), journal.commandContext());
    const first = read.isClean() ? tryOut() : null;
    const question = first && !first.ok && first.refusal.code === 'sizeQuestion' ? first.refusal : null;
    const result = question ? tryOut(false) : first;
    const refusal = result && !result.ok ? result.refusal : null;
    const message = refusal && wordRefusal(refusal, trade, format);
    const place = refusal && placeOf(refusal);
    if (place && message) read.fault(place, message);
    const after = result?.ok ? result.trade : null;
    return {
      after,
      errors: read.errors,
      obstacle: place ? null : message,
      question,
      isContested,
      commandFor,
      tryOut,
    };
  }

  async function submit(values: CorrectionValues): Promise<void> {
    const { after, question, isContested, commandFor, tryOut } = check(values);
    setFailure(null);
    if (!after) return haptics.error();
    if (isContested) {
      const answer = await askWhichToKeep(t`A value that you changed was also corrected on another device.`);
      if (answer === 'theirs') leave();
      if (answer !== 'mine') return;
    }
    if (!(await passesDoubt(newlyDoubted(trade, after), trade, format))) return;
    const isWholePosition = question ? await askIfWholePosition(question.planned, tryOut, format) : undefined;
    if (isWholePosition === null) return;
    const result = await attempt(commandFor(isWholePosition), { message: t`Trade corrected` });
    if (result.ok) leave();
    else setFailure(wordRefusal(result.refusal, trade, format));
  }

  const form = useForm({ defaultValues: start, onSubmit: ({ value }) => submit(value) });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const isDirty = !isSameJson(values, start);
  const leave = useLeaveWhenSaved(isDirty, () =>
    goBack({ pathname: '/trade/[id]', params: { id: trade.id } }),
  );
  const { after, errors, obstacle } = check(values);
  return { form, trade, values, after, errors, isDirty, wasSubmitted, failure: obstacle ?? failure };
}
