import { and, eq, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { FastifyContextConfig } from 'fastify';
import { matchAnyId } from '../../database/batchedCalls';
import type { Executor, Transaction } from '../../database/connection';
import {
  defineStatement,
  type Placeholders,
  type Statement,
} from '../../database/statements';
import { ProblemError } from '../../http/problems';
import { buildings, flats } from '../addresses/tables';
import {
  CONTRACT_USER_COLUMNS,
  type ContractUser,
  matchPermittedLink,
  publishContractEvent,
} from '../contracts/links';
import {
  selectContractPublication,
  selectLinkPublication,
} from '../contracts/publication';
import { contractLinks } from '../contracts/tables';
import { memberships } from './tables';

export interface Member {
  contractId: string;
  flatId: string;
  complexId: string;
}

export const RESIDENT_ROUTE: FastifyContextConfig = {
  access: { permission: 'complex' },
};

/** The contracts that can use My Complex. Every action reads through this. */
export const members = new QueryBuilder()
  .select({
    contractId: memberships.contractId,
    flatId: memberships.flatId,
    complexId: buildings.complexId,
  })
  .from(memberships)
  .innerJoin(flats, eq(flats.id, memberships.flatId))
  .innerJoin(buildings, eq(buildings.id, flats.buildingId))
  .where(and(eq(memberships.status, 'confirmed'), buildings.isConnected))
  .as('members');

/** `row` is the first row of a query of `members`. */
export function requireMembership<Row>(
  row: Row | undefined,
  contractId: string,
): Row {
  if (!row) {
    throw new ProblemError(
      'membership_required',
      `contractId=${contractId} has no confirmed membership in a connected building`,
    );
  }
  return row;
}

const selectMember = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) =>
    executor.select().from(members).where(eq(members.contractId, contractId)),
);

export async function getMember(
  executor: Executor,
  contractId: string,
): Promise<Member> {
  const [member] = await selectMember(executor, { contractId });
  return requireMembership(member, contractId);
}

const selectLockedMember = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) => {
    // It yields null if the membership ends while the statement waits.
    const lockedContractId = executor
      .select({ contractId: memberships.contractId })
      .from(memberships)
      .where(eq(memberships.contractId, contractId))
      .for('key share');
    return executor
      .select()
      .from(members)
      .where(eq(members.contractId, lockedContractId));
  },
);

/** As getMember, and delays the end of the membership until the transaction ends. */
export async function lockMember(
  transaction: Transaction,
  contractId: string,
): Promise<Member> {
  const [member] = await selectLockedMember(transaction, { contractId });
  return requireMembership(member, contractId);
}

/** The statement sends `complex.updated` through the matching links. */
function definePublication<Values extends object>(
  matchLinks: (values: Placeholders<Values>) => SQL,
): Statement<Values, ContractUser[]> {
  return defineStatement((executor, values: Placeholders<Values>) =>
    executor
      .select({
        ...CONTRACT_USER_COLUMNS,
        publication: selectLinkPublication('complex.updated'),
      })
      .from(contractLinks)
      .where(and(matchLinks(values), matchPermittedLink('complex'))),
  );
}

function matchMemberLinks(condition: SQL): SQL {
  return sql`${contractLinks.contractId} = any(array(
    select ${members.contractId} from ${members} where ${condition}
  ))`;
}

const publishToComplexMembers = definePublication<{ complexId: string }>(
  // The subquery hides the complex's size, so PostgreSQL reuses one plan.
  ({ complexId }) =>
    matchMemberLinks(eq(members.complexId, sql`(select ${complexId}::uuid)`)),
);

/** Sends `complex.updated` to the matching `members`, from a RETURNING list. */
export function selectMemberPublication(condition: SQL): SQL {
  const publication = selectContractPublication(
    members.contractId,
    'complex',
    'complex.updated',
  );
  return sql`(select count(${publication}) from ${members} where ${condition})`;
}

/** Refreshes the open My Complex screens of the contract's users. */
export function publishComplexUpdate(
  executor: Executor,
  contractId: string,
): Promise<void> {
  return publishContractEvent(executor, 'complex', {
    type: 'complex.updated',
    contractId,
  });
}

/** As publishComplexUpdate, for the members in the flats. Returns their users. */
export const publishToFlatMembers = definePublication<{ flatIds: string[] }>(
  ({ flatIds }) => matchMemberLinks(matchAnyId(members.flatId, flatIds)),
);

/** As publishToFlatMembers, for the complex of a record before and after a change. */
export async function publishComplexRecordChange(
  executor: Executor,
  versions: ({ complexId: string } | undefined)[],
): Promise<ContractUser[]> {
  const complexIds = versions.flatMap(record => record?.complexId ?? []);
  const recipients: ContractUser[][] = [];
  for (const complexId of new Set(complexIds)) {
    recipients.push(await publishToComplexMembers(executor, { complexId }));
  }
  return recipients.flat();
}
