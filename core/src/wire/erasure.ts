import { type RecordEnvelope, type TradeLog, foldTrade, isReadable, mergeLogs } from '../trade';

/*
 * Thirty days after a deletion, a trade's records give way to one erasure mark, dated as the newest of them.
 * It is a hide mark, so whatever is later kept under that id starts private. A copy without the mark is from
 * before the erasure, and counts only if it holds newer work.
 */
export const ERASE_AFTER_DAYS = 30;

const markId = (instant: string): string => `erased:${instant}`;

const isErasureMark = ({ type, id, updatedAt }: RecordEnvelope): boolean =>
  type === 'hidden' && id === markId(updatedAt);

const isWork = ({ type }: RecordEnvelope): boolean => type !== 'hidden' && type !== 'published';

function newestTime({ records }: TradeLog, counts: (record: RecordEnvelope) => boolean): string {
  return records.reduce(
    (newest, record) => (counts(record) && record.updatedAt > newest ? record.updatedAt : newest),
    '',
  );
}

/** Empty if the trade was never erased. */
const erasedThrough = (log: TradeLog): string => newestTime(log, isErasureMark);

const markedAt = (id: string, updatedAt: string): TradeLog => ({
  id,
  records: [{ type: 'hidden', id: markId(updatedAt), updatedAt }],
});

export function isDeleted(log: TradeLog): boolean {
  return isReadable(log) && foldTrade(log).deleted;
}

/** Whether nothing is left of the trade but its id and marks. */
export function isErased(log: TradeLog): boolean {
  return !log.records.some(isWork) && log.records.some(isErasureMark);
}

/** What is left of a deleted trade. */
export function erase(log: TradeLog): TradeLog {
  const [before, newest] = [erasedThrough(log), newestTime(log, isWork)];
  return markedAt(log.id, newest > before ? newest : new Date(Date.parse(before) + 1).toISOString());
}

/** The trade as its last erasure left it, or null if it has had none. */
export function lastErasure(log: TradeLog): TradeLog | null {
  const through = erasedThrough(log);
  return through ? markedAt(log.id, through) : null;
}

/** `mergeLogs` for copies that may lie on either side of an erasure. Returns `held` itself if that is the result. */
export function mergeCopies(held: TradeLog, incoming: TradeLog): TradeLog {
  const [heldThrough, incomingThrough] = [erasedThrough(held), erasedThrough(incoming)];
  if (heldThrough === incomingThrough) return mergeLogs(held, incoming);
  const [stale, current] = heldThrough < incomingThrough ? [held, incoming] : [incoming, held];
  const holdsNewerWork = newestTime(stale, isWork) > erasedThrough(current) && !isDeleted(stale);
  return holdsNewerWork ? mergeLogs(held, incoming) : current;
}

/** What a sender needs to work out the server's copy: the records that it lacked, or all where it missed an erasure. */
export function missingFrom(sent: TradeLog, copy: TradeLog): RecordEnvelope[] {
  if (erasedThrough(copy) > erasedThrough(sent)) return copy.records;
  const known = new Set(sent.records);
  return copy.records.every((record) => known.has(record))
    ? []
    : mergeLogs(sent, copy).records.filter((record) => !known.has(record));
}

/** The inverse of `missingFrom`. */
export function serverCopyOf(sent: TradeLog, missing: RecordEnvelope[]): TradeLog {
  const rest = { id: sent.id, records: missing };
  return erasedThrough(rest) > erasedThrough(sent) ? rest : mergeLogs(sent, rest);
}
