import { randomBytes } from 'node:crypto';
import {
  HOUR_SECONDS,
  STAFF_COOKIE_NAME,
  type StaffIdentity,
} from '@domivo/domain';
import { fastifyCookie } from '@fastify/cookie';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../config';
import { batchQueryById, matchAnyId } from '../../database/batchedCalls';
import { addSecondsToNow, NOW } from '../../database/columns';
import type { Executor, Transaction } from '../../database/connection';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { complexes } from '../addresses/tables';
import { staffAccounts, staffSessions } from './tables';

/** Outlasts a guard's 24-hour shift. */
const SESSION_TTL_SECONDS = 25 * HOUR_SECONDS;

function hashToken(config: Config, token: string): string {
  return computeKeyedHash(config.SECRET_KEY, ['staff_session', token]);
}

export function readSessionToken({ headers }: FastifyRequest): string {
  return fastifyCookie.parse(headers.cookie ?? '')[STAFF_COOKIE_NAME] ?? '';
}

/** An empty `token` removes the cookie. */
export function setSessionCookie(
  reply: FastifyReply,
  config: Config,
  token: string,
): void {
  const cookie = fastifyCookie.serialize(STAFF_COOKIE_NAME, token, {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https://'),
    maxAge: token ? SESSION_TTL_SECONDS : 0,
  });
  reply.header('set-cookie', cookie);
}

/** Returns the token of the new session. */
export async function createStaffSession(
  executor: Executor,
  config: Config,
  accountId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(staffSessions).values({
    tokenHash: hashToken(config, token),
    accountId,
    expiresAt: addSecondsToNow(SESSION_TTL_SECONDS),
  });
  return token;
}

export type StaffIdentityLookup = (
  token: string,
) => Promise<StaffIdentity | undefined>;

/** Nothing is cached, so a change of the account applies at its next request. */
export function prepareStaffIdentityLookup({
  database,
  config,
}: ServerContext): StaffIdentityLookup {
  const { id, username, fullName, role, complexId, isActive } = staffAccounts;
  const loadRows = batchQueryById(
    database
      .select({
        id: staffSessions.tokenHash,
        identity: {
          id,
          username,
          fullName,
          role,
          complexId,
          complexName: complexes.name,
        },
      })
      .from(staffSessions)
      .innerJoin(staffAccounts, eq(id, staffSessions.accountId))
      .leftJoin(complexes, eq(complexes.id, complexId))
      .where(
        and(
          matchAnyId(staffSessions.tokenHash, sql.placeholder('ids')),
          gt(staffSessions.expiresAt, NOW),
          isActive,
        ),
      )
      .prepare('select_staff_identities'),
  );
  return async token => (await loadRows(hashToken(config, token)))[0]?.identity;
}

export async function endStaffSession(
  executor: Executor,
  config: Config,
  token: string,
): Promise<void> {
  await executor
    .delete(staffSessions)
    .where(eq(staffSessions.tokenHash, hashToken(config, token)));
}

export async function endAccountSessions(
  executor: Executor,
  accountId: string,
): Promise<void> {
  await executor
    .delete(staffSessions)
    .where(eq(staffSessions.accountId, accountId));
}

/** Replaces the account's password and signs it out everywhere. */
export async function setStaffPassword(
  transaction: Transaction,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await transaction
    .update(staffAccounts)
    .set({ passwordHash })
    .where(eq(staffAccounts.id, accountId));
  await endAccountSessions(transaction, accountId);
}
