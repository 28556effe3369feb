import type { LadderShape, LadderTemplate } from '@journal/core';
import { currentJournal } from './current-journal';
import { watchJournalValue } from './journal-preferences';
import { templateEntries, templateKeys, templatesOf } from './stored-templates';

export { templatesOf };

export const savedTemplates = {
  ...watchJournalValue(
    (journal) => (journal ? templateKeys(journal).map((key) => journal.sharedValues.get(key)) : []),
    (journal) => (journal ? templatesOf(journal) : []),
  ),
  /** Rejects if they cannot be stored. */
  set(templates: readonly LadderTemplate[]): Promise<void> {
    const journal = currentJournal();
    return journal.sharedValues.setAll(templateEntries(journal, templates));
  },
};

export function defaultShape(): LadderShape | null {
  return savedTemplates.get().find((template) => template.isDefault)?.shape ?? null;
}
