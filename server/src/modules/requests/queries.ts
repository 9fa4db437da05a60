import type {
  RequestDetail,
  RequestThread,
  TicketMessage,
} from '@domivo/domain';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { matchAnyId } from '../../database/batchedCalls';
import type { Executor } from '../../database/connection';
import { getRow } from '../../database/rows';
import {
  defineStatement,
  type Placeholders,
  type Statement,
} from '../../database/statements';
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

type StatusChange = Pick<
  typeof requestStatusChanges.$inferSelect,
  'status' | 'reason' | 'createdAt'
>;

export const IS_UNFINISHED = inArray(requests.status, [
  'new',
  'in_progress',
  'open',
  'answered',
]);

/** For a query that joins the author and the contract. */
export const AUTHOR_PHONE = sql<string | null>`case when ${users.id} is not null
  then ${VERIFIED_PHONE} end`;

/** Matches the user's data deletion ticket, whatever its status. */
export function matchDeletionTicket(userId: SQL): SQL | undefined {
  return and(eq(requests.userId, userId), requests.isPrivate);
}

export function matchOpenDeletionTicket(userId: SQL): SQL | undefined {
  return and(matchDeletionTicket(userId), ne(requests.status, 'closed'));
}

export function getRequest(
  executor: Executor,
  id: string,
): Promise<RequestRecord> {
  return getRow(executor, requests, id);
}

type UserRequestKey = Record<'userId' | 'id', string>;

/**
 * Returns a function that reads a request for a user, and throws `not_found`
 * unless `matchUser` matches it. `isLocking` holds the row's lock until the
 * transaction ends.
 */
export function defineRequestLookup(
  matchUser: (userId: SQL) => SQL | undefined,
  { isLocking = false }: { isLocking?: boolean } = {},
): (executor: Executor, key: UserRequestKey) => Promise<RequestRecord> {
  const selectRequest = defineStatement(
    (executor, { userId, id }: Placeholders<UserRequestKey>) => {
      const query = executor
        .select()
        .from(requests)
        .where(and(eq(requests.id, id), matchUser(userId)));
      return isLocking ? query.for('no key update') : query;
    },
  );
  return async (executor, key) => {
    const [record] = await selectRequest(executor, key);
    return requireFound(record, 'request', key.id);
  };
}

/** The statement locks and returns the matching requests. */
export function defineRequestLock<Values extends object>(
  matchRequests: (values: Placeholders<Values>) => SQL | undefined,
): Statement<Values, RequestRecord[]> {
  return defineStatement((executor, values: Placeholders<Values>) =>
    executor
      .select()
      .from(requests)
      .where(matchRequests(values))
      .for('no key update'),
  );
}

export function serializeMessage(message: MessageRecord): TicketMessage {
  return {
    ...message,
    id: String(message.id),
    from: message.sender,
    at: message.createdAt.toISOString(),
  };
}

/** The defaults describe a request that has just been created. */
export function createRequestView(
  config: Config,
  record: RequestRecord,
  changes: StatusChange[] = [{ ...record, reason: null }],
  messages: MessageRecord[] = [],
): RequestView {
  return {
    ...record,
    id: String(record.id),
    comment: record.text,
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
    photoUrls: createPhotoUrls(config, record.photoIds),
    history: changes.map(({ status, reason, createdAt }) => ({
      status,
      reason,
      at: createdAt.toISOString(),
    })),
    messages: messages.map(serializeMessage),
  };
}

type RequestIds = Placeholders<{ requestIds: number[] }>;

const selectStatusChanges = defineStatement(
  (executor, { requestIds }: RequestIds) =>
    executor
      .select()
      .from(requestStatusChanges)
      .where(matchAnyId(requestStatusChanges.requestId, requestIds))
      .orderBy(requestStatusChanges.id),
);

const selectMessages = defineStatement((executor, { requestIds }: RequestIds) =>
  executor
    .select()
    .from(ticketMessages)
    .where(matchAnyId(ticketMessages.requestId, requestIds))
    .orderBy(ticketMessages.id),
);

/** Returns a function that adds its photos, history and messages to each of `records`. */
export async function loadThreads(
  { config, database }: ServerContext,
  records: RequestRecord[],
): Promise<(record: RequestRecord) => RequestView> {
  const requestIds = records.map(({ id }) => id);
  const [changes, messages] = await Promise.all([
    selectStatusChanges(database, { requestIds }),
    selectMessages(database, { requestIds }),
  ]);
  return record =>
    createRequestView(
      config,
      record,
      changes.filter(({ requestId }) => requestId === record.id),
      messages.filter(({ requestId }) => requestId === record.id),
    );
}

/** Call it after the transaction that wrote `record` has committed. */
export async function loadRequestView(
  context: ServerContext,
  record: RequestRecord,
): Promise<RequestView> {
  return (await loadThreads(context, [record]))(record);
}
