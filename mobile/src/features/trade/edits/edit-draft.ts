import {
  type AdjustmentDraft,
  type Trade,
  hasStop,
  initialLevelsOf,
  isSameJson,
  parseAmount,
} from '@journal/core';
import { z } from 'zod';
import { defineDrafts } from '@/domain/drafts/draft-store';
import { readTarget, retypedTarget } from '@/domain/ladder/typed-target';
import type { Format } from '@/i18n/use-format';

const draftTargetSchema = z.object({
  id: z.string(),
  price: z.string(),
  r: z.string().nullable(),
  weight: z.string(),
});
export type DraftTarget = z.infer<typeof draftTargetSchema>;

/** The text of the fields being edited. The others follow the trade, which another device may change. */
const editedSchema = z.object({
  stop: z.string().optional(),
  targets: z.array(draftTargetSchema).optional(),
  thesis: z.string().optional(),
  review: z.string().optional(),
});
export type Edited = z.infer<typeof editedSchema>;
export type EditedField = keyof Edited;

/** What the trade held in each of those fields when typing began. */
const seenSchema = z.object({
  stop: z.string().nullable().optional(),
  targets: z.array(z.object({ id: z.string(), price: z.string(), weightPct: z.string() })).optional(),
  thesis: z.string().optional(),
  review: z.string().nullable().optional(),
});
export type Seen = z.infer<typeof seenSchema>;

const editDraftSchema = editedSchema.extend({ seen: seenSchema.optional() });
export type EditDraft = z.infer<typeof editDraftSchema>;

/** So that typing outlives the app being killed. */
export const editDrafts = defineDrafts<EditDraft>({
  key: 'trade-drafts',
  schema: editDraftSchema,
  retyped: (draft, retype) => ({
    ...draft,
    stop: draft.stop && retype(draft.stop),
    targets: draft.targets?.map((target) => retypedTarget(target, retype)),
  }),
});

export function fieldsIn(edited: Edited): EditedField[] {
  return editedSchema.keyof().options.filter((field) => edited[field] !== undefined);
}

export function seenIn({ stop, targets, thesis, review }: Trade): Required<Seen> {
  return {
    stop,
    targets: targets.map(({ id, price, weightPct }) => ({ id, price, weightPct })),
    thesis,
    review,
  };
}

/** The fields' text for these values of a trade's. */
export function textOf(values: Required<Seen>, { priceCurrency }: Trade, format: Format): Required<Edited> {
  return {
    stop: values.stop === null ? '' : format.typed(values.stop, priceCurrency),
    targets: values.targets.map(({ id, price, weightPct }) => ({
      id,
      price: format.typed(price, priceCurrency),
      r: null,
      weight: format.typed(weightPct),
    })),
    thesis: values.thesis,
    review: values.review ?? '',
  };
}

/** The fields that the user changed: those that say neither what they started from nor what the trade now does. */
export function changesIn(draft: EditDraft, trade: Trade, format: Format): Edited {
  if (fieldsIn(draft).length === 0) return {};
  const current = seenIn(trade);
  const unchanged = [current, { ...current, ...draft.seen }].map((values) => textOf(values, trade, format));
  const isChanged = (field: EditedField) => unchanged.every((text) => !isSameJson(text[field], draft[field]));
  return Object.fromEntries(
    fieldsIn(draft).flatMap((field) => (isChanged(field) ? [[field, draft[field]]] : [])),
  );
}

export function adjustmentIn(
  { stop, targets, thesis }: Edited,
  trade: Trade,
  locale: string,
): AdjustmentDraft {
  const levels = hasStop(trade) ? initialLevelsOf(trade) : null;
  return {
    stop: stop === undefined ? undefined : parseAmount(stop, locale),
    // A target that was hit since the draft began is fixed as it was hit.
    targets: targets?.map(
      (typed) =>
        trade.targets.find(({ id, hitAt }) => hitAt && id === typed.id) ?? {
          id: typed.id,
          ...readTarget(typed, levels, locale),
        },
    ),
    thesis,
  };
}
