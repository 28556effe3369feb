import { type RecordEnvelope, type TradeLog, oldestFirst } from './envelope';

/** Only hand-made files can give two records one id. Every copy must still keep the same one. */
function outranks(record: RecordEnvelope, held: RecordEnvelope | undefined): boolean {
  return held === undefined || (record !== held && JSON.stringify(record) > JSON.stringify(held));
}

/** The union of two copies of a trade. Returns `held` itself when `incoming` adds nothing. */
export function mergeLogs(held: TradeLog, incoming: TradeLog): TradeLog {
  const byId = new Map(held.records.map((record) => [record.id, record]));
  let changed = false;
  for (const record of incoming.records) {
    if (!outranks(record, byId.get(record.id))) continue;
    byId.set(record.id, record);
    changed = true;
  }
  return changed ? { id: held.id, records: [...byId.values()].sort(oldestFirst) } : held;
}

/** Whether `copy` already holds all of `log`. */
export function holdsAll(copy: TradeLog, log: TradeLog): boolean {
  return mergeLogs(copy, log) === copy;
}
