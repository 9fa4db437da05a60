import { z } from 'zod';
import {
  baseUrlSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';

export const mediaConfigSchema = z.object({
  /** The address that phones play from. Without it, video is unavailable. */
  MEDIA_URL: baseUrlSchema.optional(),
  /** The address that this server calls; defaults to MEDIA_URL. */
  MEDIA_API_URL: baseUrlSchema.optional(),
  MEDIA_USERNAME: nonEmptyStringSchema.optional(),
  MEDIA_PASSWORD: nonEmptyStringSchema.optional(),
  /** The DVR storage, defined in Flussonic, that streams record to. */
  MEDIA_DVR_NAME: nonEmptyStringSchema.default('domivo'),
  MEDIA_TIMEOUT_MS: positiveIntegerSchema.default(5_000),
});

export type MediaConfig = z.output<typeof mediaConfigSchema>;

/** The route that the media server asks whether a token opens a stream. */
export const MEDIA_AUTHORIZATION_PATH = '/media/authorize';
