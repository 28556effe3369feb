import { API_LIMITS, type FollowList } from '@journal/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';

type Trader = FollowList['traders'][number];

/** A handle can change, and pass to another trader. An id cannot. */
export function findTrader(db: Database, name: { handle: string } | { id: string }): Promise<Trader> {
  return db
    .selectFrom('users')
    .select(['id', 'handle'])
    .where((eb) => ('id' in name ? eb('id', '=', name.id) : eb('handle_key', '=', name.handle.toLowerCase())))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'There is no such trader.'));
}

export function followedTraders(db: Database, followerId: string): Promise<Trader[]> {
  return db
    .selectFrom('follows')
    .innerJoin('users', 'users.id', 'followee_id')
    .select(['id', 'handle'])
    .where('follower_id', '=', followerId)
    .orderBy('handle_key')
    .execute();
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
