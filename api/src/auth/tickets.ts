import type { ServerContext } from '../context';
import { sha256 } from './secrets';

/** A kind of short-lived secret that works once. Only hashes of the secrets are stored. */
export function ticketKind<Payload>(kind: string, lifetimeMs: number) {
  const keyOf = (secret: string): string => sha256(`${kind} ${secret}`);
  return {
    /** Replaces any ticket that has the same secret. */
    async issue({ db, now }: ServerContext, secret: string, payload: Payload): Promise<void> {
      const row = { payload: JSON.stringify(payload), expires_at: now() + lifetimeMs };
      await db
        .insertInto('tickets')
        .values({ key: keyOf(secret), ...row })
        .onConflict((conflict) => conflict.column('key').doUpdateSet(row))
        .execute();
    },

    /** One statement finds and deletes it, so only one of two racing requests gets it. */
    async redeem({ db, now }: ServerContext, secret: string, onlyIf?: Payload): Promise<Payload | undefined> {
      const ticket = await db
        .deleteFrom('tickets')
        .where('key', '=', keyOf(secret))
        .where('expires_at', '>', now())
        .$if(onlyIf !== undefined, (query) => query.where('payload', '=', JSON.stringify(onlyIf)))
        .returning('payload')
        .executeTakeFirst();
      return ticket && JSON.parse(ticket.payload);
    },
  };
}
