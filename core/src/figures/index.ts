export { makeBooks } from './books';
export type { Group } from './breakdowns';
export * from './calendar-days';
export { tradesAlong } from './curve';
export type { Curve, Fall } from './curve';
export * from './dashboard-figures';
export * from './open-now';
export type { Amounts, OutcomeCounts, OutcomeFigures } from './outcomes';
export * from './period';
export { EXECUTION_PARTS, executionPartOf, sumMeasured } from './plan-figures';
export type { Costs, ExecutionPart } from './plan-figures';
export * from './plot';
export { R_BINS, rBinRange } from './r-bins';
export {
  byClose,
  closedResult,
  closedResults,
  closedWithin,
  hadTarget,
  hitTarget,
  wasPlanned,
} from './result';
export type { ClosedResult, Measured } from './result';
export { totalsOverTime } from './stretches';
export type { DatedGroup } from './stretches';
export { currenciesOf, totalsByCurrency, totalsOf } from './totals';
export type { Totals } from './totals';
export * from './trade-filter';
export { fromUnits } from './units';
export type { Course, Streak } from './walk';
