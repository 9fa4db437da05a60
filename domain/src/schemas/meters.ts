import { z } from 'zod';
import {
  MAX_METER_VALUE,
  METER_VALUE_SCALE,
  parseMeterValue,
} from '../input/meterValue';
import {
  contractScopeSchema,
  createPageSchema,
  createParsedField,
  idSchema,
  instantSchema,
  monthSchema,
} from './fields';

export const METER_KINDS = [
  'cold_water',
  'hot_water',
  'electricity',
  'gas',
  'heating',
] as const;

export type MeterKind = (typeof METER_KINDS)[number];

const toThousandths = (value: number): number =>
  Math.round(value * METER_VALUE_SCALE);
const toDecimalValue = (value: number): number => value / METER_VALUE_SCALE;

/** A decimal number on the wire and integer thousandths in code. */
export const meterValueSchema = z.codec(
  z
    .number()
    .min(0, 'reading_format')
    .max(toDecimalValue(MAX_METER_VALUE), 'too_long')
    .refine(
      value => toDecimalValue(toThousandths(value)) === value,
      'reading_too_precise',
    ),
  z.int(),
  { decode: toThousandths, encode: toDecimalValue },
);

/** A form field that parses a typed reading of at least `previousValue`. */
export function createMeterValueField(
  previousValue: number,
): z.ZodType<number, string> {
  return createParsedField(parseMeterValue).refine(
    value => value >= previousValue,
    'reading_below_previous',
  );
}

export const meterReadingSchema = z.object({
  id: z.string(),
  value: meterValueSchema,
  /** Null unless this contract submitted the reading. */
  previousValue: meterValueSchema.nullable(),
  takenAt: instantSchema,
});

export const meterSchema = z.object({
  id: idSchema,
  kind: z.enum(METER_KINDS),
  serial: z.string(),
  lastReading: meterReadingSchema,
  /** Whether this contract submitted `lastReading`. */
  isLastReadingCorrectable: z.boolean(),
});

export const meterPageSchema = createPageSchema(meterSchema);

export const meterHistorySchema = meterSchema.extend({
  /** Consumption by the month of its reading: the last 12 months, oldest first. */
  months: z.array(
    z.object({
      month: monthSchema,
      /** Null for a month without a reading. */
      consumption: meterValueSchema.nullable(),
      lastValue: meterValueSchema.nullable(),
    }),
  ),
});

export const readingValueSchema = z.object({
  value: meterValueSchema,
  /** Accepts a value that was refused with `reading_jump_unconfirmed`. */
  isJumpConfirmed: z.boolean().optional(),
  /** The id of the latest reading, to replace its value instead of adding one. */
  correctedReadingId: z.string().max(20).optional(),
});

export const readingSubmissionSchema = contractScopeSchema.extend(
  readingValueSchema.shape,
);

export type Meter = z.output<typeof meterSchema>;
export type MeterHistory = z.output<typeof meterHistorySchema>;
export type MeterReading = z.output<typeof meterReadingSchema>;
export type ReadingSubmission = z.output<typeof readingSubmissionSchema>;
