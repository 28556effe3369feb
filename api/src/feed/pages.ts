import { API_LIMITS, type FeedPage } from '@journal/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { tradeIdOf } from '../db/trade-key';
import { FUTURE_POSITION, timeOfPosition } from './position';

/** One more than a page, which shows whether another follows. */
const FETCH = API_LIMITS.feedPage + 1;

/** Every public setup but the viewer's own. */
export function everyonesSetups(db: Database, viewerId: string, before = FUTURE_POSITION): Promise<FeedPage> {
  const positions = db
    .selectFrom('setups')
    .select('position')
    .where('position', '<', before)
    .where('author_id', '!=', viewerId)
    .orderBy('position', 'desc')
    .limit(FETCH);
  return readPage(db, positions);
}

export function authorsSetups(db: Database, authorId: string, before = FUTURE_POSITION): Promise<FeedPage> {
  return readPage(db, newestBy(db, sql.val(authorId), before).limit(FETCH));
}

/**
 * A plain join reads all of a prolific author's setups, or all of everyone's when the followed are dormant.
 * But a page can only hold authors whose newest setup is among the newest, and only a page's worth of each.
 */
export function followedSetups(db: Database, viewerId: string, before = FUTURE_POSITION): Promise<FeedPage> {
  const positions = db
    .with(
      (cte) => cte('followed').materialized(),
      (query) =>
        query
          .selectFrom('follows')
          .where('follower_id', '=', viewerId)
          .select((eb) => [
            'followee_id as id',
            newestBy(db, eb.ref('followee_id'), before).limit(1).as('newest'),
          ]),
    )
    .with('leading', (query) =>
      query
        .selectFrom('followed')
        .selectAll()
        .where('newest', 'is not', null)
        .orderBy('newest', 'desc')
        .limit(FETCH),
    )
    .with(
      (cte) => cte('spans').materialized(),
      (query) =>
        query
          .selectFrom('leading')
          .select((eb) => [
            'id',
            'newest',
            eb.fn
              .coalesce(newestBy(db, eb.ref('id'), before).limit(1).offset(FETCH), sql.lit(''))
              .as('floor'),
          ]),
    )
    .with(
      (cte) => cte('candidates').materialized(),
      (query) =>
        query
          .selectFrom('spans')
          .crossJoin('setups')
          .whereRef('author_id', '=', 'spans.id')
          .whereRef('position', '<=', 'newest')
          .whereRef('position', '>', 'floor')
          .select('position'),
    )
    .selectFrom('candidates')
    .select('position')
    .orderBy('position', 'desc')
    .limit(FETCH);
  return readPage(db, positions);
}

/** Written as a range over (author, position), so that no planner prefers to walk the Feed's own index. */
function newestBy(db: Database, author: Expression<string>, before: string) {
  return db
    .selectFrom('setups')
    .select('position')
    .where('author_id', '>=', author)
    .where(sql<SqlBool>`(author_id, "position") < (${author}, ${before})`)
    .orderBy('author_id', 'desc')
    .orderBy('position', 'desc');
}

async function readPage(db: Database, positions: Expression<{ position: string }>): Promise<FeedPage> {
  const rows = await db
    .selectFrom('setups')
    .innerJoin('users', 'users.id', 'setups.author_id')
    .select(['trade_id', 'author_id', 'handle', 'position', 'fields'])
    .where(sql<SqlBool>`"position" in ${positions}`)
    .orderBy('position', 'desc')
    .execute();
  const page = rows.slice(0, API_LIMITS.feedPage);
  return {
    setups: page.map((row) => ({
      ...JSON.parse(row.fields),
      tradeId: tradeIdOf(row.trade_id),
      authorId: row.author_id,
      authorHandle: row.handle,
      updatedAt: new Date(timeOfPosition(row.position)).toISOString(),
    })),
    next: rows.length > page.length ? page.at(-1)!.position : null,
  };
}
