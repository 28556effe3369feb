import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { reloadAppAsync } from 'expo';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useSyncingAccount } from '@/api/current-account';
import { Banner, storeOrWarn } from '@/components';
import { loadJournal, useJournalName } from '@/storage/current-journal';
import { lostWhileOpen } from '@/storage/device-journals';
import { useJournalState } from '@/storage/journal-hooks';
import { journalWasLost } from '@/storage/journal-loss';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { usePreference } from '@/storage/preferences';

const unreadableSeen = defineJournalPreference('unreadable-seen', z.number(), 0);

/** Says when the journal was erased, or cannot be read at all. */
export function LossNotice() {
  const { t } = useLingui();
  const name = useJournalName();
  const isLostNow = useStore(lostWhileOpen, (names) => names.includes(name));
  const wasLost = usePreference(journalWasLost);
  const loadFailed = useJournalState((state) => state.loadFailed);
  const isSyncing = useSyncingAccount() !== null;

  if (isLostNow || wasLost) {
    const wayBack = isSyncing
      ? t`Sync brings back the trades that reached your account.`
      : t`To get your trades back, import your last export in Settings, or sign in if you synced them.`;
    return (
      <Banner
        kind="error"
        testID="journal-lost"
        title={t`The browser erased this journal`}
        message={isLostNow ? t`Nothing can be saved or exported until you reload. ${wayBack}` : wayBack}
        action={
          isLostNow
            ? { label: t`Reload`, onPress: () => reloadAppAsync() }
            : { label: t`Dismiss`, onPress: () => storeOrWarn(journalWasLost.reset) }
        }
      />
    );
  }
  if (!loadFailed) return null;
  return (
    <Banner
      kind="error"
      title={t`The journal could not be opened`}
      message={t`This device's storage refused to be read. Nothing was changed.`}
      action={{ label: t`Try again`, onPress: () => loadJournal() }}
    />
  );
}

export function UnreadableNotice({ lasting }: { lasting: boolean }) {
  const { t } = useLingui();
  const count = useJournalState((state) => state.unreadableCount);
  const seen = usePreference(unreadableSeen);
  if (count <= (lasting ? 0 : seen)) return null;
  return (
    <Banner
      kind="warning"
      testID="unreadable-notice"
      title={t`${plural(count, { one: '# stored trade', other: '# stored trades' })} could not be read`}
      message={t`The damaged data is kept, and Export JSON includes it. Import an earlier backup to restore a good copy.`}
      action={
        lasting
          ? undefined
          : { label: t`Dismiss`, onPress: () => storeOrWarn(() => unreadableSeen.set(count)) }
      }
    />
  );
}
