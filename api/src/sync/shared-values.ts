import { API_LIMITS, type SharedValue, replacesValue } from '@journal/core';
import type { Database } from '../db/database';

/** All of the account's values, if any of them last changed in this span of revisions. */
export async function valuesChangedBetween(
  db: Database,
  userId: string,
  after: number,
  through: number,
): Promise<SharedValue[]> {
  const row = await db
    .selectFrom('shared_values')
    .select('entries')
    .where('owner_id', '=', userId)
    .where('rev', '>', after)
    .where('rev', '<=', through)
    .executeTakeFirst();
  return row ? JSON.parse(row.entries) : [];
}

export async function storeValues(
  db: Database,
  userId: string,
  rev: number,
  values: SharedValue[],
): Promise<void> {
  const row = { rev, entries: JSON.stringify(values) };
  await db
    .insertInto('shared_values')
    .values({ owner_id: userId, ...row })
    .onConflict((conflict) => conflict.column('owner_id').doUpdateSet(row))
    .execute();
}

const bytesOf = (value: SharedValue | undefined): number =>
  value ? Buffer.byteLength(JSON.stringify(value)) : 0;

/** Key by key, leaving out any that would pass the limit. Returns `held` itself if nothing is taken. */
export function mergeValues(held: SharedValue[], incoming: readonly SharedValue[]): SharedValue[] {
  const byKey = new Map(held.map((value) => [value.key, value]));
  let bytes = held.reduce((sum, value) => sum + bytesOf(value), 0);
  let changed = false;
  for (const value of incoming) {
    const before = byKey.get(value.key);
    const after = bytes + bytesOf(value) - bytesOf(before);
    if (after > API_LIMITS.sharedValueBytes || !replacesValue(value, before)) continue;
    byKey.set(value.key, value);
    [bytes, changed] = [after, true];
  }
  return changed ? [...byKey.values()] : held;
}
