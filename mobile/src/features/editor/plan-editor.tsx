import type { PlannedTrade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Card, DrawnLater, IconButton, Screen, confirm } from '@/components';
import { EyeButton } from '@/domain/mask/eye-button';
import { useFormat } from '@/i18n/use-format';
import { haptics } from '@/platform/haptics';
import { useJournalState } from '@/storage/journal-hooks';
import { useSettings } from '@/storage/settings';
import { NotesCard } from './cards/notes-card';
import { OutcomesCard } from './cards/outcomes-card';
import { SetupCard } from './cards/setup-card';
import { TargetsCard } from './cards/targets-card';
import { changesMeanwhile, valuesOfParts } from './form/changes';
import { type EditorValues, valuesToEdit } from './form/editor-values';
import { FollowingProvider } from './form/following';
import { FormControls, useEditorForm } from './form/form-controls';
import type { Opening } from './form/plan-drafts';
import { readValues } from './form/read-values';
import { suggestedFor } from './form/suggestions';
import type { PublicSlot } from './public-slot';
import { Footer } from './readout/footer';
import { Readout } from './readout/readout';
import { useIsLargeText } from './use-is-large-text';

function UndoButton({ controls }: { controls: FormControls }) {
  const { t } = useLingui();
  const canUndo = useStore(controls.status, ({ history }) => history.length > 0);
  const undo = () => {
    haptics.select();
    controls.undo();
  };
  return <IconButton repeats icon="undo" label={t`Undo`} testID="undo" disabled={!canUndo} onPress={undo} />;
}

function RestoredNotice({
  controls,
  fresh,
  isEdit,
}: {
  controls: FormControls;
  fresh: () => EditorValues;
  isEdit: boolean;
}) {
  const { t } = useLingui();
  const [isShown, setShown] = useState(true);
  if (!isShown) return null;
  const label = isEdit ? t`Discard changes` : t`Start over`;
  const startOver = async () => {
    const title = isEdit ? t`Discard your changes?` : t`Clear this plan and start over?`;
    if (!(await confirm({ title, confirmLabel: label, cancelLabel: t`Keep editing`, destructive: true })))
      return;
    setShown(false);
    controls.status.setState({ triedToSave: false });
    controls.set(fresh());
  };
  return (
    <Banner
      testID="draft-restored"
      message={t`Restored what you were typing. It has not been saved yet.`}
      action={{ label, onPress: startOver }}
    />
  );
}

/** Just after launch, a ticker can be typed before the trades that it takes after have been read. */
function LateSuggestions({ controls, opening }: { controls: FormControls; opening: Opening }): null {
  const isLoaded = useJournalState((state) => state.loaded === 'everything');
  useEffect(() => {
    const values = controls.values();
    const isUnknown = values.priceCurrency === null && values.clonedFromId === null;
    if (isUnknown || values.ticker !== opening.values.ticker) controls.amend(suggestedFor(values));
  }, [controls, opening, isLoaded]);
  return null;
}

interface PlanEditorProps {
  opening: Opening;
  /** As it is saved now, which another device may change. */
  edited?: PlannedTrade;
  publicSlot?: PublicSlot;
}

export function PlanEditor({ opening, edited, publicSlot }: PlanEditorProps) {
  const { t } = useLingui();
  const { locale } = useFormat();
  const settings = useSettings();
  const form = useEditorForm(opening.values);
  const [controls] = useState(() => new FormControls(form, opening.base));
  const isLargeText = useIsLargeText();
  const read = useCallback(
    (typed: EditorValues) => readValues(typed, edited && !typed.resized ? edited : settings, locale),
    [edited, settings, locale],
  );

  // What the user has not touched follows the saved plan, so the figures are those that Save will give.
  useEffect(() => {
    if (edited?.state !== 'planned') return;
    const saved = valuesToEdit(edited, settings, locale);
    const { base } = controls.status.getState();
    const { taken } = changesMeanwhile({ base, values: controls.values(), saved }, locale);
    if (taken.length > 0) controls.adopt(valuesOfParts(taken, saved));
  }, [controls, edited, settings, locale]);

  const fresh = () => {
    if (!edited) return opening.base;
    const saved = valuesToEdit(edited, settings, locale);
    controls.status.setState({ base: saved });
    return saved;
  };
  const { scrollerRef, contentRef } = controls.focus;
  return (
    <FollowingProvider controls={controls} read={read}>
      <LateSuggestions controls={controls} opening={opening} />
      <Screen
        testID="editor"
        title={edited ? t`Edit plan` : t`New plan`}
        actions={
          <>
            <UndoButton controls={controls} />
            <EyeButton />
          </>
        }
        scrollRef={scrollerRef}
        footer={<Footer {...{ opening, controls, read, edited, publicSlot }} />}
      >
        <View ref={contentRef} collapsable={false} testID="editor-content" className="gap-3">
          {opening.restoredFrom !== null && (
            <RestoredNotice controls={controls} fresh={fresh} isEdit={edited !== undefined} />
          )}
          <SetupCard
            controls={controls}
            startsEmpty={opening.values.ticker === '' && opening.restoredFrom === null}
          />
          {isLargeText && (
            <Card>
              <Readout controls={controls} read={read} part="rest" />
            </Card>
          )}
          <TargetsCard controls={controls} />
          <DrawnLater>
            <OutcomesCard />
            <NotesCard controls={controls} />
            {publicSlot && (
              <form.Field name="isPublic">
                {({ state }) => (
                  <publicSlot.Toggle
                    value={state.value ?? edited?.isPublic ?? false}
                    onChange={(isPublic) => controls.set({ isPublic })}
                  />
                )}
              </form.Field>
            )}
          </DrawnLater>
        </View>
      </Screen>
    </FollowingProvider>
  );
}
