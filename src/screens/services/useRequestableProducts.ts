import type {
  Service,
  ServiceAction,
  ServiceRequestCreation,
} from '@domivo/domain';
import { useTranslation } from 'react-i18next';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetTariffsQuery } from '../../services/endpoints/requestsApi';
import { useGetServicesQuery } from '../../services/endpoints/servicesApi';
import type { QueryResult } from '../../services/queryResult';
import { isOnTariff } from './tariffMatching';

/** A service or a tariff, as an option of the request form. */
export interface Product {
  value: string;
  label: string;
  description: string;
  /** The request's field that takes `value`. */
  idField: keyof Pick<ServiceRequestCreation, 'serviceId' | 'tariffId'>;
}

type ProductFactory = (
  idField: Product['idField'],
  name: string,
  source: Pick<Service, 'id' | 'kind' | 'monthlyPrice'>,
) => Product;

export function useProductFactory(): ProductFactory {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  return (idField, name, { id, kind, monthlyPrice }) => ({
    idField,
    value: id,
    label: `${t(`common.serviceKinds.${kind}`)} · ${name}`,
    description:
      formatAmount(monthlyPrice, { isCompact: true }) + t('services.perMonth'),
  });
}

/**
 * An active service can be suspended. A suspended one can be connected, and so
 * can a tariff that the contract lacks. `query` has data once both lists do.
 */
export function useRequestableProducts(action: ServiceAction): {
  products: Product[];
  query: QueryResult;
} {
  const createProduct = useProductFactory();
  const isConnection = action === 'connect';
  const servicesQuery = useGetServicesQuery(useContract().id);
  const tariffsQuery = useGetTariffsQuery(undefined, { skip: !isConnection });
  const services = servicesQuery.currentData?.items ?? [];
  const tariffs = tariffsQuery.currentData?.items ?? [];

  return {
    query:
      isConnection && servicesQuery.currentData ? tariffsQuery : servicesQuery,
    products: [
      ...services
        .filter(
          ({ status }) => status === (isConnection ? 'suspended' : 'active'),
        )
        .map(service =>
          createProduct('serviceId', service.tariffName, service),
        ),
      ...tariffs
        .filter(
          tariff => !services.some(service => isOnTariff(service, tariff)),
        )
        .map(tariff => createProduct('tariffId', tariff.name, tariff)),
    ],
  };
}
