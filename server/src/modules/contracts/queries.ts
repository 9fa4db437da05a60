import { eq, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { type Executor, getOnlyRow } from '../../database/connection';
import { buildings, flats } from '../addresses/tables';
import { contracts } from './tables';

export type ContractRecord = typeof contracts.$inferSelect;

/** The time zone of the `contracts` row of the enclosing query. */
export function selectContractTimeZone(config: Config): SQL<string> {
  const buildingTimeZone = sql`
    select ${buildings.timeZone}
    from ${flats} join ${buildings} on ${buildings.id} = ${flats.buildingId}
    where ${flats.id} = ${contracts.flatId}`;
  return sql`coalesce((${buildingTimeZone}), ${config.OPERATOR_TIME_ZONE})`;
}

export async function getContract(
  executor: Executor,
  contractId: string,
): Promise<ContractRecord> {
  return getOnlyRow(
    await executor.select().from(contracts).where(eq(contracts.id, contractId)),
  );
}

/** Yields null unless exactly one open contract has `contractNumber`. */
export function selectOpenContractId(
  contractNumber: string,
): SQL<string | null> {
  return sql`(
    select (array_agg(${contracts.id}))[1] from ${contracts}
    where ${contracts.number} = ${contractNumber} and not ${contracts.isClosed}
    having count(*) = 1
  )`;
}

/** In a transaction, this delays a concurrent closure or phone change. */
export async function findOpenContract(
  executor: Executor,
  contractNumber: string,
): Promise<ContractRecord | null> {
  const [contract] = await executor
    .select()
    .from(contracts)
    .where(eq(contracts.id, selectOpenContractId(contractNumber)))
    .for('share');
  return contract && !contract.isClosed ? contract : null;
}
