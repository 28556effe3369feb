import { type TradeLog, envelopeSchema, oldestFirst } from './envelope';

export const tradeRecordSchema = envelopeSchema;
export const recordsOf = (log: TradeLog, type: string) =>
  log.records.filter((record) => record.type === type).sort(oldestFirst);
export const lostEdits = (): never[] => [];
export const canCorrectFills = ({ state }: { state: string }): boolean => state === 'active';
