import {
  hasPermission,
  SERVICE_ACTIONS,
  type ServiceStatus,
} from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StaleNotice } from '../../components/StaleNotice';
import { StatusChip } from '../../components/StatusChip';
import { useContract } from '../../hooks/useAccount';
import { useBillingRefresh } from '../../hooks/useBillingRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetTariffsQuery } from '../../services/endpoints/requestsApi';
import { useGetServicesQuery } from '../../services/endpoints/servicesApi';
import type { Tone } from '../../theme/colors';
import { PlanCard } from './PlanCard';
import { isOnTariff } from './tariffMatching';

const STATUS_TONES: Record<ServiceStatus, Tone> = {
  active: 'success',
  suspended: 'warning',
  pending: 'primary',
};

export function ServicesScreen({
  navigation,
}: RootScreenProps<'Services'>): ReactNode {
  const { t } = useTranslation();
  const { id, number, role } = useContract();
  const query = useGetServicesQuery(id);
  const tariffsQuery = useGetTariffsQuery();
  const refresh = useBillingRefresh([query, tariffsQuery]);
  const tariffs = tariffsQuery.data?.items ?? [];

  const requestButtons = (
    <Grid columnCount={2} gap="md">
      {SERVICE_ACTIONS.map(action => (
        <Button
          key={action}
          isSmall
          label={t(`services.${action}.title`)}
          variant={action === 'connect' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('NewServiceRequest', { action })}
        />
      ))}
    </Grid>
  );

  return (
    <Screen
      title={t('services.title')}
      subtitle={t('common.contractNumber', { number })}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      footer={hasPermission(role, 'serviceRequests') && requestButtons}
    >
      <StaleNotice queries={[query]} billingStaleSince={refresh.staleSince} />
      <ListCard
        icon="tag-multiple-outline"
        title={t('services.catalogueTitle')}
        subtitle={t('services.catalogueSubtitle')}
        onPress={() => navigation.navigate('Tariffs')}
      />
      <QueryState
        query={query}
        hasStaleNotice={false}
        emptyState={{
          isEmpty: query.currentData?.items.length === 0,
          icon: 'router-wireless',
          title: t('services.emptyTitle'),
          message: t('services.emptyMessage'),
        }}
      >
        {({ items }) => (
          <Column gap="md">
            <SectionTitle title={t('services.ownServices')} />
            {items.map(service => (
              <PlanCard
                key={service.id}
                kind={service.kind}
                name={service.tariffName}
                monthlyPrice={service.monthlyPrice}
                attributes={
                  tariffs.find(tariff => isOnTariff(service, tariff))
                    ?.attributes
                }
                chip={
                  <StatusChip
                    label={t(`services.statuses.${service.status}`)}
                    tone={STATUS_TONES[service.status]}
                  />
                }
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
