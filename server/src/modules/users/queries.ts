import type { Language } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/connection';
import { users } from './tables';

/** A phone user and a contract's password user are always distinct users. */
export type UserIdentity = { phone: string } | { contractId: string };

export function getAuthSubject(identity: UserIdentity): string {
  return 'phone' in identity
    ? `phone:${identity.phone}`
    : `password:${identity.contractId}`;
}

/** Returns the id of the user with `identity`, creating the user if needed. */
export async function upsertUser(
  executor: Executor,
  identity: UserIdentity,
  language: Language,
): Promise<string> {
  const phone = 'phone' in identity ? identity.phone : null;
  const rows = await executor
    .insert(users)
    .values({
      authSubject: getAuthSubject(identity),
      phone,
      language,
      // An invitation can precede its user. The household module maintains the flag.
      hasInvitations: sql`exists (select from household_invitations where phone = ${phone})`,
    })
    .onConflictDoUpdate({ target: users.authSubject, set: { language } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}
