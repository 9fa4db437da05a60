import type { ReactNode } from 'react';
import { useContract } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { CACHE_FIRST } from '../../services/api';
import { useGetTariffsQuery } from '../../services/endpoints/requestsApi';
import { useGetServicesQuery } from '../../services/endpoints/servicesApi';
import { ServiceRequestForm } from './ServiceRequestForm';
import { TariffComparison } from './TariffComparison';
import { canChangeToTariff, isOnTariff } from './tariffMatching';
import { useProductFactory } from './useRequestableProducts';

export function TariffChangeScreen({
  route,
}: RootScreenProps<'TariffChange'>): ReactNode {
  const { tariffId, serviceId } = route.params;
  const createProduct = useProductFactory();
  const query = useGetServicesQuery(useContract().id, CACHE_FIRST);
  const tariffs =
    useGetTariffsQuery(undefined, CACHE_FIRST).currentData?.items ?? [];
  const tariff = tariffs.find(({ id }) => id === tariffId);
  const services = (query.currentData?.items ?? []).filter(
    service => tariff && canChangeToTariff(service, tariff),
  );

  function renderComparison(selectedServiceId: string): ReactNode {
    const service = services.find(({ id }) => id === selectedServiceId);
    if (!service || !tariff) {
      return null;
    }
    const currentTariff = tariffs.find(item => isOnTariff(service, item));
    return (
      <TariffComparison
        service={service}
        serviceAttributes={currentTariff?.attributes ?? []}
        tariff={tariff}
      />
    );
  }

  return (
    <ServiceRequestForm
      purpose="change"
      fixedValues={{ action: 'connect', tariffId }}
      products={services.map(service =>
        createProduct('serviceId', service.tariffName, service),
      )}
      query={query}
      productId={serviceId}
      renderSummary={renderComparison}
    />
  );
}
