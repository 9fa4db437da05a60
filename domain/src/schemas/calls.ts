import { z } from 'zod';
import { CALL_STATES } from '../callRules';
import { contractScopeSchema, idSchema, instantSchema } from './fields';

const MAX_SDP_LENGTH = 32_768;

export const intercomCallSchema = z.object({
  id: idSchema,
  contractId: idSchema,
  intercomId: idSchema,
  intercomName: z.string(),
  doorId: idSchema,
  state: z.enum(CALL_STATES),
  doorOpened: z.boolean(),
  /** The call ended here by going to a phone, where its outcome is unknown. */
  isForwarded: z.boolean(),
  startedAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
});

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});

/** A call with what one user's device needs to take part in it. */
export const callDetailSchema = intercomCallSchema.extend({
  /** The building's. */
  address: z.string(),
  /** Time until the call is missed; 0 unless it is ringing. */
  remainingRingMs: z.int(),
  isDeclinedByUser: z.boolean(),
  /** The panel's WebRTC offer, while the call is ringing. */
  offerSdp: z.string().nullable(),
  iceServers: z.array(iceServerSchema),
});

/** A WebRTC offer or answer. */
export const sessionDescriptionSchema = z.object({
  sdp: z
    .string()
    .max(MAX_SDP_LENGTH, 'too_long')
    .regex(/^v=0\r?\n[\t\n\r -~]+$/),
});

export const callForwardingSchema = z.object({
  enabled: z.boolean(),
  phone: z.string().nullable(),
  /** The keys that open the door; null when the operator has no forwarding. */
  doorCode: z.string().nullable(),
});

export const callForwardingSettingSchema = contractScopeSchema.extend({
  enabled: z.boolean(),
});

/** `id` is the intercom's. */
export const sipAccountRecordSchema = z.object({
  id: idSchema,
  name: z.string(),
  buildingAddress: z.string(),
  sipUsername: z.string().nullable(),
  issuedAt: instantSchema.nullable(),
});

export const sipCredentialsSchema = z.object({
  username: z.string(),
  password: z.string(),
});

export type IntercomCall = z.output<typeof intercomCallSchema>;
export type IceServer = z.output<typeof iceServerSchema>;
export type CallDetail = z.output<typeof callDetailSchema>;
export type CallForwarding = z.output<typeof callForwardingSchema>;
export type SipCredentials = z.output<typeof sipCredentialsSchema>;
