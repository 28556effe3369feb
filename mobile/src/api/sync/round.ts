import { API_LIMITS, type TradeLog, recordsOf } from '@journal/core';
import { changedLocally, inPages } from '@/storage/journal';
import { hasCode } from '../api-error';
import { type Link, Superseded, type SyncPair, forgetEpoch, openLink, readEpoch, writeEpoch } from './link';
import { pullChanges } from './pull';
import { PUSH_PAGE, pushTrades } from './push';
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
      journal.update(page, (held) => (held ? { ...held, sync: changedLocally(held.sync) } : undefined)),
  );
  stopIfSuperseded();
  await writeEpoch(journal, epoch);
}

/** Runs `work` in the server's epoch. After a restore, the cursor is reset and every trade is sent again. */
export async function inServerEpoch(
  pair: SyncPair,
  known: { epoch: string; onNewEpoch: (epoch: string) => void },
  work: (link: Link) => Promise<void>,
): Promise<void> {
  await pair.journal.loadEverything();
  const stored = await readEpoch(pair.journal);
  if (stored === undefined) await startOver(pair, known.epoch);
  try {
    await work(openLink(pair, stored ?? known.epoch));
  } catch (error) {
    const epoch = hasCode(error, 'stale_epoch') ? error.details.epoch : undefined;
    if (!epoch) throw error;
    await startOver(pair, epoch);
    known.onNewEpoch(epoch);
    await work(openLink(pair, epoch));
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
    await pullChanges(link, receipts.slice(0, API_LIMITS.pullReceipts));
  } while (waiting.length > 0);
}

/** What was written after a trade was withdrawn was written with sync off, and stays on the device. */
function upToWithdrawal(log: TradeLog): TradeLog {
  const withdrawnAt = recordsOf(log, 'hidden').pop()?.updatedAt;
  if (!withdrawnAt) return log;
  const records = log.records.filter(
    ({ type, updatedAt }) => updatedAt <= withdrawnAt || type === 'published',
  );
  return records.some(({ type }) => type === 'plan') ? { id: log.id, records } : log;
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
