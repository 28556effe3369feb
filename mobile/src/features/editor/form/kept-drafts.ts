import { z } from 'zod';
import { definePreference } from '@/storage/preferences';
import { type EditorValues, editorValuesSchema, retyped } from './editor-values';

/** Only drafts that the app was killed in, or whose trade has gone, pile up. */
const MAX_KEPT_DRAFTS = 20;

/** What a draft was started from. */
export type DraftSource = 'new' | `${'edit' | 'duplicate' | 'handover'}:${string}`;

const keptDraftSchema = z.object({
  source: z.string().transform((source) => source as DraftSource),
  locale: z.string(),
  values: editorValuesSchema,
});

/** Newest first. */
const keptDrafts = definePreference('editor-drafts', z.array(keptDraftSchema), []);

/** After a restart "+" is the way back to any unsaved new plan, however it was started. */
export function keptDraft(
  source: DraftSource,
  locale: string,
): { source: DraftSource; values: EditorValues } | null {
  const kept = keptDrafts
    .get()
    .find((draft) => (source === 'new' ? !draft.source.startsWith('edit:') : draft.source === source));
  return kept ? { source: kept.source, values: retyped(kept.values, kept.locale, locale) } : null;
}

/** Null forgets the draft. */
export function keepDraft(source: DraftSource, draft: { values: EditorValues; locale: string } | null): void {
  const others = keptDrafts.get().filter((kept) => kept.source !== source);
  if (!draft && others.length === keptDrafts.get().length) return;
  try {
    keptDrafts.set(draft ? [{ source, ...draft }, ...others].slice(0, MAX_KEPT_DRAFTS) : others);
  } catch {
    // A full device must not interrupt typing. The form still holds the plan, and Save reports the failure.
  }
}
