import {
  type Command,
  type Plan,
  type PlannedTrade,
  annotate,
  editPlan,
  savePlan,
  unlessChanged,
} from '@journal/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useReducedMotion } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournal } from '@/storage/current-journal';
import { settings } from '@/storage/settings';
import type { PublicSlot } from '../public-slot';
import { askContested } from './ask-contested';
import { changedParts, changesMeanwhile, planChange, valuesOfParts } from './changes';
import { problemsOf } from './editor-problems';
import { valuesToEdit } from './editor-values';
import type { Read } from './following';
import type { FormControls } from './form-controls';
import type { Opening } from './plan-drafts';
import { planToSave } from './read-values';

export interface Saving {
  opening: Opening;
  controls: FormControls;
  read: Read;
  /** As it is saved now. */
  edited?: PlannedTrade;
  publicSlot?: PublicSlot;
}

export function useSave({ opening, controls, read, edited, publicSlot }: Saving) {
  const journal = useJournal();
  const format = useFormat();
  const reducesMotion = useReducedMotion();
  const id = edited?.id ?? opening.newPlanId;
  const [isSaved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isEdit = edited !== undefined;
  const { locale } = format;

  // After the render that lifts the guard against leaving.
  useEffect(() => {
    if (!isSaved) return;
    const detail = `/trade/${encodeURIComponent(id)}` as const;
    if (isEdit) router.dismissTo(detail);
    else router.replace(detail);
  }, [id, isEdit, isSaved]);

  const showFirstProblem = () => {
    const { place, message } = problemsOf(read(controls.values()), format)[0]!;
    controls.status.setState({ triedToSave: true, typing: null });
    haptics.error();
    AccessibilityInfo.announceForAccessibility(message);
    controls.focus.reveal(place, !reducesMotion);
  };

  /** Only what the user changed, onto the current version. Null if they chose not to save yet. */
  const editCommand = async (plan: Plan, trade: PlannedTrade): Promise<Command | null> => {
    const values = controls.values();
    const { base } = controls.status.getState();
    const saved = valuesToEdit(trade, settings.get(), locale);
    const { contested } =
      trade.state === 'planned' ? changesMeanwhile({ base, values, saved }, locale) : { contested: [] };
    const answer = contested.length > 0 ? await askContested(contested, trade, format) : 'mine';
    if (answer === 'theirs') controls.set(valuesOfParts(contested, saved));
    if (answer !== 'mine') return null;
    const change = planChange(plan, values, changedParts(base, values, locale));
    // Another edit can arrive while the question is open.
    const seen = Object.fromEntries(Object.keys(change).map((field) => [field, trade[field as keyof Plan]]));
    return unlessChanged(seen, editPlan(change));
  };

  const save = async () => {
    const values = controls.values();
    const plan = planToSave(read(values));
    if (!plan) return showFirstProblem();
    const write = edited ? await editCommand(plan, edited) : savePlan(plan);
    if (!write) return;
    const { setup, isPublic } = values;
    const setsSetup = setup !== (edited ? controls.status.getState().base.setup : null);
    const setsPublic = publicSlot && isPublic !== null && isPublic !== (edited?.isPublic ?? false);
    const result = await journal.run(
      id,
      write,
      ...(setsSetup ? [annotate({ setup })] : []),
      ...(setsPublic ? [publicSlot.commandFor(isPublic)] : []),
    );
    setFailure(result.ok ? null : wordRefusal(result.refusal, plan, format));
    if (!result.ok) return haptics.error();
    haptics.success();
    Keyboard.dismiss();
    setSaved(true);
  };
  return { save, isSaved, failure };
}
