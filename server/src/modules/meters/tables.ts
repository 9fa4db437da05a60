import { METER_KINDS } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';

export const meterKindEnum = pgEnum('meter_kind', METER_KINDS);

export const meters = pgTable(
  'meters',
  {
    id: uuid().primaryKey().defaultRandom(),
    flatId: uuid()
      .notNull()
      .references(() => flats.id),
    kind: meterKindEnum().notNull(),
    serial: text().notNull(),
    /** A replaced meter is hidden from residents and keeps its readings. */
    isActive: boolean().notNull().default(true),
    // Triggers keep these copies current, so that staff sort meters without their flats.
    buildingId: uuid(),
    flatNumber: text(),
    leadingNumber: numeric(),
  },
  table => [
    defineSubstringIndex('meters_text_index', table.serial),
    index('meters_building_index').on(table.buildingId, table.flatNumber),
    unique('meters_serial_key').on(table.flatId, table.serial),
  ],
);

/** Values are thousandths. Within a meter, a later reading has a greater id. */
export const meterReadings = pgTable(
  'meter_readings',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    meterId: uuid()
      .notNull()
      .references(() => meters.id),
    /** The contract that submitted the reading; null for staff. */
    contractId: uuid().references(() => contracts.id),
    value: bigint({ mode: 'number' }).notNull(),
    /** Null for the first reading, which is created with the meter. */
    previousValue: bigint({ mode: 'number' }),
    takenAt: defineInstantColumn().notNull().defaultNow(),
    correctedAt: defineInstantColumn(),
  },
  table => [
    index('meter_readings_meter_index').on(table.meterId, table.id),
    check(
      'meter_readings_value_check',
      sql`${table.value} >= coalesce(${table.previousValue}, 0)`,
    ),
  ],
);
