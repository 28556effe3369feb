import { type Command, type CommandContext, isErased, withHideMark } from '@journal/core';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/platform/key-value';
import { type CommandsFor, commandChange } from './command-change';
import type { JournalClock, JournalState, RunResult, UpdateOptions } from './journal-types';
import { DAMAGED_PREFIX, META_PREFIX, OPEN_PREFIX, TRADE_PREFIX, idInKey, tradeKey } from './keys';
import { LocalValues } from './local-values';
import { OFFERED_META, offeredIn } from './offered';
import { inPages } from './pages';
import { SharedValues } from './shared-values';
import {
  type StoredTrade,
  type TradeListing,
  cachedListing,
  changedLocally,
  decodeListing,
  decodeTrade,
  isLive,
} from './stored-trade';
import { type ListingChange, TradeIndex } from './trade-index';
import { type TradeView, TradeViews, viewOf } from './trade-views';
import { type TradeChange, type TradeWrite, planTradeWrite } from './trade-writes';
import { type WriteGuard, updateGuarded } from './write-guard';

/** Few enough that folding them does not make a phone's screen stutter. */
const DERIVE_PAGE = 40;

/** One account's trades on this device. Every write is stored before memory, and so any screen, shows it. */
export class Journal {
  readonly state = createStore<JournalState>(() => ({
    open: [],
    finished: [],
    needsUpdate: [],
    loaded: 'nothing',
    loadFailed: false,
    unreadableCount: 0,
    dirtyCount: 0,
  }));
  /** Rises when the journal is wiped. A reply to a request made before that must be dropped. */
  generation = 0;
  readonly localValues: LocalValues;
  readonly sharedValues: SharedValues;

  private index = new TradeIndex();
  private readonly views = new TradeViews();
  private damagedCount = 0;
  private loadingEverything: Promise<void> | null = null;
  /** Trades written since the full read began, whose scanned values may be out of date. */
  private writtenSinceScan: Set<string> | null = null;

  constructor(
    readonly store: KeyValueStore,
    private readonly clock: JournalClock,
  ) {
    this.localValues = new LocalValues(store);
    this.sharedValues = new SharedValues(store, clock.now);
    store.onChangeElsewhere((keys) => {
      if (keys === null) return this.forgetEverything();
      void this.localValues.refresh(keys);
      void this.sharedValues.refresh(keys);
      void this.refresh(keys.filter((key) => key.startsWith(TRADE_PREFIX)).map(idInKey));
    });
  }

  /** Part of both other loads. Rejects if the store cannot be read; it may then be called again. */
  async loadValues(): Promise<void> {
    await Promise.all([this.localValues.load(), this.sharedValues.load()]);
  }

  async loadOpenTrades(): Promise<void> {
    try {
      const ids: string[] = [];
      await Promise.all([
        this.loadValues(),
        this.store.scan(OPEN_PREFIX, (page) => ids.push(...page.map(([key]) => idInKey(key)))),
      ]);
      this.remember(await this.readListings(ids));
      if (this.state.getState().loaded === 'nothing')
        this.state.setState({ loaded: 'openTrades', loadFailed: false });
    } catch {
      this.state.setState({ loadFailed: true });
    }
  }

  /** Rejects if the store cannot be read; it may then be called again. */
  loadEverything(): Promise<void> {
    this.loadingEverything ??= this.scanTrades().catch((error: unknown) => {
      this.loadingEverything = null;
      this.state.setState({ loadFailed: true });
      throw error;
    });
    return this.loadingEverything;
  }

  /** For previewing a command with `applyCommand`. */
  commandContext(): CommandContext {
    return { now: this.clock.now(), newId: this.clock.newId };
  }

  /** Applies the commands to the stored trade, all or none. A new id starts an empty one, for `savePlan`. */
  async run(id: string, ...commands: [Command, ...Command[]]): Promise<RunResult> {
    return (await this.runOnEach([id], () => commands)).get(id)!;
  }

