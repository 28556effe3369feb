import { z } from 'zod';
import type { Journal } from '@/storage/journal';
import { type JournalPreference, defineJournalPreference } from '@/storage/journal-preferences';
import { type Retype, retyping } from './retype';

/** Only drafts that the app was killed in pile up. */
const MAX_KEPT_DRAFTS = 20;

/** Before a trade's id, the source of the Editor's draft of changes to that plan. */
export const EDIT_SOURCE = 'edit:';

// The values are checked one draft at a time, so that one which cannot be read loses no other.
const keptSchema = z.array(
  z.object({ source: z.string(), locale: z.string().optional(), values: z.unknown() }),
);
type KeptDraft = z.infer<typeof keptSchema>[number];

interface Shelf {
  kept: JournalPreference<KeptDraft[]>;
  /** The trade that a draft would change, if any. */
  tradeIdOf: (source: string) => string | null;
}

// Listed here and not by each form, whose code may not have been loaded by the time that a trade is deleted.
const SHELVES = {
  'editor-drafts': {
    kept: defineJournalPreference('editor-drafts', keptSchema, []),
    tradeIdOf: (source) => (source.startsWith(EDIT_SOURCE) ? source.slice(EDIT_SOURCE.length) : null),
  },
  'trade-drafts': {
    kept: defineJournalPreference('trade-drafts', keptSchema, []),
    tradeIdOf: (source) => source,
  },
} satisfies Record<string, Shelf>;

interface DraftKind<Values> {
  key: keyof typeof SHELVES;
  schema: z.ZodType<Values>;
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

function store({ kept }: Shelf, drafts: KeptDraft[]): void {
  // A full device must not interrupt typing. The form still holds the text, and Save reports the failure.
  kept.set(drafts).catch(() => undefined);
}

function forget(shelf: Shelf, isGone: (source: string) => boolean): void {
  const others = shelf.kept.get().filter(({ source }) => !isGone(source));
  if (others.length < shelf.kept.get().length) store(shelf, others);
}

export function defineDrafts<Values>({ key, schema, retyped }: DraftKind<Values>): Drafts<Values> {
  const shelf = SHELVES[key];
  const { kept } = shelf;
  return {
    sources: () => kept.get().map(({ source }) => source),
    get: (source, locale) => {
      const draft = kept.get().find((each) => each.source === source);
      const read = draft && schema.safeParse(draft.values);
      if (!read?.success) return null;
      return draft?.locale && draft.locale !== locale
        ? retyped(read.data, retyping(draft.locale, locale))
        : read.data;
    },
    keep: (source, values, locale) => {
      if (values === null) return forget(shelf, (each) => each === source);
      const others = kept.get().filter((each) => each.source !== source);
      store(shelf, [{ source, locale, values }, ...others].slice(0, MAX_KEPT_DRAFTS));
    },
  };
}

export function forgetDraftsOfDeleted(isInJournal: (tradeId: string) => boolean): void {
  for (const shelf of Object.values(SHELVES)) {
    forget(shelf, (source) => {
      const id = shelf.tradeIdOf(source);
      return id !== null && !isInJournal(id);
    });
  }
}

/** The journal's values must have been read. */
export function holdsDrafts({ localValues }: Journal): boolean {
  return Object.keys(SHELVES).some((key) => keptSchema.catch([]).parse(localValues.get(key)).length > 0);
}
