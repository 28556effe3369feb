import { normalizeTicker } from '@journal/core';
import { z } from 'zod';
import { EDIT_SOURCE, defineDrafts } from '@/domain/drafts/draft-store';
import { newId } from '@/platform/new-id';
import { currentJournal } from '@/storage/current-journal';
import { differsFrom } from './changes';
import { type EditorValues, editorValuesSchema, retyped } from './editor-values';

/** A draft is kept by what it was started from: `new`, or `edit:`, `duplicate:`, `handover:` or `new:` and an id. */
export const planDrafts = defineDrafts({
  key: 'editor-drafts',
  schema: editorValuesSchema.extend({
    /** An edit keeps the plan as it was opened, which tells the user's changes from another device's. */
    base: editorValuesSchema.optional(),
    /** A new plan keeps the id that Save would give it. */
    newPlanId: z.string().optional(),
  }),
  retyped: ({ base, ...values }, retype) => ({
    ...retyped(values, retype),
    base: base && retyped(base, retype),
  }),
});

/** An app that is closed just after Save leaves the draft behind, which must not be offered to be saved again. */
function unsavedDraft(source: string, locale: string): ReturnType<typeof planDrafts.get> {
  const kept = planDrafts.get(source, locale);
  return kept?.newPlanId && currentJournal().has(kept.newPlanId) ? null : kept;
}

export interface Opening {
  /** Chosen once, so that saving twice writes one trade. */
  newPlanId: string;
  /** Where the form keeps its draft. */
  source: string;
  /** The form with nothing unsaved in it. */
  base: EditorValues;
  values: EditorValues;
  /** Where the draft that it opens with was kept. */
  restoredFrom: string | null;
}

/** Opens with the draft kept for `source`, or else with `fresh`. */
export function openingAt(source: string, base: EditorValues, locale: string, fresh = base): Opening {
  const kept = unsavedDraft(source, locale);
  const newPlanId = newId();
  const isEdit = source.startsWith(EDIT_SOURCE);
  if (!kept || !differsFrom(base, kept, isEdit, locale))
    return { newPlanId, source, base, values: fresh, restoredFrom: null };
  const { base: keptBase, newPlanId: _earlierId, ...values } = kept;
  const priceCurrency = values.priceCurrency ?? (isEdit ? base.priceCurrency : null);
  return {
    newPlanId,
    source,
    base: keptBase ?? base,
    values: { ...values, priceCurrency },
    restoredFrom: source,
  };
}

/** "+" is the way back to any unsaved new plan. It then stops being that of the trade that it was copied from. */
export function openingNew(blank: EditorValues, locale: string): Opening {
  const newest = planDrafts
    .sources()
    .find((source) => !source.startsWith(EDIT_SOURCE) && unsavedDraft(source, locale));
  return { ...openingAt(newest ?? 'new', blank, locale), source: `new:${newId()}` };
}

/** A copy that was retyped into another plan is left for "+". */
export function openingDuplicate(id: string, copy: EditorValues, locale: string): Opening {
  const opening = openingAt(`duplicate:${id}`, copy, locale);
  const isOwn = normalizeTicker(opening.values.ticker) === normalizeTicker(copy.ticker);
  return isOwn ? opening : openingAt(`new:${newId()}`, copy, locale);
}
