import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner, Screen } from '@/components';
import { EyeButton } from '@/domain/mask/eye-button';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useSettings } from '@/storage/settings';
import { PlanPicture } from './cards/plan-picture';
import { Readout } from './cards/readout';
import { SetupCard } from './cards/setup-card';
import { SizeNotes } from './cards/size-notes';
import { TargetsCard } from './cards/targets-card';
import { ThesisCard } from './cards/thesis-card';
import type { EditorValues } from './form/editor-values';
import { faultsOf, faultsToShow, isSizeUnsettled, messageAt } from './form/faults';
import { type DraftSource, keptDraft } from './form/kept-drafts';
import { planToSave, readValues } from './form/read-values';
import { usePlanForm } from './form/use-plan-form';
import { useSave } from './form/use-save';
import { useTrailing } from './form/use-trailing';
import { useUnsavedGuard } from './form/use-unsaved-guard';
import type { PublicSlot } from './public-slot';

interface PlanEditorProps {
  source: DraftSource;
  /** The form with nothing unsaved in it. */
  baseline: EditorValues;
  /** Opens with these instead, which then count as unsaved. */
  prefilled?: EditorValues;
  edited?: Trade;
  /** The currency of prices that came from another trade. */
  pricesCurrency?: string;
  publicSlot?: PublicSlot;
}

export function PlanEditor({
  source,
  baseline,
  prefilled,
  edited,
  pricesCurrency,
  publicSlot,
}: PlanEditorProps) {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const reducesMotion = useReducedMotion();
  const [kept] = useState(() => keptDraft(source, format.locale));
  const [start] = useState(kept?.values ?? prefilled ?? baseline);
  const [isRestored, setRestored] = useState(kept !== null);
  const { save, isSaved, failure } = useSave(edited);
  const { locale } = format;
  const read = useCallback(
    (typed: EditorValues) => readValues(typed, edited && !typed.resized ? edited : settings, locale),
    [edited, settings, locale],
  );

  const { values, typing, triedToSave, controls, submit, restart } = usePlanForm(
    start,
    async (typed, focus) => {
      const submitted = read(typed);
      const plan = planToSave(submitted);
      if (plan) {
        const changesPublic =
          publicSlot && typed.isPublic !== null && typed.isPublic !== (edited?.isPublic ?? false);
        return save(plan, ...(changesPublic ? [publicSlot.commandFor(typed.isPublic === true)] : []));
      }
      const { place, message } = faultsOf(submitted, format)[0]!;
      haptics.error();
      AccessibilityInfo.announceForAccessibility(message);
      focus.reveal(place, !reducesMotion);
    },
  );
  const isUnsaved = !isSaved && JSON.stringify(values) !== JSON.stringify(baseline);
  useUnsavedGuard(kept?.source ?? source, isUnsaved ? values : null);

  // A keystroke redraws its field and the readout first. All else that follows from it comes after.
  const reading = read(values);
  // Memoized by hand: React Compiler would compute both again with `values`, on every keystroke.
  const trailing = useTrailing(values);
  const following = useMemo(() => read(trailing), [read, trailing]);
  const faults = useMemo(
    () => faultsToShow(faultsOf(following, format), typing, triedToSave),
    [following, format, typing, triedToSave],
  );
  const isSizeSettled = !isSizeUnsettled(typing);

  const { scrollerRef, contentRef } = controls.focus;
  const startOver = () => {
    setRestored(false);
    restart(baseline);
  };
  return (
    <Screen
      testID="editor"
      title={edited ? t`Edit plan` : t`New plan`}
      actions={<EyeButton />}
      scrollRef={scrollerRef}
      footer={<Readout reading={reading} failure={failure} onSave={submit} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-4">
        {isRestored && (
          <Banner
            testID="draft-restored"
            message={t`Restored what you were typing. It has not been saved yet.`}
            action={{ label: edited ? t`Discard changes` : t`Start over`, onPress: startOver }}
          />
        )}
        <SetupCard
          values={values}
          account={reading.account}
          faults={faults}
          controls={controls}
          startsEmpty={start.ticker === '' && kept === null}
        >
          <SizeNotes
            reading={following}
            error={messageAt(faults, 'quantity')}
            isSettled={isSizeSettled}
            pricesCurrency={pricesCurrency}
            controls={controls}
          />
        </SetupCard>
        <TargetsCard
          targets={values.targets}
          reading={following}
          faults={faults}
          isSizeSettled={isSizeSettled}
          controls={controls}
        />
        <PlanPicture reading={following} />
        <ThesisCard thesis={values.thesis} error={messageAt(faults, 'thesis')} controls={controls} />
        {publicSlot && (
          <publicSlot.Toggle
            value={values.isPublic ?? edited?.isPublic ?? false}
            onChange={(isPublic) => controls.set({ isPublic })}
          />
        )}
      </View>
    </Screen>
  );
}
