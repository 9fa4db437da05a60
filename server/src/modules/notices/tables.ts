import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { complexes } from '../addresses/tables';

export function selectNoticeText(
  columns: Record<'title' | 'body', SQLWrapper>,
): SQL {
  return sql`${columns.title} || ' ' || ${columns.body}`;
}

export const notices = pgTable(
  'notices',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    complexId: uuid()
      .notNull()
      .references(() => complexes.id),
    title: text().notNull(),
    body: text().notNull(),
    publishedAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    defineSubstringIndex('notices_text_index', selectNoticeText(table)),
    index('notices_list_index').on(table.publishedAt, table.id),
    index('notices_complex_index').on(
      table.complexId,
      table.publishedAt,
      table.id,
    ),
  ],
);
