import { RECORD_FORMAT, type RecordEnvelope, type TradeLog, nextUpdatedAt, oldestFirst } from '@journal/core';
import { type Journal, changedLocally } from '@/storage/journal';

export const FUTURE_KINDS = ['newField', 'newType', 'newFormat'] as const;
export type FutureKind = (typeof FUTURE_KINDS)[number];

/** What a later version of the app might append. Only `newFormat` changes results. */
export function futureRecord(kind: FutureKind, log: TradeLog, id: string, now: string): RecordEnvelope {
  // The envelope comes last, so that a copy with its keys in another order would show.
  const unknown = { conviction: { of: [5, null, 'ü'] }, updatedAt: nextUpdatedAt(log, now), id };
  if (kind === 'newType') return { ...unknown, type: 'sticker' };
  if (kind === 'newFormat') return { ...unknown, type: 'optionLeg', needs: RECORD_FORMAT + 1 };
  const newest = log.records
    .filter(({ type }) => type === 'plan')
    .sort(oldestFirst)
    .pop()!;
  const history = { basedOn: [newest.id], changed: ['conviction'], settles: undefined };
  return JSON.parse(JSON.stringify({ ...newest, ...history, ...unknown }));
}

/** Stores such a record as that version would, and returns the trade's log. */
export async function writeFromFuture(
  journal: Journal,
  tradeId: string,
  kind: FutureKind,
): Promise<TradeLog> {
  const { now, newId } = journal.commandContext();
  let log!: TradeLog;
  await journal.update([tradeId], (held) => {
    log = { id: tradeId, records: [...held!.log.records, futureRecord(kind, held!.log, newId(), now)] };
    return { log, sync: changedLocally(held!.sync) };
  });
  return log;
}
