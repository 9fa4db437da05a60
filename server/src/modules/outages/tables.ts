import { OUTAGE_STATUSES, SERVICE_KINDS } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { buildings } from '../addresses/tables';

export const outages = pgTable(
  'outages',
  {
    id: uuid().primaryKey().defaultRandom(),
    serviceKinds: text({ enum: SERVICE_KINDS }).array().notNull(),
    note: text(),
    expectedEndAt: defineInstantColumn().notNull(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    endedAt: defineInstantColumn(),
  },
  table => [
    index('outages_list_index').on(
      sql`(${table.endedAt} is null)`,
      table.createdAt,
      table.id,
    ),
    defineSubstringIndex('outages_text_index', table.note),
  ],
);

export const outageBuildings = pgTable(
  'outage_buildings',
  {
    outageId: uuid()
      .notNull()
      .references(() => outages.id, { onDelete: 'cascade' }),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id, { onDelete: 'cascade' }),
    /** The status of which the building's residents were last notified. */
    notifiedStatus: text({ enum: OUTAGE_STATUSES }),
  },
  table => [
    primaryKey({ columns: [table.outageId, table.buildingId] }),
    index('outage_buildings_building_index').on(table.buildingId),
  ],
);
