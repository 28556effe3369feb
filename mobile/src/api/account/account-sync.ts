import { ApiError, hasCode } from '../api-error';
import type { ApiClient } from '../client';
import { type Link, Superseded } from '../sync/link';
import { type LoopStatus, SyncLoop } from '../sync/loop';
import { pullChanges } from '../sync/pull';
import { exchangeTrades, inServerEpoch, withdrawEverything, withdrawWithoutSync } from '../sync/round';
import { publicCount, waitingIds } from '../sync/backlog';
import type { Device, DeviceAccount } from './account-state';

export interface SyncOwner {
  call: ApiClient;
  change: (change: Partial<DeviceAccount>) => void;
  onStatus: (status: LoopStatus) => void;
  /** The server went back to earlier data, which made every setup private. */
  onRestored: () => Promise<void>;
}

export interface RunningSync {
  loop: SyncLoop;
  stop: () => void;
}

function inAccountEpoch(
  device: Device,
  account: DeviceAccount,
  owner: Omit<SyncOwner, 'onStatus'>,
  isWanted: () => boolean,
  work: (link: Link) => Promise<void>,
): Promise<void> {
  const journal = device.journals.named(account.journalName);
  const { generation } = journal;
  const isCurrent = (): boolean => isWanted() && journal.generation === generation;
  return inServerEpoch(
    { journal, call: owner.call, isCurrent, report: device.report },
    {
      epoch: account.epoch,
      onNewEpoch: (epoch) => owner.change({ epoch }),
      onSetupsLapsed: owner.onRestored,
    },
    work,
  );
}

/** Fetches all that the server holds of an account, and uploads nothing. Rejects unless all of it is stored. */
export function downloadEverything(
  device: Device,
  account: DeviceAccount,
  owner: Omit<SyncOwner, 'onStatus'>,
): Promise<void> {
  // From the start, since the cursor may have passed a trade that was not understood, or is now damaged.
  return inAccountEpoch(
    device,
    account,
    owner,
    () => true,
    async (link) => {
      const { skipped } = await pullChanges(link, { since: 0 });
      if (skipped > 0) throw new ApiError('bad_reply');
    },
  );
}

/** Syncs one account's own journal, for as long as its session and its sync switch stay as they are. */
export function startSync(device: Device, account: DeviceAccount, owner: SyncOwner): RunningSync {
  const journal = device.journals.named(account.journalName);
  let isStopped = false;

  async function work(link: Link, options: { thorough: boolean }): Promise<void> {
    try {
      // With no network a push would most likely go nowhere, yet its trades would count as sent.
      if (!device.network.isOnline()) await pullChanges(link);
      await (account.sync === 'stopping' ? withdrawEverything(link) : exchangeTrades(link, options));
    } catch (error) {
      if (hasCode(error, 'app_outdated', 'server_outdated')) await withdrawWithoutSync(link);
      throw error;
    }
  }

  async function round(options: { thorough: boolean }): Promise<boolean> {
    const { generation } = journal;
    const { epoch } = device.state.get().account!;
    try {
      await inAccountEpoch(
        device,
        { ...account, epoch },
        owner,
        () => !isStopped,
        (link) => work(link, options),
      );
    } catch (error) {
      const isExpected = error instanceof Superseded || hasCode(error, 'offline', 'unauthorized');
      // Another kind of error might quote a trade in its message.
      if (!isExpected) device.report(error instanceof ApiError ? error : new Error('sync_storage_failed'));
      throw error;
    }
    if (account.sync === 'on') return waitingIds(journal).length + journal.sharedValues.waiting().length > 0;
    if (publicCount(journal) > 0) return true;
    if (!isStopped && journal.generation === generation) owner.change({ sync: 'off' });
    return false;
  }

  const loop = new SyncLoop({
    round,
    onStatus: owner.onStatus,
    schedule: device.schedule,
    random: device.random,
    isInForeground: device.isInForeground,
  });
  const unsubscribe = journal.state.subscribe(({ dirtyCount }) => {
    if (dirtyCount > 0) loop.soon();
  });
  const stopWatchingValues = journal.sharedValues.onWaiting(() => loop.soon());
  // Not at once: a round reads the whole journal, which at launch must wait for the first screen.
  loop.soon();
  return {
    loop,
    stop() {
      isStopped = true;
      unsubscribe();
      stopWatchingValues();
      loop.stop();
    },
  };
}
