import { type AdjustmentDraft, type Trade, parseAmount, initialLevelsOf } from '@journal/core';
import { z } from 'zod';
import { readTarget } from '@/domain/ladder/typed-target';
import type { Format } from '@/i18n/use-format';
import { definePreference } from '@/storage/preferences';

const draftTargetSchema = z.object({
  id: z.string(),
  price: z.string(),
  r: z.string().nullable(),
  weight: z.string(),
});
export type DraftTarget = z.infer<typeof draftTargetSchema>;

/** The text of the fields being edited. The others follow the trade, which another device may change. */
const editDraftSchema = z.object({
  stop: z.string().optional(),
  targets: z.array(draftTargetSchema).optional(),
  thesis: z.string().optional(),
});
export type EditDraft = z.infer<typeof editDraftSchema>;

const keptDrafts = definePreference('trade-drafts', z.array(z.tuple([z.string(), editDraftSchema])), []);

export function isEmptyDraft(draft: EditDraft): boolean {
  return Object.values(draft).every((field) => field === undefined);
}

export function keptDraft(tradeId: string): EditDraft {
  return new Map(keptDrafts.get()).get(tradeId) ?? {};
}

/** So that typing outlives the app being killed. */
export function keepDraft(tradeId: string, draft: EditDraft): void {
  const others = keptDrafts.get().filter(([id]) => id !== tradeId);
  try {
    keptDrafts.set(isEmptyDraft(draft) ? others : [...others, [tradeId, draft]]);
  } catch {
    // On a full disk the draft stays on screen, and Save reports the cause.
  }
}

export function draftTargetsOf(trade: Trade, format: Format): DraftTarget[] {
  return trade.targets.map(({ id, price, weightPct }) => ({
    id,
    price: format.typed(price),
    r: null,
    weight: format.typed(weightPct),
  }));
}

/** The draft without the fields that say what the trade already does. */
export function changesIn({ stop, targets, thesis }: EditDraft, trade: Trade, format: Format): EditDraft {
  const isSameLadder = JSON.stringify(targets) === JSON.stringify(draftTargetsOf(trade, format));
  return {
    stop: stop === format.typed(trade.stop) ? undefined : stop,
    targets: isSameLadder ? undefined : targets,
    thesis: thesis === trade.thesis ? undefined : thesis,
  };
}

export function readDraft(
  { stop, targets, thesis }: EditDraft,
  trade: Trade,
  locale: string,
): AdjustmentDraft {
  return {
    stop: stop === undefined ? undefined : parseAmount(stop, locale),
    // A target that was hit since the draft began is fixed as it was hit.
    targets: targets?.map(
      (typed) =>
        trade.targets.find(({ id, hitAt }) => hitAt && id === typed.id) ?? {
          id: typed.id,
          ...readTarget(typed, initialLevelsOf(trade), locale),
        },
    ),
    thesis,
  };
}
