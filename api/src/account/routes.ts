import { accountSchema, handleRequestSchema, passkeyGrantSchema } from '@journal/core';
import { addPasskey } from '../auth/passkey-grants';
import { NO_CONTENT, type Routes } from '../http/routes';
import { readAccount, setHandle } from './accounts';

export const accountRoutes: Routes = async (app, context) => {
  const { db } = context;
  const response = { 200: accountSchema };

  app.get('/account', { schema: { summary: 'Read the signed-in account', response } }, ({ userId }) =>
    readAccount(db, userId),
  );

  app.put(
    '/account/handle',
    { schema: { summary: 'Set the public handle', body: handleRequestSchema, response } },
    async ({ userId, body }) => {
      await setHandle(db, userId, body.handle);
      return readAccount(db, userId);
    },
  );

  app.post(
    '/account/passkeys',
    { schema: { summary: 'Add the passkey that the passkey page made', body: passkeyGrantSchema, response } },
    async ({ userId, body }) => {
      await addPasskey(context, userId, body);
      return readAccount(db, userId);
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Erase the account and all that the server holds of it', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await db.deleteFrom('users').where('id', '=', userId).execute();
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: NO_CONTENT } },
    async ({ tokenHash }, reply) => {
      await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
      return reply.code(204).send();
    },
  );
};
