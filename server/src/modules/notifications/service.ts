import {
  type ContractPermission,
  type Language,
  type Notification,
  PERMITTED_ROLES,
} from '@domivo/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import {
  type ContractRoles,
  type ContractUser,
  IS_LINK_ACTIVE,
  matchContractRoles,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { users } from '../users/tables';
import { pushSender, selectDeviceTokens } from './push';
import { notifications } from './tables';

/**
 * Every member of the household keeps `title` after another's data deletion, so
 * it must not quote what a subscriber wrote.
 */
export type NotificationContent = Pick<
  typeof notifications.$inferInsert,
  'kind' | 'refType' | 'refId' | 'title'
>;

type NotificationRow = Pick<
  Notification,
  'id' | 'userId' | 'contractId' | 'sequence' | 'at'
> & { language: Language; deviceTokens: string[] };

/** `isRequestedLink` matches at most one link of each user. */
function buildInsertion(
  isRequestedLink: SQL,
  content: Placeholders<NotificationContent>,
): SQL<NotificationRow> {
  // The lock on a user's row lasts until the commit, which orders the sequence.
  return sql`
    with recipient as (
      select ${contractLinks.userId}, ${contractLinks.contractId}
      from ${contractLinks} join ${users} on ${users.id} = ${contractLinks.userId}
      where ${isRequestedLink} and ${IS_LINK_ACTIVE}
        and ${content.kind} <> all(${users.mutedNotificationTopics})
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
    select *, ${content.kind}, ${content.refType}, ${content.refId}, ${content.title}
    from inbox
    returning id, user_id as "userId", contract_id as "contractId", sequence, created_at as at,
      (select language from ${users} where ${users.id} = ${notifications.userId}),
      ${selectDeviceTokens(notifications.userId)} as "deviceTokens"`;
}

const insertForUsers = defineSqlStatement(
  (values: Placeholders<NotificationContent & { recipients: string }>) =>
    buildInsertion(
      sql`(${contractLinks.userId}, ${contractLinks.contractId}) in (
        select distinct on ("userId") *
        from json_to_recordset(${values.recipients})
          as item("userId" uuid, "contractId" uuid))`,
      values,
    ),
);

const insertForContract = defineSqlStatement(
  (values: Placeholders<NotificationContent & ContractRoles>) =>
    buildInsertion(matchContractRoles(values), values),
);

function pushNotifications(
  transaction: Transaction,
  rows: NotificationRow[],
  { kind, refType, refId, title }: NotificationContent,
): Promise<void> {
  return pushSender.sendDeliveries(
    transaction,
    rows.map(({ language, deviceTokens, ...row }) => ({
      notification: {
        ...row,
        kind,
        refType,
        refId,
        title: title[language],
        read: false,
        at: new Date(row.at).toISOString(),
      },
      deviceTokens,
    })),
  );
}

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
  const { rows } = await insertForUsers(transaction, {
    ...content,
    recipients: JSON.stringify(recipients),
  });
  await pushNotifications(transaction, rows, content);
  return rows.length;
}

/** Notifies the users who have `permission` in the content's contract. */
export async function notifyContractUsers(
  transaction: Transaction,
  permission: ContractPermission,
  content: NotificationContent & { contractId: string },
): Promise<void> {
  const roles = PERMITTED_ROLES[permission];
  const { rows } = await insertForContract(transaction, { ...content, roles });
  await pushNotifications(transaction, rows, content);
}
