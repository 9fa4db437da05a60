import { CLIP_STATUSES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { buildings } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { defineUserColumn } from '../users/tables';

/** The operator's inventory. */
export const cameraDevices = pgTable(
  'camera_devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull().unique('camera_devices_serial_key'),
    model: text().notNull(),
    retentionDays: integer().notNull(),
    /** The URL usually holds the camera's password. */
    encryptedSourceUrl: text().notNull(),
    /** Without it, only staff can assign the camera. */
    verificationCodeHash: text(),
    /** The contracts whose assignment has ended, which an import cannot restore. */
    formerContractIds: uuid().array().notNull().default([]),
  },
  table => [
    defineSubstringIndex(
      'camera_devices_text_index',
      table.serial,
      table.model,
    ),
    unique('camera_devices_copy_key').on(
      table.id,
      table.serial,
      table.retentionDays,
    ),
  ],
);

/**
 * One assignment of a device, to a contract or to a building. Its id names the
 * stream, so a row never changes owner: a new owner gets a new row.
 */
export const cameras = pgTable(
  'cameras',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** With copies of the device's columns, which save the list a join. */
    deviceId: uuid().notNull().unique('cameras_device_key'),
    serial: text().notNull(),
    retentionDays: integer().notNull(),
    contractId: uuid().references(() => contracts.id),
    buildingId: uuid().references(() => buildings.id),
    /** Null while the camera is not in the household's list. */
    name: text(),
    assignedAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    uniqueIndex('cameras_serial_key').on(table.serial),
    index('cameras_common_index')
      .on(table.serial)
      .where(sql`${table.buildingId} is not null`),
    index('cameras_contract_index').on(table.contractId),
    index('cameras_building_index').on(table.buildingId),
    foreignKey({
      name: 'cameras_device_fk',
      columns: [table.deviceId, table.serial, table.retentionDays],
      foreignColumns: [
        cameraDevices.id,
        cameraDevices.serial,
        cameraDevices.retentionDays,
      ],
    }).onUpdate('cascade'),
    check(
      'cameras_owner_check',
      sql`num_nulls(${table.contractId}, ${table.buildingId}) = 1`,
    ),
  ],
);

/** The devices without an assignment. Triggers keep this table current. */
export const spareCameras = pgTable('spare_cameras', {
  serial: text()
    .primaryKey()
    .references(() => cameraDevices.serial, {
      onUpdate: 'cascade',
      onDelete: 'cascade',
    }),
});

export const cameraFavourites = pgTable(
  'camera_favourites',
  {
    userId: defineUserColumn(),
    cameraId: uuid()
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.cameraId] }),
    index('camera_favourites_camera_index').on(table.cameraId),
  ],
);

export const clipStatusEnum = pgEnum('clip_status', CLIP_STATUSES);

/** Delete rows only with defineClipDeletion, which also deletes their files. */
export const clips = pgTable(
  'clips',
  {
    id: uuid().primaryKey().defaultRandom(),
    cameraId: uuid()
      .notNull()
      .references(() => cameras.id),
    userId: defineUserColumn(),
    from: defineInstantColumn().notNull(),
    to: defineInstantColumn().notNull(),
    status: clipStatusEnum().notNull().default('queued'),
    durationSeconds: integer().notNull(),
    byteCount: bigint({ mode: 'number' }),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [
    index('clips_camera_index').on(table.cameraId),
    index('clips_user_index').on(table.userId),
    index('clips_queue_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'queued'`),
  ],
);
