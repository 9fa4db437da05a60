import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { StateMessage } from '../../components/StateMessage';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useRequestBuildingConnectionMutation } from '../../services/endpoints/complexApi';
import type { QueryResult } from '../../services/queryResult';

const FEATURES = [
  { name: 'notices', icon: 'bullhorn-outline' },
  { name: 'requests', icon: 'wrench-outline' },
  { name: 'meters', icon: 'counter' },
] as const;

interface ComplexUnavailableProps {
  query: QueryResult;
  requestedAt: string | null;
}

export function ComplexUnavailable({
  query,
  requestedAt,
}: ComplexUnavailableProps): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const { formatDateTime } = useFormatter();
  const [requestConnection, request] = useRequestBuildingConnectionMutation();

  const footer = requestedAt ? (
    <Notice
      tone="success"
      title={t('complex.unavailable.requestedTitle')}
      message={t('complex.unavailable.requestedMessage', {
        time: formatDateTime(requestedAt),
      })}
    />
  ) : (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={t('complex.unavailable.request')}
        isLoading={request.isLoading}
        onPress={() => requestConnection({ contractId })}
      />
    </>
  );

  return (
    <Screen title={t('complex.title')} subtitle={address} footer={footer}>
      <StaleNotice queries={[query]} />
      <StateMessage
        icon="home-off-outline"
        title={t('complex.unavailable.title')}
        message={t('complex.unavailable.message')}
      />
      <SectionCard>
        {FEATURES.map(({ name, icon }) => (
          <Row key={name}>
            <IconCircle icon={icon} />
            <AppText>{t(`complex.unavailable.${name}`)}</AppText>
          </Row>
        ))}
      </SectionCard>
    </Screen>
  );
}
