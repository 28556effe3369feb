import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { hasCode, isConnectionError } from '@/api/api-error';
import { accounts, lastSyncedAt, useSyncStatus } from '@/api/current-account';
import { wordApiError } from '@/api/error-words';
import { idsWhere } from '@/api/sync/backlog';
import { Banner, GroupRow, Icon } from '@/components';
import { openTrade } from '@/domain/trade/trade-row';
import { useFormat } from '@/i18n/use-format';
import { currentJournal } from '@/storage/current-journal';
import { usePreference } from '@/storage/preferences';
import { useSyncBacklog } from '../use-sync-backlog';

export function StatusRow() {
  const { t } = useLingui();
  const status = useSyncStatus();
  const syncedAt = usePreference(lastSyncedAt);
  const time = useFormat().dateTime(syncedAt);
  const { unsynced, refused } = useSyncBacklog();
  const count = unsynced - refused;

  let value =
    status?.phase !== 'synced' || count > 0 ? t`Syncing…` : refused > 0 ? t`Partly synced` : t`Up to date`;
  let reason = '';
  if (status?.phase === 'failed') {
    value = hasCode(status.error, 'offline') ? t`Offline` : t`Not synced`;
    reason = hasCode(status.error, 'offline', 'unreachable')
      ? t`Sync resumes once the server can be reached.`
      : wordApiError(status.error);
  }
  const sentences = [
    count > 0 ? t`${plural(count, { one: '# trade', other: '# trades' })} waiting.` : '',
    reason,
    syncedAt ? t`Last synced ${time}` : t`No sync has finished yet`,
  ];
  return (
    <GroupRow
      icon={status?.phase === 'failed' && isConnectionError(status.error) ? 'offline' : 'cloud'}
      label={t`Sync now`}
      testID="sync-status"
      value={value}
      description={sentences.filter(Boolean).join('\n')}
      trailing={<Icon name="refresh" size={18} tone="muted" />}
      onPress={() => accounts.syncNow({ thorough: true })}
    />
  );
}

function openFirstRefused(): void {
  const [id] = idsWhere(currentJournal(), ({ summary, sync }) => summary !== null && sync.refusal !== null);
  if (id) openTrade(id);
}

export function RefusedNotice() {
  const { t } = useLingui();
  const { refused } = useSyncBacklog();
  if (refused === 0) return null;
  return (
    <Banner
      kind="warning"
      title={t`The server refused ${plural(refused, { one: '# trade', other: '# trades' })}`}
      message={t`Nothing is lost: each stays on this device and says why.`}
      action={{ label: t`Open one`, onPress: openFirstRefused }}
    />
  );
}
