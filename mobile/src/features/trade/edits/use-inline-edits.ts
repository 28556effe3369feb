import { type Adjustment, type Trade, adjustTrade, adjustmentProblems } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { choose, confirmDiscard, shieldTaps } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useRecord } from '../use-record';
import {
  type EditDraft,
  changesIn,
  draftTargetsOf,
  isEmptyDraft,
  keepDraft,
  keptDraft,
  readDraft,
} from './edit-draft';
import { type EditErrors, editErrors } from './edit-errors';

export type InlineEdits = ReturnType<typeof useInlineEdits>;

/** The stop, targets and notes of an active trade, typed in place and saved as one change. */
export function useInlineEdits(trade: Trade) {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const { attempt } = useRecord(trade);
  const [draft, setDraft] = useState(() => keptDraft(trade.id));
  const [showsErrors, setShowsErrors] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const isActive = trade.state === 'active';
  const changes = changesIn(draft, trade, format);
  const isDirty = !isEmptyDraft(changes);
  const read = readDraft(changes, trade, format.locale);
  const problems = adjustmentProblems(trade, read);
  const errors = editErrors(problems, changes, trade, format);
  const shownErrors: EditErrors = showsErrors ? errors : { thesis: errors.thesis };
  /** Null while a field is wrong. With no problem, no amount is missing. */
  const adjustment = problems.length === 0 ? (read as Adjustment) : null;

  function replaceDraft(next: EditDraft): void {
    setDraft(next);
    setFailure(null);
    if (isEmptyDraft(next)) setShowsErrors(false);
    keepDraft(trade.id, changesIn(next, trade, format));
  }

  function change(fields: EditDraft): void {
    const next = { ...draft, ...fields };
    replaceDraft({ ...changesIn(next, trade, format), targets: next.targets });
  }

  function discard(): void {
    Keyboard.dismiss();
    shieldTaps();
    replaceDraft({});
  }

  async function save(): Promise<boolean> {
    setShowsErrors(true);
    if (!adjustment) {
      haptics.error();
      const part = errors.stop ? t`the stop` : errors.thesis ? t`the notes` : t`the targets`;
      setFailure(t`Not saved. Check ${part}.`);
      return false;
    }
    const result = await attempt(adjustTrade(adjustment), { message: t`Changes saved` });
    if (result.ok) discard();
    else setFailure(wordRefusal(result.refusal, trade, format));
    return result.ok;
  }

  async function askToDiscard(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) discard();
  }

  /** Asks what to do with the typing. False if it is still there. */
  async function settle(): Promise<boolean> {
    const answer = await choose({
      title: t`Save your changes first?`,
      message: t`What you typed is not part of the trade yet.`,
      choices: [
        { value: 'save', label: t`Save` },
        { value: 'discard', label: t`Discard`, variant: 'dangerTinted' },
      ],
      cancelLabel: t`Keep editing`,
    });
    if (answer === 'discard') discard();
    return answer === 'save' ? save() : answer === 'discard';
  }

  usePreventRemove(isActive && isDirty, async ({ data }) => {
    if (await settle()) navigation.dispatch(data.action);
  });

  return {
    isOpen: isActive && (isDirty || draft.targets !== undefined),
    isDirty: isActive && isDirty,
    /** Typing that can no longer be saved, as the trade stopped being active beneath it. */
    stranded: !isActive && isDirty ? changes : null,
    stop: draft.stop ?? format.typed(trade.stop),
    validStop: errors.stop ? null : (read.stop ?? trade.stop),
    thesis: draft.thesis ?? trade.thesis,
    targets: isActive ? draft.targets : undefined,
    adjustment,
    errors: shownErrors,
    failure,
    change,
    editTargets: () => {
      shieldTaps();
      change({ targets: draftTargetsOf(trade, format) });
    },
    revealErrors: () => setShowsErrors(isDirty),
    save,
    discard,
    askToDiscard: () => void askToDiscard(),
    settle,
  };
}
