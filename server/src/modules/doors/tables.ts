import {
  DEVICE_MODELS,
  DOOR_COMMAND_SOURCES,
  DOOR_KINDS,
  DOOR_RESULTS,
} from '@domivo/domain';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { complexes, entrances } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { users } from '../users/tables';

export const deviceModelEnum = pgEnum('device_model', DEVICE_MODELS);
export const doorKindEnum = pgEnum('door_kind', DOOR_KINDS);
export const doorResultEnum = pgEnum('door_result', DOOR_RESULTS);
export const doorCommandSourceEnum = pgEnum(
  'door_command_source',
  DOOR_COMMAND_SOURCES,
);

const deviceColumns = {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  model: deviceModelEnum().notNull(),
  url: text().notNull(),
  username: text().notNull(),
  /** Encrypted by the cipher of createDevicePasswordCipher. */
  encryptedPassword: text().notNull(),
  relayNumber: integer().notNull().default(1),
};

/** A door panel and the door that its relay opens. */
export const intercoms = pgTable(
  'intercoms',
  {
    ...deviceColumns,
    doorId: uuid().notNull().defaultRandom().unique('intercoms_door_key'),
    entranceId: uuid().notNull(),
    /** A copy of the entrance's, which saves the intercom list a join. */
    buildingId: uuid().notNull(),
    /** Whether residents of the building's other entrances can open the door. */
    isShared: boolean().notNull().default(false),
    /** The camera's RTSP URL, encrypted by the cipher of createIntercomSourceCipher. */
    encryptedSourceUrl: text(),
  },
  table => [
    defineSubstringIndex('intercoms_text_index', table.name),
    index('intercoms_building_index').on(table.buildingId),
    foreignKey({
      name: 'intercoms_entrance_fk',
      columns: [table.entranceId, table.buildingId],
      foreignColumns: [entrances.id, entrances.buildingId],
    }).onUpdate('cascade'),
  ],
);

export const barriers = pgTable(
  'barriers',
  {
    ...deviceColumns,
    complexId: uuid()
      .notNull()
      .references(() => complexes.id),
  },
  table => [
    defineSubstringIndex('barriers_text_index', table.name),
    index('barriers_complex_index').on(table.complexId),
  ],
);

/** The log of open commands. A row is `unconfirmed` until its device replies. */
export const doorCommands = pgTable(
  'door_commands',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    doorKind: doorKindEnum().notNull(),
    /** An intercom's doorId or a barrier's id. The row outlasts the device. */
    doorId: uuid().notNull(),
    doorName: text().notNull(),
    source: doorCommandSourceEnum().notNull(),
    /** Null when a guard opens a barrier without a pass. */
    contractId: uuid().references(() => contracts.id),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    staffId: uuid(),
    passId: uuid(),
    result: doorResultEnum().notNull().default('unconfirmed'),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('door_commands_contract_index').on(
      table.contractId,
      table.createdAt,
      table.id,
    ),
    index('door_commands_user_index').on(table.userId),
  ],
);
