import {
  EPG_FAILURE_REASONS,
  EPG_SOURCES,
  type EpgImport,
} from '@domivo/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineUserColumn } from '../users/tables';

export const channels = pgTable('channels', {
  id: uuid().primaryKey().defaultRandom(),
  number: integer().notNull().unique('channels_number_key'),
  name: text().notNull(),
  /** The SD and HD versions of a channel can share one. */
  xmltvId: text(),
  encryptedSourceUrl: text().notNull(),
  /** Changes with the logo, so that its URL can be cached forever. */
  logoId: uuid().unique('channels_logo_key'),
  /** A PNG in base64. */
  logoContent: text(),
});

export const channelFavourites = pgTable(
  'channel_favourites',
  {
    userId: defineUserColumn(),
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
  },
  table => [
    index('channel_favourites_channel_index').on(table.channelId),
    primaryKey({
      name: 'channel_favourites_pkey',
      columns: [table.userId, table.channelId],
    }),
  ],
);

/** Unlike to_tsvector, this does not depend on the database's locale. */
export function selectSearchVector(searchText: SQLWrapper): SQL {
  return sql`array_to_tsvector(string_to_array(${searchText}, ' '))`;
}

/** A channel's programmes never overlap. */
export const programmes = pgTable(
  'programmes',
  {
    channelId: uuid()
      .notNull()
      .references(() => channels.id, { onDelete: 'cascade' }),
    startsAt: defineInstantColumn().notNull(),
    endsAt: defineInstantColumn().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    /** The search words of `title`, joined by spaces. */
    searchText: text().notNull(),
  },
  table => [
    primaryKey({
      name: 'programmes_pkey',
      columns: [table.channelId, table.startsAt],
    }),
    index('programmes_search_index').using(
      'gin',
      selectSearchVector(table.searchText),
    ),
  ],
);

export const epgImports = pgTable('epg_imports', {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: defineInstantColumn().notNull().defaultNow(),
  source: text({ enum: EPG_SOURCES }).notNull(),
  failureReason: text({ enum: EPG_FAILURE_REASONS }),
  programmeCount: integer().notNull().default(0),
  channelCount: integer().notNull().default(0),
  skippedCounts: jsonb().$type<EpgImport['skippedCounts']>().notNull(),
  unknownXmltvIds: text().array().notNull(),
});
