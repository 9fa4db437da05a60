import { randomBytes } from 'node:crypto';
import { staffAccountUpdateSchema } from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, runTransaction } from '../../database/connection';
import { endAccountSessions } from './sessions';
import { auditEntries, staffAccounts } from './tables';

export const adminRequestSchema = z.object({
  username: staffAccountUpdateSchema.shape.username,
  fullName: staffAccountUpdateSchema.shape.fullName,
  /** Reactivates an existing admin instead of creating one. */
  isReset: z.boolean(),
});

/** Returns the admin's generated password. */
export async function provisionAdmin(
  database: Database,
  { username, fullName, isReset }: z.output<typeof adminRequestSchema>,
): Promise<string> {
  const password = randomBytes(15).toString('base64url');
  const passwordHash = await hash(password);
  const role = 'admin';
  await runTransaction(database, async transaction => {
    const [account] = isReset
      ? await transaction
          .update(staffAccounts)
          .set({ passwordHash, isActive: true })
          .where(
            and(
              eq(staffAccounts.username, username),
              eq(staffAccounts.role, role),
            ),
          )
          .returning()
      : await transaction
          .insert(staffAccounts)
          .values({ username, fullName, role, passwordHash })
          .onConflictDoNothing()
          .returning();
    if (!account) {
      throw new Error(
        isReset
          ? `no admin has username=${username}`
          : `username=${username} is taken; --reset replaces an admin's password`,
      );
    }
    await endAccountSessions(transaction, account.id);
    await transaction.insert(auditEntries).values({
      resourceName: 'accounts',
      action: isReset ? 'reset-password' : 'create',
      recordId: account.id,
      details: { username, role },
    });
  });
  return password;
}
