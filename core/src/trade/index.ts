export { adjustTrade, adjustmentProblems, undoAdjustment } from './adjust-commands';
export type { Adjustment, AdjustmentDraft } from './adjust-commands';
export * from './annotation-commands';
export { MAX_TAGS, labelKey, tidyLabel } from './annotations';
export { applyCommand } from './command';
export type { Command, CommandContext, CommandResult, Refusal } from './command';
export * from './correction-commands';
export * from './doubts';
export * from './envelope';
export { recordIncome, recordSplit, removeIncome, removeSplit } from './event-commands';
export type { IncomeDetails, SplitDetails } from './event-commands';
export { exitGain } from './exit-gain';
export * from './fill-commands';
export { type FillDetails, isFarFromPlan } from './fill-rules';
export { addsUnits } from './fill-slots';
export { EARLIEST_TIME, isInFuture } from './fill-times';
export { correctionsOf, foldTrade } from './fold';
export * from './levels';
export * from './merge';
export {
  cancelPlan,
  deleteTrade,
  editPlan,
  hide,
  planOf,
  publish,
  resizePlan,
  retract,
  savePlan,
  undeleteTrade,
  unlessChanged,
} from './plan-commands';
export type { PlanChanges } from './plan-edits';
export { pnlOfExits } from './position';
export { isReadable } from './read-records';
export * from './records';
export type { Replaced, ReplacedFill } from './replaced';
export * from './replaced-commands';
export { isSameJson } from './same-json';
export type { FillEdit } from './set-fills';
export * from './summary';
export * from './trade';
export { type TradeSketch, isPublicIn, sketchOf, withHideMark } from './visibility';
export * from './whole-trade-commands';
