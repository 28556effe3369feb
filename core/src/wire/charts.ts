import { z } from 'zod';
import { DAY_MS, isoFromDay } from '../figures';
import { assetClassSchema, tickerSchema } from '../plan';
import { understoodItems } from './items';

export const MAX_CHART_DAYS = 3660;

export const chartQuerySchema = z.object({
  ticker: z.string().trim().toUpperCase().pipe(tickerSchema),
  assetClass: assetClassSchema,
  days: z.coerce.number().int().min(1).max(MAX_CHART_DAYS).default(90),
});

const chartPointSchema = z.object({
  /** Midnight UTC of the trading day, in epoch milliseconds. */
  t: z.number(),
  close: z.number().positive(),
});
export type ChartPoint = z.infer<typeof chartPointSchema>;

export const chartReplySchema = z.object({
  /** Oldest first. */
  points: z.array(chartPointSchema).min(1).max(MAX_CHART_DAYS),
  /** Only from the demo server, whose prices are made up. */
  sample: z.literal(true).optional(),
});

/** For the app: a close that it cannot read is left out, and the rest are still drawn. */
export const chartReplyReader = z.object({
  points: understoodItems(chartPointSchema).refine((points) => points.length > 0),
  sample: chartReplySchema.shape.sample.catch(undefined),
});
export type ChartReply = z.infer<typeof chartReplySchema>;

/** The last `days` calendar days, up to the newest close. */
export function lastDays(points: readonly ChartPoint[], days: number): ChartPoint[] {
  const after = (points[points.length - 1]?.t ?? 0) - days * DAY_MS;
  return points.filter((point) => point.t > after);
}

/** `YYYY-MM-DD`. A close belongs to the day that the market names, wherever the device is. */
export function tradingDayOf(point: ChartPoint): string {
  return isoFromDay(point.t / DAY_MS);
}
