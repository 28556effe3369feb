import { z } from 'zod';
import { currencySchema, positiveAmountSchema } from '../amounts';
import { assetClassSchema, directionSchema, harmlessTicker } from '../plan';
import { idSchema, instantSchema, tradeStateSchema } from '../trade';
import { handleSchema } from './account';
import { understoodItems } from './items';

/** All that anyone else can learn of a public trade. */
export const publicSetupSchema = z.object({
  /** Unique only together with `authorId`. */
  tradeId: idSchema,
  authorId: z.string(),
  authorHandle: z.string(),
  /** An older trade's may hold characters that would disguise it, and so may any from an older server. */
  ticker: z.string().min(1).max(100).overwrite(harmlessTicker),
  assetClass: assetClassSchema,
  direction: directionSchema,
  priceCurrency: currencySchema,
  entry: positiveAmountSchema,
  /** As it stands now, so on an active trade it may have trailed past the entry. */
  stop: positiveAmountSchema,
  targets: z.array(
    z.object({ price: positiveAmountSchema, weightPct: positiveAmountSchema, hit: z.boolean() }),
  ),
  /** As fixed at Activate, on a trade that has been. */
  plannedRR: z.number(),
  state: tradeStateSchema,
  /** The server's time of the last change to the fields above. */
  updatedAt: instantSchema,
});

/** `cursor` is the `next` of the page before. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,40}$/, 'must be the `next` of an earlier page')
    .optional(),
});

export const feedScopeSchema = z.enum(['followed', 'all']);

/** `GET /feed`: other traders' setups, never the caller's own. */
export const feedQuerySchema = pageQuerySchema.extend({ scope: feedScopeSchema.default('followed') });
export const feedPageSchema = z.object({ setups: z.array(publicSetupSchema), next: z.string().nullable() });

/** Of `GET /traders/:handle`, and of `POST` and `DELETE /follows/:handle`, which reply 204. */
export const handleParamsSchema = z.object({ handle: handleSchema });

/** The same routes under `by-id/:id`, which still finds a trader who has changed handle. */
export const traderIdParamsSchema = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });

const traderSchema = z.object({ id: z.string(), handle: z.string() });

export const traderPageSchema = feedPageSchema.extend({
  trader: traderSchema.extend({ following: z.boolean() }),
});

/** `GET /follows`, in the order of the handles. */
export const followListSchema = z.object({ traders: z.array(traderSchema) });

// For the app: a setup that it cannot read is left out, and the rest of the page still shows.
const understoodSetups = { setups: understoodItems(publicSetupSchema) };
export const feedPageReader = feedPageSchema.extend(understoodSetups);
export const traderPageReader = traderPageSchema.extend(understoodSetups);
export const followListReader = z.object({ traders: understoodItems(traderSchema) });

export type FollowList = z.infer<typeof followListSchema>;
export type PublicSetup = z.infer<typeof publicSetupSchema>;
export type FeedScope = z.infer<typeof feedScopeSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type TraderPage = z.infer<typeof traderPageSchema>;
