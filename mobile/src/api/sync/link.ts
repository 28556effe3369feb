import type { Journal, TradeChange, UpdateOptions, WriteGuard } from '@/storage/journal';
import type { ApiClient } from '../client';

const EPOCH = 'sync-epoch';
const CURSOR = 'sync-cursor';

/** A page of trades may be some megabytes, on a slow connection. */
export const SYNC_TIMEOUT_MS = 60_000;

/** The account was switched, or its journal wiped, since this work began. Whatever it fetched is dropped. */
export class Superseded extends Error {}

/** One account's journal and that account's client. */
export interface SyncPair {
  journal: Journal;
  call: ApiClient;
  /** False from the moment that the two should no longer talk. */
  isCurrent: () => boolean;
  report: (error: unknown, tradeId?: string) => void;
}

/** A pair within one server epoch. Every write checks, as it is made, that the link still stands. */
export interface Link extends Omit<SyncPair, 'isCurrent'> {
  epoch: string;
  update: (
    ids: readonly string[],
    change: TradeChange,
    lastRead?: UpdateOptions['lastRead'],
  ) => Promise<void>;
  readCursor: () => Promise<number>;
  moveCursor: (rev: number) => Promise<void>;
}

export function readEpoch(journal: Journal): Promise<string | undefined> {
  return journal.readMeta(EPOCH);
}

/** Forgets how far the journal has pulled, and from which history. It stops every link, in any tab. */
export async function forgetEpoch(journal: Journal): Promise<void> {
  await journal.writeMeta(EPOCH, null);
  await journal.writeMeta(CURSOR, null);
}

export function writeEpoch(journal: Journal, epoch: string): Promise<void> {
  return journal.writeMeta(EPOCH, epoch);
}

export function openLink({ journal, call, isCurrent, report }: SyncPair, epoch: string): Link {
  // Another tab's wipe removes the stored epoch before this tab can hear of it.
  const guard: WriteGuard = {
    meta: EPOCH,
    check(stored) {
      if (stored !== epoch || !isCurrent()) throw new Superseded();
    },
  };
  return {
    journal,
    epoch,
    report,
    call: (request) => (isCurrent() ? call(request) : Promise.reject(new Superseded())),
    update: (ids, change, lastRead) => journal.update(ids, change, { guard, lastRead }),
    readCursor: async () => Number(await journal.readMeta(CURSOR)) || 0,
    moveCursor: (rev) => journal.writeMeta(CURSOR, String(rev), guard),
  };
}
