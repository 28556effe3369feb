import {
  type PastTrade,
  applyCommand,
  emptyLog,
  isSameJson,
  newlyDoubted,
  recordTrade,
  suggestInstrument,
} from '@journal/core';
import { t } from '@lingui/core/macro';
import { useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';
import { toast } from '@/components';
import { typedRateOf } from '@/domain/currency/typed-rate';
import { useHabits } from '@/domain/plan/habits';
import { passesDoubt } from '@/domain/trade/fill-questions';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useLeaveWhenSaved } from '@/domain/trade/use-leave-guard';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/new-id';
import { useJournal } from '@/storage/current-journal';
import { useSettings } from '@/storage/settings';
import { BLANK_VALUES, type PastValues, pairOf, placeOf, readPast } from './past-values';

export type PastForm = ReturnType<typeof usePastForm>;

export function usePastForm() {
  const format = useFormat();
  const journal = useJournal();
  const habits = useHabits();
  const { currency } = useSettings();
  // Fixed for the screen's life, so that saving twice logs one trade.
  const [id] = useState(newId);
  const [failure, setFailure] = useState<string | null>(null);

  function check(values: PastValues) {
    const suggested = suggestInstrument(values.ticker, habits, {
      currency,
      assetClass: values.assetClass ?? undefined,
    });
    const instrument = {
      ...suggested,
      currency,
      priceCurrency: values.priceCurrency ?? suggested.priceCurrency,
    };
    const startingRate = typedRateOf(null, pairOf(instrument), format.locale);
    const context = journal.commandContext();
    const { past, read } = readPast(values, instrument, startingRate, context.now, format);
    const tryOut = (trade: PastTrade) => applyCommand(emptyLog(id), recordTrade(trade), context);

    const result = read.isClean() ? tryOut(past) : null;
    const refusal = result && !result.ok ? result.refusal : null;
    const message = refusal && wordRefusal(refusal, past, format);
    const place = refusal && placeOf(refusal);
    if (place && message) read.fault(place, message);
    // The result shows before the note is written.
    const preview = refusal?.code === 'noteRequired' ? tryOut({ ...past, closeNote: past.ticker }) : result;
    return {
      instrument,
      startingRate,
      past: result?.ok ? past : null,
      after: preview?.ok ? preview.trade : null,
      errors: read.errors,
      obstacle: place ? null : message,
    };
  }

  async function submit(values: PastValues): Promise<void> {
    const { past, after } = check(values);
    setFailure(null);
    if (!past || !after) return haptics.error();
    if (!(await passesDoubt(newlyDoubted(null, after), after, format))) return;
    const result = await journal.run(id, recordTrade(past));
    if (!result.ok) return setFailure(wordRefusal(result.refusal, past, format));
    haptics.success();
    const { ticker } = result.trade;
    toast(t`${ticker} logged`);
    leave();
  }

  const form = useForm({ defaultValues: BLANK_VALUES, onSubmit: ({ value }) => submit(value) });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const leave = useLeaveWhenSaved(!isSameJson(values, BLANK_VALUES), () =>
    router.replace({ pathname: '/trade/[id]', params: { id } }),
  );
  const { obstacle, ...checked } = check(values);
  return { ...checked, form, values, wasSubmitted, failure: obstacle ?? failure };
}
