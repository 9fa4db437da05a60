import { eq } from 'drizzle-orm';
import { selectOpenContractId } from '../../server/src/modules/contracts/queries';
import { contractLinks } from '../../server/src/modules/contracts/tables';
import { upsertUser } from '../../server/src/modules/users/queries';
import { users } from '../../server/src/modules/users/tables';
import type { DevContext } from '../DevContext';
import { TEST_LOGINS } from './testLogins';

const MEMBERS = [
  { phone: '+79005550111', memberName: 'Mikhail', role: 'member' },
  { phone: '+79005550112', memberName: 'Olga, nanny', role: 'access_only' },
] as const;

/** Gives the first test login a member of each role, once. */
export async function seedHousehold({
  context: { database },
}: DevContext): Promise<void> {
  if (await database.$count(users, eq(users.phone, MEMBERS[0].phone))) {
    return;
  }
  const [owner] = TEST_LOGINS;
  for (const { phone, ...link } of MEMBERS) {
    await database.insert(contractLinks).values({
      ...link,
      userId: await upsertUser(database, { phone }, 'en'),
      contractId: selectOpenContractId(owner.contractNumber),
      confirmedPhone: owner.phone,
    });
  }
}