  /** Like `run` on each trade by itself. Where a page of them cannot be stored, the other pages still are. */
  async runOnEach(
    ids: readonly string[],
    commandsFor: CommandsFor,
    onProgress?: (share: number) => void,
  ): Promise<Map<string, RunResult>> {
    const results = new Map<string, RunResult>();
    const change = commandChange(
      commandsFor,
      () => this.commandContext(),
      (id, result) => results.set(id, result),
    );
    const fail = (id: string) => results.set(id, { ok: false, refusal: { code: 'storageFailed' } });
    await inPages(ids, (page) => this.update(page, change).catch(() => page.forEach(fail)), onProgress);
    return results;
  }

  /** Makes a trade private even where its view is `needsUpdate`. Rejects if it cannot store. */
  withdraw(id: string): Promise<void> {
    return this.update([id], (held) =>
      held
        ? { log: withHideMark(held.log, this.commandContext()), sync: changedLocally(held.sync) }
        : undefined,
    );
  }

  /** Changes trades from their stored values, which another tab may have written. Rejects if it cannot store. */
  async update(
    ids: readonly string[],
    change: TradeChange,
    { guard, lastRead, withErased }: UpdateOptions = {},
  ): Promise<void> {
    let planned: TradeWrite[] = [];
    try {
      await updateGuarded(this.store, [...ids.map(tradeKey), META_PREFIX + OFFERED_META], guard, (texts) => {
        const wasOffered = (id: string): boolean => offeredIn(texts[ids.length]).includes(id);
        const options = { newId: this.clock.newId, wasOffered, lastRead, withErased };
        planned = ids.flatMap((id, at) => planTradeWrite(id, texts[at], change, options) ?? []);
        return planned.flatMap(({ writes }) => writes);
      });
    } catch (error) {
      // On a phone, the first trades of a batch may have been stored.
      if (ids.length > 1) await this.refresh(ids);
      throw error;
    }
    for (const { id, result, setsDamageAside } of planned) {
      if (setsDamageAside) this.damagedCount++;
      if (ids.length > 1 && !this.views.isHeld(id)) continue;
      const isShown = result && isLive(result.listing);
      this.views.set(id, isShown ? viewOf(result.stored, result.trade) : { status: 'missing' });
    }
    this.remember(planned.map(({ id, result }) => [id, result?.listing ?? null]));
  }

  /** Whole trades, deleted ones too; null where missing, erased or damaged. */
  async read(ids: readonly string[]): Promise<(StoredTrade | null)[]> {
    const texts = await this.store.get(ids.map(tradeKey));
    const stored = texts.map((text, at) => (text === undefined ? null : decodeTrade(ids[at]!, text)));
    this.remember(
      ids.filter((_, at) => texts[at] !== undefined && !stored[at]).map((id) => [id, 'unreadable']),
    );
    return stored.map((each) => (each && isErased(each.log) ? null : each));
  }

  /** Every undamaged trade, deleted and erased ones too. Complete once everything is loaded, as is `dirtyIds`. */
  get listings(): ReadonlyMap<string, TradeListing> {
    return this.index.listings;
  }

  /** Whether a trade is here and not deleted. Complete once everything is loaded. */
  has(id: string): boolean {
    const listing = this.index.listings.get(id);
    return listing !== undefined && isLive(listing);
  }

  get dirtyIds(): ReadonlySet<string> {
    return this.index.dirtyIds;
  }

  get refusedOrPublicIds(): ReadonlySet<string> {
    return this.index.refusedOrPublicIds;
  }

  view(id: string): TradeView {
    return this.views.get(id);
  }

  watch(id: string, watcher: () => void): () => void {
    const stop = this.views.watch(id, watcher);
    const { status } = this.views.get(id);
    if (status === 'loading' || status === 'readFailed') void this.loadView(id);
    return stop;
  }

