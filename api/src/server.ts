import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { ServerContext } from './context';
import { openDatabase } from './db/database';
import { sweepExpired } from './db/sweep';
import { MINUTE } from './durations';
import { addSampleTraders } from './feed/sample-traders';
import { upgradeSetups } from './feed/upgrade-setups';
import { describeFault } from './http/errors';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

const CLOSING_GRACE_MS = 3000;

export interface Server extends ServerContext {
  app: FastifyInstance;
  /** Starts listening, and returns the address to open on this machine. */
  listen: () => Promise<string>;
  close: () => Promise<void>;
}

/** Opens the database and builds the server on it. */
export async function createServer(
  settings: Settings,
  { now = Date.now, print = console.log }: Partial<Pick<ServerContext, 'now' | 'print'>> = {},
): Promise<Server> {
  const db = await openDatabase(settings);
  const context = { db, settings, now, print };
  await upgradeSetups(db);
  if (settings.demo) await addSampleTraders(context);
  const app = await buildApp(context);
  const sweeping = setInterval(() => {
    sweepExpired(context).catch((error) => app.log.warn({ fault: describeFault(error) }, 'sweep failed'));
  }, 10 * MINUTE).unref();
  return {
    ...context,
    app,
    listen: () => listen(app, settings),
    async close() {
      clearInterval(sweeping);
      // Browsers open spare connections that never send a request, and closing would wait for those.
      const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
      await app.close();
      clearTimeout(cutOff);
      await db.destroy();
    },
  };
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'it is in use. Set PORT to another.' : message;
    throw new OperatorError(`Cannot listen on ${host}, port ${port}: ${reason}`, { cause });
  }
  // By name where that reaches it: passkeys do not work on a numeric address.
  const reachedByLocalhost = ['127.0.0.1', '::1', '0.0.0.0', '::'].includes(host);
  const name = reachedByLocalhost ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `http://${name}:${(app.server.address() as AddressInfo).port}`;
}
