import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { revokeUserSessions } from '../sessions/service';
import { userErasureHook } from '../users/hooks';
import { users } from '../users/tables';
import { verificationCodes } from '../verification/tables';

/** Deletes the user and, by cascade and by hook, everything that is theirs. */
export async function eraseUser(
  { runHook }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isUser = eq(users.id, userId);
  // This lock blocks new references to the user, which a handler would miss.
  const { phone } = getOnlyRow(
    await transaction.select().from(users).where(isUser).for('update'),
  );
  await runHook(transaction, userErasureHook, { userId });
  await revokeUserSessions(transaction, [userId]);
  if (phone) {
    await transaction
      .delete(verificationCodes)
      .where(eq(verificationCodes.phone, phone));
  }
  await transaction.delete(users).where(isUser);
}
