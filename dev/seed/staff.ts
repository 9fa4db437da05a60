import { randomUUID } from 'node:crypto';
import { isComplexRole, STAFF_ROLES, type StaffRole } from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import {
  type Executor,
  getOnlyRow,
} from '../../server/src/database/connection';
import {
  buildings,
  complexes,
  flats,
} from '../../server/src/modules/addresses/tables';
import { findOpenContract } from '../../server/src/modules/contracts/queries';
import { contracts } from '../../server/src/modules/contracts/tables';
import { createStaffSession } from '../../server/src/modules/staff/sessions';
import { staffAccounts } from '../../server/src/modules/staff/tables';
import type { DevContext } from '../DevContext';
import { TEST_LOGINS } from './testLogins';

export const STAFF_TEST_PASSWORD = 'domivo-staff';

const STAFF_TEST_NAMES: Record<StaffRole, string> = {
  admin: 'Irina Belova',
  agent: 'Oleg Markov',
  dispatcher: 'Natalia Frolova',
  guard: 'Viktor Gromov',
};

export const STAFF_TEST_LOGINS = STAFF_ROLES.map(role => ({
  role,
  username: role,
  password: STAFF_TEST_PASSWORD,
  fullName: STAFF_TEST_NAMES[role],
}));

export interface StaffMember {
  accountId: string;
  username: string;
  password: string;
  complexId: string | null;
  /** The value of the session cookie. */
  sessionToken: string;
}

export interface StaffMemberOptions {
  role: StaffRole;
  /** Its complex is a dispatcher's or guard's; by default, a new empty one. */
  contractId?: string;
  username?: string;
}

export type ContractAddress = Record<
  'complexId' | 'buildingId' | 'entranceId' | 'flatId',
  string
>;

let passwordHash: string | undefined;

export async function getContractAddress(
  executor: Executor,
  contractId: string,
): Promise<ContractAddress> {
  return getOnlyRow(
    await executor
      .select({
        complexId: buildings.complexId,
        buildingId: flats.buildingId,
        entranceId: flats.entranceId,
        flatId: flats.id,
      })
      .from(contracts)
      .innerJoin(flats, eq(flats.id, contracts.flatId))
      .innerJoin(buildings, eq(buildings.id, flats.buildingId))
      .where(eq(contracts.id, contractId)),
  );
}

async function resolveComplexId(
  executor: Executor,
  contractId?: string,
): Promise<string> {
  if (contractId) {
    return (await getContractAddress(executor, contractId)).complexId;
  }
  const name = `Birch Grove ${randomUUID()}`;
  return getOnlyRow(
    await executor.insert(complexes).values({ name }).returning(),
  ).id;
}

/** Creates a staff account and signs it in. */
export async function createStaffMember(
  { context: { database, config } }: DevContext,
  { role, contractId, username = randomUUID() }: StaffMemberOptions,
): Promise<StaffMember> {
  passwordHash ??= await hash(STAFF_TEST_PASSWORD);
  const complexId = isComplexRole(role)
    ? await resolveComplexId(database, contractId)
    : null;
  const fullName = STAFF_TEST_NAMES[role];
  const { id: accountId } = getOnlyRow(
    await database
      .insert(staffAccounts)
      .values({ username, fullName, role, complexId, passwordHash })
      .returning(),
  );
  return {
    accountId,
    username,
    password: STAFF_TEST_PASSWORD,
    complexId,
    sessionToken: await createStaffSession(database, config, accountId),
  };
}

/** Creates one login per role, in the first test login's complex. */
export async function seedStaffLogins(devContext: DevContext): Promise<void> {
  const { database } = devContext.context;
  if ((await database.$count(staffAccounts)) > 0) {
    return;
  }
  const [{ contractNumber }] = TEST_LOGINS;
  const contractId = (await findOpenContract(database, contractNumber))?.id;
  for (const login of STAFF_TEST_LOGINS) {
    await createStaffMember(devContext, { ...login, contractId });
  }
}
