import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { FIRST_JOURNAL, journalNamed, journalNames } from './device-journals';
import type { Journal } from './journal';
import { forgetJournalWasFilled, watchForLoss } from './journal-loss';
import { clearPreferences, definePreference } from './preferences';

// Long enough for the first screen to draw before the rest of the journal is read.
const FULL_LOAD_DELAY_MS = 400;
const SWITCHED_TO_AT = 'switched-to-at';

const chosenName = definePreference('current-journal', z.string().nullable(), null);

/** Null until the app has started. A journal is here only once its own values have been read. */
export const openJournal = createStore<{ name: string; journal: Journal } | null>(() => null);

let stopWatching: (() => void) | undefined;

function opened(): { name: string; journal: Journal } {
  const open = openJournal.getState();
  if (!open) throw new Error('No journal is open before the app has started');
  return open;
}

export const currentJournalName = (): string => opened().name;
export const currentJournal = (): Journal => opened().journal;

export function useJournal(): Journal {
  return useStore(openJournal, currentJournal);
}

export function useJournalName(): string {
  return useStore(openJournal, currentJournalName);
}

/** Also what "Try again" calls after `loadFailed`. */
export function loadJournal(journal = currentJournal()): void {
  void journal.loadOpenTrades().then(() => setTimeout(() => loadWholeJournal(journal), FULL_LOAD_DELAY_MS));
}

export function loadWholeJournal(journal: Journal): void {
  // A failure shows as `loadFailed`.
  journal.loadEverything().catch(() => undefined);
}

/** The journal that was open last. With the preferences cleared, the journals themselves say which. */
export async function lastOpenName(): Promise<string> {
  const chosen = chosenName.get();
  if (chosen) return chosen;
  const names = await journalNames();
  if (names.length === 1) return FIRST_JOURNAL;
  const ranked = await Promise.all(
    names.map(async (name) => {
      const journal = journalNamed(name);
      await journal.loadOpenTrades();
      const at = Number(await journal.readMeta(SWITCHED_TO_AT)) || 0;
      return { name, at, openTrades: journal.state.getState().open.length };
    }),
  );
  return ranked.sort((a, b) => b.at - a.at || b.openTrades - a.openTrades)[0]!.name;
}

async function open(name: string): Promise<void> {
  if (openJournal.getState()?.name === name) return;
  const journal = journalNamed(name);
  loadJournal(journal);
  const [, stopWatchingThis] = await Promise.all([journal.loadValues(), watchForLoss(name)]);
  stopWatching?.();
  stopWatching = stopWatchingThis;
  openJournal.setState({ name, journal }, true);
}

/** Opens a journal at start, and from then on follows a switch that another tab makes. */
export async function openFirstJournal(name: string): Promise<void> {
  await open(name);
  chosenName.subscribe((chosen) => void open(chosen ?? FIRST_JOURNAL).catch(() => undefined));
}

export async function switchJournal(name: string): Promise<void> {
  await journalNamed(name).writeMeta(SWITCHED_TO_AT, String(Date.now()));
  if (name !== currentJournalName()) forgetJournalWasFilled();
  await open(name);
  chosenName.set(name);
}

/** Every journal and preference on this device. It tells the server nothing. */
export async function deleteAllLocalData(): Promise<void> {
  forgetJournalWasFilled();
  await Promise.all((await journalNames()).map((name) => journalNamed(name).wipe()));
  await open(FIRST_JOURNAL);
  clearPreferences();
}
