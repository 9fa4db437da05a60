import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import { useGetComplexQuery } from '../../services/endpoints/complexApi';
import { getVisibleData } from '../../services/queryResult';
import { ComplexOverview } from './ComplexOverview';
import { ComplexUnavailable } from './ComplexUnavailable';
import { RegistrationForm } from './RegistrationForm';

export function ComplexScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetComplexQuery(useContract().id);
  const state = getVisibleData(query);

  if (!state) {
    return (
      <Screen title={t('complex.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const { complex, membership, connectionRequestedAt } = state;
  if (!complex) {
    return (
      <ComplexUnavailable query={query} requestedAt={connectionRequestedAt} />
    );
  }
  return membership?.status === 'confirmed' ? (
    <ComplexOverview query={query} complex={complex} flat={membership.flat} />
  ) : (
    <RegistrationForm
      query={query}
      complex={complex}
      pendingFlat={membership?.flat}
    />
  );
}
