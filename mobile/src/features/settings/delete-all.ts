import { plural, t } from '@lingui/core/macro';
import { type HeldJournal, heldJournals, liveTradeIds } from '@/api/account/journal-ownership';
import { accounts } from '@/api/current-account';
import { choose, confirm, toast } from '@/components';
import { exportJournal } from '@/domain/backup/export-journal';
import { holdsDrafts } from '@/domain/drafts/draft-store';
import { ownerName } from '@/domain/journal/owner-name';
import { currentJournalName, deleteAllLocalData } from '@/storage/current-journal';

/** Runs once the user has agreed, to send what is pending and sign out. False calls the deletion off. */
export type BeforeDelete = () => Promise<boolean>;

type FilledJournal = HeldJournal & { count: number };

/** The open journal, and then each other that holds anything. */
async function journalsToErase(): Promise<FilledJournal[]> {
  const filled: FilledJournal[] = [];
  for (const held of await heldJournals(accounts.device)) {
    const { name, journal } = held;
    const count = (await liveTradeIds(journal)).length + journal.state.getState().unreadableCount;
    if (name === currentJournalName()) filled.unshift({ ...held, count });
    else if (count > 0 || journal.sharedValues.keys().length > 0) filled.push({ ...held, count });
  }
  return filled;
}

function askToExport({ owner, count }: FilledJournal, place: number, total: number): Promise<boolean> {
  const name = owner && ownerName(owner);
  const trades = t`${plural(count, { one: '# trade', other: '# trades' })}`;
  const whose = name
    ? t`It belongs to ${name}`
    : owner
      ? t`It belongs to another account`
      : t`It was kept apart`;
  return confirm({
    title: t`Export journal ${place} of ${total}`,
    message: t`${whose}, and holds ${trades}. Each journal gets a file of its own.`,
    confirmLabel: t`Export`,
  });
}

/** True once every journal is in a file. Each takes a tap, since a browser silently blocks a second download. */
async function exportEveryJournal(): Promise<boolean> {
  const journals = await journalsToErase();
  for (const [at, held] of journals.entries()) {
    if (at > 0 && !(await askToExport(held, at + 1, journals.length))) return false;
    if (!(await exportJournal(held.journal, at > 0 ? String(at + 1) : undefined))) return false;
  }
  return true;
}

async function wordWhatIsErased(): Promise<string> {
  // A journal that cannot be read can still be erased.
  const journals = await journalsToErase().catch(() => []);
  const others = journals.length - 1;
  const erased =
    others > 0
      ? t`Every trade, note and setting on this device will be erased, with ${plural(others, { one: 'the other journal that it holds', other: 'the # other journals that it holds' })}. This cannot be undone.`
      : t`Every trade, note and setting on this device will be erased. This cannot be undone.`;
  return journals.some(({ journal }) => holdsDrafts(journal))
    ? t`${erased} There is also an unsaved draft, which an export holds only once you save it.`
    : erased;
}

async function deleteOnceAgreed(beforeDelete: BeforeDelete): Promise<void> {
  const answer = await choose({
    title: t`Delete all local data?`,
    message: await wordWhatIsErased(),
    choices: [
      { value: 'export', label: t`Export first`, variant: 'tinted' },
      { value: 'delete', label: t`Delete everything`, variant: 'danger' },
    ],
  });
  if (answer === 'export' && (await exportEveryJournal())) return deleteOnceAgreed(beforeDelete);
  if (answer !== 'delete' || !(await beforeDelete())) return;
  await deleteAllLocalData();
  toast(t`All local data deleted`);
}

export function askToDeleteAll(beforeDelete: BeforeDelete): Promise<void> {
  return deleteOnceAgreed(beforeDelete).catch(() =>
    toast({ kind: 'error', message: t`This device’s storage refused, so that was not finished. Try again.` }),
  );
}
