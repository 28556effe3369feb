import type { AssetClass, ChartPoint } from '@journal/core';
import type { Database } from '../db/database';
import { DAY } from '../durations';

export interface SeriesKey {
  assetClass: AssetClass;
  ticker: string;
}

const NO_CLOSES = '[]';

const columnsOf = ({ assetClass, ticker }: SeriesKey) => ({ asset_class: assetClass, ticker });

function decode(closes: string): ChartPoint[] {
  return (JSON.parse(closes) as [day: number, close: number][]).map(([day, close]) => ({
    t: day * DAY,
    close,
  }));
}

/** Oldest first; empty for an unknown ticker. */
export async function storedCloses(db: Database, key: SeriesKey): Promise<ChartPoint[]> {
  const row = await db
    .selectFrom('prices')
    .select('closes')
    .where((eb) => eb.and(columnsOf(key)))
    .executeTakeFirst();
  return decode(row?.closes ?? NO_CLOSES);
}

export async function hasAnyCloses(db: Database): Promise<boolean> {
  return (await db.selectFrom('prices').select('ticker').limit(1).executeTakeFirst()) !== undefined;
}

/** Adds closes to a ticker's, replacing those of the same days. */
export function storeCloses(
  db: Database,
  key: SeriesKey,
  points: readonly ChartPoint[],
): Promise<{ added: number; changed: number }> {
  return db.transaction().execute(async (transaction) => {
    // Writing first locks the row, so that two imports at once both count.
    const row = await transaction
      .insertInto('prices')
      .values({ ...columnsOf(key), closes: NO_CLOSES })
      .onConflict((conflict) =>
        conflict.columns(['asset_class', 'ticker']).doUpdateSet({ ticker: key.ticker }),
      )
      .returning('closes')
      .executeTakeFirstOrThrow();

    const closes = new Map(decode(row.closes).map(({ t, close }) => [t, close]));
    const added = points.filter(({ t }) => !closes.has(t)).length;
    const changed = points.filter(({ t, close }) => closes.get(t) !== close).length - added;
    for (const { t, close } of points) closes.set(t, close);

    const series = [...closes].map(([t, close]) => [t / DAY, close] as const).sort(([a], [b]) => a - b);
    await transaction
      .updateTable('prices')
      .set({ closes: JSON.stringify(series) })
      .where((eb) => eb.and(columnsOf(key)))
      .execute();
    return { added, changed };
  });
}
