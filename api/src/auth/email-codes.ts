import { randomInt } from 'node:crypto';
import { EMAIL_CODE } from '@journal/core';
import type { ServerContext } from '../context';
import { DAY, HOUR, MINUTE } from '../durations';
import { ApiError } from '../http/errors';
import { countHit, rateLimited } from '../http/rate-limit';
import { sha256 } from './secrets';
import { ticketKind } from './tickets';

const LIFETIME = EMAIL_CODE.minutes * MINUTE;

/** Per e-mail address, whoever asks: they bound both guessing and unwanted mail. */
const QUOTAS = {
  codes: { max: 5, window: HOUR },
  triesOfCode: { max: EMAIL_CODE.tries, window: LIFETIME },
  tries: { max: 25, window: DAY },
};
type Quota = keyof typeof QUOTAS;

const codes = ticketKind<string>('email', LIFETIME);

const counterKey = (quota: Quota, email: string): string => `${quota} ${sha256(email)}`;

const hashCode = (email: string, code: string): string => sha256(`${email} ${code}`);

/** Counts one use, and returns how long to wait if that was one too many. */
async function spend(context: ServerContext, quota: Quota, email: string): Promise<number | null> {
  const { current, ttl } = await countHit(context, counterKey(quota, email), QUOTAS[quota].window);
  return current > QUOTAS[quota].max ? ttl : null;
}

async function refill({ db }: ServerContext, quotas: Quota[], email: string): Promise<void> {
  const keys = quotas.map((quota) => counterKey(quota, email));
  await db.deleteFrom('counters').where('key', 'in', keys).execute();
}

async function refund({ db }: ServerContext, quota: Quota, email: string): Promise<void> {
  await db
    .updateTable('counters')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('key', '=', counterKey(quota, email))
    .execute();
}

/** Makes the address's one live code. No account is looked up, so nothing can tell whether there is one. */
export async function issueEmailCode(
  context: ServerContext,
  email: string,
  deliver: (code: string) => Promise<void>,
): Promise<string> {
  const wait = await spend(context, 'codes', email);
  if (wait) throw rateLimited(wait);
  const code = String(randomInt(10 ** EMAIL_CODE.digits)).padStart(EMAIL_CODE.digits, '0');
  // A relay's outage must neither void the code already sent nor lock the address out for an hour.
  await deliver(code).catch(async (error: unknown) => {
    await refund(context, 'codes', email);
    throw error;
  });
  await codes.issue(context, email, hashCode(email, code));
  await refill(context, ['triesOfCode'], email);
  return code;
}

export async function redeemEmailCode(context: ServerContext, email: string, code: string): Promise<void> {
  // A try is counted before it is judged, so a burst of guesses gets no more than a patient guesser.
  if (await spend(context, 'triesOfCode', email)) throw wrongCode();
  const wait = await spend(context, 'tries', email);
  if (wait) throw rateLimited(wait);
  if (!(await codes.redeem(context, email, hashCode(email, code)))) throw wrongCode();
  await refill(context, ['codes', 'triesOfCode', 'tries'], email);
}

const wrongCode = (): ApiError =>
  new ApiError('sign_in_failed', 'That code is wrong, used or expired. Check it, or ask for a new one.', {
    field: 'code',
  });
