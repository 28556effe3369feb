import type { Trade } from '../../trade';
import type { Movement, RenameMovement } from '../movement';
import { ROWS_A_STEP, type Steps, pushTo } from '../steps';
import { tickerStem } from '../symbols';
import { movementsOf, onceEach } from './held-movements';

/** A trade of the journal that a lane's rows may belong to. */
export interface HeldTrade {
  trade: Trade;
  /** Its fills and splits that did not come from this lane: typed, or imported from another source. */
  others: Movement[];
  /** Some of its fills came from this lane. */
  isOwn: boolean;
}

/** One ticker of one account, through any changes of its symbol. */
export interface Lane {
  rows: Movement[];
  /** From earlier files, in the order that they happened. */
  known: Movement[];
  held: HeldTrade[];
}

/** Follows a movement through every later change of its symbol. */
function laneFinder(movements: readonly Movement[]): (movement: Movement) => string {
  const renames = movements
    .filter((each): each is RenameMovement => each.kind === 'rename')
    .sort((a, b) => a.at - b.at);
  return ({ lane, at }) =>
    renames.reduce(
      (current, rename) => (rename.from.lane === current && rename.at > at ? rename.lane : current),
      lane,
    );
}

const tickersOf = (movement: Movement): string[] =>
  movement.kind === 'rename' ? [movement.ticker, movement.from.ticker] : [movement.ticker];

/** The tickers, as `tickerStem` gives them, and the lanes whose trades an import must see. */
export function reachOf(
  rows: readonly Movement[],
  waiting: readonly Movement[],
): { stems: Set<string>; lanes: Set<string> } {
  const all = [...rows, ...waiting.filter(({ kind }) => kind === 'rename')];
  return {
    stems: new Set([...new Set(all.flatMap(tickersOf))].map(tickerStem)),
    lanes: new Set(all.flatMap((each) => (each.kind === 'rename' ? [each.lane, each.from.lane] : each.lane))),
  };
}

/** Sorts the file's rows into lanes, each with what the journal knows of it. `untouched` waits on for other lanes. */
export function* lanesOf(
  rows: readonly Movement[],
  waiting: readonly Movement[],
  trades: readonly Trade[],
): Steps<{ lanes: Lane[]; untouched: Movement[] }> {
  const laneOf = laneFinder([...waiting, ...rows]);
  const lanes = new Map<string, Lane>();
  for (const row of rows) {
    const name = laneOf(row);
    (lanes.get(name) ?? lanes.set(name, { rows: [], known: [], held: [] }).get(name)!).rows.push(row);
  }

  // A trade from another of this file's accounts is never offered as a match.
  const outsiders = new Map<string, HeldTrade[]>();
  for (const [count, trade] of trades.entries()) {
    const movements = movementsOf(trade);
    const homeOf = (movement: Movement) => (movement.key === null ? undefined : lanes.get(laneOf(movement)));
    const home = movements.map(homeOf).findLast(Boolean);
    const isKnown = (movement: Movement) =>
      home !== undefined && (movement.kind === 'split' || homeOf(movement) === home);
    const others = movements.filter((movement) => !isKnown(movement));
    for (const movement of movements) if (isKnown(movement)) home!.known.push(movement);
    if (home) home.held.push({ trade, others, isOwn: true });
    else pushTo(outsiders, tickerStem(trade.ticker), { trade, others, isOwn: false });
    if (count % ROWS_A_STEP === 0) yield count / trades.length;
  }

  const untouched: Movement[] = [];
  for (const movement of waiting) (lanes.get(laneOf(movement))?.known ?? untouched).push(movement);
  for (const lane of lanes.values()) {
    // The journal's copy of a row comes first, and so outranks one that is still listed as waiting.
    if (lane.known.length > 0) lane.known = onceEach(lane.known).sort((a, b) => a.at - b.at);
    if (outsiders.size === 0) continue;
    const stems = new Set([...new Set(lane.rows.flatMap(tickersOf))].map(tickerStem));
    lane.held = lane.held.concat(...[...stems].map((stem) => outsiders.get(stem) ?? []));
  }
  return { lanes: [...lanes.values()], untouched };
}
