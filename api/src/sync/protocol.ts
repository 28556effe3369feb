import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@journal/core';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/errors';

/** Refuses a caller that names another protocol version. One that names none is taken to follow the docs. */
export function checkProtocol(scope: FastifyInstance): void {
  scope.addHook('onRequest', async ({ headers, method, routeOptions }) => {
    const named = headers[PROTOCOL_HEADER];
    // No mismatch may keep a setup public, an account stored or a token alive.
    if (named === undefined || method === 'DELETE' || routeOptions.url === '/auth/sign-out') return;
    if (!/^\d{1,9}$/.test(String(named))) {
      throw new ApiError('invalid_request', `${PROTOCOL_HEADER}: must be a whole number`, {
        field: PROTOCOL_HEADER,
      });
    }
    const versions = `The app speaks protocol ${named} and the server ${PROTOCOL_VERSION}.`;
    if (Number(named) < PROTOCOL_VERSION) throw new ApiError('app_outdated', `${versions} Update the app.`);
    if (Number(named) > PROTOCOL_VERSION)
      throw new ApiError('server_outdated', `${versions} Update the server.`);
  });
}
