import type { CommandResult, Refusal, TradeLog } from '@journal/core';
import type { TradeLists } from './trade-index';
import type { WriteGuard } from './write-guard';

export type JournalRefusal = Refusal | { code: 'storageFailed' };
export type RunResult = Extract<CommandResult, { ok: true }> | { ok: false; refusal: JournalRefusal };

export interface JournalState extends TradeLists {
  /** The open trades are read first, and are all that launch waits for. */
  loaded: 'nothing' | 'openTrades' | 'everything';
  loadFailed: boolean;
  unreadableCount: number;
  dirtyCount: number;
}

export interface JournalClock {
  now: () => string;
  newId: () => string;
}

export interface UpdateOptions {
  guard?: WriteGuard;
  /** Logs from an earlier read or update. One that is still current is not parsed again. */
  lastRead?: ReadonlyMap<string, TradeLog>;
  /** Whether the change is shown what is left of an erased trade, which to all but sync is no trade. */
  withErased?: boolean;
}
