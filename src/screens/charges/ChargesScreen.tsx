import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentButton } from '../../components/DocumentButton';
import { MonthPager } from '../../components/MonthPager';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { StaleNotice } from '../../components/StaleNotice';
import { useContract } from '../../hooks/useAccount';
import { useBillingRefresh } from '../../hooks/useBillingRefresh';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useGetChargesInfiniteQuery,
  useGetChargeSummaryQuery,
} from '../../services/endpoints/chargesApi';
import { listPageItems } from '../../services/paging';
import { BalanceSummary } from './BalanceSummary';
import { ChargeRow } from './ChargeRow';
import { getChartEndMonth } from './chartPeriod';
import { MonthTotals } from './MonthTotals';
import { ServiceFilter } from './ServiceFilter';
import { SpendingChart } from './SpendingChart';

export function ChargesScreen({
  navigation,
}: RootScreenProps<'Charges'>): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, number } = useContract();
  const currentMonth = useFormatter().getCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const [serviceId, setServiceId] = useState<string>();

  const summaryQuery = useGetChargeSummaryQuery({
    contractId,
    serviceId,
    month: getChartEndMonth(month, currentMonth),
  });
  const chargesQuery = useGetChargesInfiniteQuery({
    contractId,
    serviceId,
    month,
  });
  const queries = [summaryQuery, chargesQuery];
  const refetch = (): Promise<unknown> =>
    Promise.all(queries.map(query => query.refetch()));
  const refresh = useBillingRefresh(queries);
  const charges = listPageItems(chargesQuery);

  const emptyAction = serviceId
    ? {
        label: t('charges.showAllServices'),
        onPress: () => setServiceId(undefined),
      }
    : {
        label: t('charges.makePayment'),
        onPress: () => navigation.navigate('Pay'),
      };

  return (
    <ListScreen
      title={t('charges.title')}
      subtitle={t('common.contractNumber', { number })}
      headerAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      items={charges}
      paging={chargesQuery}
      renderItem={charge => <ChargeRow charge={charge} />}
    >
      <StaleNotice queries={queries} billingStaleSince={refresh.staleSince} />
      <BalanceSummary />
      <ServiceFilter serviceId={serviceId} onSelect={setServiceId} />
      <SectionCard>
        <MonthPager
          month={month}
          firstMonth={summaryQuery.data?.earliestMonth ?? currentMonth}
          lastMonth={currentMonth}
          onSelect={setMonth}
        />
        <QueryState query={{ ...summaryQuery, refetch }} hasStaleNotice={false}>
          {({ months }) => (
            <>
              <SpendingChart
                months={months}
                selectedMonth={month}
                onSelect={setMonth}
              />
              <MonthTotals
                summary={months.find(summary => summary.month === month)}
              />
              <DocumentButton
                label={t('documents.statement')}
                path={`/statements/${month}?contractId=${contractId}`}
                fileName={`statement-${month}.pdf`}
              />
            </>
          )}
        </QueryState>
      </SectionCard>
      {/* Until one query has data, the card above reports for both. */}
      {queries.some(query => query.currentData) && (
        <QueryState
          query={chargesQuery}
          hasStaleNotice={false}
          emptyState={{
            isEmpty: charges.length === 0,
            icon: 'receipt-text-outline',
            title: t('charges.emptyTitle'),
            message: t(
              serviceId
                ? 'charges.emptyServiceMessage'
                : 'charges.emptyMessage',
            ),
            action: emptyAction,
          }}
        >
          {() => <SectionTitle title={t('charges.transactions')} />}
        </QueryState>
      )}
    </ListScreen>
  );
}
