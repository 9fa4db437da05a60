// The staff's records of door panels, barriers and plate cameras.
import { z } from 'zod';
import { normalizeInput } from '../input/text';
import {
  barrierSchema,
  DEVICE_MODELS,
  DOOR_RESULTS,
  intercomSchema,
} from './doors';
import {
  createTextField,
  idSchema,
  instantSchema,
  requiredTextSchema,
} from './fields';
import { streamSourceUrlSchema } from './playback';

const BEWARD_RELAY_COUNT = 2;
const MAX_RELAY_NUMBER = 16;

/** The barrier's result, or why no command was sent. */
export const PLATE_EVENT_OUTCOMES = [
  ...DOOR_RESULTS,
  'no_plate',
  'stale',
  'no_pass',
  'repeated',
] as const;

const nameSchema = createTextField({ minLength: 1, maxLength: 60 });
const normalizedTextSchema = requiredTextSchema.transform(normalizeInput);

export const deviceInputSchema = z
  .object({
    name: nameSchema,
    model: z.enum(DEVICE_MODELS),
    url: normalizedTextSchema
      .pipe(
        z
          .url('device_url_format')
          .regex(/^https?:\/\/[!-~]+$/i, 'device_url_format')
          .regex(/^[^@?#]*$/, 'device_url_format'),
      )
      .transform(url => url.replace(/\/+$/, '')),
    /** Limited to characters that an Authorization header needs no escape for. */
    username: normalizedTextSchema.pipe(z.string().regex(/^[\w.@+-]+$/)),
    /** Write-only. An update can omit it unless it changes `url`. */
    password: requiredTextSchema.nullish(),
    relayNumber: z.int().min(1).max(MAX_RELAY_NUMBER).default(1),
  })
  .refine(
    ({ model, relayNumber }) =>
      model !== 'beward' || relayNumber <= BEWARD_RELAY_COUNT,
    {
      path: ['relayNumber'],
    },
  );

const deviceRecordShape = {
  complexId: idSchema,
  complexName: z.string(),
  model: z.enum(DEVICE_MODELS),
  url: z.string(),
  username: z.string(),
  relayNumber: z.int(),
};

export const intercomInputSchema = deviceInputSchema.safeExtend({
  entranceId: idSchema,
  /** Whether residents of the building's other entrances can open the door. */
  isShared: z.boolean().default(false),
  /** The panel's camera. Write-only; one that is absent or null stays unchanged. */
  sourceUrl: normalizedTextSchema
    .pipe(streamSourceUrlSchema.regex(/^rtsps?:\/\//))
    .nullish(),
});

export const intercomRecordSchema = intercomSchema.extend({
  ...deviceRecordShape,
  buildingId: idSchema,
  buildingAddress: z.string(),
  entranceId: idSchema,
  entranceName: z.string(),
  isShared: z.boolean(),
  hasSourceUrl: z.boolean(),
});

export const barrierInputSchema = deviceInputSchema.safeExtend({
  complexId: idSchema,
});

export const barrierRecordSchema = barrierSchema.extend(deviceRecordShape);

export const plateCameraInputSchema = z.object({
  name: nameSchema,
  barrierId: idSchema,
});

export const plateCameraRecordSchema = z.object({
  id: idSchema,
  name: z.string(),
  barrierId: idSchema,
  barrierName: z.string(),
  complexName: z.string(),
  hasEventUrl: z.boolean(),
  lastEventAt: instantSchema.nullable(),
  lastOutcome: z.enum(PLATE_EVENT_OUTCOMES).nullable(),
});

/** Holds the camera's credential, and is returned only when it is issued. */
export const plateCameraUrlSchema = z.object({ eventUrl: z.string() });

export const plateEventResultSchema = z.object({
  /** A Dahua camera repeats an event until it reads this field. */
  Result: z.literal(true),
  outcome: z.enum(PLATE_EVENT_OUTCOMES),
});

export type DeviceInput = z.output<typeof deviceInputSchema>;
export type IntercomRecord = z.output<typeof intercomRecordSchema>;
export type PlateCameraRecord = z.output<typeof plateCameraRecordSchema>;
export type PlateCameraUrl = z.output<typeof plateCameraUrlSchema>;
export type PlateEventOutcome = (typeof PLATE_EVENT_OUTCOMES)[number];
