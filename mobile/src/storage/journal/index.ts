export * from './export-backup';
export * from './import-backup';
export * from './journal';
export type * from './journal-types';
export * from './offered';
export * from './pages';
export {
  NEVER_SENT,
  changedLocally,
  deriveAhead,
  isLive,
  isShownAsPublic,
  type StoredTrade,
  type SyncState,
  type TradeListing,
} from './stored-trade';
export type { TradeView } from './trade-views';
export type { TradeChange } from './trade-writes';
export type { WriteGuard } from './write-guard';
