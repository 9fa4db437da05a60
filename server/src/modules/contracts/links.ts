import {
  type ContractPermission,
  type ContractRole,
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
import { matchAnyId } from '../../database/batchedCalls';
import {
  type Executor,
  pipelineStatement,
  type Transaction,
} from '../../database/connection';
import { defineHook } from '../../database/hooks';
import {
  defineStatement,
  type Placeholders,
  defineSqlStatement,
} from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { publishMessages, selectEventPublication } from '../events/channel';
import { contractLinks, contracts } from './tables';

export interface ContractUser {
  userId: string;
  contractId: string;
}

export const CONTRACT_USER_COLUMNS = {
  userId: contractLinks.userId,
  contractId: contractLinks.contractId,
};

export interface DeletedLink extends ContractUser {
  role: ContractRole;
}

/** Runs when users have lost contracts, except in a data deletion. */
export const linksDeletedHook = defineHook<DeletedLink[]>('links_deleted');

export const IS_LINK_ENDED = sql`${contractLinks.endsAt} <= now()`;
export const IS_LINK_ACTIVE = sql`(${IS_LINK_ENDED}) is not true`;

/** The last calendar day before `endsAt`, in the zone `zoneName`. */
export function selectEndDate(
  endsAt: SQLWrapper,
  zoneName: SQLWrapper,
): SQL<string | null> {
  return sql`((${endsAt} - interval '1 second') at time zone ${zoneName})::date`;
}

export function matchLink({
  userId,
  contractId,
}: ContractUser): SQL | undefined {
  return and(
    eq(contractLinks.userId, userId),
    eq(contractLinks.contractId, contractId),
  );
}

/** `roles` is an array parameter. */
function matchActiveLink(roles: SQLWrapper): SQL {
  return sql`(${contractLinks.role} = any(${roles}) and ${IS_LINK_ACTIVE})`;
}

/** Matches the links that grant `permission` now. */
export function matchPermittedLink(permission: ContractPermission): SQL {
  return matchActiveLink(sql.param(PERMITTED_ROLES[permission]));
}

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
          matchPermittedLink(permission),
        ),
      ),
  );
}

const selectUsersByRole = defineStatement(
  (
    executor,
    values: Placeholders<{
      contractIds: string[];
      roles: readonly ContractRole[];
    }>,
  ) =>
    executor
      .select(CONTRACT_USER_COLUMNS)
      .from(contractLinks)
      .where(
        and(
          matchAnyId(contractLinks.contractId, values.contractIds),
          matchActiveLink(values.roles),
        ),
      ),
);

export function listPermittedUsers(
  executor: Executor,
  contractIds: string[],
  permission: ContractPermission,
): Promise<ContractUser[]> {
  const roles = PERMITTED_ROLES[permission];
  return selectUsersByRole(executor, { contractIds, roles });
}

type ContractEvent = Extract<ServerEvent, { contractId: string }>;

export interface ContractRoles {
  contractId: string;
  roles: readonly ContractRole[];
}

/** Matches the contract's active links that have one of `roles`. */
export function matchContractRoles({
  contractId,
  roles,
}: Placeholders<ContractRoles>): SQL {
  return sql`${contractLinks.contractId} = ${contractId} and ${matchActiveLink(roles)}`;
}

const notifyUsersByRole = defineSqlStatement(
  (values: Placeholders<ContractRoles & { event: ServerEvent }>) => sql`
    select ${selectEventPublication(contractLinks.userId, sql`${values.event}::json`)}
    from ${contractLinks} where ${matchContractRoles(values)}`,
);

/** Sends `event` to the users who have `permission` in its contract. */
export function publishContractEvent(
  executor: Executor,
  permission: ContractPermission,
  event: ContractEvent,
): Promise<void> {
  const { contractId } = event;
  const roles = PERMITTED_ROLES[permission];
  return pipelineStatement(
    executor,
    notifyUsersByRole(executor, { contractId, roles, event }),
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

const upsertOwnerLink = defineStatement(
  (
    executor,
    {
      userId,
      contractId,
      confirmedPhone,
    }: Placeholders<ContractUser & { confirmedPhone: string | null }>,
  ) => {
    const values = {
      role: 'owner' as const,
      confirmedPhone,
      memberName: null,
      endsAt: null,
    };
    return executor
      .insert(contractLinks)
      .values({ userId, contractId, ...values })
      .onConflictDoUpdate({
        target: [contractLinks.userId, contractLinks.contractId],
        set: values,
      });
  },
);

export async function linkOwner(
  transaction: Transaction,
  contractUser: ContractUser,
  confirmedPhone: string | null,
): Promise<void> {
  await pipelineStatement(
    transaction,
    upsertOwnerLink(transaction, { ...contractUser, confirmedPhone }),
  );
  await publishContractUpdates(transaction, [contractUser]);
}

export async function deleteLinks(
  { runHook }: ServerContext,
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<DeletedLink[]> {
  const links = await transaction
    .delete(contractLinks)
    .where(condition)
    .returning({ ...CONTRACT_USER_COLUMNS, role: contractLinks.role });
  if (links.length > 0) {
    await runHook(transaction, linksDeletedHook, links);
    await publishContractUpdates(transaction, links);
  }
  return links;
}

/**
 * Matches a row of a closed contract, or one confirmed through a phone that
 * billing has replaced. A missing phone replaces nothing, so an incomplete
 * reply from billing does not unlink every household.
 */
export function matchInvalidConfirmation(
  table: Record<'contractId' | 'confirmedPhone', SQLWrapper>,
): SQL {
  return exists(
    new QueryBuilder()
      .select({ one: sql`1` })
      .from(contracts)
      .where(
        and(
          eq(contracts.id, table.contractId),
          or(contracts.isClosed, ne(contracts.phone, table.confirmedPhone)),
        ),
      ),
  );
}

export async function deleteInvalidLinks(
  context: ServerContext,
  transaction: Transaction,
  contractIds: string[],
): Promise<void> {
  await deleteLinks(
    context,
    transaction,
    and(
      inArray(contractLinks.contractId, contractIds),
      matchInvalidConfirmation(contractLinks),
    ),
  );
}
