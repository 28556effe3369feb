import { MAX_TAGS, TEXT_FIELD_LIMITS, type TextField, labelKey, tagSlot, tidyLabel } from './annotations';
import {
  ANY_STATE,
  type Command,
  type Decision,
  type TradeInput,
  allOf,
  carriedOver,
  whenIn,
} from './command';
import { MAX_LABEL_LENGTH, type NewRecord } from './records';
import { nextInSlot, slotNamed } from './slots';

/** What is left out stays as it is. Null, or blank text, clears a field. */
export interface AnnotationChange extends Partial<Record<TextField, string | null>> {
  addTags?: readonly string[];
  removeTags?: readonly string[];
}

const TOO_LONG = { setup: 'labelTooLong', review: 'reviewTooLong', cancelReason: 'noteTooLong' } as const;

function setSlot({ records }: TradeInput, name: string, text: string): NewRecord[] {
  const slot = slotNamed(records.annotation, name);
  if (text === (slot && !slot.winner.removed ? slot.winner.text : '')) return [];
  const value = { type: 'annotation', slot: name, text, removed: text === '' } as const;
  return [{ ...(slot && carriedOver(slot.winner)), ...value, ...nextInSlot(slot) }];
}

function setText(input: TradeInput, field: TextField, typed: string | null | undefined): Decision {
  if (typed === undefined) return [];
  const text = field === 'setup' ? tidyLabel(typed ?? '') : (typed ?? '').trim();
  return text.length > TEXT_FIELD_LIMITS[field] ? { code: TOO_LONG[field] } : setSlot(input, field, text);
}

function setTags(input: TradeInput, { addTags = [], removeTags = [] }: AnnotationChange): Decision {
  const added = addTags.map(tidyLabel).filter((name) => name !== '');
  if (added.some((name) => name.length > MAX_LABEL_LENGTH)) return { code: 'labelTooLong' };

  const tags = new Set(input.trade.tags.map(labelKey));
  const before = tags.size;
  for (const name of removeTags) tags.delete(labelKey(name));
  for (const name of added) tags.add(labelKey(name));
  // Two devices' tags together may pass the limit, and can then still be renamed.
  if (tags.size > Math.max(MAX_TAGS, before)) return { code: 'tooManyTags' };

  const bySlot = new Map<string, string>([
    ...removeTags.map((name) => [tagSlot(name), ''] as const),
    ...added.map((name) => [tagSlot(name), name] as const),
  ]);
  return [...bySlot].flatMap(([slot, text]) => setSlot(input, slot, text));
}

export function annotate(change: AnnotationChange): Command {
  return whenIn(ANY_STATE, (input) => {
    const fields = Object.keys(TEXT_FIELD_LIMITS) as TextField[];
    return allOf([...fields.map((field) => setText(input, field, change[field])), setTags(input, change)]);
  });
}
