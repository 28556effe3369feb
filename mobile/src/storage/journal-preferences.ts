import type { z } from 'zod';
import { currentJournal, openJournal } from './current-journal';
import type { Journal } from './journal';
import type { Watchable } from './preferences';

export interface JournalPreference<Value> extends Watchable<Value> {
  /** Shows at once. If it cannot be stored, the old value comes back and the promise rejects. */
  set: (value: Value) => Promise<void>;
  reset: () => Promise<void>;
  /** For a write that may come after another journal has been opened, which must not get it. */
  setIn: (journal: Journal, value: Value) => Promise<void>;
}

const listeners = new Set<() => void>();
const tellListeners = (): void => [...listeners].forEach((listener) => listener());

let stopsFollowing: (() => void)[] = [];

function followOpenJournal(): void {
  const journal = openJournal.getState()?.journal;
  stopsFollowing.forEach((stop) => stop());
  const tables = journal ? [journal.localValues, journal.sharedValues] : [];
  stopsFollowing = tables.map((table) => table.subscribe(tellListeners));
  tellListeners();
}
openJournal.subscribe(followOpenJournal);
followOpenJournal();

/**
 * Follows something that is worked out from the open journal's values. It is worked out again, and its
 * listeners are told, only when one of its `inputs` changes. Before the start there is no journal.
 */
export function watchJournalValue<Value>(
  inputs: (journal: Journal | undefined) => unknown[],
  read: (journal: Journal | undefined) => Value,
): Watchable<Value> {
  let held: { inputs: unknown[]; value: Value } | undefined;
  function get(): Value {
    const journal = openJournal.getState()?.journal;
    const now = inputs(journal);
    const before = held?.inputs;
    if (!held || now.length !== before?.length || now.some((input, at) => input !== before[at])) {
      held = { inputs: now, value: read(journal) };
    }
    return held.value;
  }
  return {
    get,
    subscribe(listener) {
      let told = get();
      const tellIfChanged = (): void => {
        if (told !== get()) listener((told = get()));
      };
      listeners.add(tellIfChanged);
      return () => void listeners.delete(tellIfChanged);
    },
  };
}

/**
 * Declares a value that belongs to a person, and so to their journal on this device. It does not sync.
 * What is stored is validated; anything else reads as `initial`.
 */
export function defineJournalPreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): JournalPreference<Value> {
  const store = (journal: Journal, value: Value | undefined): Promise<void> =>
    journal.localValues.set(key, value);
  return {
    ...watchJournalValue(
      (journal) => [journal?.localValues.get(key)],
      (journal) => {
        const stored = journal?.localValues.get(key);
        return stored === undefined ? initial : schema.catch(initial).parse(stored);
      },
    ),
    set: (value) => store(currentJournal(), value),
    reset: () => store(currentJournal(), undefined),
    setIn: store,
  };
}
