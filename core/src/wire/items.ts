import { z } from 'zod';

/** For reading a reply's list. An item from a newer server is left out, where it would fail the whole page. */
export function understoodItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((each) => {
      const parsed = item.safeParse(each);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}
