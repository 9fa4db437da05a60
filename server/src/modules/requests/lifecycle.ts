// Changes to requests at their contract's closure and their author's erasure.
import { and, not, sql, type SQL } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import { pipelineStatement, type Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import type { AccountChanges } from '../billing/hooks';
import type { UserErasure } from '../users/hooks';
import { REQUEST_PUBLICATION } from './audience';
import {
  defineRequestLock,
  IS_UNFINISHED,
  matchOpenDeletionTicket,
} from './queries';
import { withdrawRequest } from './service';
import { requests, requestStatusChanges, ticketMessages } from './tables';

function matchHouseholdRequests({
  contractIds,
}: Placeholders<AccountChanges>): SQL | undefined {
  return and(
    matchAnyId(requests.contractId, contractIds),
    not(requests.isPrivate),
    not(requests.isArchived),
  );
}

const lockUnfinishedRequests = defineRequestLock<AccountChanges>(values =>
  and(matchHouseholdRequests(values), IS_UNFINISHED),
);

const archiveRequests = defineStatement(
  (executor, values: Placeholders<AccountChanges>) =>
    executor
      .update(requests)
      .set({ isArchived: true })
      .where(matchHouseholdRequests(values)),
);

/**
 * Billing can reopen a closed account for the next resident. A data deletion
 * concerns the user, so it outlasts the contract.
 */
export async function archiveRequestsOfClosedContracts(
  transaction: Transaction,
  changes: AccountChanges,
): Promise<void> {
  for (const record of await lockUnfinishedRequests(transaction, changes)) {
    await withdrawRequest(transaction, record);
  }
  await archiveRequests(transaction, changes);
}

const lockOpenDeletionTicket = defineRequestLock<UserErasure>(({ userId }) =>
  matchOpenDeletionTicket(userId),
);

/** A reason is erased too, since it can quote the request. */
const eraseRequests = defineSqlStatement(
  ({ userId }: Placeholders<UserErasure>) => sql`
    with deleted as (
      delete from ${requests}
      where user_id = ${userId} and type = 'ticket' and not is_private
      returning ${REQUEST_PUBLICATION}
    ), kept as (
      update ${requests} set text = '', photo_ids = '{}'
      where user_id = ${userId} and (type <> 'ticket' or is_private)
      returning id, ${REQUEST_PUBLICATION}
    ), message as (
      delete from ${ticketMessages} where request_id = any(array(select id from kept))
    )
    update ${requestStatusChanges} set reason = null
    where request_id = any(array(select id from kept)) and reason is not null`,
);

/**
 * Deletes the user's tickets. The other requests belong to the contract, and
 * the data deletion ticket is the record of the erasure, so both remain
 * without their text and photos.
 */
export async function eraseUserRequests(
  transaction: Transaction,
  erasure: UserErasure,
): Promise<void> {
  for (const ticket of await lockOpenDeletionTicket(transaction, erasure)) {
    await withdrawRequest(transaction, ticket);
  }
  await pipelineStatement(transaction, eraseRequests(transaction, erasure));
}
