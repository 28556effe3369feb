import { API_LIMITS, type FeedPage, feedPageReader } from '@journal/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { tradeIdOf } from '../db/trade-key';
import { FUTURE_POSITION, timeOfPosition } from './position';

/** One more than a page, which shows whether another follows. */
const FETCH = API_LIMITS.feedPage + 1;

/** Enough followed authors to fill a page between them, even if half have no setups. */
const SAMPLE = 2 * FETCH;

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
 * A sample of the authors shows how far back the page can reach, which ends most look-ups at their first row.
 */
export function followedSetups(db: Database, viewerId: string, before = FUTURE_POSITION): Promise<FeedPage> {
  const follows = db.selectFrom('follows').select('followee_id').where('follower_id', '=', viewerId);
  const positions = db
    .with(
      (cte) => cte('sampled').materialized(),
      (query) =>
        query
          .selectFrom(follows.limit(SAMPLE).as('sample'))
          .select((eb) => newestBy(db, eb.ref('followee_id'), before).limit(1).as('newest')),
    )
    .with(
      (cte) => cte('followed').materialized(),
      (query) => {
        const oldestNeeded = query
          .selectFrom('sampled')
          .select('newest')
          .where('newest', 'is not', null)
          .orderBy('newest', 'desc')
          .limit(1)
          .offset(FETCH - 1);
        return query.selectFrom(follows.as('followee')).select((eb) => [
          'followee_id as id',
          newestBy(db, eb.ref('followee_id'), before)
            .where('position', '>=', eb.fn.coalesce(oldestNeeded, sql.lit('')))
            .limit(1)
            .as('newest'),
        ]);
      },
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

/** With `=` for the author, PostgreSQL may walk the Feed's own index instead, to its end for a dormant one. */
function newestBy(db: Database, author: Expression<string>, before: string) {
  return db
    .selectFrom('setups')
    .select('position')
    .where('author_id', 'in', [author, author])
    .where('position', '<', before)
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
  // One row that another release wrote must not fail the page for everyone.
  return feedPageReader.parse({
    setups: page.map((row) => ({
      ...JSON.parse(row.fields),
      tradeId: tradeIdOf(row.trade_id),
      authorId: row.author_id,
      authorHandle: row.handle,
      updatedAt: new Date(timeOfPosition(row.position)).toISOString(),
    })),
    next: rows.length > page.length ? page.at(-1)!.position : null,
  });
}
