import { API_LIMITS, type TradeLog, isErased, isPublicIn } from '@journal/core';
import {
  type Journal,
  NEVER_SENT,
  OFFERED_META,
  changedLocally,
  inPages,
  isShownAsPublic,
} from '@/storage/journal';
import { hasCode } from '../api-error';
import { type Link, Superseded, type SyncPair, forgetEpoch, openLink, readEpoch, writeEpoch } from './link';
import { pullChanges } from './pull';
import { PUSH_PAGE, deleteSetup, pushTrades, pushValues } from './push';
import { awaitsWithdrawal, hidePublicTrades, idsWhere, waitingIds } from './backlog';

/** Every trade is marked before the epoch is stored, so a start that is cut short is made again. */
async function startOver({ journal, isCurrent }: SyncPair, epoch: string): Promise<void> {
  const stopIfSuperseded = (): void => {
    if (!isCurrent()) throw new Superseded();
  };
  stopIfSuperseded();
  await forgetEpoch(journal);
  await inPages(
    idsWhere(journal, ({ sync }) => !sync.dirty || sync.refusal !== null),
    (page) =>
      journal.update(page, (held) => (held ? { ...held, sync: changedLocally(held.sync) } : undefined), {
        withErased: true,
      }),
  );
  await journal.sharedValues.markAllWaiting();
  stopIfSuperseded();
  await writeEpoch(journal, epoch);
}

/** Makes a journal as if it had never synced: private throughout, with its deleted trades erased. */
export async function forgetServer(journal: Journal): Promise<void> {
  await journal.loadEverything();
  await forgetEpoch(journal);
  await journal.writeMeta(OFFERED_META, null);
  await hidePublicTrades(journal);
  await journal.sharedValues.markAllWaiting();
  await inPages([...journal.listings.keys()], (page) =>
    journal.update(
      page,
      (held) => (!held ? undefined : isErased(held.log) ? 'remove' : { log: held.log, sync: NEVER_SENT }),
      { withErased: true },
    ),
  );
}

export interface KnownEpoch {
  epoch: string;
  onNewEpoch: (epoch: string) => void;
  /** Trades that this device showed as public no longer are. */
  onSetupsLapsed: () => Promise<void>;
}

/** Runs `work` in the server's epoch. After a restore, the cursor is reset and every trade is sent again. */
export async function inServerEpoch(
  pair: SyncPair,
  known: KnownEpoch,
  work: (link: Link) => Promise<void>,
): Promise<void> {
  await pair.journal.loadEverything();
  const stored = await readEpoch(pair.journal);
  if (stored === undefined) await startOver(pair, known.epoch);
  const link = openLink(pair, stored ?? known.epoch);
  try {
    await work(link);
  } catch (error) {
    const epoch = hasCode(error, 'stale_epoch') ? error.details.epoch : undefined;
    if (!epoch) throw error;
    await startOver(pair, epoch);
    known.onNewEpoch(epoch);
    if (epoch !== link.epoch && idsWhere(pair.journal, isShownAsPublic).length > 0)
      await known.onSetupsLapsed();
    await work(openLink(pair, epoch));
  }
}

/** For when the app and the server cannot sync until one is updated, which must keep no setup public. */
export async function withdrawWithoutSync(link: Link): Promise<void> {
  for (const id of idsWhere(link.journal, awaitsWithdrawal)) {
    await deleteSetup(link, id);
    await link.update([id], (held) =>
      held && !isPublicIn(held.log) ? { ...held, sync: { ...held.sync, mayBePublic: false } } : undefined,
    );
  }
}

/** The server's copy replaces a damaged one, which is kept aside. */
async function refetchIfDamaged(link: Link): Promise<void> {
  if (link.journal.state.getState().unreadableCount > 0) await link.moveCursor(0);
}

/** Pushes what is waiting, then pulls. A thorough round also retries what was refused or damaged. */
export async function exchangeTrades(link: Link, { thorough }: { thorough: boolean }): Promise<void> {
  if (thorough) await refetchIfDamaged(link);
  const waiting = waitingIds(link.journal, { withRefused: thorough });
  // A pull can name only so many receipts. Without its receipt, a page is merely sent back.
  do {
    const receipts = await pushTrades(link, waiting.splice(0, API_LIMITS.pullReceipts * PUSH_PAGE));
    await pushValues(link, link.journal.sharedValues.waiting({ withRefused: thorough }));
    await pullChanges(link, { receipts: receipts.slice(0, API_LIMITS.pullReceipts) });
  } while (waiting.length > 0);
}

/** What was written after a trade was withdrawn was written with sync off, and stays on the device. */
function upToWithdrawal(log: TradeLog): TradeLog {
  const hides = log.records.filter(({ type }) => type === 'hidden');
  const withdrawnAt = hides
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .pop();
  if (!withdrawnAt) return log;
  const records = log.records.filter(
    ({ type, updatedAt }) => updatedAt <= withdrawnAt || type === 'published',
  );
  return { id: log.id, records };
}

/** Withdraws every setup of the account, those that other devices published too, and uploads nothing else. */
export async function withdrawEverything(link: Link): Promise<void> {
  const withdraw = async (): Promise<void> => {
    await hidePublicTrades(link.journal, link);
    await pushTrades(link, idsWhere(link.journal, awaitsWithdrawal), upToWithdrawal);
  };
  await withdraw();
  await refetchIfDamaged(link);
  await pullChanges(link);
  await withdraw();
}
