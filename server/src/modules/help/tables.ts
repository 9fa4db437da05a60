import { type LocalizedText, TICKET_TOPICS } from '@domivo/domain';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const faqEntries = pgTable('faq_entries', {
  id: uuid().primaryKey().defaultRandom(),
  topic: text({ enum: TICKET_TOPICS }).notNull(),
  question: jsonb().$type<LocalizedText>().notNull(),
  answer: jsonb().$type<LocalizedText>().notNull(),
  position: integer().notNull(),
});

export const supportContacts = pgTable('support_contacts', {
  id: uuid().primaryKey().defaultRandom(),
  name: jsonb().$type<LocalizedText>().notNull(),
  phone: text().notNull(),
  hours: jsonb().$type<LocalizedText>().notNull(),
  position: integer().notNull(),
});
