import { z } from 'zod';
import { normalizeInput, type ParseResult } from '../input/text';
import { isComplexRole, STAFF_ROLES } from '../staffRoles';
import {
  createParsedField,
  createTextField,
  idSchema,
  instantSchema,
  newPasswordSchema,
  requiredTextSchema,
} from './fields';

export const STAFF_COOKIE_NAME = 'domivo_staff_session';
/** Required on a staff change. Another origin cannot set it without CORS. */
export const STAFF_CSRF_HEADER = 'x-domivo-console';

function parseUsername(text: string): ParseResult<string> {
  const value = normalizeInput(text).toLowerCase();
  if (value === '') {
    return { ok: false, error: 'required' };
  }
  return /^[a-z\d][\w.@+-]{2,63}$/.test(value)
    ? { ok: true, value }
    : { ok: false, error: 'username_format' };
}

const usernameSchema = createParsedField(parseUsername);

export const staffSignInSchema = z.object({
  username: usernameSchema,
  password: requiredTextSchema,
});

export const staffPasswordSchema = z.object({ password: newPasswordSchema });

export const staffPasswordChangeSchema = staffPasswordSchema.extend({
  currentPassword: requiredTextSchema,
});

export const staffIdentitySchema = z.object({
  id: idSchema,
  username: z.string(),
  fullName: z.string(),
  role: z.enum(STAFF_ROLES),
  /** Set exactly for a dispatcher and a guard. */
  complexId: idSchema.nullable(),
  complexName: z.string().nullable(),
});

export const staffSessionSchema = staffIdentitySchema.extend({
  /** The operator's currency. */
  currency: z.string(),
});

export const staffAccountSchema = staffIdentitySchema.extend({
  isActive: z.boolean(),
  createdAt: instantSchema,
});

export const staffAccountUpdateSchema = z
  .object({
    username: usernameSchema,
    fullName: createTextField({ minLength: 1, maxLength: 100 }),
    role: z.enum(STAFF_ROLES),
    /** Ignored for a role that is not limited to a complex. */
    complexId: idSchema.nullable().default(null),
    isActive: z.boolean().default(true),
  })
  .refine(({ role, complexId }) => !isComplexRole(role) || complexId, {
    path: ['complexId'],
    message: 'required',
  });

export const staffAccountCreationSchema = staffAccountUpdateSchema.safeExtend(
  staffPasswordSchema.shape,
);

export const auditEntrySchema = z.object({
  id: z.string(),
  accountId: idSchema.nullable(),
  /** Null for the server's command. */
  accountName: z.string().nullable(),
  resourceName: z.string(),
  action: z.string(),
  recordId: z.string().nullable(),
  /** The submitted values that the route allows into the log. */
  details: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
});

export type StaffSignIn = z.output<typeof staffSignInSchema>;
export type StaffIdentity = z.output<typeof staffIdentitySchema>;
export type StaffSession = z.output<typeof staffSessionSchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
