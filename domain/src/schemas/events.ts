import { z } from 'zod';
import { idSchema } from './fields';

/** WebSocket close code: the token was refused or its session has ended. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The client's first message. A token in the URL would reach proxy logs. */
export const socketAuthenticationSchema = z.object({
  type: z.literal('authenticate'),
  accessToken: z.string(),
});

/** Events carry ids only; the client reads the changed object over HTTP. */
export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('call.ringing'),
    contractId: idSchema,
    callId: idSchema,
  }),
  z.object({
    type: z.literal('call.updated'),
    contractId: idSchema,
    callId: idSchema,
  }),
  z.object({ type: z.literal('request.updated'), requestId: z.string() }),
  z.object({ type: z.literal('contract.updated'), contractId: idSchema }),
  z.object({ type: z.literal('complex.updated'), contractId: idSchema }),
  z.object({ type: z.literal('pass.updated'), contractId: idSchema }),
  z.object({ type: z.literal('autopay.updated'), contractId: idSchema }),
  z.object({ type: z.literal('cameras.updated'), contractId: idSchema }),
  z.object({
    type: z.literal('payment.updated'),
    contractId: idSchema,
    paymentId: idSchema,
  }),
  z.object({
    type: z.literal('notification.created'),
    contractId: idSchema,
    sequence: z.int(),
  }),
  z.object({ type: z.literal('notification.read') }),
  z.object({ type: z.literal('household.updated') }),
]);

export type SocketAuthentication = z.output<typeof socketAuthenticationSchema>;
export type ServerEvent = z.output<typeof serverEventSchema>;
