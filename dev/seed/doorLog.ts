import { and, eq, isNull } from 'drizzle-orm';
import { addSecondsToNow } from '../../server/src/database/columns';
import { contractCalls } from '../../server/src/modules/calls/tables';
import { storeSnapshot } from '../../server/src/modules/doorLog/snapshotCapture';
import { prepareDoorQueries } from '../../server/src/modules/doors/queries';
import { doorCommands } from '../../server/src/modules/doors/tables';
import { guardEntries, passes } from '../../server/src/modules/passes/tables';
import type { ServerContext } from '../../server/src/ServerContext';
import { getVisitorSnapshot } from '../fakes/calls/visitorSnapshot';

/** Adds snapshots to the contract's calls, an opening, and entries with its passes. */
export async function seedDoorLog(
  context: ServerContext,
  contractId: string,
): Promise<void> {
  const { database } = context;
  const seededCalls = await database
    .select()
    .from(contractCalls)
    .where(eq(contractCalls.contractId, contractId));
  for (const { callId } of seededCalls) {
    await storeSnapshot(context, callId, await getVisitorSnapshot());
  }

  const [barrier] = await prepareDoorQueries(database).listBarriers(contractId);
  const [carPass, guestPass] = await database
    .select()
    .from(passes)
    .where(and(eq(passes.contractId, contractId), isNull(passes.revokedAt)))
    .orderBy(passes.sequenceNumber);
  if (!barrier || !carPass || !guestPass) {
    return;
  }
  const command = {
    contractId,
    doorKind: 'barrier',
    doorId: barrier.id,
    doorName: barrier.name,
    result: 'opened',
  } as const;
  await database.insert(doorCommands).values([
    {
      ...command,
      source: 'app',
      userId: carPass.userId,
      createdAt: addSecondsToNow(-340 * 60),
    },
    {
      ...command,
      source: 'plate',
      passId: carPass.id,
      createdAt: addSecondsToNow(-96 * 60),
    },
  ]);
  await database.insert(guardEntries).values({
    contractId,
    passId: guestPass.id,
    createdAt: addSecondsToNow(-52 * 60),
  });
}
