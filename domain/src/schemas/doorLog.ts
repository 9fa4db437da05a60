import { z } from 'zod';
import { intercomCallSchema } from './calls';
import { DOOR_KINDS, DOOR_RESULTS } from './doors';
import {
  contractScopeSchema,
  createPageSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';

export const SNAPSHOT_RETENTION_DAYS = 30;

/** The contract's password user has neither `name` nor `phone`. */
const logUserSchema = z.object({
  isCaller: z.boolean(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
});

const entrySchema = z.object({ id: z.string(), at: instantSchema });

const doorLogEntrySchema = z.discriminatedUnion('kind', [
  entrySchema.extend({
    kind: z.literal('call'),
    call: intercomCallSchema,
    /** Who answered, if that user is in this household. */
    user: logUserSchema.nullable(),
    snapshotUrl: z.string().nullable(),
  }),
  entrySchema.extend({
    kind: z.literal('opening'),
    doorKind: z.enum(DOOR_KINDS),
    doorName: z.string(),
    result: z.enum(DOOR_RESULTS),
    /** Null after the user's data deletion. */
    user: logUserSchema.nullable(),
  }),
  entrySchema.extend({
    kind: z.literal('pass_entry'),
    /** Otherwise a plate camera recognized the pass. */
    isByGuard: z.boolean(),
    /** Both are null when the guard opened no barrier. */
    doorName: z.string().nullable(),
    result: z.enum(DOOR_RESULTS).nullable(),
    /** Both are null once the pass has been deleted. */
    plate: z.string().nullable(),
    guestName: z.string().nullable(),
  }),
]);

export const doorLogPageSchema = createPageSchema(doorLogEntrySchema);

export const doorLogQuerySchema = contractScopeSchema.extend(
  pageQuerySchema.shape,
);

export type DoorLogUser = z.output<typeof logUserSchema>;
export type DoorLogEntry = z.output<typeof doorLogEntrySchema>;
