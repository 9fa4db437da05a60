import {
  staffPasswordChangeSchema,
  staffSessionSchema,
  type StaffSignIn,
  staffSignInSchema,
} from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { createFieldProblem, ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import {
  type AttemptLimit,
  consumeAttempt,
  resetAttempts,
} from '../verification/attemptLimits';
import { verifyPassword } from '../verification/passwords';
import { registerStaffChange } from './changes';
import {
  createStaffSession,
  endStaffSession,
  readSessionToken,
  setSessionCookie,
  setStaffPassword,
} from './sessions';
import { auditEntries, staffAccounts } from './tables';

export const STAFF_ATTEMPT_LIMIT: AttemptLimit = {
  name: 'staff_password_attempts',
  maxAttempts: 10,
  windowSeconds: 15 * 60,
};

/** Per client address, against trying one password on many usernames. */
const SIGN_IN_RATE_LIMIT = { max: 60, timeWindow: 60_000 };

/** Returns the active account that the credentials open. */
async function verifyCredentials(
  context: ServerContext,
  { username, password }: StaffSignIn,
): Promise<typeof staffAccounts.$inferSelect | undefined> {
  await consumeAttempt(context, STAFF_ATTEMPT_LIMIT, username);
  const [account] = await context.database
    .select()
    .from(staffAccounts)
    .where(and(eq(staffAccounts.username, username), staffAccounts.isActive));
  const isMatch = await verifyPassword(account?.passwordHash, password);
  if (!isMatch) {
    return undefined;
  }
  await resetAttempts(context, STAFF_ATTEMPT_LIMIT, username);
  return account;
}

/** Returns the token of a new session, unless the credentials are wrong. */
async function signIn(
  context: ServerContext,
  credentials: StaffSignIn,
): Promise<string | undefined> {
  const account = await verifyCredentials(context, credentials);
  if (!account) {
    return undefined;
  }
  return runTransaction(context.database, async transaction => {
    // With the lock, a concurrent password reset refuses or ends this session.
    const [current] = await transaction
      .select()
      .from(staffAccounts)
      .where(eq(staffAccounts.id, account.id))
      .for('share');
    if (!current?.isActive || current.passwordHash !== account.passwordHash) {
      return undefined;
    }
    await transaction.insert(auditEntries).values({
      accountId: account.id,
      resourceName: 'session',
      action: 'sign-in',
      details: {},
    });
    return createStaffSession(transaction, context.config, account.id);
  });
}

export function registerSessionRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { config } = context;

  app.post(
    '/staff/session',
    {
      config: { access: 'public', rateLimit: SIGN_IN_RATE_LIMIT },
      schema: {
        summary: 'Sign a staff member in, and set the session cookie',
        body: staffSignInSchema,
        response: { 204: z.null() },
      },
    },
    async ({ body }, reply) => {
      const token = await signIn(context, body);
      if (!token) {
        throw new ProblemError(
          'invalid_credentials',
          'username and password do not match',
        );
      }
      setSessionCookie(reply, config, token);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/staff/session',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Read the signed-in staff member',
        response: { 200: staffSessionSchema },
      },
    },
    ({ staff }) => ({ ...staff, currency: config.OPERATOR_CURRENCY }),
  );

  registerStaffChange(app, context, {
    method: 'DELETE',
    url: '/staff/session',
    action: 'sign-out',
    summary: 'Sign the staff member out',
    apply: (transaction, { request }) =>
      endStaffSession(transaction, config, readSessionToken(request)),
    complete: (_result, { reply }) => setSessionCookie(reply, config, ''),
  });

  registerStaffChange(app, context, {
    method: 'POST',
    url: '/staff/session/password',
    action: 'change-password',
    summary:
      "Change one's own password, and replace one's sessions with a new one",
    body: staffPasswordChangeSchema,
    async prepare({ staff: { username }, body }) {
      const credentials = { username, password: body.currentPassword };
      if (!(await verifyCredentials(context, credentials))) {
        throw createFieldProblem([
          { field: 'currentPassword', code: 'password_wrong' },
        ]);
      }
      return hash(body.password);
    },
    async apply(transaction, { staff, prepared: passwordHash }) {
      await setStaffPassword(transaction, staff.id, passwordHash);
      return createStaffSession(transaction, config, staff.id);
    },
    complete: (token, { reply }) => setSessionCookie(reply, config, token),
  });
}
