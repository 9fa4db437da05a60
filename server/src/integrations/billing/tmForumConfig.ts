import { SERVICE_KINDS } from '@domivo/domain';
import { z } from 'zod';
import {
  baseUrlSchema,
  createListSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';

/** The descriptions leave most enumerations open, and one has "aborted ". */
export const keywordSchema = z.string().trim().toLowerCase();

const basePathSchema = z
  .string()
  .regex(/^(\/[^/?#]+)*$/, 'must start with "/" and not end with "/"');

const keywordListSchema = createListSchema(keywordSchema);

/** Parses "id=kind,id=kind". */
const productKindsSchema = createListSchema(
  z
    .string()
    .transform(pair => pair.split('=').map(part => part.trim()))
    .pipe(z.tuple([nonEmptyStringSchema, z.enum(SERVICE_KINDS)])),
).transform(pairs => new Map(pairs));

export const tmForumConfigSchema = z.object({
  BILLING_URL: baseUrlSchema,
  BILLING_CREDENTIAL: nonEmptyStringSchema,
  BILLING_CREDENTIAL_HEADER: z
    .string()
    .regex(/^[\w-]+$/)
    .default('Authorization'),
  // Above fetch's 10 s connection timeout, so that a credit to an unreachable
  // host is `rejected` and not `unconfirmed`.
  BILLING_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
  BILLING_PAGE_SIZE: positiveIntegerSchema.default(500),
  BILLING_DEDUPLICATES_CREDITS: z.stringbool().default(false),
  BILLING_PAYMENT_METHOD_ID: nonEmptyStringSchema.default('domivo'),

  BILLING_ACCOUNT_API_PATH: basePathSchema.default(
    '/tmf-api/accountManagement/v4',
  ),
  BILLING_PRODUCT_API_PATH: basePathSchema.default(
    '/tmf-api/productInventory/v4',
  ),
  BILLING_BILL_API_PATH: basePathSchema.default(
    '/tmf-api/customerBillManagement/v4',
  ),
  BILLING_PAYMENT_API_PATH: basePathSchema.default('/payment/v4'),

  BILLING_ACCOUNT_FILTER: nonEmptyStringSchema.default('billingAccount.id'),
  BILLING_PAYMENT_ACCOUNT_FILTER: nonEmptyStringSchema.default('account.id'),
  BILLING_CONTRACT_NUMBER_FILTER: nonEmptyStringSchema.default('name'),
  BILLING_CORRELATOR_FILTER: nonEmptyStringSchema.default('correlatorId'),
  BILLING_SINCE_FILTER: nonEmptyStringSchema.default('{field}.gte'),

  BILLING_CONTRACT_NUMBER_FIELD: nonEmptyStringSchema.default('name'),
  BILLING_BALANCE_TYPE: keywordSchema.min(1).prefault('receivableBalance'),
  BILLING_BALANCE_SIGN: z
    .enum(['debt_positive', 'debt_negative'])
    .default('debt_positive'),
  BILLING_CLOSED_STATES: keywordListSchema.prefault('closed,terminated'),
  BILLING_HOLDER_ROLES: keywordListSchema.prefault('owner,customer'),
  BILLING_PRODUCT_KINDS: productKindsSchema.prefault(
    SERVICE_KINDS.map(kind => `${kind}=${kind}`).join(','),
  ),
  BILLING_DISCOUNT_TYPES: keywordListSchema.prefault(
    'appliedBillingCredit,rebate,productAlteration',
  ),
  BILLING_FAILED_PAYMENT_STATUSES: keywordListSchema.prefault(
    'failed,cancelled,canceled,declined,denied,rejected',
  ),
  BILLING_PENDING_PAYMENT_STATUSES: keywordListSchema.prefault(
    'initialized,pending,pendingAuthorization',
  ),
});

export type TmForumConfig = z.output<typeof tmForumConfigSchema>;
