import { runTransaction } from '../../server/src/database/connection';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import { sendImportantMessage } from '../../server/src/modules/importantMessages/service';
import { importantMessages } from '../../server/src/modules/importantMessages/tables';
import type { DevContext } from '../DevContext';
import { getContractAddress } from './staff';
import { TEST_LOGINS } from './testLogins';

/** Announces network maintenance to the contract's building. */
export async function sendMaintenanceMessage(
  { context: { database } }: DevContext,
  contractId: string,
): Promise<{ messageId: string }> {
  const { buildingId } = await getContractAddress(database, contractId);
  const workOrderNumber = 4100 + (await database.$count(importantMessages));
  const messageId = await runTransaction(database, transaction =>
    sendImportantMessage(transaction, {
      audience: 'building',
      buildingId,
      title: 'Internet and TV will be off tonight from 02:00 to 04:00',
      body: `We are replacing the network switch in your building (work order ${workOrderNumber}).\n\nIf the connection has not returned by morning, restart your router or write to support.`,
    }),
  );
  return { messageId };
}

export async function seedImportantMessages(
  devContext: DevContext,
): Promise<void> {
  const { database } = devContext.context;
  const contract = await findOpenContract(
    database,
    TEST_LOGINS[0].contractNumber,
  );
  if (!contract || (await database.$count(importantMessages)) > 0) {
    return;
  }
  await runTransaction(database, transaction =>
    sendImportantMessage(transaction, {
      audience: 'everyone',
      title: 'We never ask for the code from an SMS',
      body: 'Callers who pose as our staff offer to “renew your contract” and ask for a code.\n\nYour contract has no end date. Hang up, and tell support about the call.',
    }),
  );
  await sendMaintenanceMessage(devContext, contract.id);
}
