import {
  type CallDetail,
  getCallTimeoutMs,
  getCurrentCallState,
  RING_TIMEOUT_MS,
  type ServerEvent,
} from '@domivo/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { addSecondsToNow, selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/problems';
import { buildings } from '../addresses/tables';
import { matchPermittedLink, matchPermittedUser } from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { intercoms } from '../doors/tables';
import { calls, contractCalls } from './tables';

/** The database's clock decides every timeout. */
export const CALL_ELAPSED_MS = sql<number>`floor(1000 * date_part('epoch', clock_timestamp() - ${calls.startedAt}))`;

const CALL_FIELDS = {
  id: calls.id,
  contractId: contractCalls.contractId,
  intercomId: calls.intercomId,
  intercomName: intercoms.name,
  doorId: intercoms.doorId,
  state: calls.state,
  doorOpened: calls.doorOpened,
  isForwarded: calls.isForwarded,
  startedAt: selectIsoInstant(contractCalls.startedAt),
  answeredAt: selectIsoInstant(calls.answeredAt) as SQL<string | null>,
  endedAt: selectIsoInstant(calls.endedAt) as SQL<string | null>,
  elapsedMs: CALL_ELAPSED_MS,
};

export interface CallQueries {
  /** Throws `not_found` unless the call rang a contract of the user. */
  getUserCall(
    userId: string,
    callId: string,
  ): Promise<Omit<CallDetail, 'iceServers'>>;
  /** Returns the events that a device missed by connecting during a ring. */
  listRingEvents(userId: string): Promise<ServerEvent[]>;
}

export function prepareCallQueries(database: Database): CallQueries {
  const isContractCall = eq(calls.id, contractCalls.callId);
  const isCallIntercom = eq(intercoms.id, calls.intercomId);
  const detailQuery = database
    .select({
      ...CALL_FIELDS,
      address: buildings.address,
      offerSdp: calls.offerSdp,
      declinedUserIds: calls.declinedUserIds,
    })
    .from(contractCalls)
    .innerJoin(calls, isContractCall)
    .innerJoin(intercoms, isCallIntercom)
    .innerJoin(buildings, eq(buildings.id, intercoms.buildingId))
    .where(
      and(
        eq(calls.id, sql.placeholder('callId')),
        matchPermittedUser(
          sql.placeholder('userId'),
          contractCalls.contractId,
          'doors',
        ),
      ),
    )
    .prepare('select_call');
  const ringingQuery = database
    .select({ contractId: contractCalls.contractId, callId: calls.id })
    .from(contractLinks)
    .innerJoin(
      contractCalls,
      eq(contractCalls.contractId, contractLinks.contractId),
    )
    .innerJoin(calls, isContractCall)
    .where(
      and(
        eq(contractLinks.userId, sql.placeholder('userId')),
        matchPermittedLink('doors'),
        gt(contractCalls.startedAt, addSecondsToNow(-RING_TIMEOUT_MS / 1000)),
        eq(calls.state, 'ringing'),
      ),
    )
    .prepare('select_ringing_calls');

  return {
    async getUserCall(userId, callId) {
      const [row] = await detailQuery.execute({ userId, callId });
      const call = requireFound(row, 'call', callId);
      const state = getCurrentCallState(call.state, call.elapsedMs);
      const isRinging = state === 'ringing';
      return {
        ...call,
        state,
        remainingRingMs: isRinging
          ? getCallTimeoutMs(state, call.elapsedMs)
          : 0,
        isDeclinedByUser: call.declinedUserIds.includes(userId),
        offerSdp: isRinging ? call.offerSdp : null,
      };
    },
    async listRingEvents(userId) {
      const rows = await ringingQuery.execute({ userId });
      return rows.map(row => ({ type: 'call.ringing', ...row }));
    },
  };
}
