import { type TradeLog, holdsAll, isPublicIn, mergeCopies, withHideMark } from '@journal/core';
import type { StoredTrade } from '@/storage/journal';
import type { Link } from './link';

/** A publish mark from before a restore no longer counts on the server, so the device must not show it. */
function withoutLapsedPublishing({ journal, epoch }: Link, log: TradeLog): TradeLog {
  return isPublicIn(log) && !isPublicIn(log, epoch) ? withHideMark(log, journal.commandContext()) : log;
}

/** The trade once the server's copy is merged in, or nothing where that changes nothing. */
export function withServerCopy(
  link: Link,
  held: StoredTrade | null,
  copy: TradeLog,
  rev: number,
): StoredTrade | undefined {
  const log = withoutLapsedPublishing(link, held ? mergeCopies(held.log, copy) : copy);
  // The only place where `dirty` clears.
  const dirty = !holdsAll(copy, log);
  // A push that got no reply may still arrive.
  const isPublishingOnItsWay =
    held?.sync.mayBePublic === true &&
    !holdsAll(copy, { id: log.id, records: log.records.filter(({ type }) => type === 'published') });
  const mayBePublic = isPublicIn(copy, link.epoch) || isPublishingOnItsWay;

  const isSame = held?.log === log && held.sync.sent && held.sync.dirty === dirty;
  if (isSame && Boolean(held.sync.mayBePublic) === mayBePublic) return undefined;
  const refusal = dirty ? (held?.sync.refusal ?? null) : null;
  return { log, sync: { confirmedRev: rev, dirty, sent: true, refusal, mayBePublic } };
}
