import { type PlanProblem, normalizeTicker, tickerSchema } from '../plan';
import { type TradeLog, envelopeSchema, oldestFirst } from './envelope';

export const tradeRecordSchema = envelopeSchema;
export const recordsOf = (log: TradeLog, type: string) =>
  log.records.filter((record) => record.type === type).sort(oldestFirst);
export const lostEdits = (): never[] => [];
export const canCorrectFills = ({ state }: { state: string }): boolean => state === 'active';
export const tickerProblems = (typed: string): PlanProblem[] =>
  tickerSchema.validate(normalizeTicker(typed))
    ? []
    : [{ field: 'ticker', code: typed.trim() ? 'tickerInvalid' : 'required' }];
