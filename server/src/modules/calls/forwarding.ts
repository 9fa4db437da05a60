import { type CallForwarding, FORWARDING_DELAY_MS } from '@domivo/domain';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Config } from '../../config';
import { type Executor, getOnlyRow } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { type ContractUser, matchPermittedUser } from '../contracts/links';
import { VERIFIED_PHONE } from '../contracts/queries';
import { contracts } from '../contracts/tables';
import { users } from '../users/tables';
import { callForwardings, type CallRecord, contractCalls } from './tables';

/** Each phone takes one channel of the trunk. */
const MAX_FORWARDING_PHONES = 5;

function matchForwarding({
  userId,
  contractId,
}: ContractUser): SQL | undefined {
  return and(
    eq(callForwardings.userId, userId),
    eq(callForwardings.contractId, contractId),
  );
}

export async function getForwarding(
  { database, config }: ServerContext,
  contractUser: ContractUser,
): Promise<CallForwarding> {
  const rows = await database
    .select({
      phone: VERIFIED_PHONE,
      enabled: isNotNull(callForwardings.userId).mapWith(Boolean),
    })
    .from(users)
    .innerJoin(contracts, eq(contracts.id, contractUser.contractId))
    .leftJoin(callForwardings, matchForwarding(contractUser))
    .where(eq(users.id, contractUser.userId));
  return {
    ...getOnlyRow(rows),
    doorCode: config.CALL_FORWARDING_DOOR_CODE ?? null,
  };
}

export async function saveForwarding(
  { database }: ServerContext,
  contractUser: ContractUser,
  isEnabled: boolean,
): Promise<void> {
  await (isEnabled
    ? database
        .insert(callForwardings)
        .values(contractUser)
        .onConflictDoNothing()
    : database.delete(callForwardings).where(matchForwarding(contractUser)));
}

export function isForwardingDue(
  config: Config,
  call: CallRecord & { elapsedMs: number },
): boolean {
  return (
    config.CALL_FORWARDING_DOOR_CODE !== undefined &&
    call.state === 'ringing' &&
    !call.isPresented &&
    call.elapsedMs >= FORWARDING_DELAY_MS
  );
}

export async function listForwardingPhones(
  executor: Executor,
  callId: string,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ phone: VERIFIED_PHONE })
    .from(contractCalls)
    .innerJoin(
      callForwardings,
      eq(callForwardings.contractId, contractCalls.contractId),
    )
    .innerJoin(contracts, eq(contracts.id, callForwardings.contractId))
    .innerJoin(users, eq(users.id, callForwardings.userId))
    .where(
      and(
        eq(contractCalls.callId, callId),
        isNotNull(VERIFIED_PHONE),
        matchPermittedUser(users.id, contracts.id, 'doors'),
      ),
    )
    .limit(MAX_FORWARDING_PHONES);
  return rows.flatMap(row => row.phone ?? []);
}
