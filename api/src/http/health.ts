import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { withDeadline } from '../deadline';
import { MINUTE } from '../durations';
import { ApiError, describeFault } from './errors';
import { countHit } from './rate-limit';

const PROBE_TIMEOUT_MS = 5000;
/** The route has no rate limit, so without this a flood of checks would be a flood of writes to disk. */
const PROBE_AT_MOST_EVERY_MS = 250;
/** A full or failing disk, on SQLite and on PostgreSQL. */
const DISK_FAULT = /^(SQLITE_(FULL|IOERR|CORRUPT)|53100$|58030$)/;

/** Call it before adding routes, since it watches their failures. */
export function reportHealth(app: FastifyInstance, context: ServerContext): void {
  // On a full disk the probe's one small row can still fit where a trade does not, so real failures count too.
  let diskFaultAt = -Infinity;
  app.addHook('onError', async (_request, _reply, error) => {
    if (DISK_FAULT.test(error.code)) diskFaultAt = context.now();
  });

  let probe: Promise<boolean> | undefined;
  let probedAt = -Infinity;
  async function canWrite(): Promise<boolean> {
    await delay(Math.max(0, probedAt + PROBE_AT_MOST_EVERY_MS - performance.now()));
    try {
      await withDeadline(countHit(context, 'health', MINUTE), PROBE_TIMEOUT_MS);
      return true;
    } catch (error) {
      app.log.error({ fault: describeFault(error) }, 'the database did not take a write');
      return false;
    } finally {
      probedAt = performance.now();
      probe = undefined;
    }
  }

  app.get(
    '/healthz',
    {
      schema: {
        summary: 'Check that the server can write to its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      const isHealthy = (await (probe ??= canWrite())) && context.now() - diskFaultAt > MINUTE;
      if (!isHealthy) throw new ApiError('unhealthy', 'The database is not taking writes. See the log.');
      return { status: 'ok' };
    },
  );
}
