import { z } from 'zod';
import {
  baseUrlSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';
import { createBasicAuthorization } from '../httpClient';

export const mediaConfigSchema = z.object({
  MEDIA_SERVER: z.enum(['flussonic', 'mediamtx']).default('flussonic'),
  /** The address that phones play from. Without it, video is unavailable. */
  MEDIA_URL: baseUrlSchema.optional(),
  /** The address that this server calls. Each adapter has its own default. */
  MEDIA_API_URL: baseUrlSchema.optional(),
  /** The playback server of MediaMTX. */
  MEDIA_PLAYBACK_URL: baseUrlSchema.default('http://127.0.0.1:9996'),
  MEDIA_USERNAME: nonEmptyStringSchema.optional(),
  MEDIA_PASSWORD: nonEmptyStringSchema.optional(),
  /** The DVR storage, defined in Flussonic, that streams record to. */
  MEDIA_DVR_NAME: nonEmptyStringSchema.default('domivo'),
  MEDIA_TIMEOUT_MS: positiveIntegerSchema.default(5_000),
});

export type MediaConfig = z.output<typeof mediaConfigSchema>;

export const MEDIA_VARIABLE_GROUP: (keyof MediaConfig)[] = [
  'MEDIA_URL',
  'MEDIA_USERNAME',
  'MEDIA_PASSWORD',
];

/** The route that the media server asks whether a token opens a stream. */
export const MEDIA_AUTHORIZATION_PATH = '/media/authorize';

/** The route of the files that `MediaServer.readStreamFile` makes. */
export const MEDIA_FILES_PATH = '/media/streams';

export function formatMediaAuthorization(config: MediaConfig): string {
  return createBasicAuthorization({
    username: config.MEDIA_USERNAME ?? '',
    password: config.MEDIA_PASSWORD ?? '',
  });
}
