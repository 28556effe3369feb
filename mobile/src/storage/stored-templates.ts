import { type LadderTemplate, isSameJson, ladderTemplateSchema } from '@journal/core';
import { z } from 'zod';
import type { Journal } from './journal';

/* Each template is a value of its own, so that two devices that each add one end with both. */
const PREFIX = 'template:';
const DEFAULT_KEY = 'default-template';

const storedSchema = ladderTemplateSchema.omit({ isDefault: true }).extend({ place: z.number().catch(0) });
const keyOf = ({ name }: { name: string }): string => PREFIX + name.toLowerCase();

export function templateKeys({ sharedValues }: Journal): string[] {
  return sharedValues.keys().filter((key) => key.startsWith(PREFIX) || key === DEFAULT_KEY);
}

function storedIn(journal: Journal): z.infer<typeof storedSchema>[] {
  return templateKeys(journal)
    .flatMap((key) => storedSchema.safeParse(journal.sharedValues.get(key)).data ?? [])
    .sort((a, b) => a.place - b.place || (a.name < b.name ? -1 : 1));
}

/** In the order in which they were saved. One that cannot be read is left out, and stays stored. */
export function templatesOf(journal: Journal): LadderTemplate[] {
  const defaultKey = journal.sharedValues.get(DEFAULT_KEY);
  return storedIn(journal).map(({ name, shape }) => ({
    name,
    shape,
    isDefault: keyOf({ name }) === defaultKey,
  }));
}

/** The journal values that make its templates these. What is unchanged is not written again. */
export function templateEntries(
  journal: Journal,
  wanted: readonly LadderTemplate[],
): Record<string, unknown> {
  const held = new Map(storedIn(journal).map((stored) => [keyOf(stored), stored]));
  const entries: Record<string, unknown> = {};
  let lastPlace = Math.max(0, ...[...held.values()].map(({ place }) => place));

  for (const { name, shape } of wanted) {
    const key = keyOf({ name });
    const before = held.get(key);
    held.delete(key);
    if (before?.name === name && isSameJson(before.shape, shape)) continue;
    entries[key] = { name, shape, place: before?.place ?? ++lastPlace };
  }
  for (const key of held.keys()) entries[key] = undefined;

  const chosen = wanted.find(({ isDefault }) => isDefault);
  const defaultKey = chosen && keyOf(chosen);
  if (defaultKey !== journal.sharedValues.get(DEFAULT_KEY)) entries[DEFAULT_KEY] = defaultKey;
  return entries;
}
