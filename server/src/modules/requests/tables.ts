import {
  MESSAGE_SENDERS,
  REPLY_CHANNELS,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  SERVICE_ACTIONS,
} from '@domivo/domain';
import { type NotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  type PgBigInt53BuilderInitial,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { complexes } from '../addresses/tables';
import { serviceKindEnum, services } from '../billing/tables';
import { contracts } from '../contracts/tables';
import { tariffs } from '../tariffs/tables';
import { users } from '../users/tables';

export const requestTypeEnum = pgEnum('request_type', REQUEST_TYPES);
export const requestStatusEnum = pgEnum('request_status', REQUEST_STATUSES);

const IS_OPEN = sql`status in ('new', 'in_progress')`;

/** The type keeps a lookup by the author from scanning the queue's index. */
export const IS_IN_DELETION_QUEUE = sql`is_private and type = 'ticket'`;

const QUEUE_CONDITIONS = {
  ticket: sql`type = 'ticket'`,
  service: sql`type in ('service', 'building_connection')`,
  management: sql`type = 'management'`,
};

/** Everything that a subscriber asks of staff, in one sequence of numbers. */
export const requests = pgTable(
  'requests',
  {
    id: bigint({ mode: 'number' })
      .primaryKey()
      .generatedAlwaysAsIdentity({ startWith: 1001 }),
    type: requestTypeEnum().notNull(),
    status: requestStatusEnum().notNull(),
    isCancelled: boolean().notNull().default(false),
    /** Visible to the author alone, and not to the contract's household. */
    isPrivate: boolean().notNull().default(false),
    /** Filed before the contract's closure, and so visible only to staff. */
    isArchived: boolean().notNull().default(false),
    contractId: uuid().references(() => contracts.id),
    /** The author. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The complex whose dispatcher handles a management request. */
    complexId: uuid().references(() => complexes.id),
    topic: text(),
    text: text().notNull().default(''),
    /** Ids of `uploads`. */
    photoIds: uuid().array().notNull().default([]),
    replyChannel: text({ enum: REPLY_CHANNELS }),
    action: text({ enum: SERVICE_ACTIONS }),
    serviceId: uuid().references(() => services.id),
    tariffId: uuid().references(() => tariffs.id),
    /** With `tariffName`, a copy from the time of the request. */
    serviceKind: serviceKindEnum(),
    tariffName: text(),
    /** Set in a tariff change. */
    previousTariffName: text(),
    desiredDate: date(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    updatedAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('requests_contract_index').on(
      table.contractId,
      table.updatedAt,
      table.id,
    ),
    index('requests_user_index').on(table.userId),
    ...Object.entries(QUEUE_CONDITIONS).flatMap(([name, isQueued]) => [
      index(`requests_${name}_queue_index`).on(table.id).where(isQueued),
      index(`requests_${name}_status_index`)
        .on(table.status, table.id)
        .where(isQueued),
    ]),
    index('requests_deletion_queue_index')
      .on(table.id)
      .where(IS_IN_DELETION_QUEUE),
    ...Object.entries({
      topic: table.topic,
      action: table.action,
      reply_channel: table.replyChannel,
    }).map(([name, column]) =>
      index(`requests_${name}_index`)
        .on(column, table.status, table.id)
        .where(sql`${column} is not null`),
    ),
    index('requests_unfinished_index')
      .on(table.contractId)
      .where(sql`status in ('new', 'in_progress', 'open', 'answered')`),
    index('requests_tariff_index')
      .on(table.tariffId)
      .where(sql`${table.tariffId} is not null`),
    index('requests_complex_status_index')
      .on(table.complexId, table.status, table.id)
      .where(sql`${table.complexId} is not null`),
    index('requests_complex_index')
      .on(table.complexId, table.id)
      .where(sql`${table.complexId} is not null`),
    uniqueIndex('requests_open_service_key')
      .on(table.serviceId, table.action)
      .where(IS_OPEN),
    uniqueIndex('requests_open_tariff_key')
      .on(table.tariffId, table.contractId)
      .where(IS_OPEN),
    uniqueIndex('requests_open_building_connection_key')
      .on(table.contractId)
      .where(sql`${table.type} = 'building_connection' and ${IS_OPEN}`),
    uniqueIndex('requests_private_key')
      .on(table.userId)
      .where(sql`${table.isPrivate}`),
    check(
      'requests_status_check',
      sql`(${table.type} = 'ticket') = (${table.status} in ('open', 'answered', 'closed'))`,
    ),
    check(
      'requests_contract_check',
      sql`${table.isPrivate} or ${table.contractId} is not null`,
    ),
    check(
      'requests_complex_check',
      sql`${table.type} <> 'management' or ${table.complexId} is not null`,
    ),
  ],
);

function defineRequestColumn(): NotNull<PgBigInt53BuilderInitial<''>> {
  return bigint({ mode: 'number' })
    .notNull()
    .references(() => requests.id, { onDelete: 'cascade' });
}

export const requestStatusChanges = pgTable(
  'request_status_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: defineRequestColumn(),
    status: requestStatusEnum().notNull(),
    reason: text(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [index('request_status_changes_request_index').on(table.requestId)],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: defineRequestColumn(),
    sender: text({ enum: MESSAGE_SENDERS }).notNull(),
    /** The author of a subscriber's message. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    channel: text({ enum: REPLY_CHANNELS }).notNull(),
    text: text().notNull(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('ticket_messages_request_index').on(table.requestId),
    index('ticket_messages_user_index').on(table.userId),
  ],
);

export type RequestRecord = typeof requests.$inferSelect;
export type MessageRecord = typeof ticketMessages.$inferSelect;
