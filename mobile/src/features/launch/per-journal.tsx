import { Fragment, type ReactNode } from 'react';
import { useJournal, useJournalName } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';

/** These two are where the journal is changed, and the tabs are each started afresh by themselves. */
const OUTLIVES_JOURNAL = ['sign-in', 'settings', '(tabs)'];

function PerJournal({ children }: { children: ReactNode }) {
  const journal = useJournal();
  const wipes = useJournalState(() => journal.generation);
  return <Fragment key={`${useJournalName()} ${wipes}`}>{children}</Fragment>;
}

/** Starts a screen afresh when the journal is switched or wiped, or one person's typing would be left to the next. */
export function perJournalLayout({ route, children }: { route: { name: string }; children: ReactNode }) {
  return OUTLIVES_JOURNAL.includes(route.name) ? <>{children}</> : <PerJournal>{children}</PerJournal>;
}
