import type { SharedValue, SyncReply } from '@journal/core';
import {
  type Journal,
  OFFERED_META,
  type TradeChange,
  type UpdateOptions,
  type WriteGuard,
  offeredIn,
} from '@/storage/journal';
import type { ApiClient, ApiRequest } from '../client';
import { exchange, forgetCheckpoints } from './exchange';

const EPOCH = 'sync-epoch';
const CURSOR = 'sync-cursor';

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
  /** A push or a pull. */
  exchange: <Reply extends SyncReply>(request: ApiRequest<Reply>) => Promise<Reply>;
  receiveValues: (onServer: readonly SharedValue[], sent?: readonly SharedValue[]) => Promise<void>;
  update: (
    ids: readonly string[],
    change: TradeChange,
    lastRead?: UpdateOptions['lastRead'],
  ) => Promise<void>;
  /** Stores that these trades may reach the server, so that deleting one from now on leaves a record of it. */
  offer: (ids: readonly string[]) => Promise<void>;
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
  await forgetCheckpoints(journal);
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
  const callIfCurrent: ApiClient = (request) =>
    isCurrent() ? call(request) : Promise.reject(new Superseded());
  return {
    journal,
    epoch,
    report,
    call: callIfCurrent,
    exchange: (request) => exchange(journal, guard, callIfCurrent, request),
    receiveValues: (onServer, sent = []) => journal.sharedValues.receive(onServer, sent, guard),
    update: (ids, change, lastRead) => journal.update(ids, change, { guard, lastRead, withErased: true }),
    async offer(ids) {
      const isUnsent = (id: string): boolean => !journal.listings.get(id)?.sync.sent;
      if (!ids.some(isUnsent)) return;
      const withThese = (held: string | undefined) =>
        [...new Set([...offeredIn(held), ...ids])].filter(isUnsent);
      await journal.changeMeta(OFFERED_META, (held) => JSON.stringify(withThese(held)), guard);
    },
    readCursor: async () => Number(await journal.readMeta(CURSOR)) || 0,
    moveCursor: (rev) => journal.writeMeta(CURSOR, String(rev), guard),
  };
}
