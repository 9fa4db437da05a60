import { z } from 'zod';
import { createPageSchema, idSchema } from './fields';

/** Without the device's reply in this time, a command is `unconfirmed`. */
export const DOOR_COMMAND_TIMEOUT_MS = 4_000;
export const DOOR_BUTTON_COOLDOWN_MS = 5_000;

/** In code, "door" covers an intercom panel's door and a barrier. */
export const DOOR_KINDS = ['intercom', 'barrier'] as const;

/**
 * `opened`: the device acknowledged. `failed`: it refused or was unreachable.
 * `unconfirmed`: the command was sent, and no reply arrived.
 */
export const DOOR_RESULTS = ['opened', 'failed', 'unconfirmed'] as const;

export const DOOR_COMMAND_SOURCES = ['app', 'call', 'plate', 'guard'] as const;

export const DEVICE_MODELS = [
  'hikvision',
  'dahua',
  'akuvox',
  'beward',
  '2n',
  'shelly',
] as const;

export const intercomSchema = z.object({
  id: idSchema,
  name: z.string(),
  doorId: idSchema,
});

export const barrierSchema = z.object({
  id: idSchema,
  name: z.string(),
  complexId: idSchema,
});

export const intercomPageSchema = createPageSchema(intercomSchema);
export const barrierPageSchema = createPageSchema(barrierSchema);
export const doorParamsSchema = z.object({ doorId: idSchema });
export const doorCommandResultSchema = z.object({
  result: z.enum(DOOR_RESULTS),
});

export type Intercom = z.output<typeof intercomSchema>;
export type Barrier = z.output<typeof barrierSchema>;
export type DoorCommandResult = z.output<typeof doorCommandResultSchema>;
export type DoorResult = DoorCommandResult['result'];
export type DoorKind = (typeof DOOR_KINDS)[number];
export type DeviceModel = (typeof DEVICE_MODELS)[number];
