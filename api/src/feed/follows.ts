import { API_LIMITS } from '@journal/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';

export function findTrader(db: Database, handle: string): Promise<{ id: string; handle: string }> {
  return db
    .selectFrom('users')
    .select(['id', 'handle'])
    .where('handle_key', '=', handle.toLowerCase())
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No trader has that handle.'));
}

export async function isFollowing(db: Database, followerId: string, followeeId: string): Promise<boolean> {
  const row = await db
    .selectFrom('follows')
    .select('created_at')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function follow(
  { db, now }: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<void> {
  if (followerId === followeeId) {
    throw new ApiError('invalid_request', 'handle: You cannot follow yourself.', { field: 'handle' });
  }
  const { others } = await db
    .selectFrom('follows')
    .select((eb) => eb.fn.countAll<number>().as('others'))
    .where('follower_id', '=', followerId)
    .where('followee_id', '!=', followeeId)
    .executeTakeFirstOrThrow();
  if (others >= API_LIMITS.follows) {
    throw new ApiError('limit_reached', `An account can follow ${API_LIMITS.follows} traders.`);
  }
  await db
    .insertInto('follows')
    .values({ follower_id: followerId, followee_id: followeeId, created_at: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unfollow(db: Database, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('follower_id', '=', followerId)
    .where('followee_id', '=', followeeId)
    .execute();
}
