import {
  type CallTrigger,
  getCallTimeoutMs,
  getNextCallState,
  isCallActive,
} from '@domivo/domain';
import { eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { NOW } from '../../database/columns';
import {
  pipelineStatement,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { updateRow } from '../../database/rows';
import { defineStatement, defineSqlStatement } from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { doorCommands, intercoms } from '../doors/tables';
import { notifyUsers } from '../notifications/service';
import { isForwardingDue, listForwardingPhones } from './forwarding';
import { getCallNotificationTitle } from './messages';
import { CALL_ELAPSED_MS } from './queries';
import {
  type CallKey,
  listCallRecipients,
  publishCallUpdate,
} from './recipients';
import { type CallRecord, calls, contractCalls } from './tables';

/** Carries the id of each changed call to the process that holds the gateway. */
export const CALL_CHANNEL = 'domivo_calls';

export interface LockedCall extends CallRecord {
  intercomName: string;
  elapsedMs: number;
}

type CallChanges = PgUpdateSetSource<typeof calls>;

const END_CHANGES: CallChanges = {
  endedAt: NOW,
  offerSdp: null,
  answerSdp: null,
  answerSessionId: null,
  declinedUserIds: [],
};

/** The door log covers every way in which the household can open the door. */
const HAS_DOOR_OPENING = sql<boolean>`exists (
  select from ${contractCalls}
  join ${doorCommands} on ${doorCommands.contractId} = ${contractCalls.contractId}
  where ${contractCalls.callId} = ${calls.id}
    and ${doorCommands.doorId} = ${intercoms.doorId}
    and ${doorCommands.createdAt} >= ${calls.startedAt}
    and ${doorCommands.result} = 'opened'
)`;

const selectLockedCall = defineStatement((executor, { callId }: CallKey) =>
  executor
    .select({
      ...getTableColumns(calls),
      intercomName: intercoms.name,
      elapsedMs: CALL_ELAPSED_MS,
      hasDoorOpening: HAS_DOOR_OPENING,
    })
    .from(calls)
    .innerJoin(intercoms, eq(intercoms.id, calls.intercomId))
    .where(eq(calls.id, callId))
    .for('no key update', { of: calls }),
);

const notifyGateway = defineSqlStatement(
  ({ callId }: CallKey) => sql`select pg_notify(${CALL_CHANNEL}, ${callId})`,
);

export async function saveCall(
  transaction: Transaction,
  call: LockedCall,
  changes: CallChanges,
): Promise<LockedCall> {
  return {
    ...call,
    ...(await updateRow(transaction, calls, call.id, changes)),
  };
}

/** Applies `trigger` with `changes`, or neither if the state does not accept it. */
export async function applyTrigger(
  transaction: Transaction,
  call: LockedCall,
  trigger: CallTrigger,
  changes: CallChanges = {},
): Promise<LockedCall> {
  const state = getNextCallState(call.state, trigger);
  if (!state) {
    return call;
  }
  const savedCall = await saveCall(transaction, call, {
    ...changes,
    ...(!isCallActive(state) && END_CHANGES),
    state,
  });
  await publishCallUpdate(transaction, call.id);
  await pipelineStatement(
    transaction,
    notifyGateway(transaction, { callId: call.id }),
  );
  const title = getCallNotificationTitle(savedCall, call.intercomName);
  if (title) {
    await notifyUsers(
      transaction,
      await listCallRecipients(transaction, call.id),
      {
        kind: 'intercom_call',
        refType: 'call',
        refId: call.id,
        title,
      },
    );
  }
  return savedCall;
}

/** Locks the call, and first applies a door opening or a timeout that is due. */
export async function lockCall(
  transaction: Transaction,
  callId: string,
): Promise<LockedCall | undefined> {
  const [row] = await selectLockedCall(transaction, { callId });
  if (!row || !isCallActive(row.state)) {
    return row;
  }
  let call: LockedCall = row;
  if (row.hasDoorOpening && !row.doorOpened) {
    call = await saveCall(transaction, call, { doorOpened: true });
    call = await applyTrigger(transaction, call, 'openDoor');
  }
  return getCallTimeoutMs(call.state, call.elapsedMs) > 0
    ? call
    : applyTrigger(transaction, call, 'timeout');
}

/** Applies what is due, then `trigger`. Returns undefined for a deleted call. */
export function advanceCall(
  { database, config }: ServerContext,
  callId: string,
  trigger?: CallTrigger,
): Promise<LockedCall | undefined> {
  return runTransaction(database, async transaction => {
    const call = await lockCall(transaction, callId);
    if (call && trigger) {
      return applyTrigger(transaction, call, trigger);
    }
    if (
      call &&
      isForwardingDue(config, call) &&
      (await listForwardingPhones(transaction, callId)).length > 0
    ) {
      return applyTrigger(transaction, call, 'forward', { isForwarded: true });
    }
    return call;
  });
}

export async function disconnectActiveCalls(
  context: ServerContext,
): Promise<void> {
  const activeCalls = await context.database
    .select({ id: calls.id })
    .from(calls)
    .where(isNull(calls.endedAt));
  for (const { id } of activeCalls) {
    await advanceCall(context, id, 'disconnect');
  }
}
