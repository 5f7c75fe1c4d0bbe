import { z } from 'zod';

/** Returns an array schema that omits the items that fail `itemSchema` and keeps the rest. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}
