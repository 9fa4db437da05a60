import { z } from 'zod';

/** The output has no trailing slash, so a path can be appended to it. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^@?#]*$/, 'must have no user info, query string or fragment')
  .transform(url => url.replace(/\/+$/, ''));

export const nonEmptyStringSchema = z.string().min(1);

export const positiveIntegerSchema = z.coerce.number<string>().int().positive();

/** A comma-separated list. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform(text =>
      text
        .split(',')
        .map(item => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema));
}
