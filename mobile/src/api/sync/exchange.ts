import { API_LIMITS, CHECKPOINTS_HEADER, PROTOCOL_VERSION, type SyncReply } from '@journal/core';
import { z } from 'zod';
import type { Journal, WriteGuard } from '@/storage/journal';
import { ApiError } from '../api-error';
import type { ApiClient, ApiRequest } from '../client';

const CHECKPOINTS = 'sync-checkpoints';

/** A page of trades may be some megabytes, on a slow connection. */
const TIMEOUT_MS = 60_000;

/** A release 1 server pays no heed to the protocol header, and names no version in its replies. */
const anyVersionSchema = z.looseObject({ epoch: z.string(), protocol: z.int().default(1) });

const listIn = (text: string | undefined): string[] => (text ? text.split(',') : []);

export function forgetCheckpoints(journal: Journal): Promise<void> {
  return journal.writeMeta(CHECKPOINTS, null);
}

/** Shows the server the checkpoints that this journal holds, and stores the reply's before anything else of it. */
export async function exchange<Reply extends SyncReply>(
  journal: Journal,
  guard: WriteGuard,
  call: ApiClient,
  request: ApiRequest<Reply>,
): Promise<Reply> {
  const shown = await journal.readMeta(CHECKPOINTS);
  const headers = { [CHECKPOINTS_HEADER]: shown };
  const body = await call({ ...request, headers, reply: anyVersionSchema, timeoutMs: TIMEOUT_MS });
  if (body.protocol < PROTOCOL_VERSION) throw new ApiError('server_outdated');
  const reply = request.reply.safeParse(body).data;
  if (!reply) throw new ApiError('bad_reply');
  if (reply.checkpoint === shown) return reply;

  // It stands only for those that were shown. Another request may have brought one from just before a rollback.
  const replaced = [...listIn(shown), reply.checkpoint];
  const withNewest = (held: string | undefined): string =>
    [...listIn(held).filter((each) => !replaced.includes(each)), reply.checkpoint]
      .slice(-API_LIMITS.checkpoints)
      .join(',');
  await journal.changeMeta(CHECKPOINTS, withNewest, guard);
  return reply;
}
