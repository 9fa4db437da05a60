import type { ServiceKind } from '@domivo/domain';
import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings } from '../addresses/tables';
import { charges, services } from '../billing/tables';
import type { ContractRecord } from '../contracts/queries';
import { contracts } from '../contracts/tables';

export type DocumentContract = ContractRecord & { timeZone: string };

export type StatementRow = typeof charges.$inferSelect & {
  serviceKind: ServiceKind | null;
};

export async function getDocumentContract(
  { database, config }: ServerContext,
  contractId: string,
): Promise<DocumentContract> {
  return getOnlyRow(
    await database
      .select({
        ...getTableColumns(contracts),
        timeZone: selectBuildingTimeZone(config),
      })
      .from(contracts)
      .leftJoin(buildings, eq(buildings.id, contracts.buildingId))
      .where(eq(contracts.id, contractId)),
  );
}

/** Returns every row of `month` in the contract's zone, oldest first. */
export function listStatementRows(
  database: Database,
  { id, timeZone }: DocumentContract,
  month: string,
): Promise<StatementRow[]> {
  const monthStart = sql`(${month} || '-01')::timestamp`;
  return database
    .select({ ...getTableColumns(charges), serviceKind: services.kind })
    .from(charges)
    .leftJoin(services, eq(services.id, charges.serviceId))
    .where(
      and(
        eq(charges.contractId, id),
        gte(charges.postedAt, sql`${monthStart} at time zone ${timeZone}`),
        lt(
          charges.postedAt,
          sql`(${monthStart} + interval '1 month') at time zone ${timeZone}`,
        ),
      ),
    )
    .orderBy(charges.postedAt, charges.id);
}
