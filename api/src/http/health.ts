import { z } from 'zod';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    '/healthz',
    {
      schema: {
        summary: 'Check that the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await db.selectFrom('installation').select('id_secret').execute();
      return { status: 'ok' as const };
    },
  );
};
