import { SERVICE_KINDS } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    body: text().notNull(),
    serviceKind: text({ enum: SERVICE_KINDS }),
    startsAt: defineInstantColumn().notNull(),
    endsAt: defineInstantColumn().notNull(),
    shouldNotify: boolean().notNull().default(false),
    announcedAt: defineInstantColumn(),
    /** Kept by insertParticipation. A participation is never deleted. */
    participantCount: integer().notNull().default(0),
  },
  table => [
    index('offers_end_index').on(table.endsAt),
    check('offers_period_check', sql`${table.startsAt} < ${table.endsAt}`),
  ],
);

/** A contract's participation. It names no user, so it outlasts a data deletion. */
export const offerParticipations = pgTable(
  'offer_participations',
  {
    id: uuid().primaryKey().defaultRandom(),
    offerId: uuid()
      .notNull()
      .references(() => offers.id),
    contractId: defineContractColumn(),
    joinedAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    unique('offer_participations_contract_key').on(
      table.contractId,
      table.offerId,
    ),
    index('offer_participations_offer_index').on(
      table.offerId,
      table.joinedAt,
      table.id,
    ),
    index('offer_participations_list_index').on(table.joinedAt, table.id),
  ],
);
