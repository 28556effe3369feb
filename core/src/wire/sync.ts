import { z } from 'zod';
import { envelopeSchema, idSchema, tradeLogSchema } from '../trade';
import { epochSchema } from './account';
import { understoodItems } from './items';
import { API_LIMITS } from './limits';
import { sharedValueSchema } from './shared-values';

/** Rises only when a peer could not get by on storing what it does not understand. */
export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'journal-protocol';
/** The checkpoints that the server has given this device and not yet been shown, joined by commas. */
export const CHECKPOINTS_HEADER = 'journal-checkpoints';

const RECEIPT = String.raw`\d{1,15}-\d{1,15}`;

/** `POST /sync/push`, with each trade's whole log. Merging cannot conflict. */
export const pushRequestSchema = z.object({
  epoch: epochSchema,
  trades: z.array(tradeLogSchema).max(API_LIMITS.pushTrades),
  values: z.array(sharedValueSchema).max(API_LIMITS.pushValues).optional(),
});

const syncReplySchema = z.object({
  protocol: z.int(),
  epoch: epochSchema,
  /** Once sent back in the checkpoints header, it lets the server notice that it was rolled back. */
  checkpoint: z.string(),
  /** In a pull, the next `since` once the reply is stored. In a push, the account's revision after it. */
  rev: z.int(),
  /** All of the account's shared values, if any were sent or have changed. */
  values: z.array(sharedValueSchema),
});

const tradeRefusalSchema = z.object({
  id: z.string(),
  /** `send_again` is no fault of the trade's: the reply had no room for it. */
  code: z.enum(['invalid_trade', 'trade_too_large', 'account_full', 'send_again']),
  message: z.string(),
});

const acceptedSchema = z.object({ id: idSchema, missing: z.array(envelopeSchema) });

export const pushReplySchema = syncReplySchema.extend({
  /** `serverCopyOf` gives the server's copy of each, from what was sent and `missing`. */
  accepted: z.array(acceptedSchema),
  /** Nothing that was sent of these was stored. */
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

export const pullReplySchema = syncReplySchema.extend({
  /** Whole logs, deleted and erased trades included. */
  trades: z.array(tradeLogSchema),
  hasMore: z.boolean(),
});

/** The two replies as the app reads them: item by item, and with any refusal code. */
export const pullReading = pullReplySchema.extend({
  /** Null in place of one that is not understood. */
  trades: z.array(tradeLogSchema.nullable().catch(null)),
  values: understoodItems(sharedValueSchema),
});
export const pushReading = pushReplySchema.extend({
  accepted: understoodItems(acceptedSchema),
  refused: understoodItems(z.object({ id: z.string(), code: z.string() })),
  values: understoodItems(sharedValueSchema),
});

/** `PUT` and `DELETE /setups/:tradeId` append a mark to a synced trade, and reply with its log. */
export const setupParamsSchema = z.object({ tradeId: idSchema });
export const setupReplySchema = z.object({ trade: tradeLogSchema });

export type SyncReply = z.infer<typeof syncReplySchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PushReading = z.infer<typeof pushReading>;
export type TradeRefusal = z.infer<typeof tradeRefusalSchema>;
export type PullReading = z.infer<typeof pullReading>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
