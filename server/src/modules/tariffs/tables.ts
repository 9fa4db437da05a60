import type { Tariff } from '@domivo/domain';
import {
  boolean,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineAmountColumn } from '../../database/columns';
import { serviceKindEnum } from '../billing/tables';

/** The catalogue, which staff maintain. */
export const tariffs = pgTable(
  'tariffs',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: serviceKindEnum().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    monthlyPrice: defineAmountColumn().notNull(),
    attributes: jsonb().$type<Tariff['attributes']>().notNull(),
    isPublished: boolean().notNull().default(true),
  },
  table => [unique('tariffs_name_key').on(table.kind, table.name)],
);
