import { randomUUID } from 'node:crypto';
import type { CallState } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { addSecondsToNow } from '../../server/src/database/columns';
import { calls, contractCalls } from '../../server/src/modules/calls/tables';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import { prepareDoorQueries } from '../../server/src/modules/doors/queries';
import type { DevContext } from '../DevContext';
import { seedDoorLog } from './doorLog';
import { TEST_LOGINS } from './testLogins';

interface PastCall {
  ageMinutes: number;
  state: CallState;
  doorOpened?: boolean;
  talkSeconds?: number;
}

const RING_SECONDS = 8;
const PAST_CALLS: PastCall[] = [
  { ageMinutes: 47, state: 'ended', doorOpened: true, talkSeconds: 14 },
  { ageMinutes: 212, state: 'missed' },
  { ageMinutes: 1_505, state: 'ended', doorOpened: true },
  { ageMinutes: 2_961, state: 'declined' },
  { ageMinutes: 4_398, state: 'ended', talkSeconds: 41 },
  { ageMinutes: 8_777, state: 'ended', doorOpened: true, talkSeconds: 9 },
];

/** Gives the first test login a week of history, unless it has calls. */
export async function seedCalls({ context }: DevContext): Promise<void> {
  const { database } = context;
  const contract = await findOpenContract(
    database,
    TEST_LOGINS[0].contractNumber,
  );
  if (!contract) {
    return;
  }
  const contractId = contract.id;
  const [intercom] =
    await prepareDoorQueries(database).listIntercoms(contractId);
  if (
    !intercom ||
    (await database.$count(
      contractCalls,
      eq(contractCalls.contractId, contractId),
    ))
  ) {
    return;
  }
  const rows = await database
    .insert(calls)
    .values(
      PAST_CALLS.map(({ ageMinutes, talkSeconds = 0, ...call }) => {
        const ringEndSeconds = RING_SECONDS - ageMinutes * 60;
        return {
          ...call,
          id: randomUUID(),
          intercomId: intercom.id,
          startedAt: addSecondsToNow(-ageMinutes * 60),
          answeredAt: talkSeconds ? addSecondsToNow(ringEndSeconds) : null,
          endedAt: addSecondsToNow(ringEndSeconds + talkSeconds),
        };
      }),
    )
    .returning({ callId: calls.id, startedAt: calls.startedAt });
  await database
    .insert(contractCalls)
    .values(rows.map(row => ({ ...row, contractId })));
  await seedDoorLog(context, contractId);
}
