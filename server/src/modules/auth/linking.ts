import {
  DAY_SECONDS,
  type Language,
  type LinkConfirmation,
  SMS_CODE_TTL_SECONDS,
} from '@domivo/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { defineStatement, type Placeholders } from '../../database/statements';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { refreshContract } from '../billing/contractSynchronization';
import { linkOwner } from '../contracts/links';
import { users } from '../users/tables';
import {
  type AttemptLimit,
  runWithinLimit,
} from '../verification/attemptLimits';
import type { CodeScope } from '../verification/codes';
import { redeemContractCode, requestContractCode } from './contractCodes';

const USER_DAILY_LIMIT: AttemptLimit = {
  name: 'link_codes_per_user',
  maxAttempts: 20,
  windowSeconds: DAY_SECONDS,
};

const selectPhoneUser = defineStatement(
  (executor, { userId }: Placeholders<{ userId: string }>) =>
    executor
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNotNull(users.phone))),
);

/** A contract linked to a password user would open with another's password. */
async function getLinkScope(
  { database }: ServerContext,
  userId: string,
  contractNumber: string,
): Promise<CodeScope> {
  const phoneUsers = await selectPhoneUser(database, { userId });
  if (phoneUsers.length === 0) {
    throw new ProblemError(
      'phone_sign_in_required',
      'a user who signed in with a password cannot link contracts',
    );
  }
  return { purpose: 'contract_link', subject: `${userId}:${contractNumber}` };
}

export async function requestLinkCode(
  context: ServerContext,
  userId: string,
  contractNumber: string,
  language: Language,
): Promise<void> {
  const scope = await getLinkScope(context, userId, contractNumber);
  await runWithinLimit(context, USER_DAILY_LIMIT, userId, () =>
    requestContractCode(context, { scope, contractNumber, language }),
  );
}

/** Makes the user an owner of the contract, and returns the contract's id. */
export async function linkContract(
  context: ServerContext,
  userId: string,
  confirmation: LinkConfirmation,
): Promise<string> {
  const { id, ledgerSynchronizedAt } = await redeemContractCode(
    context,
    await getLinkScope(context, userId, confirmation.contractNumber),
    confirmation,
    async (transaction, contract, phone) => {
      await linkOwner(transaction, { userId, contractId: contract.id }, phone);
      return contract;
    },
  );
  // The synchronization that followed the SMS has failed, or is still running.
  if (
    Date.now() - (ledgerSynchronizedAt?.getTime() ?? 0) >
    SMS_CODE_TTL_SECONDS * 1000
  ) {
    await refreshContract(context, id);
  }
  return id;
}
