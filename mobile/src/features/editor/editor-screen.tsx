import { type PlannedTrade, type Trade, hasPlan } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { EmptyState, Screen, goBack } from '@/components';
import { EDIT_SOURCE } from '@/domain/drafts/draft-store';
import { handedOverPlan } from '@/domain/drafts/plan-handover';
import { useFormat } from '@/i18n/use-format';
import { useJournalState, useTrade } from '@/storage/journal-hooks';
import { defaultShape } from '@/storage/saved-templates';
import { settings } from '@/storage/settings';
import { blankValues, valuesFromSeed, valuesToDuplicate, valuesToEdit } from './form/editor-values';
import { type Opening, openingAt, openingDuplicate, openingNew } from './form/plan-drafts';
import { suggestedFor } from './form/suggestions';
import { PlanEditor } from './plan-editor';
import type { PublicSlot } from './public-slot';

export type EditorParams = {
  /** The id of a planned trade to change. */
  edit?: string;
  /** The id of any trade to start a new plan from. */
  duplicate?: string;
  /** From `handOverPlan`. */
  draft?: string;
};

interface EditorScreenProps extends EditorParams {
  publicSlot?: PublicSlot;
}

export function EditorScreen({ edit, duplicate, draft, publicSlot }: EditorScreenProps) {
  const id = edit ?? duplicate;
  // Only the open trades tell a draft that was saved from one that was not.
  const canOpen = useJournalState(({ loaded, loadFailed }) => loaded !== 'nothing' || loadFailed);
  if (!canOpen) return null;
  return id ? (
    <FromTrade key={`${edit} ${duplicate}`} id={id} edits={id === edit} publicSlot={publicSlot} />
  ) : (
    <FromScratch key={draft} token={draft} publicSlot={publicSlot} />
  );
}

function openingFromScratch(token: string | undefined, locale: string): Opening {
  const empty = blankValues(settings.get(), defaultShape(), locale);
  const blank = { ...empty, ...suggestedFor(empty) };
  if (!token) return openingNew(blank, locale);
  const seed = handedOverPlan(token);
  return openingAt(
    `handover:${token}`,
    blank,
    locale,
    seed ? valuesFromSeed(seed, settings.get(), locale) : blank,
  );
}

function FromScratch({ token, publicSlot }: { token?: string; publicSlot?: PublicSlot }) {
  const { locale } = useFormat();
  const [opening] = useState(() => openingFromScratch(token, locale));
  return <PlanEditor opening={opening} publicSlot={publicSlot} />;
}

function openingFromTrade(
  trade: Trade,
  edits: boolean,
  locale: string,
): { opening: Opening; edited?: PlannedTrade } | null {
  if (!edits)
    return { opening: openingDuplicate(trade.id, valuesToDuplicate(trade, settings.get(), locale), locale) };
  if (trade.state !== 'planned' || !hasPlan(trade)) return null;
  return {
    opening: openingAt(EDIT_SOURCE + trade.id, valuesToEdit(trade, settings.get(), locale), locale),
    edited: trade,
  };
}

function FromTrade({ id, edits, publicSlot }: { id: string; edits: boolean; publicSlot?: PublicSlot }) {
  const { t } = useLingui();
  const { locale } = useFormat();
  const { trade, status } = useTrade(id);
  // Once open, the form stays: if the trade is activated or deleted elsewhere, Save says so and nothing typed is lost.
  const [opened, setOpened] = useState<ReturnType<typeof openingFromTrade>>(null);
  if (!opened && trade) {
    const found = openingFromTrade(trade, edits, locale);
    if (found) setOpened(found);
  }

  if (opened) {
    const edited = opened.edited && trade && hasPlan(trade) ? trade : opened.edited;
    return <PlanEditor opening={opened.opening} edited={edited} publicSlot={publicSlot} />;
  }
  const refusals = {
    loading: null,
    ready: t`Only a planned trade can be edited here`,
    missing: t`This trade is not in your journal`,
    unreadable: t`This trade could not be read`,
    needsUpdate: t`Update the app to open this trade`,
    readFailed: t`This trade could not be opened`,
  };
  const refusal = refusals[status];
  const leave = () => goBack(trade ? `/trade/${encodeURIComponent(id)}` : '/');
  return (
    <Screen title={edits ? t`Edit plan` : t`New plan`}>
      {refusal && <EmptyState icon="info" title={refusal} action={{ label: t`Go back`, onPress: leave }} />}
    </Screen>
  );
}
