import {
  API_LIMITS,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  setupParamsSchema,
  setupReplySchema,
  type PullReply,
} from '@journal/core';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { pull } from './pull';
import { push } from './push';
import { setVisibility } from './visibility';

/** Each trade is checked on its own later, so that one bad trade does not block the rest. */
const pushEnvelopeSchema = pushRequestSchema.extend({ trades: z.array(z.looseObject({ id: z.string() })) });

export const syncRoutes: Routes = async (app, context) => {
  app.post(
    '/sync/push',
    {
      bodyLimit: API_LIMITS.pushBytes,
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: pushEnvelopeSchema }),
      async preValidation({ body }) {
        if (Array.isArray(body?.trades) && body.trades.length > API_LIMITS.pushTrades) {
          throw new ApiError('too_large', `A push may hold ${API_LIMITS.pushTrades} trades.`, {
            field: 'trades',
          });
        }
      },
      schema: {
        summary: "Merge trades into the server's copies",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ userId, body }) => push(context, userId, body),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'List the trades that changed after a revision',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ userId, query }, reply) => {
      const json = await pull(context.db, userId, query);
      // Fastify sends a string of this type as it is.
      return reply.type('application/json').send(json as unknown as PullReply);
    },
  );

  for (const [method, summary] of [
    ['PUT', 'Make a synced trade public'],
    ['DELETE', 'Withdraw a public setup'],
  ] as const) {
    app.route({
      method,
      url: '/setups/:tradeId',
      schema: { summary, params: setupParamsSchema, response: { 200: setupReplySchema } },
      handler: async ({ userId, params }) => ({
        trade: await setVisibility(context, userId, params.tradeId, method === 'PUT'),
      }),
    });
  }
};
