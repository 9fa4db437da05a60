import type { ServiceKind, ServiceStatus } from '@domivo/domain';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { services } from '../billing/tables';

/** The best status among the contract's services of `kind`; null without one. */
export function selectServiceStatus(
  contractId: SQLWrapper | string,
  kind: ServiceKind,
): SQL<ServiceStatus | null> {
  // The enum's order is active, suspended, pending.
  return sql`(
    select min(service.status) from ${services} service
    where service.contract_id = ${contractId}
      and service.kind = ${kind} and service.status <> 'terminated'
  )`;
}

export async function getServiceStatus(
  executor: Executor,
  contractId: string,
  kind: ServiceKind,
): Promise<ServiceStatus | null> {
  const { rows } = await executor.execute<{ status: ServiceStatus | null }>(
    sql`select ${selectServiceStatus(contractId, kind)} as status`,
  );
  return getOnlyRow(rows).status;
}

export async function assertServiceActive(
  executor: Executor,
  contractId: string,
  kind: ServiceKind,
): Promise<void> {
  const status = await getServiceStatus(executor, contractId, kind);
  if (status !== 'active') {
    throw new ProblemError(
      status === 'suspended' ? 'service_suspended' : 'service_not_connected',
      `service kind=${kind} has status=${status}`,
    );
  }
}
