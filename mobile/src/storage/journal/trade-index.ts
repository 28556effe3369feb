import { type TradeSketch, type TradeSummary, compareText, isSameJson } from '@journal/core';
import type { TradeListing } from './stored-trade';

/** `null` where the trade is gone, `'unreadable'` where its value is damaged. */
export type ListingChange = readonly [id: string, listing: TradeListing | null | 'unreadable'];

export interface TradeLists {
  /** Planned and active, newest first. */
  open: readonly TradeSummary[];
  /** Closed and cancelled, latest first. */
  finished: readonly TradeSummary[];
  /** Trades that only a newer version of the app can read. They are in neither list, and so in no figure. */
  needsUpdate: readonly TradeSketch[];
}

export function isOpen(summary: TradeSummary | null): boolean {
  return summary !== null && summary.endedAt === null;
}

const listedAt = (summary: TradeSummary): number =>
  summary.endedAt ?? summary.activatedAt ?? summary.createdAt;
const newestFirst = (a: TradeSummary, b: TradeSummary): number =>
  listedAt(b) - listedAt(a) || compareText(a.id, b.id);

/** Returns `list` itself if nothing changes, and never sorts it again. */
function revised(
  list: readonly TradeSummary[],
  removed: ReadonlySet<TradeSummary>,
  added: TradeSummary[],
): readonly TradeSummary[] {
  if (removed.size === 0 && added.length === 0) return list;
  added.sort(newestFirst);
  const result: TradeSummary[] = [];
  let next = 0;
  for (const summary of list) {
    while (next < added.length && newestFirst(added[next]!, summary) < 0) result.push(added[next++]!);
    if (!removed.has(summary)) result.push(summary);
  }
  return result.concat(added.slice(next));
}

/** The journal in memory. A trade that does not change keeps its summary object, and a list its array. */
export class TradeIndex {
  lists: TradeLists = { open: [], finished: [], needsUpdate: [] };
  readonly listings = new Map<string, TradeListing>();
  readonly dirtyIds = new Set<string>();
  /** The few dirty trades that were refused or may be public, so that counting those is not a pass over all. */
  readonly refusedOrPublicIds = new Set<string>();
  readonly unreadableIds = new Set<string>();
  private readonly sketches = new Map<string, TradeSketch>();

  apply(changes: Iterable<ListingChange>): void {
    const edits = {
      open: { removed: new Set<TradeSummary>(), added: [] as TradeSummary[] },
      finished: { removed: new Set<TradeSummary>(), added: [] as TradeSummary[] },
    };
    const editsFor = (summary: TradeSummary) => (isOpen(summary) ? edits.open : edits.finished);
    let haveSketchesChanged = false;

    for (const [id, change] of new Map(changes)) {
      const listing = change === 'unreadable' ? null : change;
      const before = this.listings.get(id)?.summary ?? null;
      const given = listing?.summary ?? null;
      const after = before && isSameJson(before, given) ? before : given;
      if (before && before !== after) editsFor(before).removed.add(before);
      if (after && before !== after) editsFor(after).added.push(after);

      const sketch = listing?.sketch;
      haveSketchesChanged ||= !isSameJson(this.sketches.get(id), sketch);
      if (sketch) this.sketches.set(id, sketch);
      else this.sketches.delete(id);

      if (listing) this.listings.set(id, { ...listing, summary: after });
      else this.listings.delete(id);
      const sync = listing?.sync;
      this.dirtyIds[sync?.dirty ? 'add' : 'delete'](id);
      this.refusedOrPublicIds[sync?.dirty && (sync.refusal !== null || sync.mayBePublic) ? 'add' : 'delete'](
        id,
      );
      this.unreadableIds[change === 'unreadable' ? 'add' : 'delete'](id);
    }
    this.lists = {
      open: revised(this.lists.open, edits.open.removed, edits.open.added),
      finished: revised(this.lists.finished, edits.finished.removed, edits.finished.added),
      needsUpdate: haveSketchesChanged ? [...this.sketches.values()] : this.lists.needsUpdate,
    };
  }
}
