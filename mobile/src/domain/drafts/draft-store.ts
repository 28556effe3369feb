import { z } from 'zod';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { type Retype, retyping } from './retype';

/** Only drafts that the app was killed in pile up. */
const MAX_KEPT_DRAFTS = 20;

interface DraftKind<Values> {
  key: string;
  schema: z.ZodType<Values>;
  /** The trade that a draft would change, if any. The draft goes when that trade is deleted. */
  tradeIdOf: (source: string) => string | null;
  /** "1.250" is another number in another locale, so amounts are retyped when the device's has changed. */
  retyped: (values: Values, retype: Retype) => Values;
}

/** A form's unsaved text, by what it was started from. It is kept in the open journal, and does not sync. */
export interface Drafts<Values> {
  /** Newest first. */
  sources: () => string[];
  get: (source: string, locale: string) => Values | null;
  /** Null forgets the draft. */
  keep: (source: string, values: Values | null, locale: string) => void;
}

// The values are checked one draft at a time, so that one which cannot be read loses no other.
const keptSchema = z.array(
  z.object({ source: z.string(), locale: z.string().optional(), values: z.unknown() }),
);

const kinds: { tradeIds: () => string[]; forgetTrade: (id: string) => void }[] = [];

export function defineDrafts<Values>({ key, schema, tradeIdOf, retyped }: DraftKind<Values>): Drafts<Values> {
  const kept = defineJournalPreference(key, keptSchema, []);
  const store = (drafts: z.infer<typeof keptSchema>): void => {
    // A full device must not interrupt typing. The form still holds the text, and Save reports the failure.
    kept.set(drafts).catch(() => undefined);
  };
  const forget = (isGone: (source: string) => boolean): void => {
    const others = kept.get().filter(({ source }) => !isGone(source));
    if (others.length < kept.get().length) store(others);
  };
  kinds.push({
    tradeIds: () => kept.get().flatMap(({ source }) => tradeIdOf(source) ?? []),
    forgetTrade: (id) => forget((source) => tradeIdOf(source) === id),
  });

  return {
    sources: () => kept.get().map(({ source }) => source),
    get: (source, locale) => {
      const draft = kept.get().find((each) => each.source === source);
      const read = schema.safeParse(draft?.values);
      if (!draft || !read.success) return null;
      return draft.locale && draft.locale !== locale
        ? retyped(read.data, retyping(draft.locale, locale))
        : read.data;
    },
    keep: (source, values, locale) => {
      if (values === null) return forget((each) => each === source);
      const others = kept.get().filter((each) => each.source !== source);
      store([{ source, locale, values }, ...others].slice(0, MAX_KEPT_DRAFTS));
    },
  };
}

export function tradesWithDrafts(): string[] {
  return kinds.flatMap((kind) => kind.tradeIds());
}

export function forgetDraftsOf(tradeId: string): void {
  for (const kind of kinds) kind.forgetTrade(tradeId);
}
