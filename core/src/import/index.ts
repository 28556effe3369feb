export { reachOf } from './journal/lanes';
export type {
  ImportDecisions,
  ImportPlan,
  JournalFacts,
  TradeChange as ImportedChange,
} from './journal/plan';
export { planImport } from './journal/plan-import';
export type { Stretch as RowOrder } from './journal/row-order';
export { laneOfTradeId } from './keys';
export { FIELDS as TABLE_FIELDS, isRoundTrips, missingFields, withField } from './mapping/fields';
export type { Field as TableField, Mapping as ColumnMapping } from './mapping/fields';
export { TABLE_SOURCE } from './mapping/table-layout';
export type { FlaggedRow, LeftOutReason, LeftOutRow, Movement as WaitingRow, RowFault } from './movement';
export * from './read-trade-file';
export type { ImportAccount } from './reading/layout';
export { type OpenedFile, type UnknownTable, openTradeFile } from './reading/open-file';
export { type FileReading, type ReadChoices, readOpenedFile } from './reading/read-file';
export type { Steps as ImportSteps } from './steps';
export { tickerStem } from './symbols';
export * from './trade-file-error';
export { sumOfProducts } from './products';
