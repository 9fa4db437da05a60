// Who sees a request: the author of a private one, or else the household
// until the contract closes.
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import {
  CONTRACT_USER_COLUMNS,
  IS_LINK_ACTIVE,
  matchPermittedLink,
  matchPermittedUser,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { selectEventPublication } from '../events/channel';
import {
  type NotificationContent,
  notifyContractUsers,
  notifyUsers,
} from '../notifications/service';
import { STATUS_TITLES } from './messages';
import { type RequestRecord, requests } from './tables';

export function matchVisibleRequest(userId: string | SQL): SQL {
  return sql`case when ${requests.isPrivate} then ${eq(requests.userId, userId)}
    else not ${requests.isArchived} and ${matchPermittedUser(userId, requests.contractId, 'support')} end`;
}

const selectFirstLink = defineStatement(
  (executor, { userId }: Placeholders<{ userId: string | null }>) =>
    executor
      .select(CONTRACT_USER_COLUMNS)
      .from(contractLinks)
      .where(sql`${contractLinks.userId} = ${userId} and ${IS_LINK_ACTIVE}`)
      .orderBy(contractLinks.createdAt)
      .limit(1),
);

const UPDATE_EVENT = sql`json_build_object('type', 'request.updated', 'requestId', ${requests.id}::text)`;

/** Makes the open screens that show a statement's request read it again. */
export const REQUEST_PUBLICATION = sql`(
  select count(${selectEventPublication(sql`audience.user_id`, UPDATE_EVENT)})
  from (
    select ${requests.userId} where ${requests.isPrivate} and ${requests.userId} is not null
    union all
    select ${contractLinks.userId} from ${contractLinks}
    where not ${requests.isPrivate} and not ${requests.isArchived}
      and ${contractLinks.contractId} = ${requests.contractId}
      and ${matchPermittedLink('support')}
  ) as audience)`;

/** Reports the status that staff have just given `record`. */
export async function notifyRequestAudience(
  transaction: Transaction,
  record: RequestRecord,
): Promise<void> {
  const { id, status, isArchived, isPrivate, userId, contractId } = record;
  if (isArchived) {
    return;
  }
  const content: NotificationContent = {
    kind: status === 'answered' ? 'ticket_reply' : 'request_status',
    refType: record.type === 'ticket' ? 'ticket' : 'request',
    refId: String(id),
    title: STATUS_TITLES[status](id),
  };
  if (!isPrivate && contractId) {
    await notifyContractUsers(transaction, 'support', {
      ...content,
      contractId,
    });
  } else {
    const recipients = await selectFirstLink(transaction, { userId });
    await notifyUsers(transaction, recipients, content);
  }
}
