import type { Language, PasswordResetRequest } from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { and, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { linkOwner } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { revokeUserSessions } from '../sessions/service';
import { upsertUser } from '../users/queries';
import {
  type AttemptLimit,
  resetAttempts,
} from '../verification/attemptLimits';
import type { CodeScope } from '../verification/codes';
import { redeemContractCode, requestContractCode } from './contractCodes';
import { authorizationCodes, contractPasswords } from './tables';

export const PASSWORD_ATTEMPT_LIMIT: AttemptLimit = {
  name: 'password_attempts',
  maxAttempts: 10,
  windowSeconds: 15 * 60,
};

function getResetScope(contractNumber: string): CodeScope {
  return { purpose: 'password_reset', subject: contractNumber };
}

async function revokeGrants(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await transaction
    .delete(authorizationCodes)
    .where(inArray(authorizationCodes.userId, userIds));
  await revokeUserSessions(transaction, userIds);
}

/**
 * Sets the contract's password and signs its password user out everywhere.
 * Returns that user's id.
 */
export async function setContractPassword(
  transaction: Transaction,
  contractId: string,
  password: string,
  language: Language,
): Promise<string> {
  const passwordHash = await hash(password);
  const userId = await upsertUser(transaction, { contractId }, language);
  await linkOwner(transaction, { userId, contractId }, null);
  await transaction
    .insert(contractPasswords)
    .values({ contractId, userId, passwordHash })
    .onConflictDoUpdate({
      target: contractPasswords.contractId,
      set: { passwordHash },
    });
  await revokeGrants(transaction, [userId]);
  return userId;
}

export function requestPasswordCode(
  context: ServerContext,
  contractNumber: string,
  language: Language,
): Promise<void> {
  const scope = getResetScope(contractNumber);
  return requestContractCode(context, { scope, contractNumber, language });
}

export async function resetPassword(
  context: ServerContext,
  request: PasswordResetRequest,
  language: Language,
): Promise<void> {
  const { contractNumber, password } = request;
  await redeemContractCode(
    context,
    getResetScope(contractNumber),
    request,
    (transaction, contractId) =>
      setContractPassword(transaction, contractId, password, language),
  );
  await resetAttempts(context, PASSWORD_ATTEMPT_LIMIT, contractNumber);
}

/** Without this, the old password would open a contract that billing reopens. */
export async function deleteClosedContractPasswords(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  const closedContractIds = transaction
    .select({ id: contracts.id })
    .from(contracts)
    .where(and(inArray(contracts.id, contractIds), contracts.isClosed));
  const deletedPasswords = await transaction
    .delete(contractPasswords)
    .where(inArray(contractPasswords.contractId, closedContractIds))
    .returning({ userId: contractPasswords.userId });
  if (deletedPasswords.length > 0) {
    await revokeGrants(
      transaction,
      deletedPasswords.map(({ userId }) => userId),
    );
  }
}
