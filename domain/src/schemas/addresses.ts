import { z } from 'zod';
import { parseFlatNumber } from '../input/flat';
import { createParsedField, createTextField, idSchema } from './fields';

/** Whether the limit of active passes applies to each contract or to all. */
export const PASS_LIMIT_SCOPES = ['contract', 'complex'] as const;

export const flatNumberSchema = createParsedField(parseFlatNumber);

const nameSchema = createTextField({ minLength: 1, maxLength: 100 });

export const complexInputSchema = z.object({
  name: nameSchema,
  passLimitScope: z.enum(PASS_LIMIT_SCOPES).default('contract'),
});

export const complexRecordSchema = z.object({
  id: idSchema,
  name: z.string(),
  passLimitScope: z.enum(PASS_LIMIT_SCOPES),
});

export const buildingUpdateSchema = z.object({
  address: createTextField({ minLength: 1, maxLength: 200 }),
  /** An IANA name; null stands for the operator's zone. */
  timeZone: nameSchema.nullable().default(null),
  isConnected: z.boolean().default(false),
});

export const buildingCreationSchema = buildingUpdateSchema.extend({
  complexId: idSchema,
});

export const buildingRecordSchema = z.object({
  id: idSchema,
  complexId: idSchema,
  complexName: z.string(),
  address: z.string(),
  timeZone: z.string().nullable(),
  isConnected: z.boolean(),
});

const buildingPartSchema = z.object({
  id: idSchema,
  complexId: idSchema,
  complexName: z.string(),
  buildingId: idSchema,
  buildingAddress: z.string(),
});

export const entranceUpdateSchema = z.object({ name: nameSchema });

export const entranceCreationSchema = entranceUpdateSchema.extend({
  buildingId: idSchema,
});

export const entranceRecordSchema = buildingPartSchema.extend({
  name: z.string(),
});

export const flatInputSchema = z.object({
  entranceId: idSchema,
  number: flatNumberSchema,
});

export const MAX_FLAT_RANGE_LENGTH = 1000;

const flatOrdinalSchema = z.int().min(1).max(99_999);

export const flatRangeSchema = z
  .object({ firstNumber: flatOrdinalSchema, lastNumber: flatOrdinalSchema })
  .refine(
    ({ firstNumber, lastNumber }) =>
      lastNumber >= firstNumber &&
      lastNumber - firstNumber < MAX_FLAT_RANGE_LENGTH,
    { path: ['lastNumber'] },
  );

export const flatRecordSchema = buildingPartSchema.extend({
  entranceId: idSchema,
  entranceName: z.string(),
  number: z.string(),
});

export const flatAssignmentSchema = z.object({ flatId: idSchema.nullable() });

export type BuildingRecord = z.output<typeof buildingRecordSchema>;
export type EntranceRecord = z.output<typeof entranceRecordSchema>;
export type FlatRecord = z.output<typeof flatRecordSchema>;
