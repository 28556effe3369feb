export { applyCommand, emptyLog } from './command';
export type { Command, CommandContext, CommandResult, Refusal } from './command';
export * from './correction-commands';
export * from './fill-commands';
export type { FillDetails } from './fill-rules';
export * from './fold';
export * from './lost-edits';
export * from './merge';
export {
  adjustTrade,
  adjustmentProblems,
  cancelPlan,
  deleteTrade,
  hide,
  publish,
  resizePlan,
  savePlan,
  undeleteTrade,
} from './plan-commands';
export type { Adjustment, AdjustmentDraft } from './plan-commands';
export * from './position';
export * from './records';
export * from './summary';
export * from './trade';
export * from './visibility';
