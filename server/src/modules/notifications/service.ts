import type { ContractPermission } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import { enqueueJobs } from '../../jobs/definitions';
import {
  type ContractUser,
  listPermittedUsers,
  IS_LINK_ACTIVE,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { users } from '../users/tables';
import { sendPushJob } from './push';
import { notifications } from './tables';

/**
 * Every member of the household keeps `title` after another's data deletion, so
 * it must not quote what a subscriber wrote.
 */
export type NotificationContent = Pick<
  typeof notifications.$inferInsert,
  'kind' | 'refType' | 'refId' | 'title'
>;

/** The lock on a user's row lasts until the commit, which orders the sequence. */
const insertNotifications = defineSqlStatement(
  (values: Placeholders<NotificationContent & { recipients: string }>) => sql<{
    id: string;
  }>`
    with recipient as (
      select ${contractLinks.userId}, ${contractLinks.contractId}
      from (
        select distinct on ("userId") *
        from json_to_recordset(${values.recipients})
          as item("userId" uuid, "contractId" uuid)
      ) as requested
      join ${users} on ${users.id} = requested."userId"
      join ${contractLinks} on ${contractLinks.userId} = requested."userId"
        and ${contractLinks.contractId} = requested."contractId"
      where ${IS_LINK_ACTIVE}
        and ${values.kind} <> all(${users.mutedNotificationTopics})
      order by ${users.id}
      for no key update of ${users}, ${contractLinks}
    ), inbox as (
      update ${users} set notification_sequence = notification_sequence + 1
      from recipient where ${users.id} = recipient.user_id
      returning recipient.*, notification_sequence
    ), link as (
      update ${contractLinks}
      set unread_notification_count = unread_notification_count + 1
      from recipient
      where ${contractLinks.userId} = recipient.user_id
        and ${contractLinks.contractId} = recipient.contract_id
    )
    insert into ${notifications}
      (user_id, contract_id, sequence, kind, ref_type, ref_id, title)
    select *, ${values.kind}, ${values.refType},
      ${values.refId}, ${values.title} from inbox
    returning id`,
);

/**
 * Notifies each user of `recipients` once, unless the user has turned the kind
 * off or has lost the contract. Returns the number of notified users.
 */
export async function notifyUsers(
  transaction: Transaction,
  recipients: ContractUser[],
  content: NotificationContent,
): Promise<number> {
  if (recipients.length === 0) {
    return 0;
  }
  const { rows } = await insertNotifications(transaction, {
    ...content,
    recipients: JSON.stringify(recipients),
  });
  if (rows.length > 0) {
    await enqueueJobs(transaction, sendPushJob, [
      { notificationIds: rows.map(row => Number(row.id)) },
    ]);
  }
  return rows.length;
}

/** Notifies the users who have `permission` in the content's contract. */
export async function notifyContractUsers(
  transaction: Transaction,
  permission: ContractPermission,
  { contractId, ...content }: NotificationContent & { contractId: string },
): Promise<void> {
  await notifyUsers(
    transaction,
    await listPermittedUsers(transaction, [contractId], permission),
    content,
  );
}
