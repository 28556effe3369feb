import { z } from 'zod';

/** Every refusal that the API can give, with its HTTP status. The app words them by code. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  /** A sign-in code or passkey that is wrong, used or expired. Not a 401, which means "sign in again". */
  sign_in_failed: 400,
  unauthorized: 401,
  sign_up_closed: 403,
  not_found: 404,
  /** The server has no prices at all, and no source to fetch them from. */
  no_prices: 404,
  handle_taken: 409,
  email_taken: 409,
  /** The request's protocol version is one that the server no longer serves, or does not yet. */
  app_outdated: 409,
  server_outdated: 409,
  /** The server's copy was restored: adopt the error's `epoch`, reset the cursor and push everything. */
  stale_epoch: 409,
  limit_reached: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  email_unavailable: 503,
  email_failed: 503,
  prices_unavailable: 503,
  unhealthy: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    // Any string, so that an installed app can read the codes of a newer server.
    code: z.string(),
    message: z.string(),
    /** The path of the input at fault, such as `trades.0.id`. */
    field: z.string().optional(),
    epoch: z.string().optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
