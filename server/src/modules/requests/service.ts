import {
  HOUR_SECONDS,
  REQUEST_TRANSITIONS,
  type RequestStatus,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  getOnlyRow,
  pipelineStatement,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { insertRowIfAbsent } from '../../database/rows';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { attachPhotos } from '../uploads/service';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import { REQUEST_PUBLICATION } from './audience';
import { type RequestRecord, requests, requestStatusChanges } from './tables';

const SUBMISSION_LIMIT: AttemptLimit = {
  name: 'submissions_per_user',
  maxAttempts: 120,
  windowSeconds: HOUR_SECONDS,
};

export interface RequestValues extends Omit<
  typeof requests.$inferInsert,
  'status' | 'photoIds'
> {
  userId: string;
  photoUrls?: string[];
}

/** Runs a transaction that files a request or a reply, within SUBMISSION_LIMIT. */
export async function runSubmission<Result>(
  context: ServerContext,
  userId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(context, SUBMISSION_LIMIT, userId);
  return runTransaction(context.database, operation);
}

/** Starts the history of a new request, and publishes it. */
const announceRequest = defineSqlStatement(
  ({ id }: Placeholders<{ id: number }>) => sql`
    insert into ${requestStatusChanges} (request_id, status)
    select id, status from ${requests} where id = ${id}
    returning (select ${REQUEST_PUBLICATION} from ${requests} where ${requests.id} = request_id)`,
);

/** Throws `already_requested` when a unique index of `requests` refuses the row. */
export async function createRequest(
  transaction: Transaction,
  { photoUrls = [], ...values }: RequestValues,
): Promise<RequestRecord> {
  const status = values.type === 'ticket' ? 'open' : 'new';
  const photoIds = await attachPhotos(transaction, values.userId, photoUrls);
  const record = await insertRowIfAbsent(transaction, requests, {
    ...values,
    status,
    photoIds,
  });
  if (!record) {
    throw new ProblemError(
      'already_requested',
      `an equal request of type=${values.type} is open`,
    );
  }
  await pipelineStatement(
    transaction,
    announceRequest(transaction, { id: record.id }),
  );
  return record;
}

type RequestUpdate = Pick<RequestRecord, 'id' | 'status' | 'isCancelled'> & {
  reason?: string | null;
};

/** The insertion reads the status from before the update. */
const writeRequest = defineSqlStatement(
  ({ id, status, isCancelled, reason }: Placeholders<RequestUpdate>) => sql<{
    updatedAt: string;
  }>`
    with status_change as (
      insert into ${requestStatusChanges} (request_id, status, reason)
      select id, ${status}, nullif(${reason}, '') from ${requests}
      where id = ${id} and status <> ${status}
    )
    update ${requests}
    set status = ${status}, is_cancelled = ${isCancelled}, updated_at = now()
    where id = ${id}
    returning updated_at as "updatedAt", ${REQUEST_PUBLICATION}`,
);

/** Stores the status of the locked `record`, with one statement. Returns the changed record. */
export async function updateRequest(
  transaction: Transaction,
  record: RequestRecord,
  reason?: string | null,
): Promise<RequestRecord> {
  const { id, status, isCancelled } = record;
  const { rows } = await writeRequest(transaction, {
    id,
    status,
    isCancelled,
    reason,
  });
  return { ...record, updatedAt: new Date(getOnlyRow(rows).updatedAt) };
}

/** The caller holds the lock of the row. Returns the changed record. */
export async function changeRequestStatus(
  transaction: Transaction,
  record: RequestRecord,
  status: RequestStatus,
  reason?: string | null,
): Promise<RequestRecord> {
  if (!REQUEST_TRANSITIONS[record.status].includes(status)) {
    throw new ProblemError(
      'request_status_changed',
      `status=${record.status} cannot become status=${status}`,
    );
  }
  return updateRequest(transaction, { ...record, status }, reason);
}

/** Ends a locked request without staff: closes a ticket, or cancels another type. */
export function withdrawRequest(
  transaction: Transaction,
  record: RequestRecord,
): Promise<RequestRecord> {
  return record.type === 'ticket'
    ? changeRequestStatus(transaction, record, 'closed')
    : changeRequestStatus(
        transaction,
        { ...record, isCancelled: true },
        'rejected',
      );
}
