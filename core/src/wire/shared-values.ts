import { z } from 'zod';
import { instantSchema } from '../trade';

/** A setting or a template, as it syncs. The server stores it unread. One that was removed has no `value`. */
export const sharedValueSchema = z.looseObject({
  key: z.string().min(1).max(200),
  updatedAt: instantSchema,
  value: z.unknown().optional(),
});
export type SharedValue = z.infer<typeof sharedValueSchema>;

const textOf = ({ value }: SharedValue): string => JSON.stringify(value) ?? '';

/** The newest wins, and equal times go by the text, so that every copy keeps the same one. */
export function replacesValue(incoming: SharedValue, held: SharedValue | undefined): boolean {
  if (!held) return true;
  return incoming.updatedAt === held.updatedAt
    ? textOf(incoming) > textOf(held)
    : incoming.updatedAt > held.updatedAt;
}
