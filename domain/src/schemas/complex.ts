import { z } from 'zod';
import { parseSmsCode } from '../input/credentials';
import { normalizeInput, type ParseResult } from '../input/text';
import { MANAGEMENT_TOPICS, TICKET_TEXT_RULES } from '../requestRules';
import { flatNumberSchema } from './addresses';
import {
  contractScopeSchema,
  createPageSchema,
  createParsedField,
  createTextField,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';
import { photoUrlsSchema } from './uploads';

export const MEMBERSHIP_STATUSES = ['pending', 'confirmed'] as const;
export const FLAT_CODE_TTL_DAYS = 7;

/** A flat's code has the form of an SMS code. Empty text stands for no code. */
function parseFlatCode(text: string): ParseResult<string> {
  if (normalizeInput(text) === '') {
    return { ok: true, value: '' };
  }
  const result = parseSmsCode(text);
  return result.ok ? result : { ok: false, error: 'flat_code_format' };
}

export const registrationSchema = contractScopeSchema.extend({
  flat: flatNumberSchema,
  /** Without a code, the membership is `pending`. */
  code: createParsedField(parseFlatCode).optional(),
});

const membershipSchema = z.object({
  id: idSchema,
  /** The caller: all users of a contract share one membership. */
  userId: idSchema,
  complexId: idSchema,
  flat: z.string(),
  status: z.enum(MEMBERSHIP_STATUSES),
});

const managementContactSchema = z.object({
  name: z.string(),
  phone: z.string(),
});

const residentComplexSchema = z.object({
  id: idSchema,
  name: z.string(),
  buildingAddress: z.string(),
  contact: managementContactSchema.nullable(),
});

export const complexStateSchema = z.object({
  contractId: idSchema,
  /** Null unless the contract's flat is in a connected building. */
  complex: residentComplexSchema.nullable(),
  membership: membershipSchema.nullable(),
  connectionRequestedAt: instantSchema.nullable(),
});

export const managementRequestSchema = contractScopeSchema.extend({
  topic: z.string().pipe(z.enum(MANAGEMENT_TOPICS, 'required')),
  text: createTextField(TICKET_TEXT_RULES),
  photoUrls: photoUrlsSchema.default([]),
});

const noticeIdSchema = z.string().regex(/^\d{1,15}$/);

export const noticeSchema = z.object({
  id: noticeIdSchema,
  complexId: idSchema,
  title: z.string(),
  body: z.string(),
  publishedAt: instantSchema,
});

export const noticePageSchema = createPageSchema(noticeSchema);
export const noticeParamsSchema = z.object({ id: noticeIdSchema });
export const noticeQuerySchema = contractScopeSchema.extend(
  pageQuerySchema.shape,
);

export type Registration = z.output<typeof registrationSchema>;
export type ManagementRequest = z.output<typeof managementRequestSchema>;
export type ResidentComplex = z.output<typeof residentComplexSchema>;
export type ComplexState = z.output<typeof complexStateSchema>;
export type Notice = z.output<typeof noticeSchema>;
