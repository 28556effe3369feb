import { type Trade, type TradeSketch, foldTrade, isReadable, sketchOf } from '@journal/core';
import type { StoredTrade } from './stored-trade';

export type TradeView =
  | ({ status: 'ready'; trade: Trade } & StoredTrade)
  /** It holds records from a newer version of the app. It can only be withdrawn. */
  | ({ status: 'needsUpdate'; sketch: TradeSketch; trade?: undefined } & StoredTrade)
  /** `unreadable` is a damaged value. `readFailed` is the store's refusal, which may pass. */
  | { status: 'loading' | 'missing' | 'unreadable' | 'readFailed'; trade?: undefined };

const LOADING: TradeView = { status: 'loading' };

const UNWATCHED_LIMIT = 20;

/** Pass `folded` where it is at hand. */
export function viewOf(stored: StoredTrade, folded?: Trade): TradeView {
  if (!folded && !isReadable(stored.log))
    return { status: 'needsUpdate', ...stored, sketch: sketchOf(stored.log) };
  const trade = folded ?? foldTrade(stored.log);
  return trade.deleted ? { status: 'missing' } : { status: 'ready', ...stored, trade };
}

/** The whole trades that screens are showing, and the few that they last showed or wrote. */
export class TradeViews {
  private readonly views = new Map<string, TradeView>();
  private readonly watchers = new Map<string, Set<() => void>>();

  get(id: string): TradeView {
    return this.views.get(id) ?? LOADING;
  }

  ids(): string[] {
    return [...this.views.keys()];
  }

  isHeld(id: string): boolean {
    return this.views.has(id) || this.watchers.has(id);
  }

  set(id: string, view: TradeView): void {
    this.views.delete(id);
    this.views.set(id, view);
    const unwatched = this.ids().filter((held) => !this.watchers.has(held));
    for (const stale of unwatched.slice(0, -UNWATCHED_LIMIT)) this.views.delete(stale);
    this.watchers.get(id)?.forEach((watcher) => watcher());
  }

  watch(id: string, watcher: () => void): () => void {
    const watchers = this.watchers.get(id) ?? new Set();
    this.watchers.set(id, watchers.add(watcher));
    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) this.watchers.delete(id);
    };
  }
}
