import { OAUTH_REDIRECT_URI, PAYMENT_RETURN_URI } from '@domivo/domain';
import { type CountryCode, isSupportedCountry } from '@domivo/domain/phone';
import { parseCronItem } from 'graphile-worker';
import { z } from 'zod';
import { tmForumConfigSchema } from './integrations/billing/tmForum';
import {
  CALL_VARIABLE_GROUPS,
  callConfigSchema,
} from './integrations/calls/callConfig';
import {
  baseUrlSchema,
  createListSchema,
  positiveIntegerSchema,
} from './integrations/configFields';
import { localDiskConfigSchema } from './integrations/files/localDisk';
import { S3_VARIABLE_GROUP, s3ConfigSchema } from './integrations/files/s3';
import {
  MEDIA_VARIABLE_GROUP,
  mediaConfigSchema,
} from './integrations/media/mediaConfig';
import { hyperswitchConfigSchema } from './integrations/payments/hyperswitch';
import { kannelConfigSchema } from './integrations/sms/kannel';

/** Accepts a string for which `parseValue` does not throw. */
function createCheckedSchema(
  parseValue: (value: string) => unknown,
  message: string,
): z.ZodString {
  return z.string().refine(value => {
    try {
      parseValue(value);
      return true;
    } catch {
      return false;
    }
  }, message);
}

const scheduleSchema = createCheckedSchema(
  match => parseCronItem({ task: 'validation', match }),
  'expected a five-field cron expression',
);

const countrySchema = z
  .string()
  .refine(isSupportedCountry, 'expected an ISO 3166-1 alpha-2 code, such as DE')
  .transform(country => country as CountryCode);

const portSchema = z.coerce.number().int().min(0).max(65_535);
const nonNegativeIntegerSchema = z.coerce.number().int().min(0);

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(?:ql)?:\/\//),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4100),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: baseUrlSchema,
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
  ).default(['127.0.0.1', '::1']),
  SECRET_KEY: z.string().min(32),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  JOB_CONCURRENCY: nonNegativeIntegerSchema.default(10),
  JOB_LEASE_SECONDS: positiveIntegerSchema.max(3_600).default(30),
  OVERLOAD_EVENT_LOOP_DELAY_MS: nonNegativeIntegerSchema.default(200),
  OVERLOAD_DATABASE_QUEUE_LENGTH: nonNegativeIntegerSchema.default(200),
  SHUTDOWN_DELAY_MS: nonNegativeIntegerSchema.default(0),
  AUDIT_RETENTION_DAYS: positiveIntegerSchema.max(36_500).default(1_095),
  OPERATOR_NAME: z.string().default('Domivo'),
  OPERATOR_COUNTRY: countrySchema,
  OPERATOR_CURRENCY: z.string().regex(/^[A-Z]{3}$/),
  OPERATOR_TIME_ZONE: createCheckedSchema(
    timeZone => new Intl.DateTimeFormat('en', { timeZone }),
    'expected an IANA time zone, such as Europe/Berlin',
  ),
  AUTH_REDIRECT_URIS: createListSchema(z.url()).default([OAUTH_REDIRECT_URI]),
  PAYMENT_RETURN_URIS: createListSchema(z.url()).default([PAYMENT_RETURN_URI]),
  SMS_ALLOWED_COUNTRIES: createListSchema(countrySchema).optional(),
  SMS_DAILY_CODE_LIMIT: positiveIntegerSchema.default(20_000),
  DOOR_COMMANDS_PER_MINUTE: positiveIntegerSchema.default(60),
  BILLING_SYNC_SCHEDULE: scheduleSchema.default('15 * * * *'),
  EPG_IMPORT_SCHEDULE: scheduleSchema.default('20 */6 * * *'),
  CHARGE_REMINDER_SCHEDULE: scheduleSchema.default('45 * * * *'),
  EPG_URL: z.url({ protocol: /^https?$/ }).optional(),
  ...tmForumConfigSchema.shape,
  ...hyperswitchConfigSchema.shape,
  ...kannelConfigSchema.shape,
  ...callConfigSchema.shape,
  ...mediaConfigSchema.shape,
  ...localDiskConfigSchema.shape,
  ...s3ConfigSchema.shape,
});

export type Config = z.output<typeof configSchema>;

export const productionConfigSchema = configSchema.extend({
  PUBLIC_URL: configSchema.shape.PUBLIC_URL.refine(
    url => url.startsWith('https://'),
    'expected an https URL',
  ),
  // Phones send their stream tokens there. Loopback traffic stays on its host.
  MEDIA_URL: baseUrlSchema
    .refine(
      url => /^https:|^http:\/\/127\.0\.0\.1(?:[:/]|$)/.test(url),
      'expected an https URL',
    )
    .optional(),
});

export class ConfigError extends Error {}

/** The optional variables of a group are set together or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ...CALL_VARIABLE_GROUPS,
  MEDIA_VARIABLE_GROUP,
  S3_VARIABLE_GROUP,
];

/** A variable that is set needs these, which also have a use without it. */
const VARIABLE_DEPENDENCIES: Record<string, (keyof Config)[]> = {
  CALL_PREVIEW_API_URL: ['CALL_PREVIEW_URL', 'CALL_PREVIEW_AUTHORIZATION'],
};

function listMissingVariables(variables: object): string[] {
  return [
    ...VARIABLE_GROUPS.filter(group => group.some(name => name in variables)),
    ...Object.entries(VARIABLE_DEPENDENCIES).map(([name, dependencies]) =>
      name in variables ? dependencies : [],
    ),
  ]
    .flat()
    .filter(name => !(name in variables));
}

/**
 * Throws one ConfigError that lists every invalid variable of `environment`,
 * without its value. An empty variable counts as unset.
 */
export function loadConfig(
  environment: Record<string, string | undefined>,
  schema: z.ZodType<Config> = configSchema,
): Config {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  const lines = [
    ...(result.error?.issues ?? []).map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    ),
    ...listMissingVariables(variables).map(name => `  ${name}: is not set`),
  ];
  if (!result.success || lines.length > 0) {
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
