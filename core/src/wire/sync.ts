import { z } from 'zod';
import { idSchema, tradeLogSchema, tradeRecordSchema } from '../trade';
import { epochSchema } from './account';
import { API_LIMITS } from './limits';

/** Names the revisions that one push wrote. */
const RECEIPT = String.raw`\d{1,15}-\d{1,15}`;

/** `POST /sync/push`, with each trade's whole log. Merging cannot conflict: the only 409 is `stale_epoch`. */
export const pushRequestSchema = z.object({
  epoch: epochSchema,
  trades: z.array(tradeLogSchema).max(API_LIMITS.pushTrades),
});

const tradeRefusalSchema = z.object({
  id: z.string(),
  code: z.enum(['invalid_trade', 'trade_too_large', 'account_full']),
  message: z.string(),
});

export const pushReplySchema = z.object({
  epoch: epochSchema,
  /** The server's copy of each is what was sent, merged with `missing`: the records that the sender lacked. */
  accepted: z.array(z.object({ id: idSchema, missing: z.array(tradeRecordSchema) })),
  /** Nothing of these was stored, except that a withdrawal always counts. */
  refused: z.array(tradeRefusalSchema),
  /** Once `missing` is stored, a pull that lists this in `skip` does not send these trades back. */
  receipt: z.string().nullable(),
});

/** `GET /sync/pull`. Refused with `stale_epoch` if `epoch` is old, or `since` is past all that the server has. */
export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  epoch: epochSchema.optional(),
  /** Receipts of this epoch's pushes, joined by commas. */
  skip: z
    .string()
    .regex(
      new RegExp(`^(${RECEIPT}(,${RECEIPT}){0,${API_LIMITS.pullReceipts - 1}})?$`),
      `must be at most ${API_LIMITS.pullReceipts} receipts, joined by commas`,
    )
    .optional(),
});

export const pullReplySchema = z.object({
  epoch: epochSchema,
  /** Whole logs, deleted trades included. */
  trades: z.array(tradeLogSchema),
  /** The next pull's `since`, once these trades are stored. */
  rev: z.int(),
  hasMore: z.boolean(),
});

/** `PUT` and `DELETE /setups/:tradeId` append a mark to a synced trade, and reply with its log. */
export const setupParamsSchema = z.object({ tradeId: idSchema });
export const setupReplySchema = z.object({ trade: tradeLogSchema });

export type PushReply = z.infer<typeof pushReplySchema>;
export type TradeRefusal = z.infer<typeof tradeRefusalSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
