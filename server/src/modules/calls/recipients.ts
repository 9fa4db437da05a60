import { eq, and } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import {
  type ContractUser,
  publishToRecipients,
  matchPermittedLink,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { contractCalls } from './tables';

const selectRecipients = defineStatement(
  (executor, { callId }: Placeholders<{ callId: string }>) =>
    executor
      .select({
        userId: contractLinks.userId,
        contractId: contractLinks.contractId,
      })
      .from(contractCalls)
      .innerJoin(
        contractLinks,
        eq(contractLinks.contractId, contractCalls.contractId),
      )
      .where(
        and(eq(contractCalls.callId, callId), matchPermittedLink('doors')),
      ),
);

export function listCallRecipients(
  transaction: Transaction,
  callId: string,
): Promise<ContractUser[]> {
  return selectRecipients(transaction, { callId });
}

export async function publishCallUpdate(
  transaction: Transaction,
  callId: string,
): Promise<void> {
  const recipients = await listCallRecipients(transaction, callId);
  await publishToRecipients(transaction, recipients, {
    type: 'call.updated',
    callId,
  });
}
