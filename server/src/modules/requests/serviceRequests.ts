import type { ServiceRequestCreation } from '@domivo/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { getOnlyRow, type Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  defineStatement,
  type Placeholders,
} from '../../database/statements';
import { createFieldProblem, requireFound } from '../../http/problems';
import { services } from '../billing/tables';
import type { ContractUser } from '../contracts/links';
import { selectContractTimeZone } from '../contracts/queries';
import { tariffs } from '../tariffs/tables';
import { createRequest } from './service';
import type { RequestRecord } from './tables';

type ServiceRequestValues = ServiceRequestCreation & ContractUser;

type Product = Pick<RequestRecord, 'serviceKind' | 'tariffName'>;

const lockPublishedTariff = defineStatement(
  (executor, { tariffId }: Placeholders<ServiceRequestValues>) =>
    executor
      .select({ serviceKind: tariffs.kind, tariffName: tariffs.name })
      .from(tariffs)
      .where(and(eq(tariffs.id, tariffId), tariffs.isPublished))
      .for('key share'),
);

const selectContractService = defineStatement(
  (executor, { contractId, serviceId }: Placeholders<ServiceRequestValues>) =>
    executor
      .select({ serviceKind: services.kind, tariffName: services.tariffName })
      .from(services)
      .where(
        and(
          eq(services.id, serviceId),
          eq(services.contractId, contractId),
          ne(services.status, 'terminated'),
        ),
      ),
);

const selectLocalDate = defineSqlStatement(
  (
    values: Placeholders<{
      contractId: string;
      instant: Date;
      OPERATOR_TIME_ZONE: string;
    }>,
  ) => sql<{ today: string }>`
    select (${values.instant}::timestamptz
      at time zone ${selectContractTimeZone(values, values.contractId)})::date as today`,
);

/** A request that names both a service and a tariff is a tariff change. */
async function getRequestedProduct(
  transaction: Transaction,
  values: ServiceRequestValues,
): Promise<Partial<Product & Pick<RequestRecord, 'previousTariffName'>>> {
  const { serviceId, tariffId } = values;
  const service = serviceId
    ? requireFound(
        (await selectContractService(transaction, values))[0],
        'service',
        serviceId,
      )
    : null;
  const tariff = tariffId
    ? requireFound(
        (await lockPublishedTariff(transaction, values))[0],
        'tariff',
        tariffId,
      )
    : null;
  if (!service || !tariff) {
    return { ...service, ...tariff };
  }
  if (
    service.serviceKind !== tariff.serviceKind ||
    service.tariffName === tariff.tariffName
  ) {
    throw createFieldProblem([{ field: 'tariffId', code: 'invalid_value' }]);
  }
  return { ...tariff, previousTariffName: service.tariffName };
}

export async function createServiceRequest(
  transaction: Transaction,
  config: Config,
  values: ServiceRequestValues,
): Promise<RequestRecord> {
  const { rows } = await selectLocalDate(transaction, {
    contractId: values.contractId,
    instant: new Date(),
    OPERATOR_TIME_ZONE: config.OPERATOR_TIME_ZONE,
  });
  if (values.desiredDate < getOnlyRow(rows).today) {
    throw createFieldProblem([
      { field: 'desiredDate', code: 'date_before_today' },
    ]);
  }
  return createRequest(transaction, {
    ...values,
    ...(await getRequestedProduct(transaction, values)),
    type: 'service',
    text: values.comment,
  });
}
