import { inArray, sql } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import type { Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { hangUpCall } from '../calls/commands';
import { calls, contractCalls } from '../calls/tables';
import { lockCall } from '../calls/transitions';
import type { DeletedLink } from '../contracts/links';
import { publishMessages } from '../events/channel';
import { authSessions } from '../sessions/tables';

/** With a join, PostgreSQL would read the active calls of every contract. */
const selectActiveCalls = defineStatement(
  (executor, { contractIds }: Placeholders<{ contractIds: string[] }>) =>
    executor
      .select({
        callId: contractCalls.callId,
        contractId: contractCalls.contractId,
      })
      .from(contractCalls)
      .where(
        sql`${matchAnyId(contractCalls.contractId, contractIds)}
          and ${contractCalls.startedAt} >= (
            select min(${calls.startedAt}) from ${calls} where ${calls.endedAt} is null)
          and (select ${calls.endedAt} is null from ${calls} where ${calls.id} = ${contractCalls.callId})`,
      )
      .orderBy(contractCalls.callId),
);

/** Stops the ring on the unlinked users' devices, and ends a call that one answered. */
export async function disconnectUnlinkedUsers(
  transaction: Transaction,
  links: DeletedLink[],
): Promise<void> {
  const activeCalls = await selectActiveCalls(transaction, {
    contractIds: links.map(link => link.contractId),
  });

  for (const { callId, contractId } of activeCalls) {
    const userIds = links
      .filter(link => link.contractId === contractId)
      .map(link => link.userId);
    const call = await lockCall(transaction, callId);
    const principals = await transaction
      .select({ userId: authSessions.userId, sessionId: authSessions.id })
      .from(authSessions)
      .where(inArray(authSessions.userId, userIds));
    const answeringPrincipal = principals.find(
      ({ sessionId }) => sessionId === call?.answerSessionId,
    );
    if (call && answeringPrincipal) {
      await hangUpCall(transaction, call, answeringPrincipal);
    }
    await publishMessages(
      transaction,
      userIds.map(userId => ({
        userId,
        event: { type: 'call.updated', contractId, callId },
      })),
    );
  }
}
