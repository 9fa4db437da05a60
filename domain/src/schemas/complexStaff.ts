// Messages of the dispatcher's console.
import { z } from 'zod';
import { parseMeterValue } from '../input/meterValue';
import { normalizeInput, type ParseResult } from '../input/text';
import { LANGUAGES } from '../language';
import { MEMBERSHIP_STATUSES, noticeSchema } from './complex';
import {
  createParsedField,
  createTextField,
  idSchema,
  instantSchema,
  monthSchema,
} from './fields';
import { METER_KINDS, meterValueSchema, readingValueSchema } from './meters';

const flatAddressSchema = z.object({
  id: idSchema,
  complexName: z.string(),
  buildingAddress: z.string(),
  flatNumber: z.string(),
});

export const membershipRecordSchema = flatAddressSchema.extend({
  contractNumber: z.string(),
  holderName: z.string().nullable(),
  phone: z.string().nullable(),
  contractId: idSchema,
  status: z.enum(MEMBERSHIP_STATUSES),
  createdAt: instantSchema,
});

/** A flat of a connected building, for which a code can be issued. */
export const flatCodeRecordSchema = flatAddressSchema.extend({
  isRegistered: z.boolean(),
});

export const issuedFlatCodeSchema = z.object({ code: z.string() });

/** Keeps the typed grouping, and accepts short service numbers. */
function parseContactPhone(text: string): ParseResult<string> {
  const value = normalizeInput(text);
  return /^\+?\d{2,15}$/.test(value.replace(/[ ()-]/g, ''))
    ? { ok: true, value }
    : { ok: false, error: value ? 'phone_format' : 'required' };
}

export const managementContactInputSchema = z.object({
  complexId: idSchema,
  name: createTextField({ minLength: 1, maxLength: 100 }),
  phone: createParsedField(parseContactPhone),
});

export const managementContactRecordSchema = z.object({
  id: idSchema,
  complexId: idSchema,
  complexName: z.string(),
  name: z.string(),
  phone: z.string(),
});

export const noticeUpdateSchema = z.object({
  title: createTextField({ minLength: 1, maxLength: 120 }),
  body: createTextField({ minLength: 1, maxLength: 5000, isMultiline: true }),
});

export const noticeCreationSchema = noticeUpdateSchema.extend({
  complexId: idSchema,
});

export const noticeRecordSchema = noticeSchema.extend({
  complexName: z.string(),
});

const typedReadingSchema = createParsedField(parseMeterValue);
const meterSerialSchema = createTextField({ minLength: 1, maxLength: 40 });

export const meterCreationSchema = z.object({
  flatId: idSchema,
  kind: z.enum(METER_KINDS),
  serial: meterSerialSchema,
  /** The meter's current reading. */
  value: typedReadingSchema,
});

export const meterUpdateSchema = z.object({
  serial: meterSerialSchema,
  isActive: z.boolean(),
});

export const staffReadingSchema = readingValueSchema.extend({
  value: typedReadingSchema,
});

export const meterRecordSchema = flatAddressSchema.extend({
  flatId: idSchema,
  kind: z.enum(METER_KINDS),
  serial: z.string(),
  isActive: z.boolean(),
  lastReadingId: z.string(),
  lastValue: meterValueSchema,
  lastTakenAt: instantSchema,
});

export const readingExportQuerySchema = z.object({
  month: monthSchema,
  /** Selects the headings and the column and decimal separators. */
  language: z.enum(LANGUAGES).default('en'),
});

export type MembershipRecord = z.output<typeof membershipRecordSchema>;
export type IssuedFlatCode = z.output<typeof issuedFlatCodeSchema>;
export type MeterRecord = z.output<typeof meterRecordSchema>;
