import { z } from 'zod';
import { parsePlate } from '../input/plate';
import { type ParseResult, parseText } from '../input/text';
import { doorCommandResultSchema } from './doors';
import {
  contractScopeSchema,
  createPageSchema,
  createParsedField,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';

export const PASS_KINDS = ['temporary', 'permanent'] as const;
export const PASS_STATUSES = ['active', 'expired', 'revoked'] as const;
/** Divides the status `active` into `scheduled`, before validFrom, and `valid`. */
export const PASS_VALIDITIES = [
  'valid',
  'scheduled',
  'expired',
  'revoked',
] as const;

const MAX_GUEST_NAME_LENGTH = 100;

/** Blank text yields null. */
function createOptionalField(
  parseInput: (text: string) => ParseResult<string>,
): z.ZodType<string | null, string> {
  return createParsedField<string | null>(text => {
    const result = parseInput(text);
    return !result.ok && result.error === 'required'
      ? { ok: true, value: null }
      : result;
  });
}

export const optionalPlateSchema = createOptionalField(parsePlate);
export const optionalGuestNameSchema = createOptionalField(text =>
  parseText(text, { minLength: 1, maxLength: MAX_GUEST_NAME_LENGTH }),
);

const passTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(instant => instant.startsWith('20'));

/** listPassErrors holds the rules that involve several fields. */
export const passRequestSchema = contractScopeSchema.extend({
  /** If present, it must be the complex of the contract's flat. */
  complexId: idSchema.optional(),
  kind: z.enum(PASS_KINDS),
  plate: optionalPlateSchema.nullable().default(null),
  guestName: optionalGuestNameSchema.nullable().default(null),
  /** Defaults to the time of the request. */
  validFrom: passTimeSchema.optional(),
  validTo: passTimeSchema.nullable().default(null),
});

export const passSchema = z.object({
  id: idSchema,
  complexId: idSchema,
  kind: z.enum(PASS_KINDS),
  plate: z.string().nullable(),
  guestName: z.string().nullable(),
  validFrom: instantSchema,
  validTo: instantSchema.nullable(),
  status: z.enum(PASS_STATUSES),
  /** The digits by which a guard finds the pass. */
  code: z.string(),
  lastEntryAt: instantSchema.nullable(),
});

export const passQuerySchema = contractScopeSchema.extend(
  pageQuerySchema.shape,
);
export const passPageSchema = createPageSchema(passSchema);

/** A pass as a guard sees it. */
export const passRecordSchema = passSchema.omit({ status: true }).extend({
  validity: z.enum(PASS_VALIDITIES),
  /** Both are null once the contract has left the complex. */
  buildingAddress: z.string().nullable(),
  flatNumber: z.string().nullable(),
  timeZone: z.string(),
});

export const passEntrySchema = z.object({
  /** The barrier to open; none for a guest on foot. */
  barrierId: idSchema.optional(),
});

/** `result` is present when the entry named a barrier. */
export const passEntryResultSchema = doorCommandResultSchema.partial();

export type Pass = z.output<typeof passSchema>;
export type PassRequest = z.output<typeof passRequestSchema>;
export type PassRecord = z.output<typeof passRecordSchema>;
export type PassValidity = PassRecord['validity'];
export type PassEntryResult = z.output<typeof passEntryResultSchema>;
