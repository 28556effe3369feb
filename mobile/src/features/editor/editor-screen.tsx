import type { Trade } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { EmptyState, Screen, goBack } from '@/components';
import { useFormat } from '@/i18n/use-format';
import { useTrade } from '@/storage/journal-hooks';
import { handedOverPlan } from '@/domain/drafts/plan-handover';
import { defaultShape } from '@/storage/saved-templates';
import { settings } from '@/storage/settings';
import { blankValues, duplicateSeed, valuesFromSeed } from './form/editor-values';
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
  return id ? (
    <FromTrade key={`${edit} ${duplicate}`} id={id} edits={id === edit} publicSlot={publicSlot} />
  ) : (
    <FromScratch key={draft} token={draft} publicSlot={publicSlot} />
  );
}

function FromScratch({ token, publicSlot }: { token?: string; publicSlot?: PublicSlot }) {
  const { locale } = useFormat();
  const [start] = useState(() => {
    const seed = token ? handedOverPlan(token) : null;
    return {
      baseline: blankValues(settings.get(), defaultShape(), locale),
      prefilled: seed ? valuesFromSeed(seed, settings.get().defaultRiskPct, locale) : undefined,
    };
  });
  return <PlanEditor source={token ? `handover:${token}` : 'new'} publicSlot={publicSlot} {...start} />;
}

function FromTrade({ id, edits, publicSlot }: { id: string; edits: boolean; publicSlot?: PublicSlot }) {
  const { t } = useLingui();
  const { locale } = useFormat();
  const view = useTrade(id);
  // Once open, the form stays: if the trade changes elsewhere, Save says so and nothing typed is lost.
  const [opened, setOpened] = useState<Trade | null>(null);
  if (!opened && view.trade && (!edits || view.trade.state === 'planned')) setOpened(view.trade);

  if (opened) {
    return (
      <PlanEditor
        source={edits ? `edit:${id}` : `duplicate:${id}`}
        baseline={valuesFromSeed(edits ? opened : duplicateSeed(opened), opened.riskPct, locale)}
        edited={edits ? (view.trade ?? opened) : undefined}
        pricesCurrency={opened.currency}
        publicSlot={publicSlot}
      />
    );
  }
  const refusals = {
    loading: null,
    ready: t`Only a planned trade can be edited here`,
    missing: t`This trade is not in your journal`,
    unreadable: t`This trade could not be read`,
    readFailed: t`This trade could not be opened`,
  };
  const refusal = refusals[view.status];
  const leave = () => goBack(view.trade ? `/trade/${encodeURIComponent(id)}` : '/');
  return (
    <Screen title={edits ? t`Edit plan` : t`New plan`}>
      {refusal && <EmptyState icon="info" title={refusal} action={{ label: t`Go back`, onPress: leave }} />}
    </Screen>
  );
}
