import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { publishContractUpdates } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';

/** Sends `contract.updated` to the users of the contracts that match `condition`. */
export async function publishResidentUpdates(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const recipients = await transaction
    .select({ userId: contractLinks.userId, contractId: contracts.id })
    .from(contracts)
    .innerJoin(contractLinks, eq(contractLinks.contractId, contracts.id))
    .where(condition);
  await publishContractUpdates(transaction, recipients);
}
