import { parseFlatNumber } from '@domivo/domain';
import { and, eq, not, or } from 'drizzle-orm';
import { runTransaction } from '../../database/connection';
import type { PanelCall } from '../../integrations/calls/CallGateway';
import type { ServerContext } from '../../ServerContext';
import { flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { intercoms } from '../doors/tables';
import { publishCallEvent } from './recipients';
import { calls, contractCalls } from './tables';

/**
 * Rings the open contracts of the dialled flat. Returns false, and stores
 * nothing, unless the panel serves a flat with that number and a contract.
 */
export async function createCall(
  { database }: ServerContext,
  { id, intercomId, dialledNumber, offerSdp }: PanelCall,
): Promise<boolean> {
  const flatNumber = parseFlatNumber(dialledNumber);
  if (!flatNumber.ok) {
    return false;
  }
  return runTransaction(database, async transaction => {
    const recipients = await transaction
      .select({ contractId: contracts.id })
      .from(intercoms)
      .innerJoin(flats, eq(flats.buildingId, intercoms.buildingId))
      .innerJoin(contracts, eq(contracts.flatId, flats.id))
      .where(
        and(
          eq(intercoms.id, intercomId),
          eq(flats.number, flatNumber.value),
          or(intercoms.isShared, eq(flats.entranceId, intercoms.entranceId)),
          not(contracts.isClosed),
        ),
      );
    if (recipients.length === 0) {
      return false;
    }
    // The caller repeats an attempt whose commit was not acknowledged.
    await transaction
      .insert(calls)
      .values({ id, intercomId, offerSdp })
      .onConflictDoNothing();
    await transaction
      .insert(contractCalls)
      .values(recipients.map(recipient => ({ ...recipient, callId: id })))
      .onConflictDoNothing();
    await publishCallEvent(transaction, 'call.ringing', id);
    return true;
  });
}
