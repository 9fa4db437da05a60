import { HOUR_MS } from '@domivo/domain';
import { runTransaction } from '../../server/src/database/connection';
import { createOutage } from '../../server/src/modules/outages/service';
import type { DevContext } from '../DevContext';
import { getContractAddress } from './staff';

/** Announces an internet and TV outage in the contract's building. */
export async function createCableOutage(
  { context: { database } }: DevContext,
  contractId: string,
): Promise<{ outageId: string }> {
  const { buildingId } = await getContractAddress(database, contractId);
  const expectedEndMs = (Math.ceil(Date.now() / HOUR_MS) + 2) * HOUR_MS;
  const outageId = await runTransaction(database, transaction =>
    createOutage(transaction, {
      buildingIds: [buildingId],
      serviceKinds: ['internet', 'tv'],
      note: 'Roadworks have damaged the cable to your building.',
      expectedEndAt: new Date(expectedEndMs).toISOString(),
    }),
  );
  return { outageId };
}
