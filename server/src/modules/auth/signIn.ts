import type { Language } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import type { Config } from '../../config';
import { runTransaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { refreshContract } from '../billing/contractSynchronization';
import { selectOpenContractId } from '../contracts/queries';
import { upsertUser } from '../users/queries';
import { consumeAttempt, resetAttempts } from '../verification/attemptLimits';
import {
  type CodeScope,
  redeemCode,
  sendCode,
  throttleResend,
} from '../verification/codes';
import { verifyPassword } from '../verification/passwords';
import { parseSmsPhone } from '../verification/phones';
import {
  type AuthorizationRequest,
  issueAuthorizationCode,
} from './authorizationCodes';
import { PASSWORD_ATTEMPT_LIMIT } from './passwords';
import { contractPasswords } from './tables';

/** The scope's subject is `phoneText` in E.164 form. */
function getSignInScope(config: Config, phoneText: string): CodeScope {
  return { purpose: 'sign_in', subject: parseSmsPhone(config, phoneText) };
}

export async function requestSignInCode(
  context: ServerContext,
  phoneText: string,
  language: Language,
): Promise<void> {
  const scope = getSignInScope(context.config, phoneText);
  await throttleResend(context, scope, () =>
    sendCode(context, scope, scope.subject, language),
  );
}

/** Returns an authorization code. The first sign-in creates the user. */
export async function signInWithCode(
  context: ServerContext,
  request: AuthorizationRequest & { phone: string; code: string },
  language: Language,
): Promise<string> {
  const scope = getSignInScope(context.config, request.phone);
  const phone = await redeemCode(context, scope, request.code);
  const userId = await upsertUser(context.database, { phone }, language);
  return issueAuthorizationCode(context.database, userId, request);
}

function createCredentialsProblem(): ProblemError {
  return new ProblemError(
    'invalid_credentials',
    'contractNumber and password do not match',
  );
}

/** Returns an authorization code for the contract's password user. */
export async function signInWithPassword(
  context: ServerContext,
  request: AuthorizationRequest & { contractNumber: string; password: string },
  language: Language,
): Promise<string> {
  const { contractNumber, password } = request;
  await consumeAttempt(context, PASSWORD_ATTEMPT_LIMIT, contractNumber);
  const [credential] = await context.database
    .select()
    .from(contractPasswords)
    .where(
      eq(contractPasswords.contractId, selectOpenContractId(contractNumber)),
    );
  const isMatch = await verifyPassword(credential?.passwordHash, password);
  if (!credential || !isMatch) {
    throw createCredentialsProblem();
  }
  const { contractId, passwordHash } = credential;
  await resetAttempts(context, PASSWORD_ATTEMPT_LIMIT, contractNumber);
  await refreshContract(context, contractId);

  return runTransaction(context.database, async transaction => {
    // The upsert locks the user, so a concurrent reset precedes the check below
    // or revokes the issued code.
    const userId = await upsertUser(transaction, { contractId }, language);
    const matchCount = await transaction.$count(
      contractPasswords,
      and(
        eq(contractPasswords.contractId, contractId),
        eq(contractPasswords.passwordHash, passwordHash),
      ),
    );
    if (matchCount === 0) {
      throw createCredentialsProblem();
    }
    return issueAuthorizationCode(transaction, userId, request);
  });
}
