import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';

/** A group of routes, typed by their zod schemas: `app.register(someRoutes, context)`. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
