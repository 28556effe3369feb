import { createHmac, timingSafeEqual } from 'node:crypto';

/** A moment in one account's history, as the server told it to a device. */
export interface Checkpoint {
  userId: string;
  createdAt: number;
  epoch: string;
  restoredAt: number;
  /** Empty before the epoch's first write. */
  id: string;
}

const SIGNATURE_BYTES = 16;

const signatureOf = (secret: string, body: string): Buffer =>
  createHmac('sha256', secret).update(`checkpoint ${body}`).digest().subarray(0, SIGNATURE_BYTES);

/** Signed, since one that could be made up would let any user make everyone's setups private. */
export function sealCheckpoint(
  secret: string,
  { userId, createdAt, epoch, restoredAt, id }: Checkpoint,
): string {
  const body = [userId, createdAt, epoch, restoredAt, id].join('.');
  return `${body}.${signatureOf(secret, body).toString('base64url')}`;
}

/** Null unless this server sealed it. */
export function openCheckpoint(secret: string, sealed: string): Checkpoint | null {
  const parts = sealed.split('.');
  const given = Buffer.from(parts.pop()!, 'base64url');
  const expected = signatureOf(secret, parts.join('.'));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
  const [userId = '', createdAt, epoch = '', restoredAt, id = ''] = parts;
  return { userId, createdAt: Number(createdAt), epoch, restoredAt: Number(restoredAt), id };
}
