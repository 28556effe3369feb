import { z } from 'zod';
import { assetClassSchema, directionSchema } from '../plan';
import { type TradeSummary, labelKey } from '../trade';

/** A field that is left out lets every trade through. A null setup or tag asks for the trades that have none. */
export const tradeFilterSchema = z.object({
  setup: z.string().nullable().optional(),
  tag: z.string().nullable().optional(),
  direction: directionSchema.optional(),
  assetClass: assetClassSchema.optional(),
});
export type TradeFilter = z.infer<typeof tradeFilterSchema>;

type Filterable = Pick<TradeSummary, 'setup' | 'direction' | 'assetClass'> & { tags: readonly string[] };

export function isFiltering({ setup, tag, direction, assetClass }: TradeFilter = {}): boolean {
  return [setup, tag, direction, assetClass].some((wanted) => wanted !== undefined);
}

/** Folds the case of each spelling once, however many trades carry it. */
function sameLabelAs(wanted: string): (name: string) => boolean {
  const key = labelKey(wanted);
  const answers = new Map<string, boolean>();
  return (name) => {
    let isSame = answers.get(name);
    if (isSame === undefined) answers.set(name, (isSame = labelKey(name) === key));
    return isSame;
  };
}

/** The trades that pass, in the same order. */
export function applyFilter<Each extends Filterable>(
  trades: readonly Each[],
  filter: TradeFilter = {},
): readonly Each[] {
  if (!isFiltering(filter)) return trades;
  const { setup, tag, direction, assetClass } = filter;
  const isSetup = sameLabelAs(setup ?? '');
  const isTag = sameLabelAs(tag ?? '');
  return trades.filter(
    (trade) =>
      (direction === undefined || trade.direction === direction) &&
      (assetClass === undefined || trade.assetClass === assetClass) &&
      (setup === undefined || (trade.setup === null ? setup === null : isSetup(trade.setup))) &&
      (tag === undefined || (tag === null ? trade.tags.length === 0 : trade.tags.some(isTag))),
  );
}
