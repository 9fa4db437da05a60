import { LANGUAGES, type NotificationTopic } from '@domivo/domain';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** "phone:<E.164 number>" or "password:<contract id>". */
  authSubject: text().notNull().unique('users_auth_subject_key'),
  /** Null for a password user, whose phone is that of the contract. */
  phone: text(),
  /** Language of the latest sign-in. */
  language: text({ enum: LANGUAGES }).notNull(),
  mutedNotificationTopics: text()
    .array()
    .$type<NotificationTopic[]>()
    .notNull()
    .default([]),
  /** The `sequence` of the user's newest notification. */
  notificationSequence: integer().notNull().default(0),
  /** Saves GET /home a read of household_invitations. */
  hasInvitations: boolean().notNull().default(false),
  createdAt: defineInstantColumn().notNull().defaultNow(),
});

/** A reference to the user, with whom the row is deleted. */
export function defineUserColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