  /** Also what "Try again" calls after `readFailed`. */
  async loadView(id: string): Promise<void> {
    const [stored] = await this.read([id]).catch(() => [undefined]);
    if (stored === undefined) return this.views.set(id, { status: 'readFailed' });
    if (stored) return this.views.set(id, viewOf(stored));
    this.views.set(id, { status: this.index.unreadableIds.has(id) ? 'unreadable' : 'missing' });
  }

  /** A small value that belongs with these trades, such as the sync cursor. */
  async readMeta(name: string): Promise<string | undefined> {
    return (await this.store.get([META_PREFIX + name]))[0];
  }

  writeMeta(name: string, value: string | null, guard?: WriteGuard): Promise<void> {
    return updateGuarded(this.store, [], guard, () => [[META_PREFIX + name, value]]);
  }

  /** Changes a meta value from the stored one, which another tab may have written. */
  changeMeta(name: string, change: (held: string | undefined) => string, guard?: WriteGuard): Promise<void> {
    const key = META_PREFIX + name;
    return updateGuarded(this.store, [key], guard, ([held]) => [[key, change(held)]]);
  }

  async wipe(): Promise<void> {
    this.generation++;
    await this.store.clear();
    this.forgetEverything();
  }

  private async readListings(ids: readonly string[]): Promise<ListingChange[]> {
    const texts = await this.store.get(ids.map(tradeKey));
    return texts.map((text, at) => [
      ids[at]!,
      text === undefined ? null : (decodeListing(ids[at]!, text) ?? 'unreadable'),
    ]);
  }

  private async refresh(ids: readonly string[]): Promise<void> {
    this.remember(await this.readListings(ids));
    await Promise.all(ids.filter((id) => this.views.isHeld(id)).map((id) => this.loadView(id)));
  }

  private async scanTrades(): Promise<void> {
    const { generation } = this;
    const written = (this.writtenSinceScan = new Set());
    const found: ListingChange[] = [];
    const outdated: string[] = [];
    let damagedCount = 0;
    await this.loadValues();
    await this.store.scan(TRADE_PREFIX, (page) => {
      for (const [key, text] of page) {
        const listing = cachedListing(idInKey(key), text);
        if (listing) found.push([idInKey(key), listing]);
        else outdated.push(idInKey(key));
      }
    });
    await this.store.scan(DAMAGED_PREFIX, (page) => (damagedCount += page.length));
    this.writtenSinceScan = null;

    if (generation === this.generation) {
      this.damagedCount = damagedCount;
      this.index.apply(found.filter(([id]) => !written.has(id)));
    }
    await inPages(outdated, (page) => this.deriveAgain(page), undefined, DERIVE_PAGE);
    this.publish({ loaded: 'everything', loadFailed: false });
  }

  /** Stores the summaries that an earlier version left out of date. Each value is whole before and after. */
  private async deriveAgain(ids: readonly string[]): Promise<void> {
    const damaged: string[] = [];
    await this.update(ids, (held, id) => (held ? { ...held } : void damaged.push(id)), {
      withErased: true,
    }).then(
      () => this.refresh(damaged),
      // On a full disk they are derived for this launch alone.
      () => this.refresh(ids),
    );
  }

  private remember(changes: readonly ListingChange[]): void {
    if (changes.length === 0) return;
    for (const [id] of changes) this.writtenSinceScan?.add(id);
    this.index.apply(changes);
    this.publish();
  }

  private forgetEverything(): void {
    this.generation++;
    this.index = new TradeIndex();
    this.damagedCount = 0;
    this.localValues.forget();
    this.sharedValues.forget();
    for (const id of this.views.ids()) this.views.set(id, { status: 'missing' });
    this.publish();
  }

  private publish(progress: Partial<JournalState> = {}): void {
    const { lists, unreadableIds, dirtyIds } = this.index;
    const unreadableCount = unreadableIds.size + this.damagedCount;
    this.state.setState({ ...lists, unreadableCount, dirtyCount: dirtyIds.size, ...progress });
  }
}
