import { z } from 'zod';
import { INVITED_ROLES } from '../roles';
import {
  contractScopeSchema,
  createPageSchema,
  createTextField,
  idSchema,
  instantSchema,
  requiredTextSchema,
} from './fields';

/** Members and pending invitations of one contract, its owners excluded. */
export const MAX_HOUSEHOLD_SIZE = 10;
export const INVITATION_TTL_DAYS = 7;

const roleSchema = z.enum(INVITED_ROLES);

/** The last day of access, in the contract's time zone. */
const endDateSchema = z.iso.date();

export const invitationRequestSchema = contractScopeSchema.extend({
  /** The server parses it, because it knows the operator's country. */
  phone: requiredTextSchema,
  /** Only the owners see it. */
  name: createTextField({ minLength: 0, maxLength: 50 }).optional(),
  role: roleSchema,
  endDate: endDateSchema
    .refine(date => date >= '2000', 'date_before_today')
    .refine(date => date < '2200', 'invalid_value')
    .nullish(),
});

const householdMemberSchema = z.object({
  /** A member's user id, or an invitation's id. */
  id: idSchema,
  phone: z.string(),
  name: z.string().nullable(),
  role: roleSchema,
  endDate: endDateSchema.nullable(),
});

export const sentInvitationSchema = householdMemberSchema.extend({
  expiresAt: instantSchema,
});

export const householdSchema = z.object({
  members: z.array(householdMemberSchema),
  invitations: z.array(sentInvitationSchema),
});

const receivedInvitationSchema = z.object({
  id: idSchema,
  address: z.string(),
  inviterPhone: z.string().nullable(),
  role: roleSchema,
  endDate: endDateSchema.nullable(),
});

export const receivedInvitationPageSchema = createPageSchema(
  receivedInvitationSchema,
);

export type InvitationRequest = z.output<typeof invitationRequestSchema>;
export type HouseholdMember = z.output<typeof householdMemberSchema>;
export type SentInvitation = z.output<typeof sentInvitationSchema>;
export type Household = z.output<typeof householdSchema>;
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;
