import {
  API_LIMITS,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  setupParamsSchema,
  setupReplySchema,
} from '@journal/core';
import type { FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { pull } from './pull';
import { push } from './push';
import { limitJsonShape } from './push-body';
import { setVisibility } from './visibility';

/** Each trade is checked on its own later, so that one bad trade does not block the rest. */
const pushEnvelopeSchema = pushRequestSchema.extend({ trades: z.array(z.looseObject({ id: z.string() })) });

/** Fastify sends a string as it is. Checking megabytes of records again would hold up every other request. */
const sendJson = (reply: FastifyReply, json: string): FastifyReply =>
  reply.type('application/json').send(json);

export const syncRoutes: Routes = async (app, context) => {
  limitJsonShape(app);

  app.post(
    '/sync/push',
    {
      bodyLimit: API_LIMITS.pushBytes,
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: pushEnvelopeSchema }),
      async preValidation({ body }) {
        for (const [field, limit] of [
          ['trades', API_LIMITS.pushTrades],
          ['values', API_LIMITS.pushValues],
        ] as const) {
          if (Array.isArray(body?.[field]) && body[field].length > limit) {
            throw new ApiError('too_large', `A push may hold ${limit} ${field}.`, { field });
          }
        }
      },
      schema: {
        summary: "Merge trades and shared values into the server's copies",
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ userId, body }, reply) => sendJson(reply, JSON.stringify(await push(context, userId, body))),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'List the trades and shared values that changed after a revision',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ userId, query }, reply) => sendJson(reply, await pull(context.db, userId, query)),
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
