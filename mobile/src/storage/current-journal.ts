import { z } from 'zod';
import { openKeyValueStore } from '@/platform/key-value-store';
import { newId } from '@/platform/new-id';
import { Journal } from './journal';
import { clearPreferences, definePreference, usePreference } from './preferences';

/** The journal of a fresh install. It may later join an account; other accounts get stores of their own. */
const DEVICE_JOURNAL = 'journal';

// Long enough for the first screen to draw before the rest of the journal is read.
const FULL_LOAD_DELAY_MS = 400;

const currentName = definePreference('current-journal', z.string(), DEVICE_JOURNAL);
const knownNames = definePreference('known-journals', z.array(z.string()), [DEVICE_JOURNAL]);
const journals = new Map<string, Journal>();

export function journalNamed(name: string): Journal {
  let journal = journals.get(name);
  if (!journal) {
    journal = new Journal(openKeyValueStore(name), { now: () => new Date().toISOString(), newId });
    journals.set(name, journal);
  }
  return journal;
}

/** The names of all the journals on this device. */
export function journalNames(): readonly string[] {
  return knownNames.get();
}

export function currentJournalName(): string {
  return currentName.get();
}

export function currentJournal(): Journal {
  return journalNamed(currentName.get());
}

export function useJournal(): Journal {
  return journalNamed(usePreference(currentName));
}

/** Also what "Try again" calls after `loadFailed`. */
export function loadJournal(): void {
  const journal = currentJournal();
  void journal.loadOpenTrades().then(() => setTimeout(() => loadWholeJournal(journal), FULL_LOAD_DELAY_MS));
}

export function loadWholeJournal(journal: Journal): void {
  // A failure shows as `loadFailed`.
  journal.loadEverything().catch(() => undefined);
}

export function switchJournal(name: string): void {
  if (!knownNames.get().includes(name)) knownNames.set([...knownNames.get(), name]);
  currentName.set(name);
}

/** Every journal and preference on this device. It tells the server nothing. */
export async function deleteAllLocalData(): Promise<void> {
  await Promise.all(journalNames().map((name) => journalNamed(name).wipe()));
  clearPreferences();
}

currentName.subscribe(loadJournal);
loadJournal();
