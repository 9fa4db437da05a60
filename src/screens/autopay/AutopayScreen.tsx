import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import { useGetAutopayQuery } from '../../services/endpoints/autopayApi';
import { getVisibleData } from '../../services/queryResult';
import { AutopayForm } from './AutopayForm';

export function AutopayScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetAutopayQuery(useContract().id);
  const autopay = getVisibleData(query);

  return autopay ? (
    <AutopayForm autopay={autopay} query={query} />
  ) : (
    <Screen title={t('autopay.title')} subtitle={t('autopay.subtitle')}>
      <QueryState query={query} />
    </Screen>
  );
}
