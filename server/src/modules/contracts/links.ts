import {
  type ContractPermission,
  PERMITTED_ROLES,
  type ServerEvent,
} from '@domivo/domain';
import {
  and,
  eq,
  exists,
  inArray,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../database/connection';
import { publishMessages } from '../events/channel';
import { contractLinks, contracts } from './tables';

export interface ContractUser {
  userId: string;
  contractId: string;
}

const CONTRACT_USER_COLUMNS = {
  userId: contractLinks.userId,
  contractId: contractLinks.contractId,
};

/** The ownership predicate of a query that selects an object by its id. */
export function matchPermittedUser(
  userId: string | SQLWrapper,
  contractId: string | SQLWrapper,
  permission: ContractPermission,
): SQL {
  return exists(
    new QueryBuilder()
      .select({ one: sql`1` })
      .from(contractLinks)
      .where(
        and(
          eq(contractLinks.userId, userId),
          eq(contractLinks.contractId, contractId),
          inArray(contractLinks.role, PERMITTED_ROLES[permission]),
        ),
      ),
  );
}

export function listPermittedUsers(
  executor: Executor,
  contractIds: string[],
  permission: ContractPermission,
): Promise<ContractUser[]> {
  return executor
    .select(CONTRACT_USER_COLUMNS)
    .from(contractLinks)
    .where(
      and(
        inArray(contractLinks.contractId, contractIds),
        inArray(contractLinks.role, PERMITTED_ROLES[permission]),
      ),
    );
}

/** Sends `event` to the users who have `permission` in its contract. */
export async function publishContractEvent(
  executor: Executor,
  permission: ContractPermission,
  event: Extract<ServerEvent, { contractId: string }>,
): Promise<void> {
  const recipients = await listPermittedUsers(
    executor,
    [event.contractId],
    permission,
  );
  await publishMessages(
    executor,
    recipients.map(({ userId }) => ({ userId, event })),
  );
}

export function publishContractUpdates(
  executor: Executor,
  recipients: ContractUser[],
): Promise<void> {
  return publishMessages(
    executor,
    recipients.map(({ userId, contractId }) => ({
      userId,
      event: { type: 'contract.updated', contractId },
    })),
  );
}

export async function linkOwner(
  transaction: Transaction,
  contractUser: ContractUser,
  confirmedPhone: string | null,
): Promise<void> {
  const values = { role: 'owner' as const, confirmedPhone };
  await transaction
    .insert(contractLinks)
    .values({ ...contractUser, ...values })
    .onConflictDoUpdate({
      target: [contractLinks.userId, contractLinks.contractId],
      set: values,
    });
  await publishContractUpdates(transaction, [contractUser]);
}

/**
 * Deletes the links of closed contracts, and links confirmed through a phone
 * that billing has replaced. A missing phone replaces nothing, so an incomplete
 * reply from billing does not unlink every household.
 */
export async function deleteInvalidLinks(
  transaction: Transaction,
  contractIds: string[],
): Promise<void> {
  const isInvalid = exists(
    transaction
      .select({ one: sql`1` })
      .from(contracts)
      .where(
        and(
          eq(contracts.id, contractLinks.contractId),
          or(
            contracts.isClosed,
            ne(contracts.phone, contractLinks.confirmedPhone),
          ),
        ),
      ),
  );
  const deletedLinks = await transaction
    .delete(contractLinks)
    .where(and(inArray(contractLinks.contractId, contractIds), isInvalid))
    .returning(CONTRACT_USER_COLUMNS);
  await publishContractUpdates(transaction, deletedLinks);
}
