import { compareText } from './envelope';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MAX_REVIEW_LENGTH, type TradeRecord } from './records';
import { valuesOf } from './slots';
import type { Annotations } from './trade';

export const MAX_TAGS = 10;

/** Each has the slot of its own name. */
export const TEXT_FIELD_LIMITS = {
  setup: MAX_LABEL_LENGTH,
  review: MAX_REVIEW_LENGTH,
  cancelReason: MAX_NOTE_LENGTH,
};
export type TextField = keyof typeof TEXT_FIELD_LIMITS;

export function isTextField(slot: string): slot is TextField {
  return Object.hasOwn(TEXT_FIELD_LIMITS, slot);
}

export function tidyLabel(typed: string): string {
  return typed.trim().replace(/\s+/g, ' ');
}

/** Equal for two spellings of one setup or tag. */
export function labelKey(name: string): string {
  return tidyLabel(name).normalize('NFC').toLowerCase();
}

const TAG_PREFIX = 'tag:';
export const tagSlot = (name: string): string => TAG_PREFIX + labelKey(name);

export function annotationsOf(records: readonly TradeRecord<'annotation'>[]): Annotations {
  const annotations: Annotations = { setup: null, tags: [], review: null, cancelReason: null };
  for (const { slot, text } of valuesOf(records).sort((a, b) => compareText(a.slot, b.slot))) {
    if (isTextField(slot)) annotations[slot] = text;
    else if (slot.startsWith(TAG_PREFIX)) annotations.tags.push(text);
  }
  return annotations;
}
