import { OwnerNotice, RestoredNotice, VersionNotice } from './account-notices';
import { LossNotice, UnreadableNotice } from './storage-notices';

/** What the user must know before trusting a screen's trades. Only a `lasting` notice can't be dismissed. */
export function JournalNotices({ lasting = false }: { lasting?: boolean }) {
  return (
    <>
      <LossNotice />
      <UnreadableNotice lasting={lasting} />
      <OwnerNotice lasting={lasting} />
      <VersionNotice />
      <RestoredNotice />
    </>
  );
}
