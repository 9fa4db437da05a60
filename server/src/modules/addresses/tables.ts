import { PASS_LIMIT_SCOPES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { selectLeadingNumber } from './leadingNumber';
import { defineSubstringIndex } from './substringIndex';

export const passLimitScopeEnum = pgEnum('pass_limit_scope', PASS_LIMIT_SCOPES);

export const complexes = pgTable(
  'complexes',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull().unique(),
    passLimitScope: passLimitScopeEnum().notNull().default('contract'),
  },
  table => [defineSubstringIndex('complexes_text_index', table.name)],
);

export const buildings = pgTable(
  'buildings',
  {
    id: uuid().primaryKey().defaultRandom(),
    complexId: uuid()
      .notNull()
      .references(() => complexes.id),
    address: text().notNull(),
    /** IANA name; null stands for OPERATOR_TIME_ZONE. */
    timeZone: text(),
    /** Whether the management company works with residents through the app. */
    isConnected: boolean().notNull().default(false),
  },
  table => [
    index('buildings_address_index').on(table.address),
    defineSubstringIndex('buildings_text_index', table.address),
    unique('buildings_address_key').on(table.complexId, table.address),
  ],
);

export const entrances = pgTable(
  'entrances',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildingId: uuid()
      .notNull()
      .references(() => buildings.id),
    name: text().notNull(),
  },
  table => [
    defineSubstringIndex('entrances_text_index', table.name),
    unique('entrances_name_key').on(table.buildingId, table.name),
    unique('entrances_building_key').on(table.id, table.buildingId),
  ],
);

export const flats = pgTable(
  'flats',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildingId: uuid().notNull(),
    entranceId: uuid().notNull(),
    number: text().notNull(),
    leadingNumber: numeric().generatedAlwaysAs(
      selectLeadingNumber(sql`number`),
    ),
  },
  table => [
    index('flats_number_index').on(table.number),
    defineSubstringIndex('flats_text_index', table.number),
    unique('flats_number_key').on(table.buildingId, table.number),
    unique('flats_address_key').on(
      table.id,
      table.entranceId,
      table.buildingId,
    ),
    foreignKey({
      name: 'flats_entrance_fk',
      columns: [table.entranceId, table.buildingId],
      foreignColumns: [entrances.id, entrances.buildingId],
    }),
  ],
);
