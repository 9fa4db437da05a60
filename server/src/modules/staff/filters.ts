import { createTextField } from '@domivo/domain';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';

/** An optional query parameter of a staff list. */
export interface ListFilter {
  schema: z.ZodType;
  match(value: unknown): SQL | undefined;
}

export const searchTextSchema = createTextField({
  minLength: 0,
  maxLength: 200,
});

export function defineFilter<Value>(
  schema: z.ZodType<Value>,
  match: (value: Value) => SQL | undefined,
): ListFilter {
  return { schema, match };
}

/** `schema` parses a string, so a boolean needs `z.stringbool()`. */
export function filterByValue(
  column: SQLWrapper,
  schema: z.ZodType,
): ListFilter {
  return defineFilter(schema, value => eq(column, value));
}

/** Matches rows whose `columns` contain every typed word. It uses no index. */
export function filterByText(...columns: SQLWrapper[]): ListFilter {
  const rowText = sql`lower(concat_ws(' ', ${sql.join(columns, sql`, `)}))`;
  return defineFilter(searchTextSchema, text =>
    and(
      ...text
        .split(/[ ,]+/)
        .map(word => sql`strpos(${rowText}, lower(${word})) > 0`),
    ),
  );
}
