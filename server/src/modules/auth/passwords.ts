import type { Language, PasswordResetRequest } from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { and, inArray, not } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { linkOwner, matchPermittedUser } from '../contracts/links';
import { getContract } from '../contracts/queries';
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
  const { phone } = await getContract(transaction, contractId);
  await linkOwner(transaction, { userId, contractId }, phone);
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
    (transaction, contract) =>
      setContractPassword(transaction, contract.id, password, language),
  );
  await resetAttempts(context, PASSWORD_ATTEMPT_LIMIT, contractNumber);
}

/** A password ends with its user's link: at closure or a change of phone. */
export async function deleteUnlinkedPasswords(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  const isLinked = matchPermittedUser(
    contractPasswords.userId,
    contractPasswords.contractId,
    'billing',
  );
  const deletedPasswords = await transaction
    .delete(contractPasswords)
    .where(
      and(inArray(contractPasswords.contractId, contractIds), not(isLinked)),
    )
    .returning({ userId: contractPasswords.userId });
  if (deletedPasswords.length > 0) {
    await revokeGrants(
      transaction,
      deletedPasswords.map(({ userId }) => userId),
    );
  }
}
