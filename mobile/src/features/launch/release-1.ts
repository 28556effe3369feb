import { ladderTemplateSchema, themeSchema } from '@journal/core';
import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { accountKey, deviceAccountSchema } from '@/api/account/account-state';
import { writeOwner } from '@/api/account/journal-ownership';
import { noteSignedOut } from '@/api/account/signed-out-trades';
import { accountState } from '@/api/current-account';
import { deviceCurrency } from '@/platform/device-currency';
import { lastOpenName } from '@/storage/current-journal';
import { journalNamed, journalNames } from '@/storage/device-journals';
import type { Journal } from '@/storage/journal';
import { parseStored } from '@/storage/parse-stored';
import { preferenceStorage } from '@/storage/preferences';
import { theme } from '@/storage/settings';
import { adoptSettings } from '@/storage/stored-settings';
import { templateEntries } from '@/storage/stored-templates';

/*
 * Release 1 kept a person's things among the device's preferences. Each step here copies one of them, changing
 * nothing that is in its new place already, and only then removes it. So a start that is cut short is finished
 * by the next. Trades need no step: their records are read as they are.
 */
type Step = (stored: unknown, open: Journal, key: string) => Promise<void>;

const objectSchema = z.record(z.string(), z.unknown()).catch({});

function itemsOf<Item>(schema: z.ZodType<Item>, stored: unknown): Item[] {
  const items = z.array(z.unknown()).catch([]).parse(stored);
  return items.map((item) => schema.safeParse(item)).flatMap((item) => (item.success ? [item.data] : []));
}

const moveLocalValue: Step = async (stored, { localValues }, key) => {
  if (localValues.get(key) === undefined) await localValues.set(key, stored);
};

const moveSettings: Step = async (stored, open) => {
  const fields = objectSchema.parse(stored);
  await adoptSettings(open, fields, deviceCurrency());
  const chosenTheme = themeSchema.safeParse(fields.theme).data;
  if (chosenTheme) theme.set(chosenTheme);
};

const moveTemplates: Step = (stored, open) =>
  open.sharedValues.adopt(templateEntries(open, itemsOf(ladderTemplateSchema, stored)));

/** A draft of a stored trade goes to the journal that holds the trade, and any other to the open one. */
async function moveDrafts(
  drafts: { tradeId?: string; draft: unknown }[],
  open: Journal,
  key: string,
): Promise<void> {
  const journals = [open, ...(await journalNames()).map(journalNamed)];
  const byJournal = new Map<Journal, unknown[]>();
  for (const { tradeId, draft } of drafts) {
    const copies = tradeId ? await Promise.all(journals.map((journal) => journal.read([tradeId]))) : [];
    const holder = journals[copies.findIndex(([copy]) => copy)] ?? open;
    byJournal.set(holder, [...(byJournal.get(holder) ?? []), draft]);
  }
  for (const [journal, held] of byJournal) {
    await journal.loadValues();
    await moveLocalValue(held, journal, key);
  }
}

const moveEditorDrafts: Step = (stored, open, key) => {
  const drafts = itemsOf(z.looseObject({ source: z.string() }), stored);
  const tradeIdIn = (source: string) => /^(?:edit|duplicate):(.+)$/.exec(source)?.[1];
  return moveDrafts(
    drafts.map((draft) => ({ tradeId: tradeIdIn(draft.source), draft })),
    open,
    key,
  );
};

const moveTradeDrafts: Step = (stored, open, key) => {
  const drafts = itemsOf(z.tuple([z.string(), z.unknown()]), stored);
  return moveDrafts(
    drafts.map(([source, values]) => ({ tradeId: source, draft: { source, values } })),
    open,
    key,
  );
};

const moveOwners: Step = async (stored, open) => {
  const state = objectSchema.parse(stored);
  const account = deviceAccountSchema.omit({ journalName: true }).safeParse(state.account).data;
  for (const [key, journalName] of itemsOf(
    z.tuple([z.string(), z.string()]),
    Object.entries(objectSchema.parse(state.journals)),
  )) {
    const [serverUrl, userId = ''] = key.split(' ');
    const journal = journalNamed(journalName);
    const signedIn = account && accountKey(account) === key ? account : undefined;
    await writeOwner(journal, signedIn ?? { serverUrl, userId });
    if (signedIn) accountState.set({ account: { ...signedIn, journalName } });
    // Nothing tells which of its unsent trades were made while signed out, so all of them are asked about.
    else if (journal === open) await noteSignedOut(journal, []);
  }
};

const STEPS: Record<string, Step> = {
  accounts: moveOwners,
  settings: moveSettings,
  'ladder-templates': moveTemplates,
  'editor-drafts': moveEditorDrafts,
  'trade-drafts': moveTradeDrafts,
  'dashboard-unit': moveLocalValue,
  'figures-period': moveLocalValue,
  'figures-currency': moveLocalValue,
  'feed-scope': moveLocalValue,
  'unreadable-seen': moveLocalValue,
};

export async function migrateFromRelease1(): Promise<void> {
  const preferences = preferenceStorage();
  // These replies were cached for no journal in particular, and a new version never reads an older one's.
  createMMKV({ id: 'query-cache' }).clearAll();
  const waiting = Object.entries(STEPS).filter(([key]) => preferences.contains(key));
  if (waiting.length === 0) return;

  const open = journalNamed(await lastOpenName());
  await open.loadValues();
  for (const [key, step] of waiting) {
    await step(parseStored(preferences.getString(key)), open, key);
    preferences.remove(key);
  }
}
