import {
  feedPageSchema,
  feedQuerySchema,
  followListSchema,
  handleParamsSchema,
  traderIdParamsSchema,
  pageQuerySchema,
  traderPageSchema,
} from '@journal/core';
import { NO_CONTENT, type Routes } from '../http/routes';
import { findTrader, follow, followedTraders, isFollowing, unfollow } from './follows';
import { authorsSetups, everyonesSetups, followedSetups } from './pages';

const WAYS_TO_NAME_A_TRADER = [
  { segment: ':handle', params: handleParamsSchema },
  { segment: 'by-id/:id', params: traderIdParamsSchema },
];

export const feedRoutes: Routes = async (app, context) => {
  const { db } = context;

  app.get(
    '/feed',
    {
      schema: {
        summary: "List other traders' public setups, newest first",
        querystring: feedQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ userId, query }) =>
      (query.scope === 'all' ? everyonesSetups : followedSetups)(db, userId, query.cursor),
  );

  app.get(
    '/follows',
    { schema: { summary: 'List the traders whom the caller follows', response: { 200: followListSchema } } },
    async ({ userId }) => ({ traders: await followedTraders(db, userId) }),
  );

  for (const { segment, params } of WAYS_TO_NAME_A_TRADER) {
    app.get(
      `/traders/${segment}`,
      {
        schema: {
          summary: "List one trader's public setups, newest first",
          params,
          querystring: pageQuerySchema,
          response: { 200: traderPageSchema },
        },
      },
      async (request) => {
        const { id, handle } = await findTrader(db, request.params);
        return {
          trader: { id, handle, following: await isFollowing(db, request.userId, id) },
          ...(await authorsSetups(db, id, request.query.cursor)),
        };
      },
    );

    app.post(
      `/follows/${segment}`,
      { schema: { summary: 'Follow a trader', params, response: NO_CONTENT } },
      async (request, reply) => {
        await follow(context, request.userId, (await findTrader(db, request.params)).id);
        return reply.code(204).send();
      },
    );

    app.delete(
      `/follows/${segment}`,
      { schema: { summary: 'Unfollow a trader', params, response: NO_CONTENT } },
      async (request, reply) => {
        await unfollow(db, request.userId, (await findTrader(db, request.params)).id);
        return reply.code(204).send();
      },
    );
  }
};
