import { z } from 'zod';
import { MAX_FIELD_LENGTH, normalizeInput } from '../input/text';
import {
  contractScopeSchema,
  createPageSchema,
  createTextField,
  idSchema,
  instantSchema,
} from './fields';
import { periodSchema, streamSourceUrlSchema } from './playback';
import { SERVICE_STATUSES } from './services';

export const TV_ARCHIVE_HOURS = 72;
/** The guide shows this many days after today. */
export const GUIDE_FUTURE_DAY_COUNT = 3;

/** Returns the words of `text` without case, accents and punctuation. */
export function listSearchWords(text: string): string[] {
  return (
    normalizeInput(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

const programmeSummarySchema = periodSchema.extend({ title: z.string() });

export const programmeSchema = programmeSummarySchema.extend({
  channelId: idSchema,
  description: z.string(),
});

export const programmePageSchema = createPageSchema(programmeSchema);

export const programmeSearchSchema = contractScopeSchema.extend({
  q: z.string().max(MAX_FIELD_LENGTH, 'too_long'),
});

export const channelSchema = z.object({
  id: idSchema,
  name: z.string(),
  number: z.int(),
  streamUrl: z.string(),
  archiveHours: z.int(),
  logoUrl: z.string().nullable(),
  favourite: z.boolean(),
  /** The first two programmes that have not ended. */
  programmes: z.array(programmeSummarySchema),
});

export const channelPageSchema = z.object({
  /** Favourites first, then by number. */
  items: z.array(channelSchema),
  nextCursor: z.null(),
  /** Null without a TV service. Streams play only while it is `active`. */
  serviceStatus: z.enum(SERVICE_STATUSES).nullable(),
});

export const channelPreferenceSchema = contractScopeSchema.extend({
  favourite: z.boolean(),
});

export const channelCreationSchema = z.object({
  number: z.int().min(1).max(9999),
  name: createTextField({ minLength: 1, maxLength: 60 }),
  /** The `channel` attribute of its programmes in the XMLTV file. */
  xmltvId: createTextField({ minLength: 1, maxLength: 200 }).nullish(),
  sourceUrl: streamSourceUrlSchema,
});

/** A `sourceUrl` that is absent or null stays unchanged. */
export const channelUpdateSchema = channelCreationSchema.extend({
  sourceUrl: streamSourceUrlSchema.nullish(),
});

export const channelRecordSchema = z.object({
  id: idSchema,
  number: z.int(),
  name: z.string(),
  xmltvId: z.string().nullable(),
  logoId: idSchema.nullable(),
  guideEndsAt: instantSchema.nullable(),
});

export const EPG_SOURCES = ['url', 'upload'] as const;
export const EPG_FAILURE_REASONS = [
  'url_not_configured',
  'unreadable',
  'too_large',
  'not_xmltv',
  'truncated',
  'empty',
  'invalid_encoding',
  'all_skipped',
] as const;
export const EPG_SKIP_REASONS = [
  'unknown_channel',
  'invalid_time',
  'missing_title',
  'invalid_encoding',
  'expired',
  'duplicate',
  'missing_stop',
] as const;

export const epgImportSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  source: z.enum(EPG_SOURCES),
  /** Null after a success. A failed import changes nothing. */
  failureReason: z.enum(EPG_FAILURE_REASONS).nullable(),
  programmeCount: z.int(),
  channelCount: z.int(),
  skippedCounts: z.partialRecord(z.enum(EPG_SKIP_REASONS), z.int()),
  /** The first of the file's channel ids that no channel has. */
  unknownXmltvIds: z.array(z.string()),
});

export type Channel = z.output<typeof channelSchema>;
export type ChannelPage = z.output<typeof channelPageSchema>;
export type ChannelRecord = z.output<typeof channelRecordSchema>;
export type Programme = z.output<typeof programmeSchema>;
export type EpgImport = z.output<typeof epgImportSchema>;
export type EpgFailureReason = (typeof EPG_FAILURE_REASONS)[number];
export type EpgSkipReason = (typeof EPG_SKIP_REASONS)[number];

export function compareChannels(left: Channel, right: Channel): number {
  return (
    Number(right.favourite) - Number(left.favourite) ||
    left.number - right.number
  );
}

export function getChannelLogoPath(logoId: string): string {
  return `/channel-logos/${logoId}`;
}
