import { sql } from 'drizzle-orm';
import { pipelineStatement, type Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { revokeUserSessions } from '../sessions/service';
import { type UserErasure, userErasureHook } from '../users/hooks';
import { users } from '../users/tables';
import { verificationCodes } from '../verification/tables';

/** This lock blocks new references to the user, which a handler would miss. */
const lockUser = defineSqlStatement(
  ({ userId }: Placeholders<UserErasure>) =>
    sql`select from ${users} where id = ${userId} for update`,
);

const deleteUser = defineSqlStatement(
  ({ userId }: Placeholders<UserErasure>) => sql`
    with deleted as (delete from ${users} where id = ${userId} returning phone)
    delete from ${verificationCodes} where phone = (select phone from deleted)`,
);

/** Deletes the user and, by cascade and by hook, everything that is theirs. */
export async function eraseUser(
  { runHook }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await pipelineStatement(transaction, lockUser(transaction, { userId }));
  await runHook(transaction, userErasureHook, { userId });
  await revokeUserSessions(transaction, [userId]);
  await pipelineStatement(transaction, deleteUser(transaction, { userId }));
}
