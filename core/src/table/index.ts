export type { DateOrder } from './dates';
export type { DecimalMark } from './numbers';
export * from './price-file';
export { TableError, type TableProblem } from './table-error';
