import { accountSchema, addEmailRequestSchema, handleRequestSchema, passkeyGrantSchema } from '@journal/core';
import { redeemEmailCode } from '../auth/email-codes';
import { addPasskey } from '../auth/passkey-grants';
import { ApiError } from '../http/errors';
import { signInRateLimit } from '../http/rate-limit';
import { NO_CONTENT, type Routes } from '../http/routes';
import { readAccount, setEmailIfNone, setHandle } from './accounts';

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
    '/account/email',
    {
      config: signInRateLimit(context),
      schema: {
        summary: 'Add an e-mail address, with the code that was sent to it',
        body: addEmailRequestSchema,
        response,
      },
    },
    async ({ userId, body: { email, code } }) => {
      await redeemEmailCode(context, email, code);
      if (!(await setEmailIfNone(db, userId, email))) {
        throw new ApiError('limit_reached', 'This account has an e-mail address already.');
      }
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
