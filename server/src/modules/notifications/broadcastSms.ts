import { DAY_MS } from '@domivo/domain';
import { and, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { addSecondsToNow, NOW } from '../../database/columns';
import {
  type Database,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { isCertainlyUnsent } from '../../integrations/sms/failures';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import type { ContractUser } from '../contracts/links';
import { VERIFIED_PHONE } from '../contracts/queries';
import { contracts } from '../contracts/tables';
import { users } from '../users/tables';
import { broadcasts, broadcastSms } from './tables';

/** Concurrent requests to the gateway, and the most SMS that a crash can lose. */
const SMS_BATCH_SIZE = 20;
const RETRY_DELAY_SECONDS = 60;
/** A later SMS would report an event that has passed. */
const SMS_TTL_MS = DAY_MS;

export interface BroadcastReference {
  broadcastId: string;
}

export const sendBroadcastSmsJob = defineJob<BroadcastReference>(
  'send_broadcast_sms',
  { priority: 'bulk', getKey: ({ broadcastId }) => broadcastId },
);

/** Returns the number of phones that are new to the broadcast. */
export async function queueBroadcastSms(
  transaction: Transaction,
  broadcastId: string,
  recipients: ContractUser[],
): Promise<number> {
  const { rowCount } = await transaction.execute(sql`
    insert into ${broadcastSms} (broadcast_id, phone, user_id)
    select ${broadcastId}, ${VERIFIED_PHONE}, ${users.id}
    from json_to_recordset(${JSON.stringify(recipients)})
      as recipient("userId" uuid, "contractId" uuid)
    join ${users} on ${users.id} = recipient."userId"
    join ${contracts} on ${contracts.id} = recipient."contractId"
    where ${VERIFIED_PHONE} is not null
      and 'important_sms' <> all(${users.mutedNotificationTopics})
    on conflict do nothing
  `);
  return rowCount ?? 0;
}

/** The claim commits before any request, so no phone gets the SMS twice. */
async function claimDuePhones(
  database: Database,
  broadcastId: string,
): Promise<string[]> {
  const isInBroadcast = eq(broadcastSms.broadcastId, broadcastId);
  const dueQuery = database
    .select({ phone: broadcastSms.phone })
    .from(broadcastSms)
    .where(and(isInBroadcast, lte(broadcastSms.nextAttemptAt, NOW)))
    .orderBy(broadcastSms.nextAttemptAt)
    .limit(SMS_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const rows = await database
    .update(broadcastSms)
    .set({ nextAttemptAt: null })
    .where(
      and(isInBroadcast, sql`${broadcastSms.phone} = any(array${dueQuery})`),
    )
    .returning({ phone: broadcastSms.phone });
  return rows.map(row => row.phone);
}

/** Returns the number of SMS that the gateway accepted. */
async function sendSmsBatch(
  { database, logger, smsGateway }: ServerContext,
  broadcastId: string,
  text: string,
): Promise<number> {
  const unsentPhones: string[] = [];
  let acceptedCount = 0;
  const phones = await claimDuePhones(database, broadcastId);
  await Promise.all(
    phones.map(async phone => {
      try {
        await smsGateway.sendSms(phone, text);
        acceptedCount += 1;
      } catch (error) {
        logger.warn({ err: error, broadcastId }, 'broadcast SMS failed');
        if (isCertainlyUnsent(error)) {
          unsentPhones.push(phone);
        }
      }
    }),
  );
  await database
    .update(broadcastSms)
    .set({ nextAttemptAt: addSecondsToNow(RETRY_DELAY_SECONDS) })
    .where(
      and(
        eq(broadcastSms.broadcastId, broadcastId),
        inArray(broadcastSms.phone, unsentPhones),
      ),
    );
  await database
    .update(broadcasts)
    .set({ sentSmsCount: sql`${broadcasts.sentSmsCount} + ${acceptedCount}` })
    .where(eq(broadcasts.id, broadcastId));
  return acceptedCount;
}

/** Sends one batch, then enqueues the next or completes the broadcast. */
export async function sendBroadcastSms(
  context: ServerContext,
  { broadcastId }: BroadcastReference,
): Promise<void> {
  const { database } = context;
  const isTarget = eq(broadcasts.id, broadcastId);
  const isInBroadcast = eq(broadcastSms.broadcastId, broadcastId);
  const [broadcast] = await database
    .select()
    .from(broadcasts)
    .where(
      and(
        isTarget,
        isNotNull(broadcasts.notifiedAt),
        isNull(broadcasts.completedAt),
      ),
    );
  if (!broadcast?.smsText) {
    return;
  }
  if (Date.now() - broadcast.createdAt.getTime() < SMS_TTL_MS) {
    const acceptedCount = await sendSmsBatch(
      context,
      broadcastId,
      broadcast.smsText,
    );
    const [waitingSms] = await database
      .select()
      .from(broadcastSms)
      .where(and(isInBroadcast, isNotNull(broadcastSms.nextAttemptAt)))
      .orderBy(broadcastSms.nextAttemptAt)
      .limit(1);
    if (waitingSms) {
      const delaySeconds = acceptedCount > 0 ? 0 : RETRY_DELAY_SECONDS;
      return enqueueJobs(
        database,
        sendBroadcastSmsJob,
        [{ broadcastId }],
        delaySeconds,
      );
    }
  }
  await runTransaction(database, async transaction => {
    await transaction.delete(broadcastSms).where(isInBroadcast);
    await transaction
      .update(broadcasts)
      .set({ completedAt: NOW })
      .where(isTarget);
  });
}
