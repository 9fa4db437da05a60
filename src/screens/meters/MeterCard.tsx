import type { Meter } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { useFormatter } from '../../hooks/useFormatter';
import { useMeterDisplay } from './useMeterDisplay';

export function MeterCard({ meter }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { icon, tone, name, formatQuantity } = useMeterDisplay(meter.kind);
  const { value, takenAt } = meter.lastReading;
  return (
    <ListCard
      icon={icon}
      tone={tone}
      title={name}
      subtitle={t('meters.serial', { serial: meter.serial })}
      caption={t('meters.sentAt', { time: formatDateTime(takenAt) })}
      accessory={<AppText variant="rowTitle">{formatQuantity(value)}</AppText>}
      onPress={() => navigation.navigate('Meter', { meterId: meter.id })}
    />
  );
}
