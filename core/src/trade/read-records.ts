import { RECORD_FORMAT, type RecordEnvelope, type TradeLog, oldestFirst } from './envelope';
import { type PlanVersion, RECORD_SCHEMAS, type RecordType, type TradeRecord } from './records';

/** The records that count, by type and oldest first. */
export type Records = { [Type in RecordType]: TradeRecord<Type>[] } & {
  /** Retracted versions too, since later ones grew from them and may name their thesis. */
  everyPlan: Map<string, PlanVersion>;
  settled: Set<string>;
};

export function isKnownType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_SCHEMAS, type);
}

// Records never change, so each is checked once however often its trade is folded.
const checked = new WeakSet<RecordEnvelope>();

/** For records that were built from values already checked against the same limits. */
export function vouchFor(records: readonly TradeRecord[]): void {
  for (const record of records) checked.add(record);
}

export function isUnderstood(record: RecordEnvelope): record is TradeRecord {
  if (checked.has(record)) return true;
  if (!isKnownType(record.type) || (record.needs ?? 1) > RECORD_FORMAT) return false;
  const isValid = RECORD_SCHEMAS[record.type].validate(record);
  if (isValid) checked.add(record);
  return isValid;
}

/** A record of a later type that names no format changes no result, and is passed over. */
const canBePassedOver = ({ type, needs = 1 }: RecordEnvelope): boolean =>
  !isKnownType(type) && needs <= RECORD_FORMAT;

/** A trade keeps its first version, and what made it private stays in force. */
function canBeRetracted(record: TradeRecord): boolean {
  return record.type === 'plan' ? record.basedOn.length > 0 : record.type !== 'hidden';
}

export function noRecords(): Records {
  return {
    plan: [],
    fill: [],
    income: [],
    split: [],
    annotation: [],
    closed: [],
    retraction: [],
    dismissal: [],
    published: [],
    hidden: [],
    everyPlan: new Map(),
    settled: new Set(),
  };
}

function sortByType(log: TradeLog): Records | null {
  const understood: TradeRecord[] = [];
  let retracted: string[] = [];
  for (const record of log.records) {
    if (isUnderstood(record)) {
      understood.push(record);
      if (record.type === 'retraction') retracted = retracted.concat(record.ids);
    } else if (!canBePassedOver(record)) return null;
  }

  const records = noRecords();
  const retractedIds = retracted.length > 0 ? new Set(retracted) : null;
  for (const record of understood.sort(oldestFirst)) {
    if (record.type === 'plan') records.everyPlan.set(record.id, record);
    if (retractedIds?.has(record.id) && canBeRetracted(record)) continue;
    (records[record.type] as TradeRecord[]).push(record);
    record.settles?.forEach((edit) => records.settled.add(edit));
  }
  return records.plan.length > 0 ? records : null;
}

let lastRead: { log: TradeLog; records: Records | null } | undefined;

/** Null where the trade holds a record that only a later version can work out. */
export function readRecords(log: TradeLog): Records | null {
  if (lastRead?.log !== log) lastRead = { log, records: sortByType(log) };
  return lastRead.records;
}

export function isReadable(log: TradeLog): boolean {
  return readRecords(log) !== null;
}
