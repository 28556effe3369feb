import { type Command, type Trade, hide, publish } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import { accounts, useAccount, useSyncStatus, useSyncingAccount } from '@/api/current-account';
import { Banner, Group, SwitchRow, toast } from '@/components';
import { wordRefusal } from '@/domain/trade/problem-words';
import { useFormat } from '@/i18n/use-format';
import { useJournal } from '@/storage/current-journal';
import { useTrade } from '@/storage/journal-hooks';

function PublicToggle({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useLingui();
  const handle = useAccount()?.handle ?? '';
  return (
    <Group
      footnote={t`A public setup shows other traders the ticker, direction, entry, stop, targets and state, as @${handle}. Never your quantity, risk, account size, P&L or notes.`}
    >
      <SwitchRow
        className="px-4"
        label={t`Public`}
        testID="public-toggle"
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}

function commandFor(isPublic: boolean): Command {
  const { account } = accounts;
  return isPublic && account ? publish(account.epoch) : hide();
}

const PUBLIC_SLOT = { Toggle: PublicToggle, commandFor };

/** For the Editor, while sync is on. */
export function usePublicSlot(): typeof PUBLIC_SLOT | undefined {
  return useSyncingAccount() ? PUBLIC_SLOT : undefined;
}

/** For Trade Detail: the public toggle, and what the server has not taken. */
export function TradeSharing({ trade }: { trade: Trade }) {
  const { t } = useLingui();
  const format = useFormat();
  const journal = useJournal();
  const view = useTrade(trade.id);
  const isSyncing = useSyncingAccount() !== null;
  const status = useSyncStatus();
  if (view.status !== 'ready') return null;

  const { sync } = view;
  const isStalled = !status || status.phase === 'failed';
  const refusals: Record<string, string> = {
    trade_too_large: t`Its history is too large for the server.`,
    account_full: t`Your account has no more room on the server.`,
  };
  const reason = refusals[sync.refusal ?? ''] ?? t`The server could not read it.`;
  const setPublic = async (isPublic: boolean) => {
    const result = await journal.run(trade.id, commandFor(isPublic));
    if (!result.ok) toast({ kind: 'error', message: wordRefusal(result.refusal, trade, format) });
  };

  return (
    <>
      {sync.refusal !== null && (
        <Banner kind="warning" title={t`Not synced`} message={t`${reason} It is safe on this device.`} />
      )}
      {/* A trade that was left public at sign-out can still be made private. */}
      {(isSyncing || trade.isPublic) && <PublicToggle value={trade.isPublic} onChange={setPublic} />}
      {sync.mayBePublic && !trade.isPublic && isStalled && (
        <Banner
          kind="warning"
          icon="public"
          title={t`Still public`}
          message={t`Other traders can see this setup until this device next syncs.`}
        />
      )}
    </>
  );
}
