import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { API_LIMITS } from '@journal/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes';
import { emailRoutes } from './auth/email-routes';
import { passkeyRoutes } from './auth/passkey-routes';
import { requireSession } from './auth/sessions';
import { chartRoutes } from './charts/routes';
import type { ServerContext } from './context';
import { MINUTE } from './durations';
import { feedRoutes } from './feed/routes';
import { sendError } from './http/errors';
import { isLoopbackUrl, servesThisMachineAlone } from './http/exposure';
import { reportHealth } from './http/health';
import { describeRoutes } from './http/openapi';
import { limitRates } from './http/rate-limit';
import { serveWebApp } from './http/web-app';
import { checkProtocol } from './sync/protocol';
import { noticeRollbacks } from './sync/rollback';
import { syncRoutes } from './sync/routes';

/** The whole server, not yet listening. */
export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    bodyLimit: API_LIMITS.bodyBytes,
    requestTimeout: 2 * MINUTE,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // Room for a 64-character trade id, percent-encoded.
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: sendError,
    logger: {
      level: settings.logLevel,
      stream: { write: (line) => context.print(line.trimEnd()) },
      // The route's pattern, since a URL can hold a ticker, a handle or a sign-in code.
      serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // Clients name a content type even when they send no body, which Fastify would then try to parse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });

  await app.register(helmet, {
    // Each page sets its own policy.
    contentSecurityPolicy: false,
    // It would cut the passkey window off from the app that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  await app.register(cors, {
    // With no cookies, any origin may call a public server. A private one is kept from the sites its user visits.
    origin: (origin = '', decide: (error: null, allowed: boolean) => void) =>
      decide(
        null,
        !servesThisMachineAlone(settings) || isLoopbackUrl(origin) || settings.appOrigins.includes(origin),
      ),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await describeRoutes(app);
  await serveWebApp(app, settings.webDir);
  reportHealth(app, context);

  // Only the routes below are rate limited.
  await app.register(async (api) => {
    await limitRates(api, context);
    checkProtocol(api);
    noticeRollbacks(api, context);
    await api.register(emailRoutes, context);
    await api.register(passkeyRoutes, context);
    await api.register(chartRoutes, context);

    await api.register(async (signedIn) => {
      requireSession(signedIn, context);
      await signedIn.register(accountRoutes, context);
      await signedIn.register(syncRoutes, context);
      await signedIn.register(feedRoutes, context);
    });
  });
  return app;
}
