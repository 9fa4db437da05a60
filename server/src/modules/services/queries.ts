import type { Service, ServiceStatus } from '@domivo/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { services } from '../billing/tables';

export interface ServiceQueries {
  listServices(contractId: string): Promise<Service[]>;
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
