import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { findStoreNames, openKeyValueStore } from '@/platform/key-value-store';
import { newId } from '@/platform/new-id';
import { Journal } from './journal';
import { definePreference } from './preferences';

/** The journal of a fresh install, and the start of every other's name. */
export const FIRST_JOURNAL = 'journal';

const knownNames = definePreference('known-journals', z.array(z.string()), [FIRST_JOURNAL]);
const journals = new Map<string, Journal>();

/** The names of the journals that the browser has erased since the app started. */
export const lostWhileOpen = createStore<readonly string[]>(() => []);

export function journalNamed(name: string): Journal {
  let journal = journals.get(name);
  if (!journal) {
    const store = openKeyValueStore(name, () => lostWhileOpen.setState((names) => [...names, name], true));
    journal = new Journal(store, { now: () => new Date().toISOString(), newId });
    journals.set(name, journal);
  }
  return journal;
}

/** Listed before anything is stored in it, so that no journal can be left where nothing finds it. */
export function createJournal(): string {
  const name = `${FIRST_JOURNAL}-${newId()}`;
  knownNames.set([...knownNames.get(), name]);
  return name;
}

/** Every journal on this device, those too that a browser kept when it cleared the preferences. */
export async function journalNames(): Promise<string[]> {
  const found = (await findStoreNames()).filter((name) => name.split('-')[0] === FIRST_JOURNAL);
  return [...new Set([...knownNames.get(), ...found])];
}
