import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetMeterQuery } from '../../services/endpoints/metersApi';
import { getVisibleData } from '../../services/queryResult';
import { ReadingForm } from './ReadingForm';

export function MeterScreen({ route }: RootScreenProps<'Meter'>): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const query = useGetMeterQuery({ contractId, ...route.params });
  const [isCorrection, setIsCorrection] = useState(false);
  const meter = getVisibleData(query);

  return meter ? (
    <ReadingForm
      // Each mode and each reading starts without the previous form's errors.
      key={`${meter.lastReading.id}/${isCorrection}`}
      meter={meter}
      query={query}
      isCorrection={isCorrection && meter.isLastReadingCorrectable}
      onModeChange={setIsCorrection}
    />
  ) : (
    <Screen title={t('meters.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
