import { z } from 'zod';

export const HANDLE_LENGTH = { min: 3, max: 20 } as const;

/** Unique whatever its case. A leading "@" is dropped. */
export const handleSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^@/, ''))
  .regex(
    new RegExp(`^[A-Za-z0-9_]{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}}$`),
    `A handle is ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters, digits or underscores`,
  );

/** Names one unbroken history of an account on the server. It changes when a backup is restored. */
export const epochSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The reply to `GET /account`, and to each route that changes the account. */
export const accountSchema = z.object({
  userId: z.string(),
  /** A new account starts with a random one, so that nothing public is ever derived from an e-mail address. */
  handle: z.string(),
  /** Null for an account made with a passkey, until it adds one. */
  email: z.string().nullable(),
  /**
   * Where the address was added later: the server's signed word that it belongs to this account. Sent back with
   * an e-mail code, it leads to the same account on a server restored from before the address was added.
   */
  recoveryKey: z.string().optional(),
  passkeyCount: z.int(),
  epoch: epochSchema,
  /** Tells an account from one that was deleted and made again, which has the same id. */
  createdAt: z.string().optional(),
});

/** `PUT /account/handle`. Refused with `handle_taken`. */
export const handleRequestSchema = z.object({ handle: handleSchema });

export type Account = z.infer<typeof accountSchema>;
