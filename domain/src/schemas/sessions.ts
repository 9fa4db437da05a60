import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from './fields';

const authSessionSchema = z.object({
  id: idSchema,
  /** Null when the client sent none at sign-in. */
  deviceName: z.string().nullable(),
  /** Whether the request was made with this session's token. */
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  /** The latest token refresh, or else the sign-in. */
  lastActiveAt: instantSchema,
});

export const authSessionPageSchema = createPageSchema(authSessionSchema);

export type AuthSession = z.output<typeof authSessionSchema>;
