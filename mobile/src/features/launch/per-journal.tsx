import { Fragment, type ReactNode } from 'react';
import { useJournalName } from '@/storage/current-journal';

/** The tabs follow the open journal, and Sign-in is what changes it. */
const OUTLIVES_JOURNAL = ['(tabs)', 'sign-in'];

function PerJournal({ children }: { children: ReactNode }) {
  return <Fragment key={useJournalName()}>{children}</Fragment>;
}

/** Starts a pushed screen afresh when another journal opens, or one person's typing would be saved as the next's. */
export function perJournalLayout({ route, children }: { route: { name: string }; children: ReactNode }) {
  return OUTLIVES_JOURNAL.includes(route.name) ? <>{children}</> : <PerJournal>{children}</PerJournal>;
}
