import { randomInt } from 'node:crypto';
import {
  type CodeDelivery,
  DAY_SECONDS,
  type Language,
  SMS_CODE_LENGTH,
  SMS_CODE_MAX_ATTEMPTS,
  SMS_CODE_RESEND_SECONDS,
  SMS_CODE_TTL_SECONDS,
} from '@domivo/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { addSecondsToNow, NOW } from '../../database/columns';
import type { Executor } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { ProblemError } from '../../http/problems';
import { IntegrationError } from '../../integrations/IntegrationError';
import { isCertainlyUnsent } from '../../integrations/sms/failures';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { type AttemptLimit, runWithinLimit } from './attemptLimits';
import { CODE_MESSAGES, type CodePurpose } from './messages';
import { verificationCodes } from './tables';

/** A code is valid only for the purpose and the subject that it was sent for. */
export interface CodeScope<Purpose extends string = CodePurpose> {
  purpose: Purpose;
  subject: string;
}

export const CODE_DELIVERY: CodeDelivery = {
  resendAfterSeconds: SMS_CODE_RESEND_SECONDS,
  expiresInSeconds: SMS_CODE_TTL_SECONDS,
};

const RESEND_LIMIT: AttemptLimit = {
  name: 'code_resend',
  maxAttempts: 1,
  windowSeconds: SMS_CODE_RESEND_SECONDS,
  problemCode: 'code_already_sent',
};

/** Counted per purpose, so that requests for one cannot block the others. */
const PHONE_DAILY_LIMIT: AttemptLimit = {
  name: 'codes_per_phone',
  maxAttempts: 10,
  windowSeconds: DAY_SECONDS,
};

function computeScopeKey(
  { config }: ServerContext,
  scope: CodeScope<string>,
): string {
  return computeKeyedHash(config.SECRET_KEY, [scope.purpose, scope.subject]);
}

function computeCodeHash(
  { config }: ServerContext,
  scopeKey: string,
  code: string,
): string {
  return computeKeyedHash(config.SECRET_KEY, ['code', scopeKey, code]);
}

/** Runs `requestCode` unless a code for `scope` was requested a moment ago. */
export function throttleResend(
  context: ServerContext,
  scope: CodeScope,
  requestCode: () => Promise<void>,
): Promise<void> {
  const scopeKey = computeScopeKey(context, scope);
  return runWithinLimit(context, RESEND_LIMIT, scopeKey, requestCode);
}

export function generateCode(digitCount: number = SMS_CODE_LENGTH): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

type StoredCode = Record<'key' | 'codeHash', string>;

const upsertCode = defineStatement(
  (
    executor,
    {
      key,
      codeHash,
      phone,
      ttlSeconds,
    }: Placeholders<StoredCode & { phone: string; ttlSeconds: number }>,
  ) => {
    const values = {
      codeHash,
      phone,
      attemptCount: 0,
      expiresAt: addSecondsToNow(ttlSeconds),
    };
    return executor
      .insert(verificationCodes)
      .values({ key, ...values })
      .onConflictDoUpdate({ target: verificationCodes.key, set: values });
  },
);

/** Replaces the code of `scope`. A code that staff hand over has no `phone`. */
export async function storeCode(
  context: ServerContext,
  executor: Executor,
  scope: CodeScope<string>,
  {
    code,
    ttlSeconds,
    phone = '',
  }: { code: string; ttlSeconds: number; phone?: string },
): Promise<void> {
  const key = computeScopeKey(context, scope);
  const codeHash = computeCodeHash(context, key, code);
  await upsertCode(executor, { key, codeHash, phone, ttlSeconds });
}

async function deliverCode(
  context: ServerContext,
  scope: CodeScope,
  phone: string,
  language: Language,
): Promise<void> {
  const code = generateCode();
  const text = CODE_MESSAGES[scope.purpose](context.config.OPERATOR_NAME, code);
  try {
    await context.smsGateway.sendSms(phone, text[language]);
  } catch (error) {
    if (!(error instanceof IntegrationError)) {
      throw error;
    }
    context.logger.warn({ err: error }, 'SMS gateway did not confirm a code');
    // Without a reply the message may have been sent, so it counts as sent.
    if (isCertainlyUnsent(error)) {
      throw new ProblemError(
        'sms_unavailable',
        'the SMS gateway is unavailable',
      );
    }
  }
  // A refused delivery counts against no limit, so it must not store a code:
  // that would allow unlimited guesses during an SMS outage.
  await storeCode(context, context.database, scope, {
    code,
    phone,
    ttlSeconds: SMS_CODE_TTL_SECONDS,
  });
}

/** Sends a new code for `scope` to `phone`, within the daily limits. */
export function sendCode(
  context: ServerContext,
  scope: CodeScope,
  phone: string,
  language: Language,
): Promise<void> {
  const overallLimit: AttemptLimit = {
    name: 'codes_overall',
    maxAttempts: context.config.SMS_DAILY_CODE_LIMIT,
    windowSeconds: DAY_SECONDS,
  };
  return runWithinLimit(
    context,
    PHONE_DAILY_LIMIT,
    `${scope.purpose}:${phone}`,
    () =>
      runWithinLimit(context, overallLimit, '', () =>
        deliverCode(context, scope, phone, language),
      ),
  );
}

export function createInvalidCodeProblem(): ProblemError {
  return new ProblemError(
    'invalid_code',
    'code is wrong, expired, already used or out of attempts',
  );
}

const countCodeAttempt = defineStatement(
  (executor, { key }: Placeholders<StoredCode>) =>
    executor
      .update(verificationCodes)
      .set({ attemptCount: sql`${verificationCodes.attemptCount} + 1` })
      .where(
        and(
          eq(verificationCodes.key, key),
          lt(verificationCodes.attemptCount, SMS_CODE_MAX_ATTEMPTS),
          gt(verificationCodes.expiresAt, NOW),
        ),
      ),
);

const deleteMatchingCode = defineStatement(
  (executor, { key, codeHash }: Placeholders<StoredCode>) =>
    executor
      .delete(verificationCodes)
      .where(
        and(
          eq(verificationCodes.key, key),
          eq(verificationCodes.codeHash, codeHash),
        ),
      )
      .returning({ phone: verificationCodes.phone }),
);

/** Uses up `code` and returns the phone that received it. */
export async function redeemCode(
  context: ServerContext,
  scope: CodeScope<string>,
  code: string,
): Promise<string> {
  const { database } = context;
  const key = computeScopeKey(context, scope);
  const storedCode = { key, codeHash: computeCodeHash(context, key, code) };
  // Counting before comparing bounds concurrent guesses too.
  if (!(await countCodeAttempt(database, storedCode)).rowCount) {
    throw createInvalidCodeProblem();
  }
  const [redeemedCode] = await deleteMatchingCode(database, storedCode);
  if (!redeemedCode) {
    throw createInvalidCodeProblem();
  }
  return redeemedCode.phone;
}
