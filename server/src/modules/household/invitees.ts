import type { ServerEvent } from '@domivo/domain';
import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import { pipelineStatement, type Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { matchPermittedLink } from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { selectEventPublication } from '../events/channel';
import { getAuthSubject } from '../users/queries';
import { users } from '../users/tables';
import { householdInvitations, type InvitationRecord } from './tables';

const HOUSEHOLD_EVENT: ServerEvent = { type: 'household.updated' };

function selectHouseholdPublication(userId: SQLWrapper): SQL {
  return selectEventPublication(
    userId,
    sql`${JSON.stringify(HOUSEHOLD_EVENT)}::json`,
  );
}

const notifyOwners = defineStatement(
  (executor, { contractIds }: Placeholders<{ contractIds: string[] }>) =>
    executor
      .select({ publication: selectHouseholdPublication(contractLinks.userId) })
      .from(contractLinks)
      .where(
        and(
          matchAnyId(contractLinks.contractId, contractIds),
          matchPermittedLink('household'),
        ),
      ),
);

/** Sends `household.updated` to the contracts' owners. */
export async function publishHouseholdUpdates(
  transaction: Transaction,
  changes: { contractId: string }[],
): Promise<void> {
  await pipelineStatement(
    transaction,
    notifyOwners(transaction, {
      contractIds: changes.map(change => change.contractId),
    }),
  );
}

const lockInvitees = defineStatement(
  (executor, { authSubjects }: Placeholders<{ authSubjects: string[] }>) =>
    executor
      .select({ id: users.id })
      .from(users)
      .where(matchAnyId(users.authSubject, authSubjects))
      .orderBy(users.id)
      .for('no key update'),
);

const updateInvitees = defineStatement(
  (executor, { userIds }: Placeholders<{ userIds: string[] }>) =>
    executor
      .update(users)
      .set({
        hasInvitations: sql`exists (
          select from ${householdInvitations}
          where ${householdInvitations.phone} = ${users.phone}
        )`,
      })
      .where(matchAnyId(users.id, userIds))
      .returning({ publication: selectHouseholdPublication(users.id) }),
);

/**
 * Recomputes `users.hasInvitations` for created or deleted `invitations`, and
 * sends `household.updated` to their invitees and their contracts' owners.
 */
export async function propagateInvitationChanges(
  transaction: Transaction,
  invitations: Pick<InvitationRecord, 'contractId' | 'phone'>[],
): Promise<void> {
  // After this lock, the update's snapshot includes every concurrent change.
  const invitees = await lockInvitees(transaction, {
    authSubjects: invitations.map(({ phone }) => getAuthSubject({ phone })),
  });
  if (invitees.length > 0) {
    await pipelineStatement(
      transaction,
      updateInvitees(transaction, {
        userIds: invitees.map(({ id }) => id),
      }),
    );
  }
  await publishHouseholdUpdates(transaction, invitations);
}

/** Returns a function that deletes the matching invitations and propagates that. */
export function defineInvitationDeletion<Values extends object>(
  matchInvitations: (values: Placeholders<Values>) => SQL | undefined,
): (transaction: Transaction, values: Values) => Promise<InvitationRecord[]> {
  const deleteRows = defineStatement((executor, values: Placeholders<Values>) =>
    executor
      .delete(householdInvitations)
      .where(matchInvitations(values))
      .returning(),
  );
  return async (transaction, values) => {
    const invitations = await deleteRows(transaction, values);
    if (invitations.length > 0) {
      await propagateInvitationChanges(transaction, invitations);
    }
    return invitations;
  };
}
