import { randomUUID } from 'node:crypto';
import { type ContractPermission, PERMITTED_ROLES } from '@domivo/domain';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/connection';
import { pipelineInsert } from '../../database/rows';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { buildings } from '../addresses/tables';
import { type ContractUser, IS_LINK_ACTIVE } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import {
  type BroadcastReference,
  queueBroadcastSms,
  sendBroadcastSmsJob,
} from './broadcastSms';
import { type NotificationContent, notifyUsers } from './service';
import { type BroadcastRecord, broadcasts } from './tables';

/** A batch locks its users' rows, so it is kept short. */
export const BROADCAST_BATCH_SIZE = 500;

/** The users of a building, of a complex, or with neither id all users. */
export interface Audience {
  complexId?: string | null;
  buildingId?: string | null;
  /** Limits the audience to the roles that have it. */
  permission?: ContractPermission;
}

export const continueBroadcastJob = defineJob<BroadcastReference>(
  'continue_broadcast',
  { priority: 'bulk', getKey: ({ broadcastId }) => broadcastId },
);

/**
 * Notifies each user of `audience` once, by a job that starts when the
 * transaction commits. Returns the id of the broadcast.
 */
export async function notifyAudience(
  transaction: Transaction,
  { complexId, buildingId, permission }: Audience,
  content: NotificationContent & { smsText?: string },
): Promise<string> {
  const broadcastId = randomUUID();
  await pipelineInsert(transaction, broadcasts, {
    id: broadcastId,
    complexId,
    buildingId,
    permission,
    ...content,
  });
  await enqueueJobs(transaction, continueBroadcastJob, [{ broadcastId }]);
  return broadcastId;
}

/** Pairs each user of the next batch with their first matching contract. */
function listNextRecipients(
  transaction: Transaction,
  { complexId, buildingId, permission, lastUserId }: BroadcastRecord,
): Promise<ContractUser[]> {
  const { userId, contractId, role, createdAt } = contractLinks;
  const contractQuery = transaction
    .select({ id: contracts.id })
    .from(contracts)
    .innerJoin(buildings, eq(buildings.id, contracts.buildingId))
    .where(
      and(
        complexId ? eq(buildings.complexId, complexId) : undefined,
        buildingId ? eq(buildings.id, buildingId) : undefined,
      ),
    );
  return transaction
    .selectDistinctOn([userId], { userId, contractId })
    .from(contractLinks)
    .where(
      and(
        IS_LINK_ACTIVE,
        lastUserId ? gt(userId, lastUserId) : undefined,
        permission ? inArray(role, PERMITTED_ROLES[permission]) : undefined,
        inArray(contractId, contractQuery).if(complexId ?? buildingId),
      ),
    )
    .orderBy(userId, createdAt)
    .limit(BROADCAST_BATCH_SIZE);
}

/**
 * Notifies one batch and enqueues the next. The notifications commit with the
 * cursor, so a repeated or concurrent run notifies nobody twice.
 */
export function continueBroadcast(
  { database }: ServerContext,
  { broadcastId }: BroadcastReference,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const isTarget = eq(broadcasts.id, broadcastId);
    const [broadcast] = await transaction
      .select()
      .from(broadcasts)
      .where(and(isTarget, isNull(broadcasts.notifiedAt)))
      .for('no key update');
    if (!broadcast) {
      return;
    }
    const recipients = await listNextRecipients(transaction, broadcast);
    const notifiedCount = await notifyUsers(transaction, recipients, broadcast);
    const smsCount = broadcast.smsText
      ? await queueBroadcastSms(transaction, broadcastId, recipients)
      : 0;
    const lastUserId = recipients[BROADCAST_BATCH_SIZE - 1]?.userId ?? null;
    await transaction
      .update(broadcasts)
      .set({
        lastUserId,
        recipientCount: broadcast.recipientCount + notifiedCount,
        smsCount: broadcast.smsCount + smsCount,
        notifiedAt: lastUserId ? null : NOW,
        completedAt: lastUserId || broadcast.smsText ? null : NOW,
      })
      .where(isTarget);
    if (lastUserId) {
      await enqueueJobs(transaction, continueBroadcastJob, [{ broadcastId }]);
    } else if (broadcast.smsText) {
      await enqueueJobs(transaction, sendBroadcastSmsJob, [{ broadcastId }]);
    }
  });
}

/** Replaces a job that used up its attempts, or that the queue merged into a running one. */
export async function resumeBroadcasts({
  database,
}: ServerContext): Promise<void> {
  const references = await database
    .select({ broadcastId: broadcasts.id })
    .from(broadcasts)
    .where(isNull(broadcasts.completedAt));
  await enqueueJobs(database, continueBroadcastJob, references);
  await enqueueJobs(database, sendBroadcastSmsJob, references);
}
