// The caller has checked that the principal is a recipient of the call.
import { NOW } from '../../database/columns';
import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import type { Principal } from '../sessions/tokens';
import { hasRingingSession, publishCallUpdate } from './recipients';
import type { CallRecord } from './tables';
import { applyTrigger, type LockedCall, saveCall } from './transitions';

export function assertRinging({
  id,
  state,
}: Pick<CallRecord, 'id' | 'state'>): void {
  if (state !== 'ringing') {
    throw new ProblemError(
      'call_not_ringing',
      `call id=${id} has state=${state}`,
    );
  }
}

/** The first answer wins. Repeating that answer changes nothing. */
export async function answerCall(
  transaction: Transaction,
  call: LockedCall,
  { sessionId, userId }: Principal,
  answerSdp: string,
): Promise<void> {
  if (call.answerSdp !== answerSdp) {
    assertRinging(call);
    await applyTrigger(transaction, call, 'answer', {
      answerSdp,
      answerSessionId: sessionId,
      answerUserId: userId,
      answeredAt: NOW,
    });
  }
}

/** Silences the user's devices, and declines once no signed-in user remains. */
export async function declineCall(
  transaction: Transaction,
  call: LockedCall,
  { userId }: Principal,
): Promise<void> {
  if (call.state !== 'ringing' || call.declinedUserIds.includes(userId)) {
    return;
  }
  const declinedUserIds = [...call.declinedUserIds, userId];
  if (await hasRingingSession(transaction, call.id, declinedUserIds)) {
    await saveCall(transaction, call, { declinedUserIds, isPresented: true });
    await publishCallUpdate(transaction, call.id);
  } else {
    await applyTrigger(transaction, call, 'decline');
  }
}

/** Has no effect unless the principal's device answered the call. */
export async function hangUpCall(
  transaction: Transaction,
  call: LockedCall,
  { sessionId }: Principal,
): Promise<void> {
  if (call.answerSessionId === sessionId) {
    await applyTrigger(transaction, call, 'hangUp');
  }
}

export async function markCallPresented(
  transaction: Transaction,
  call: LockedCall,
): Promise<void> {
  await saveCall(transaction, call, { isPresented: true });
}
