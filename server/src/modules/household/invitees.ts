import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { listPermittedUsers } from '../contracts/links';
import { publishMessages } from '../events/channel';
import { getAuthSubject } from '../users/queries';
import { users } from '../users/tables';
import { householdInvitations, type InvitationRecord } from './tables';

/** Sends `household.updated` to the contracts' owners and to `invitees`. */
export async function publishHouseholdUpdates(
  transaction: Transaction,
  changes: { contractId: string }[],
  invitees: { userId: string }[] = [],
): Promise<void> {
  const owners = await listPermittedUsers(
    transaction,
    changes.map(change => change.contractId),
    'household',
  );
  await publishMessages(
    transaction,
    [...owners, ...invitees].map(({ userId }) => ({
      userId,
      event: { type: 'household.updated' },
    })),
  );
}

/** Recomputes `users.hasInvitations` for created or deleted `invitations`. */
export async function propagateInvitationChanges(
  transaction: Transaction,
  invitations: InvitationRecord[],
): Promise<void> {
  const isInvitee = inArray(
    users.authSubject,
    invitations.map(({ phone }) => getAuthSubject({ phone })),
  );
  // After this lock, the update's snapshot includes every concurrent change.
  const invitees = await transaction
    .select({ userId: users.id })
    .from(users)
    .where(isInvitee)
    .orderBy(users.id)
    .for('no key update');
  await transaction
    .update(users)
    .set({
      hasInvitations: sql`exists (
        select from ${householdInvitations}
        where ${householdInvitations.phone} = ${users.phone}
      )`,
    })
    .where(isInvitee);
  await publishHouseholdUpdates(transaction, invitations, invitees);
}

export async function deleteInvitations(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<InvitationRecord[]> {
  const invitations = await transaction
    .delete(householdInvitations)
    .where(condition)
    .returning();
  if (invitations.length > 0) {
    await propagateInvitationChanges(transaction, invitations);
  }
  return invitations;
}
