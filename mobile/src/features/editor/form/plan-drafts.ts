import { normalizeTicker } from '@journal/core';
import { EDIT_SOURCE, defineDrafts } from '@/domain/drafts/draft-store';
import { newId } from '@/platform/new-id';
import { type EditorValues, editorValuesSchema, retyped } from './editor-values';

/** A draft is kept by what it was started from: `new`, or `edit:`, `duplicate:`, `handover:` or `new:` and an id. */
export const planDrafts = defineDrafts({
  key: 'editor-drafts',
  /** An edit keeps the plan as it was opened, which tells the user's changes from another device's. */
  schema: editorValuesSchema.extend({ base: editorValuesSchema.optional() }),
  retyped: ({ base, ...values }, retype) => ({
    ...retyped(values, retype),
    base: base && retyped(base, retype),
  }),
});

export interface Opening {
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
  const kept = planDrafts.get(source, locale);
  if (!kept) return { source, base, values: fresh, restoredFrom: null };
  const { base: keptBase, ...values } = kept;
  const priceCurrency = values.priceCurrency ?? (source.startsWith(EDIT_SOURCE) ? base.priceCurrency : null);
  return { source, base: keptBase ?? base, values: { ...values, priceCurrency }, restoredFrom: source };
}

/** "+" is the way back to any unsaved new plan. It then stops being that of the trade that it was copied from. */
export function openingNew(blank: EditorValues, locale: string): Opening {
  const newest = planDrafts
    .sources()
    .find((source) => !source.startsWith(EDIT_SOURCE) && planDrafts.get(source, locale));
  return { ...openingAt(newest ?? 'new', blank, locale), source: `new:${newId()}` };
}

/** A copy that was retyped into another plan is left for "+". */
export function openingDuplicate(id: string, copy: EditorValues, locale: string): Opening {
  const opening = openingAt(`duplicate:${id}`, copy, locale);
  const isOwn = normalizeTicker(opening.values.ticker) === normalizeTicker(copy.ticker);
  return isOwn ? opening : openingAt(`new:${newId()}`, copy, locale);
}
