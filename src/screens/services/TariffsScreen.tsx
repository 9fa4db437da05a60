import { hasPermission, type ServiceKind, type Tariff } from '@domivo/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { StatusChip } from '../../components/StatusChip';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { CACHE_FIRST } from '../../services/api';
import { useGetTariffsQuery } from '../../services/endpoints/requestsApi';
import { useGetServicesQuery } from '../../services/endpoints/servicesApi';
import { PlanCard } from './PlanCard';
import { canChangeToTariff, isOnTariff } from './tariffMatching';

export function TariffsScreen({
  navigation,
}: RootScreenProps<'Tariffs'>): ReactNode {
  const { t } = useTranslation();
  const { id, role } = useContract();
  const query = useGetTariffsQuery(undefined, CACHE_FIRST);
  const services =
    useGetServicesQuery(id, CACHE_FIRST).currentData?.items ?? [];
  const [selectedKind, setSelectedKind] = useState<ServiceKind>();

  const tariffs = query.currentData?.items ?? [];
  const kinds = [...new Set(tariffs.map(({ kind }) => kind))];
  const visibleKind = kinds.find(kind => kind === selectedKind) ?? kinds[0];

  function renderTariff(tariff: Tariff): ReactElement {
    const isCurrent = services.some(service => isOnTariff(service, tariff));
    const serviceId = services.find(service =>
      canChangeToTariff(service, tariff),
    )?.id;
    return (
      <PlanCard
        {...tariff}
        isHighlighted={isCurrent}
        chip={
          isCurrent && (
            <StatusChip label={t('services.currentTariff')} tone="primary" />
          )
        }
      >
        {!isCurrent && hasPermission(role, 'serviceRequests') && (
          <Button
            isSmall
            variant="secondary"
            label={t(
              serviceId ? 'tariffChange.compare' : 'services.connect.title',
            )}
            onPress={() =>
              serviceId
                ? navigation.navigate('TariffChange', {
                    tariffId: tariff.id,
                    serviceId,
                  })
                : navigation.navigate('NewServiceRequest', {
                    action: 'connect',
                    productId: tariff.id,
                  })
            }
          />
        )}
      </PlanCard>
    );
  }

  return (
    <ListScreen
      title={t('services.catalogueTitle')}
      subtitle={t('services.catalogueSubtitle')}
      refresh={useRefresh([query])}
      items={tariffs.filter(({ kind }) => kind === visibleKind)}
      renderItem={renderTariff}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: tariffs.length === 0,
          icon: 'tag-multiple-outline',
          title: t('services.emptyCatalogueTitle'),
          message: t('services.askSupport'),
          action: {
            label: t('support.write'),
            onPress: () => navigation.navigate('NewTicket'),
          },
        }}
      >
        {() => (
          <UnderlineTabs
            label={t('services.service')}
            tabs={kinds.map(kind => ({
              value: kind,
              label: t(`common.serviceKinds.${kind}`),
            }))}
            selectedValue={visibleKind}
            onSelect={setSelectedKind}
          />
        )}
      </QueryState>
    </ListScreen>
  );
}
