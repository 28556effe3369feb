import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from './content-policy';
import { ApiError } from './errors';

/** Paths that are both a screen of the app and a route of the API. */
const SHARED_PATHS = new Set(['/feed']);

/** Files whose names carry a hash of their content. */
const FINGERPRINTED = /^_expo\/static\/|[.-][0-9a-f]{32}[.@]/;

const APP_SOURCES = [
  // The server's address is a setting of the app, and crash reports go wherever its DSN points.
  'connect-src * blob: data:',
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "worker-src 'self' blob:",
];

export const hasWebBuild = (webDir: string): boolean => existsSync(join(webDir, 'index.html'));

const isPageLoad = ({ method, headers }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && headers.accept?.includes('text/html') === true;

/** Serves the web build, and its one page for any address that a browser navigates to. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  async function sendApp(_request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    if (!hasWebBuild(webDir)) throw new ApiError('not_found', 'This server has no web build of the app.');
    const html = await readFile(join(webDir, 'index.html'), 'utf8');
    reply.header('cache-control', 'no-cache').header('vary', 'accept');
    return sendPage(reply, html, APP_SOURCES);
  }

  app.addHook('onRequest', async (request, reply) => {
    if (SHARED_PATHS.has(request.routeOptions.url ?? '') && isPageLoad(request))
      return sendApp(request, reply);
  });
  app.setNotFoundHandler((request, reply) => {
    if (isPageLoad(request)) return sendApp(request, reply);
    throw new ApiError('not_found', 'There is no such route.');
  });
  for (const path of ['/', '/index.html']) app.get(path, { schema: { hide: true } }, sendApp);

  if (!hasWebBuild(webDir)) return;
  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const fingerprinted = FINGERPRINTED.test(relative(webDir, file).replaceAll(sep, '/'));
      reply.header('cache-control', fingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
