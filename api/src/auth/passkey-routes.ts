import {
  APP_SCHEME,
  PASSKEY_PAGE_PATH,
  PASSKEY_RETURN_PATHS,
  passkeyGrantSchema,
  passkeyPageQuerySchema,
  sessionSchema,
} from '@journal/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendPage } from '../http/content-policy';
import { ApiError } from '../http/errors';
import { isLocalRequest, isLoopbackUrl } from '../http/exposure';
import { signInRateLimit } from '../http/rate-limit';
import type { Routes } from '../http/routes';
import type { Settings } from '../settings';
import { passkeyOrigin } from './methods';
import { beginCeremony, finishCeremony } from './passkey-ceremonies';
import { accountForGrant } from './passkey-grants';
import { passkeyPage, refusalPage } from './passkey-page';
import { startSession } from './sessions';
import { maySignUp, signUpClosed } from './sign-up';

const beginSchema = z.object({ kind: z.enum(['sign-in', 'sign-up', 'add']), query: passkeyPageQuerySchema });

// SimpleWebAuthn checks the rest of the credential.
const finishSchema = z.object({
  challenge: z.string().max(100),
  credential: z.looseObject({ id: z.string().regex(/^[\w-]{1,1364}$/) }),
});

/** Where the page may send a sign-in code: the app's own return addresses, matched exactly. */
function isAllowedReturn(settings: Settings, request: FastifyRequest, address: string): boolean {
  const origins = [passkeyOrigin(settings, request)?.origin ?? [], settings.appOrigins].flat();
  // On a server that is private to this machine, the app may be on any local port, as under Metro.
  if (isLocalRequest(settings, request) && isLoopbackUrl(address) && address.startsWith('http:')) {
    origins.push(new URL(address).origin);
  }
  const bases = [`${APP_SCHEME}://`, ...origins.map((origin) => `${origin}/`)];
  return bases.some((base) => PASSKEY_RETURN_PATHS.some((path) => address === base + path));
}

const NEEDS_PUBLIC_URL = 'Passkeys are off: this server needs a PUBLIC_URL that starts with https://.';
const UNKNOWN_APP =
  'This server does not know the app that opened this page. Add its address to APP_ORIGINS.';

export const passkeyRoutes: Routes = async (app, context) => {
  const { settings } = context;
  const config = signInRateLimit(context);

  app.get(
    PASSKEY_PAGE_PATH,
    { schema: { summary: 'The page that runs WebAuthn for the app', querystring: passkeyPageQuerySchema } },
    (request, reply) => {
      const origin = passkeyOrigin(settings, request);
      if (!origin) return sendPage(reply.code(400), refusalPage(NEEDS_PUBLIC_URL));
      if (!isAllowedReturn(settings, request, request.query.redirect_uri)) {
        return sendPage(reply.code(400), refusalPage(UNKNOWN_APP));
      }
      if (!settings.publicUrl && request.hostname !== origin.hostname) {
        return reply.redirect(`${origin.origin}${PASSKEY_PAGE_PATH}?${new URLSearchParams(request.query)}`);
      }
      return sendPage(reply, passkeyPage(request.query.mode, { offersSignUp: maySignUp(settings, request) }));
    },
  );

  app.post('/auth/passkey/begin', { config, schema: { hide: true, body: beginSchema } }, (request) => {
    const origin = passkeyOrigin(settings, request);
    if (!origin) throw new ApiError('sign_in_failed', NEEDS_PUBLIC_URL);
    // Refused this early, the device is not left holding a passkey that opens nothing.
    if (request.body.kind === 'sign-up' && !maySignUp(settings, request)) throw signUpClosed();
    return beginCeremony(context, origin, request.body.kind, request.body.query);
  });

  app.post(
    '/auth/passkey/finish',
    { config, schema: { hide: true, body: finishSchema } },
    async ({ body }) => ({
      code: await finishCeremony(context, body.challenge, body.credential),
    }),
  );

  app.post(
    '/auth/passkey',
    {
      config,
      schema: {
        summary: 'Sign in with the code from the passkey page',
        body: passkeyGrantSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const mayCreate = maySignUp(settings, request);
      return startSession(context, await accountForGrant(context, request.body, { mayCreate }));
    },
  );
};
