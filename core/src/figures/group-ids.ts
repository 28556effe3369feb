import { type TradeSummary, labelKey } from '../trade';

/**
 * The groups that a trade counts in, as small numbers. Without a JIT, finding a group's totals by its name takes
 * longer than adding the trade to them. The numbers hold only while the program runs, so nothing may store them.
 */
export interface GroupIds {
  /** Stands for a ticker, an asset class and a direction together. */
  marketId: number;
  setupId: number;
  /** In the order of the trade's tags. */
  tagIds: readonly number[];
}

const ids = new Map<string, number>();
const idsBySpelling = new Map<string, number>();

function idOf(key: string): number {
  let id = ids.get(key);
  if (id === undefined) ids.set(key, (id = ids.size));
  return id;
}

function labelId(name: string): number {
  let id = idsBySpelling.get(name);
  if (id === undefined) idsBySpelling.set(name, (id = idOf(`label ${labelKey(name)}`)));
  return id;
}

export function groupIdsOf({ ticker, assetClass, direction, setup, tags }: TradeSummary): GroupIds {
  return {
    marketId: idOf(`${assetClass} ${direction} ${ticker}`),
    setupId: labelId(setup ?? ''),
    tagIds: tags.map(labelId),
  };
}

/** Every id given so far is below this. */
export const groupIdLimit = (): number => ids.size;
