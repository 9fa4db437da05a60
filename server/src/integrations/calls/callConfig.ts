import { z } from 'zod';
import {
  baseUrlSchema,
  createListSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';

export const callConfigSchema = z.object({
  /** Without it, intercom calls are unavailable. */
  JANUS_URL: z.url({ protocol: /^wss?$/ }).optional(),
  JANUS_API_SECRET: nonEmptyStringSchema.optional(),
  JANUS_SIP_PASSWORD: nonEmptyStringSchema.optional(),
  JANUS_MAX_CALLS: positiveIntegerSchema.default(200),
  CALL_PREVIEW_URL: baseUrlSchema.optional(),
  /** MediaMTX's control API. Without it, the operator publishes the streams. */
  CALL_PREVIEW_API_URL: baseUrlSchema.optional(),
  CALL_PREVIEW_AUTHORIZATION: z
    .string()
    .regex(/^[ -~]+$/)
    .optional(),
  /** The DTMF code that opens a door. Without it, forwarding is unavailable. */
  CALL_FORWARDING_DOOR_CODE: z
    .string()
    .regex(/^[\d*#]{1,8}$/)
    .optional(),
  TURN_URLS: createListSchema(
    z.string().regex(/^turns?:\S+$/, 'expected turn: or turns: URLs'),
  ).optional(),
  TURN_SECRET: z.string().min(32).optional(),
});

export type CallConfig = z.output<typeof callConfigSchema>;

export const CALL_VARIABLE_GROUPS: (keyof CallConfig)[][] = [
  ['JANUS_URL', 'JANUS_API_SECRET', 'JANUS_SIP_PASSWORD'],
  ['TURN_URLS', 'TURN_SECRET'],
];

/** The digest realm of deploy/kamailio/kamailio.cfg. Stored hashes depend on it. */
export const SIP_REALM = 'domivo';
