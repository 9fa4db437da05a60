import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { type Executor, getOnlyRow } from '../../database/connection';
import { getRow } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import {
  selectBuildingTimeZone,
  type TimeZoneConfig,
} from '../addresses/queries';
import { buildings, flats } from '../addresses/tables';
import { users } from '../users/tables';
import { contracts } from './tables';

export type ContractRecord = typeof contracts.$inferSelect;

/**
 * The sign-in phone of the query's `users` row or, for a password user, the
 * phone that billing holds for its `contracts` row.
 */
export const VERIFIED_PHONE = sql<
  string | null
>`coalesce(${users.phone}, ${contracts.phone})`;

export function selectContractTimeZone(
  config: TimeZoneConfig,
  contractId: string | SQLWrapper,
): SQL<string> {
  return sql`(
    select ${selectBuildingTimeZone(config)} from ${contracts}
    left join ${buildings} on ${buildings.id} = ${contracts.buildingId}
    where ${contracts.id} = ${contractId}
  )`;
}

export function getContract(
  executor: Executor,
  contractId: string,
): Promise<ContractRecord> {
  return getRow(executor, contracts, contractId);
}

type BillingIdentity = Pick<
  ContractRecord,
  'billingAccountId' | 'number' | 'currency'
>;

const selectBillingIdentity = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) => {
    const { id, billingAccountId, number, currency } = contracts;
    return executor
      .select({ billingAccountId, number, currency })
      .from(contracts)
      .where(eq(id, contractId));
  },
);

export async function getBillingIdentity(
  executor: Executor,
  contractId: string,
): Promise<BillingIdentity> {
  return getOnlyRow(await selectBillingIdentity(executor, { contractId }));
}

/** Yields null unless exactly one open contract has `contractNumber`. */
export function selectOpenContractId(
  contractNumber: string | SQL,
): SQL<string | null> {
  return sql`(
    select (array_agg(${contracts.id}))[1] from ${contracts}
    where ${contracts.number} = ${contractNumber} and not ${contracts.isClosed}
    having count(*) = 1
  )`;
}

const lockContractByNumber = defineStatement(
  (executor, { contractNumber }: Placeholders<{ contractNumber: string }>) =>
    executor
      .select()
      .from(contracts)
      .where(eq(contracts.id, selectOpenContractId(contractNumber)))
      .for('share'),
);

/** In a transaction, this delays a concurrent closure or phone change. */
export async function findOpenContract(
  executor: Executor,
  contractNumber: string,
): Promise<ContractRecord | null> {
  const [contract] = await lockContractByNumber(executor, { contractNumber });
  return contract && !contract.isClosed ? contract : null;
}

/** Assigns the contract to a flat, or with a null `flatId` to none. */
export async function assignFlat(
  executor: Executor,
  contractId: string,
  flatId: string | null,
  flatAssignedAt: Date | SQL = NOW,
): Promise<void> {
  const selectParent = (column: SQLWrapper): SQL =>
    sql`(select ${column} from ${flats} where ${flats.id} = ${flatId})`;
  await executor
    .update(contracts)
    .set({
      flatId,
      flatAssignedAt,
      entranceId: selectParent(flats.entranceId),
      buildingId: selectParent(flats.buildingId),
    })
    .where(eq(contracts.id, contractId));
}
