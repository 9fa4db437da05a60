import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { FastifyContextConfig } from 'fastify';
import type { Executor, Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { buildings, flats } from '../addresses/tables';
import {
  type ContractUser,
  listPermittedUsers,
  publishToRecipients,
} from '../contracts/links';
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

export async function getMember(
  executor: Executor,
  contractId: string,
): Promise<Member> {
  const [member] = await executor
    .select()
    .from(members)
    .where(eq(members.contractId, contractId));
  return requireMembership(member, contractId);
}

/** As getMember, and delays the end of the membership until the transaction ends. */
export async function lockMember(
  transaction: Transaction,
  contractId: string,
): Promise<Member> {
  await transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.contractId, contractId))
    .for('key share');
  return getMember(transaction, contractId);
}

/** Refreshes the open My Complex screens of the contracts' users, and returns them. */
export async function publishComplexUpdates(
  executor: Executor,
  changedRows: { contractId: string }[],
): Promise<ContractUser[]> {
  const contractIds = changedRows.map(row => row.contractId);
  const recipients = await listPermittedUsers(executor, contractIds, 'complex');
  await publishToRecipients(executor, recipients, { type: 'complex.updated' });
  return recipients;
}

/** As publishComplexUpdates, for the `members` that match `condition`. */
export async function publishToMembers(
  executor: Executor,
  condition: SQL,
): Promise<ContractUser[]> {
  return publishComplexUpdates(
    executor,
    await executor.select().from(members).where(condition),
  );
}

/** As publishToMembers, for the complex of a record before and after a change. */
export function publishComplexRecordChange(
  executor: Executor,
  versions: ({ complexId: string } | undefined)[],
): Promise<ContractUser[]> {
  const complexIds = versions.flatMap(record => record?.complexId ?? []);
  return publishToMembers(executor, inArray(members.complexId, complexIds));
}
