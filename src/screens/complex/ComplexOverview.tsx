import type { ResidentComplex } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ContactCard } from '../../components/ContactCard';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { StaleNotice } from '../../components/StaleNotice';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import {
  useGetManagementRequestsQuery,
  useGetNoticesInfiniteQuery,
} from '../../services/endpoints/complexApi';
import { useGetMetersQuery } from '../../services/endpoints/metersApi';
import type { QueryResult } from '../../services/queryResult';
import { MeterCard } from '../meters/MeterCard';
import { RequestRow } from '../requests/RequestRow';
import { NoticeCard } from './NoticeCard';
import { OverviewSection } from './OverviewSection';

const PREVIEW_ITEM_COUNT = 2;

interface ComplexOverviewProps {
  query: QueryResult;
  complex: ResidentComplex;
  flat: string;
}

export function ComplexOverview({
  query,
  complex,
  flat,
}: ComplexOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contractId = useContract().id;
  const preview = { contractId, limit: PREVIEW_ITEM_COUNT };
  const noticesQuery = useGetNoticesInfiniteQuery(preview);
  const metersQuery = useGetMetersQuery(contractId);
  const requestsQuery = useGetManagementRequestsQuery(preview);
  const queries = [query, noticesQuery, metersQuery, requestsQuery];
  const refresh = useRefresh(queries);

  return (
    <Screen
      title={complex.name}
      subtitle={t('complex.address', {
        address: complex.buildingAddress,
        flat,
      })}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      footer={
        <Button
          label={t('requests.create')}
          onPress={() => navigation.navigate('NewManagementRequest')}
        />
      }
    >
      <StaleNotice queries={queries} />
      {complex.contact && <ContactCard {...complex.contact} />}
      <OverviewSection
        title={t('complex.notices.title')}
        emptyMessage={t('complex.notices.emptyMessage')}
        query={noticesQuery}
        page={noticesQuery.currentData?.pages[0]}
        renderItem={notice => <NoticeCard notice={notice} />}
        onShowAll={() => navigation.navigate('Notices')}
      />
      <OverviewSection
        title={t('meters.title')}
        emptyMessage={t('meters.empty')}
        query={metersQuery}
        page={metersQuery.currentData}
        renderItem={meter => <MeterCard meter={meter} />}
      />
      <OverviewSection
        title={t('complex.requests.title')}
        emptyMessage={t('complex.requests.empty')}
        query={requestsQuery}
        page={requestsQuery.currentData}
        renderItem={request => <RequestRow request={request} />}
        onShowAll={() => navigation.navigate('Requests')}
      />
    </Screen>
  );
}
