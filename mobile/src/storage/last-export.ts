import { z } from 'zod';
import type { Journal } from './journal';
import { defineJournalPreference } from './journal-preferences';

export const lastExportedAt = defineJournalPreference('last-export', z.iso.datetime().nullable(), null);

/** Never rejects: the export itself has succeeded. */
export async function noteExport(journal: Journal): Promise<void> {
  await lastExportedAt.setIn(journal, new Date().toISOString()).catch(() => undefined);
}
