import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { z } from 'zod';
import { loadJournal } from '@/storage/current-journal';
import { useJournalState } from '@/storage/journal-hooks';
import { usePreference } from '@/storage/preferences';
import { defineJournalPreference } from '@/storage/journal-preferences';
import { storeOrWarn, Banner } from '@/components';

const unreadableSeen = defineJournalPreference('unreadable-seen', z.number(), 0);

/** Says when the journal, or some of its trades, could not be read. Only a `lasting` notice can't be dismissed. */
export function JournalNotices({ lasting = false }: { lasting?: boolean }) {
  const { t } = useLingui();
  const loadFailed = useJournalState((state) => state.loadFailed);
  const count = useJournalState((state) => state.unreadableCount);
  const seen = usePreference(unreadableSeen);

  if (loadFailed) {
    return (
      <Banner
        kind="error"
        title={t`The journal could not be opened`}
        message={t`This device's storage refused to be read. Nothing was changed.`}
        action={{ label: t`Try again`, onPress: () => loadJournal() }}
      />
    );
  }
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
