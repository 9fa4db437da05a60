import type { Service, ServiceStatus } from '@domivo/domain';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { services } from '../billing/tables';
import { contracts } from '../contracts/tables';

export interface ServiceQueries {
  listServices(contractId: string): Promise<Service[]>;
}

/** Sum of the active services' prices for the enclosing query's contract. */
export function selectMonthlyFee(): SQL<number> {
  const feeQuery = sql`
    select sum(${services.monthlyPrice}) from ${services}
    where ${services.contractId} = ${contracts.id} and ${services.status} = 'active'`;
  return sql`coalesce((${feeQuery}), 0)`.mapWith(Number);
}

export function prepareServiceQueries(database: Database): ServiceQueries {
  const listQuery = database
    .select({
      id: services.id,
      contractId: services.contractId,
      kind: services.kind,
      tariffName: services.tariffName,
      monthlyPrice: services.monthlyPrice,
      status: sql<ServiceStatus>`${services.status}`,
    })
    .from(services)
    .where(
      and(
        eq(services.contractId, sql.placeholder('contractId')),
        ne(services.status, 'terminated'),
      ),
    )
    .orderBy(services.kind, services.tariffName)
    .prepare('select_services');

  return { listServices: contractId => listQuery.execute({ contractId }) };
}
