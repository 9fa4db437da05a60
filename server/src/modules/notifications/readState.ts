import { and, eq, lte, not, type SQL, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { createNotFoundProblem } from '../../http/problems';
import { contractLinks } from '../contracts/tables';
import { publishMessages } from '../events/channel';
import { notifications } from './tables';

function markMatchesRead(
  database: Database,
  userId: string,
  condition: SQL | undefined,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const isUserLink = eq(contractLinks.userId, userId);
    // Links are locked before notifications, as the deletion of a link does.
    await transaction
      .select({ contractId: contractLinks.contractId })
      .from(contractLinks)
      .where(isUserLink)
      .orderBy(contractLinks.contractId)
      .for('no key update');
    const { rowCount } = await transaction.execute(sql`
      with marked as (
        update ${notifications} set is_read = true
        where ${and(eq(notifications.userId, userId), not(notifications.isRead), condition)}
        returning contract_id
      )
      update ${contractLinks}
      set unread_notification_count = unread_notification_count - total.count
      from (select contract_id, count(*) from marked group by 1) as total
      where ${isUserLink} and ${contractLinks.contractId} = total.contract_id
    `);
    if (rowCount) {
      await publishMessages(transaction, [
        { userId, event: { type: 'notification.read' } },
      ]);
    }
  });
}

export async function markNotificationRead(
  database: Database,
  userId: string,
  notificationId: string,
): Promise<void> {
  const isTarget = and(
    eq(notifications.id, Number(notificationId)),
    eq(notifications.userId, userId),
  );
  if ((await database.$count(notifications, isTarget)) === 0) {
    throw createNotFoundProblem('notification', notificationId);
  }
  await markMatchesRead(database, userId, isTarget);
}

export function markInboxRead(
  database: Database,
  userId: string,
  lastSequence: number | undefined,
): Promise<void> {
  return markMatchesRead(
    database,
    userId,
    lastSequence === undefined
      ? undefined
      : lte(notifications.sequence, lastSequence),
  );
}
