import { PASS_KINDS, PLATE_EVENT_OUTCOMES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { complexes } from '../addresses/tables';
import { defineContractColumn } from '../contracts/tables';
import { barriers } from '../doors/tables';
import { defineUserColumn } from '../users/tables';
import { selectComparableName, selectComparablePlate } from './comparableText';

export const passKindEnum = pgEnum('pass_kind', PASS_KINDS);
export const plateEventOutcomeEnum = pgEnum(
  'plate_event_outcome',
  PLATE_EVENT_OUTCOMES,
);

/** The status is derived from the timestamps, so expiry needs no job. */
export const passes = pgTable(
  'passes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders passes that have the same `endsAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    contractId: defineContractColumn(),
    complexId: uuid()
      .notNull()
      .references(() => complexes.id),
    /** The creator, whose data deletion also deletes the pass. */
    userId: defineUserColumn(),
    kind: passKindEnum().notNull(),
    plate: text(),
    guestName: text(),
    code: text().notNull(),
    validFrom: defineInstantColumn().notNull(),
    validTo: defineInstantColumn(),
    revokedAt: defineInstantColumn(),
    lastEntryAt: defineInstantColumn(),
    /** In descending order, the active passes precede the others. */
    endsAt: defineInstantColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`least(revoked_at, valid_to, timestamptz '3000-01-01 00:00Z')`,
      ),
  },
  table => [
    index('passes_contract_index').on(
      table.contractId,
      table.endsAt,
      table.sequenceNumber,
    ),
    index('passes_complex_index').on(table.complexId, table.endsAt, table.id),
    index('passes_list_index').on(table.endsAt, table.id),
    index('passes_code_index').on(table.code, table.complexId, table.endsAt),
    index('passes_plate_index').on(
      table.complexId,
      selectComparablePlate(table.plate),
      table.endsAt,
    ),
    defineSubstringIndex(
      'passes_text_index',
      selectComparablePlate(table.plate),
      selectComparableName(table.guestName),
    ),
    index('passes_user_index').on(table.userId),
    check(
      'passes_terms_check',
      sql`case ${table.kind}
        when 'permanent' then ${table.plate} is not null and ${table.validTo} is null
        else num_nonnulls(${table.plate}, ${table.guestName}) > 0
          and (${table.validTo} > ${table.validFrom}) is true
      end`,
    ),
  ],
);

/** The entries for which a guard opened no barrier; the others are door commands. */
export const guardEntries = pgTable(
  'guard_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    contractId: defineContractColumn(),
    passId: uuid()
      .notNull()
      .references(() => passes.id, { onDelete: 'cascade' }),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('guard_entries_contract_index').on(
      table.contractId,
      table.createdAt,
      table.id,
    ),
    index('guard_entries_pass_index').on(table.passId),
  ],
);

export const plateCameras = pgTable(
  'plate_cameras',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    barrierId: uuid()
      .notNull()
      .references(() => barriers.id),
    /** SHA-256 of the token in the camera's event URL; null until one is issued. */
    tokenHash: text().unique('plate_cameras_token_key'),
    lastEventAt: defineInstantColumn(),
    lastOutcome: plateEventOutcomeEnum(),
  },
  table => [
    defineSubstringIndex('plate_cameras_text_index', table.name),
    index('plate_cameras_barrier_index').on(table.barrierId),
  ],
);

/** The capture time of the latest event that sent a command for a pass. */
export const plateCaptures = pgTable(
  'plate_captures',
  {
    passId: uuid()
      .notNull()
      .references(() => passes.id, { onDelete: 'cascade' }),
    barrierId: uuid()
      .notNull()
      .references(() => barriers.id, { onDelete: 'cascade' }),
    capturedAt: defineInstantColumn().notNull(),
  },
  table => [
    index('plate_captures_barrier_index').on(table.barrierId),
    primaryKey({ columns: [table.passId, table.barrierId] }),
  ],
);
