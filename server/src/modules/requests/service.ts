import {
  HOUR_SECONDS,
  REQUEST_TRANSITIONS,
  type RequestStatus,
} from '@domivo/domain';
import { NOW } from '../../database/columns';
import { runTransaction, type Transaction } from '../../database/connection';
import { insertRow, insertRowIfAbsent, updateRow } from '../../database/rows';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { attachPhotos } from '../uploads/service';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import { publishRequestUpdate } from './audience';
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
  await insertRow(transaction, requestStatusChanges, {
    requestId: record.id,
    status,
  });
  await publishRequestUpdate(transaction, record);
  return record;
}

export async function updateRequest(
  transaction: Transaction,
  requestId: number,
  values: Partial<RequestRecord> = {},
): Promise<RequestRecord> {
  const record = await updateRow(transaction, requests, requestId, {
    ...values,
    updatedAt: NOW,
  });
  await publishRequestUpdate(transaction, record);
  return record;
}

/** The caller holds the lock of the row. Returns the changed record. */
export async function changeRequestStatus(
  transaction: Transaction,
  record: Pick<RequestRecord, 'id' | 'status'>,
  status: RequestStatus,
  { reason, isCancelled }: { reason?: string | null; isCancelled?: true } = {},
): Promise<RequestRecord> {
  if (!REQUEST_TRANSITIONS[record.status].includes(status)) {
    throw new ProblemError(
      'request_status_changed',
      `status=${record.status} cannot become status=${status}`,
    );
  }
  await insertRow(transaction, requestStatusChanges, {
    requestId: record.id,
    status,
    reason: reason || null,
  });
  return updateRequest(transaction, record.id, { status, isCancelled });
}

/** Ends a locked request without staff: closes a ticket, or cancels another type. */
export function withdrawRequest(
  transaction: Transaction,
  record: RequestRecord,
): Promise<RequestRecord> {
  return record.type === 'ticket'
    ? changeRequestStatus(transaction, record, 'closed')
    : changeRequestStatus(transaction, record, 'rejected', {
        isCancelled: true,
      });
}
