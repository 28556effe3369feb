import { setTimeout as delay } from 'node:timers/promises';
import { chartQuerySchema, chartReplySchema, lastDays } from '@journal/core';
import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { PriceSource } from './price-source';
import { hasAnyCloses, storedCloses } from './price-store';
import { sampleCloses } from './sample-closes';

/** How long a request that could be answered from stored closes waits for fresher ones. */
const PATIENCE_MS = 2000;

export async function hasNoPrices({ db, settings }: ServerContext): Promise<boolean> {
  const { demo, priceUrls } = settings;
  return !demo && !priceUrls.stock && !priceUrls.crypto && !(await hasAnyCloses(db));
}

export const chartRoutes: Routes = async (app, context) => {
  const { db, settings, now } = context;
  const source = new PriceSource(context, (reason) => app.log.warn({ reason }, 'price source failed'));
  app.addHook('preClose', () => source.stop());

  app.get(
    '/charts',
    {
      config: { rateLimit: { max: Math.ceil(settings.rateLimit / 5) } },
      schema: {
        summary: 'Daily closes of the last days, up to the newest close held',
        querystring: chartQuerySchema,
        response: { 200: chartReplySchema },
      },
    },
    async ({ query: { days, ...key } }) => {
      if (settings.demo) return { points: lastDays(sampleCloses(now()), days), sample: true as const };

      const held = await storedCloses(db, key);
      const refresh = source.refresh(key);
      const check = await (held.length > 0
        ? Promise.race([refresh, delay(PATIENCE_MS, null, { ref: false })])
        : refresh);
      const points = check?.answer === 'found' ? await storedCloses(db, key) : held;
      if (points.length > 0) return { points: lastDays(points, days) };

      if (check?.answer === 'failed') {
        const retryAfterSeconds = Math.max(0, Math.ceil((check.expires_at - now()) / 1000));
        throw new ApiError('prices_unavailable', 'Prices cannot be fetched right now.', {
          retryAfterSeconds,
        });
      }
      if (await hasNoPrices(context)) {
        throw new ApiError('no_prices', 'This server has no prices loaded and no price source set.');
      }
      throw new ApiError('not_found', 'This server has no prices for that ticker.');
    },
  );
};
