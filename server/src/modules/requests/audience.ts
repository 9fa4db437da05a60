// Who sees a request: the author of a private one, or else the household
// until the contract closes.
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  type ContractUser,
  listPermittedUsers,
  matchPermittedUser,
  IS_LINK_ACTIVE,
  publishToContract,
} from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { publishMessages } from '../events/channel';
import { notifyUsers } from '../notifications/service';
import { STATUS_TITLES } from './messages';
import { type RequestRecord, requests } from './tables';

export function matchVisibleRequest(userId: string | SQL): SQL {
  return sql`case when ${requests.isPrivate} then ${eq(requests.userId, userId)}
    else not ${requests.isArchived} and ${matchPermittedUser(userId, requests.contractId, 'support')} end`;
}

async function listRecipients(
  transaction: Transaction,
  { isArchived, isPrivate, userId, contractId }: RequestRecord,
): Promise<ContractUser[]> {
  if (isArchived) {
    return [];
  }
  if (!isPrivate && contractId) {
    return listPermittedUsers(transaction, [contractId], 'support');
  }
  return transaction
    .select()
    .from(contractLinks)
    .where(sql`${contractLinks.userId} = ${userId} and ${IS_LINK_ACTIVE}`)
    .orderBy(contractLinks.createdAt)
    .limit(1);
}

/** Makes the open screens that show `record` read it again. */
export async function publishRequestUpdate(
  transaction: Transaction,
  record: RequestRecord,
): Promise<void> {
  const { id, isArchived, isPrivate, userId, contractId } = record;
  const event = { type: 'request.updated', requestId: String(id) } as const;
  if (isPrivate) {
    await publishMessages(transaction, userId ? [{ userId, event }] : []);
  } else if (contractId && !isArchived) {
    await publishToContract(transaction, contractId, 'support', event);
  }
}

/** Reports the status that staff have just given `record`. */
export async function notifyRequestAudience(
  transaction: Transaction,
  record: RequestRecord,
): Promise<void> {
  await notifyUsers(transaction, await listRecipients(transaction, record), {
    kind: record.status === 'answered' ? 'ticket_reply' : 'request_status',
    refType: record.type === 'ticket' ? 'ticket' : 'request',
    refId: String(record.id),
    title: STATUS_TITLES[record.status](record.id),
  });
}
