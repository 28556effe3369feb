import { withHideMark } from '@journal/core';
import { type Journal, type TradeListing, changedLocally, inPages, isShownAsPublic } from '@/storage/journal';
import type { Link } from './link';

/** Private or deleted here, while others can still see it. */
export function awaitsWithdrawal(listing: TradeListing): boolean {
  return listing.sync.mayBePublic === true && !isShownAsPublic(listing);
}

export function idsWhere(
  journal: Journal,
  matches: (listing: TradeListing) => boolean | undefined,
): string[] {
  const ids: string[] = [];
  for (const [id, listing] of journal.listings) if (matches(listing)) ids.push(id);
  return ids;
}

/** What the next push should hold, withdrawals first. A refused trade waits until it changes. */
export function waitingIds(journal: Journal, { withRefused = false } = {}): string[] {
  const withdrawals: string[] = [];
  const others: string[] = [];
  for (const id of journal.dirtyIds) {
    const listing = journal.listings.get(id)!;
    if (awaitsWithdrawal(listing)) withdrawals.push(id);
    else if (withRefused || listing.sync.refusal === null) others.push(id);
  }
  return withdrawals.concat(others);
}

export interface SyncBacklog {
  unsynced: number;
  refused: number;
  awaitingWithdrawal: number;
}

export function backlogOf({ dirtyIds, refusedOrPublicIds, listings }: Journal): SyncBacklog {
  let refused = 0;
  let awaitingWithdrawal = 0;
  for (const id of refusedOrPublicIds) {
    const listing = listings.get(id)!;
    if (listing.sync.refusal !== null) refused++;
    if (awaitsWithdrawal(listing)) awaitingWithdrawal++;
  }
  return { unsynced: dirtyIds.size, refused, awaitingWithdrawal };
}

/** Setups that others can see, those that await withdrawal included. */
export function publicCount(journal: Journal): number {
  return idsWhere(journal, ({ sync }) => sync.mayBePublic).length;
}

/** Makes every public trade private, on this device. */
export function hidePublicTrades(
  journal: Journal,
  writer: Pick<Link, 'update'> | Journal = journal,
): Promise<void> {
  return inPages(idsWhere(journal, isShownAsPublic), (page) =>
    writer.update(page, (held) =>
      held
        ? { log: withHideMark(held.log, journal.commandContext()), sync: changedLocally(held.sync) }
        : undefined,
    ),
  );
}
