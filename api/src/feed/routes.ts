import {
  feedPageSchema,
  feedQuerySchema,
  handleParamsSchema,
  pageQuerySchema,
  traderPageSchema,
} from '@journal/core';
import { NO_CONTENT, type Routes } from '../http/routes';
import { findTrader, follow, isFollowing, unfollow } from './follows';
import { authorsSetups, everyonesSetups, followedSetups } from './pages';

export const feedRoutes: Routes = async (app, context) => {
  const { db } = context;
  const params = handleParamsSchema;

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
    '/traders/:handle',
    {
      schema: {
        summary: "List one trader's public setups, newest first",
        params,
        querystring: pageQuerySchema,
        response: { 200: traderPageSchema },
      },
    },
    async (request) => {
      const { id, handle } = await findTrader(db, request.params.handle);
      return {
        trader: { id, handle, following: await isFollowing(db, request.userId, id) },
        ...(await authorsSetups(db, id, request.query.cursor)),
      };
    },
  );

  app.post(
    '/follows/:handle',
    { schema: { summary: 'Follow a trader', params, response: NO_CONTENT } },
    async (request, reply) => {
      await follow(context, request.userId, (await findTrader(db, request.params.handle)).id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/follows/:handle',
    { schema: { summary: 'Unfollow a trader', params, response: NO_CONTENT } },
    async (request, reply) => {
      await unfollow(db, request.userId, (await findTrader(db, request.params.handle)).id);
      return reply.code(204).send();
    },
  );
};
