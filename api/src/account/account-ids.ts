import { createHmac, timingSafeEqual } from 'node:crypto';
import { randomToken, sha256 } from '../auth/secrets';
import type { Database } from '../db/database';

const ID_BYTES = 16;

export const randomAccountId = (): string => randomToken(ID_BYTES);

/**
 * An account that is newer than a restored backup must come back under its old id, or its devices would keep
 * their journal apart as someone else's. Both ways back rest on a secret that every backup holds.
 */
export async function readAccountIds(db: Database) {
  const { id_secret } = await db.selectFrom('installation').select('id_secret').executeTakeFirstOrThrow();
  const sign = (text: string): string =>
    createHmac('sha256', id_secret).update(text).digest().toString('base64url', 0, ID_BYTES);
  const recoveryKey = (userId: string, email: string): string => `${userId}.${sign(`${userId} ${email}`)}`;
  const digest = (text: string): Buffer => Buffer.from(sha256(text));

  return {
    /** An account made by e-mail has the id that follows from its address. */
    ofEmail: sign,
    /** Any other needs a key that ties its id to the address that it added. */
    recoveryKey,
    /** Null unless this server made the key for this address. */
    inRecoveryKey(key: string, email: string): string | null {
      const [userId = ''] = key.split('.');
      return timingSafeEqual(digest(key), digest(recoveryKey(userId, email))) ? userId : null;
    },
  };
}
