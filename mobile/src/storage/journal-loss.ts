import { z } from 'zod';
import { journalNamed, lostWhileOpen } from './device-journals';
import { definePreference } from './preferences';

/*
 * An erased journal opens as an empty one. To tell the two apart, the first trade leaves a mark both in the
 * journal and in the preferences, which a browser stores and evicts separately.
 */
const FILLED_META = 'filled';
const filledName = definePreference('filled-journal', z.string().nullable(), null);

/** The open journal was found erased, and the user has not yet dismissed the news. */
export const journalWasLost = definePreference('journal-lost', z.boolean(), false);

/** Before the open journal is emptied or left on purpose. */
export const forgetJournalWasFilled = filledName.reset;

function noteLoss(): void {
  try {
    filledName.reset();
    journalWasLost.set(true);
  } catch {
    // A full disk must not stop the journal from opening.
  }
}

/** Notices if the journal that is being opened was erased, or is from now on. Resolves to a way to stop. */
export async function watchForLoss(name: string): Promise<() => void> {
  const journal = journalNamed(name);
  if (filledName.get() === name && (await journal.readMeta(FILLED_META)) === undefined) noteLoss();

  let markedGeneration = filledName.get() === name ? journal.generation : null;
  function markOnceFilled(): void {
    const { generation } = journal;
    if (markedGeneration === generation || journal.listings.size === 0) return;
    markedGeneration = generation;
    journal
      .writeMeta(FILLED_META, '1')
      .then(() => generation === journal.generation && filledName.set(name))
      // It is tried again at the next launch.
      .catch(() => undefined);
  }
  markOnceFilled();
  const stops = [
    journal.state.subscribe(markOnceFilled),
    lostWhileOpen.subscribe((names) => names.includes(name) && noteLoss()),
  ];
  return () => stops.forEach((stop) => stop());
}
