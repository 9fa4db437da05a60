import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  type ContractUser,
  listPermittedUsers,
  publishToRecipients,
} from '../contracts/links';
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
  await publishToRecipients(transaction, recipients, {
    type: 'call.updated',
    callId,
  });
}
