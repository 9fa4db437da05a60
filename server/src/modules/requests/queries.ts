import type {
  RequestDetail,
  RequestThread,
  TicketMessage,
} from '@domivo/domain';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/connection';
import { requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { VERIFIED_PHONE } from '../contracts/queries';
import { createPhotoUrls } from '../uploads/service';
import { users } from '../users/tables';
import {
  type MessageRecord,
  type RequestRecord,
  requests,
  requestStatusChanges,
  ticketMessages,
} from './tables';

/** The response schema of each route picks its fields from this. */
export type RequestView = RequestDetail &
  RequestThread &
  Pick<RequestRecord, 'userId' | 'text' | 'replyChannel'>;

export const IS_UNFINISHED = inArray(requests.status, [
  'new',
  'in_progress',
  'open',
  'answered',
]);

/** For a query that joins the author and the contract. */
export const AUTHOR_PHONE = sql<string | null>`case when ${users.id} is not null
  then ${VERIFIED_PHONE} end`;

/** Throws `not_found` unless the request exists and matches `condition`. */
export async function getRequest(
  executor: Executor,
  id: string,
  condition?: SQL,
): Promise<RequestRecord> {
  const [record] = await executor
    .select()
    .from(requests)
    .where(and(eq(requests.id, Number(id)), condition));
  return requireFound(record, 'request', id);
}

/** As getRequest, and holds the row's lock until the transaction ends. */
export async function lockRequest(
  transaction: Transaction,
  id: string,
  condition?: SQL,
): Promise<RequestRecord> {
  const [record] = await lockRequests(
    transaction,
    and(eq(requests.id, Number(id)), condition),
  );
  return requireFound(record, 'request', id);
}

export function lockRequests(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<RequestRecord[]> {
  return transaction
    .select()
    .from(requests)
    .where(condition)
    .for('no key update');
}

export function serializeMessage(message: MessageRecord): TicketMessage {
  return {
    ...message,
    id: String(message.id),
    from: message.sender,
    at: message.createdAt.toISOString(),
  };
}

/** Returns a function that adds its photos, history and messages to each of `records`. */
export async function loadThreads(
  { config, database }: ServerContext,
  records: RequestRecord[],
): Promise<(record: RequestRecord) => RequestView> {
  const requestIds = records.map(({ id }) => id);
  const [changes, messages] = await Promise.all([
    database
      .select()
      .from(requestStatusChanges)
      .where(inArray(requestStatusChanges.requestId, requestIds))
      .orderBy(requestStatusChanges.id),
    database
      .select()
      .from(ticketMessages)
      .where(inArray(ticketMessages.requestId, requestIds))
      .orderBy(ticketMessages.id),
  ]);
  return record => ({
    ...record,
    id: String(record.id),
    comment: record.text,
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
    photoUrls: createPhotoUrls(config, record.photoIds),
    history: changes
      .filter(({ requestId }) => requestId === record.id)
      .map(change => ({ ...change, at: change.createdAt.toISOString() })),
    messages: messages
      .filter(({ requestId }) => requestId === record.id)
      .map(serializeMessage),
  });
}

/** Call it after the transaction that wrote `record` has committed. */
export async function loadRequestView(
  context: ServerContext,
  record: RequestRecord,
): Promise<RequestView> {
  return (await loadThreads(context, [record]))(record);
}
