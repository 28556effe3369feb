import { useLingui } from '@lingui/react/macro';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useState } from 'react';
import { z } from 'zod';
import { useSyncingAccount } from '@/api/current-account';
import { Button, Group, GroupRow, Sheet, Text, storeOrWarn } from '@/components';
import { turnSyncOn } from '@/domain/account/turn-sync-on';
import { exportJournal } from '@/domain/backup/export-journal';
import { useFormat } from '@/i18n/use-format';
import { useStorageSafety } from '@/platform/storage-safety';
import { useJournalState } from '@/storage/journal-hooks';
import { lastExportedAt } from '@/storage/last-export';
import { definePreference, usePreference } from '@/storage/preferences';

const QUIET_DAYS = 30;
const hiddenAt = definePreference('keep-safe-hidden', z.iso.datetime().nullable(), null);

/** When the open journal was last exported, as a sentence. */
export function useLastExportWords(): string {
  const { t } = useLingui();
  const at = usePreference(lastExportedAt);
  const date = useFormat().date(at);
  return at ? t`Last exported ${date}` : t`Not exported yet`;
}

/**
 * Where a browser may erase the journal and sync holds no copy: one row that leads to the ways of keeping it.
 * Unless it is `lasting`, it can be hidden for a month.
 */
export function KeepSafe({ lasting = false }: { lasting?: boolean }) {
  const { t } = useLingui();
  const { risk, isInstalled } = useStorageSafety();
  const isSyncing = useSyncingAccount() !== null;
  const hidden = usePreference(hiddenAt);
  const hasTrades = useJournalState((state) => state.open.length + state.finished.length > 0);
  const lastExport = useLastExportWords();
  const [open, setOpen] = useState(false);
  const isQuiet = isInstalled || (hidden !== null && differenceInDays(new Date(), hidden) < QUIET_DAYS);
  if (risk === 'none' || isSyncing) return null;

  const hint =
    risk === 'idleWeek' ? t`Erased after 7 days without a visit` : t`Install or sync to keep it safe`;
  return (
    <>
      {(lasting || !isQuiet) && (
        <Group>
          <GroupRow
            icon="shield"
            testID="keep-safe"
            label={isInstalled ? t`Kept only on this device` : t`Kept only in this browser`}
            description={isInstalled ? lastExport : hasTrades && !lasting ? `${hint}\n${lastExport}` : hint}
            onPress={() => setOpen(true)}
          />
        </Group>
      )}
      <Sheet title={t`Keep your journal safe`} open={open} onClose={() => setOpen(false)}>
        <Ways hasTrades={hasTrades} onLeave={() => setOpen(false)} />
        {!lasting && (
          <Button
            variant="plain"
            label={t`Remind me in a month`}
            onPress={() => {
              setOpen(false);
              return storeOrWarn(() => hiddenAt.set(new Date().toISOString()));
            }}
          />
        )}
      </Sheet>
    </>
  );
}

function Ways({ hasTrades, onLeave }: { hasTrades: boolean; onLeave: () => void }) {
  const { t } = useLingui();
  const { risk, isInstalled, install } = useStorageSafety();
  const lastExport = useLastExportWords();
  const isSafari = risk === 'idleWeek';
  // An iPhone gives an app on the Home Screen storage of its own, which starts empty.
  const safariSteps = hasTrades
    ? t`Tap Share, then Add to Home Screen (on a Mac, Add to Dock). It starts empty, so export here and import there.`
    : t`Tap Share, then Add to Home Screen (on a Mac, Add to Dock), and open the app from there.`;
  const otherSteps = install ? undefined : t`Choose Install or Add to Home Screen in the browser’s menu.`;
  return (
    <>
      <Text tone="muted">
        {isSafari
          ? t`Safari erases what a site has stored after 7 days without a visit, unless the site is on your Home Screen.`
          : t`A browser may erase what a site has stored when the device runs low on space.`}
      </Text>
      <Group>
        {!isInstalled && (
          <GroupRow
            icon="install"
            label={t`Install the app`}
            description={isSafari ? safariSteps : otherSteps}
            onPress={install ?? undefined}
          />
        )}
        <GroupRow
          icon="cloud"
          label={t`Turn on sync`}
          description={t`Keeps a copy in your account.`}
          onPress={() => {
            onLeave();
            turnSyncOn();
          }}
        />
        {hasTrades && (
          <GroupRow
            icon="save"
            label={t`Export a copy`}
            description={lastExport}
            onPress={() => exportJournal()}
          />
        )}
      </Group>
    </>
  );
}
