import { createHmac, timingSafeEqual } from 'node:crypto';

/** A moment in one account's history, as the server told it to a device. */
export interface Checkpoint {
  userId: string;
  epoch: string;
  restoredAt: number;
  /** Empty before the epoch's first write. */
  id: string;
}

const SIGNATURE_BYTES = 16;

const signatureOf = (secret: string, body: string): Buffer =>
  createHmac('sha256', secret).update(`checkpoint ${body}`).digest().subarray(0, SIGNATURE_BYTES);

/** Signed, since one that could be made up would let any user make everyone's setups private. */
export function sealCheckpoint(secret: string, { userId, epoch, restoredAt, id }: Checkpoint): string {
  const body = [userId, epoch, restoredAt, id].join('.');
  return `${body}.${signatureOf(secret, body).toString('base64url')}`;
}

/** Null unless this server sealed it. */
export function openCheckpoint(secret: string, sealed: string): Checkpoint | null {
  const [userId = '', epoch = '', restoredAt = '', id = '', signature = ''] = sealed.split('.');
  const given = Buffer.from(signature, 'base64url');
  const expected = signatureOf(secret, [userId, epoch, restoredAt, id].join('.'));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? { userId, epoch, restoredAt: Number(restoredAt), id } : null;
}
