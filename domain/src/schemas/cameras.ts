import { z } from 'zod';
import { parseCameraSerial, parseVerificationCode } from '../input/cameraLabel';
import {
  contractNumberSchema,
  contractScopeSchema,
  createPageSchema,
  createParsedField,
  createTextField,
  idSchema,
  instantSchema,
} from './fields';
import { streamSourceUrlSchema } from './playback';
import { SERVICE_STATUSES } from './services';

export const MAX_RETENTION_DAYS = 90;
export const CAMERA_ASSIGNMENTS = ['none', 'contract', 'building'] as const;

const serialSchema = createParsedField(parseCameraSerial);
const verificationCodeSchema = createParsedField(parseVerificationCode);

export const cameraNameSchema = z.object({
  name: createTextField({ minLength: 1, maxLength: 60 }),
});

export const cameraFormSchema = cameraNameSchema.extend({
  serial: serialSchema,
  /** Needed unless the operator has assigned the camera to the contract. */
  verificationCode: verificationCodeSchema.optional(),
});

export const cameraRequestSchema = contractScopeSchema.extend(
  cameraFormSchema.shape,
);

export const cameraUpdateSchema = cameraNameSchema
  .extend({ favourite: z.boolean() })
  .partial();

export const cameraSchema = z.object({
  id: idSchema,
  /** The contract through which the user sees the camera. */
  contractId: idSchema,
  name: z.string(),
  serial: z.string(),
  favourite: z.boolean(),
  retentionDays: z.int(),
  liveUrl: z.string(),
  thumbnailUrl: z.string(),
  /** A building's camera, which residents cannot rename or remove. */
  isCommon: z.boolean(),
  /**
   * The URLs open only while it is `active`, as it always is for a common
   * camera. Null when the contract has no CCTV service.
   */
  serviceStatus: z.enum(SERVICE_STATUSES).nullable(),
});

export const cameraPageSchema = createPageSchema(cameraSchema);

/** A secret that is absent or null stays unchanged. */
export const cameraDeviceUpdateSchema = z.object({
  serial: serialSchema,
  model: createTextField({ minLength: 1, maxLength: 100 }),
  retentionDays: z.int().min(1).max(MAX_RETENTION_DAYS),
  sourceUrl: streamSourceUrlSchema.nullish(),
  verificationCode: verificationCodeSchema.nullish(),
});

export const cameraDeviceCreationSchema = cameraDeviceUpdateSchema.extend({
  sourceUrl: streamSourceUrlSchema,
});

export const cameraDeviceSchema = z.object({
  id: idSchema,
  serial: z.string(),
  model: z.string(),
  retentionDays: z.int(),
  hasVerificationCode: z.boolean(),
  assignment: z.enum(CAMERA_ASSIGNMENTS),
  assignedAt: instantSchema.nullable(),
  /** Null until the subscriber adds the camera. */
  name: z.string().nullable(),
  contractId: idSchema.nullable(),
  contractNumber: z.string().nullable(),
  buildingId: idSchema.nullable(),
  buildingAddress: z.string().nullable(),
});

export const cameraAssignmentSchema = z.object({
  contractNumber: contractNumberSchema,
});

export const commonCameraSchema = cameraNameSchema.extend({
  buildingId: idSchema,
});

export type Camera = z.output<typeof cameraSchema>;
export type CameraRequest = z.output<typeof cameraRequestSchema>;
export type CameraUpdate = z.output<typeof cameraUpdateSchema>;
export type CameraDevice = z.output<typeof cameraDeviceSchema>;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Favourites first, then by name, with "Camera 2" before "Camera 10". */
export function compareCameras(
  left: Pick<Camera, 'favourite' | 'name' | 'serial'>,
  right: Pick<Camera, 'favourite' | 'name' | 'serial'>,
): number {
  return (
    Number(right.favourite) - Number(left.favourite) ||
    nameCollator.compare(left.name, right.name) ||
    nameCollator.compare(left.serial, right.serial)
  );
}
