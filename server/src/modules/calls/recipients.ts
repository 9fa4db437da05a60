import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { type ContractUser, listPermittedUsers } from '../contracts/links';
import { publishMessages } from '../events/channel';
import { contractCalls } from './tables';

export async function listCallRecipients(
  transaction: Transaction,
  callId: string,
): Promise<ContractUser[]> {
  const rows = await transaction
    .select({ contractId: contractCalls.contractId })
    .from(contractCalls)
    .where(eq(contractCalls.callId, callId));
  return listPermittedUsers(
    transaction,
    rows.map(row => row.contractId),
    'doors',
  );
}

export async function publishCallUpdate(
  transaction: Transaction,
  callId: string,
): Promise<void> {
  const recipients = await listCallRecipients(transaction, callId);
  await publishMessages(
    transaction,
    recipients.map(({ userId, contractId }) => ({
      userId,
      event: { type: 'call.updated', contractId, callId },
    })),
  );
}
