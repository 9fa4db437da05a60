import type { Pass } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { usePassDisplay } from './usePassDisplay';

export function PassRow({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { title, icon, isActive, chip } = usePassDisplay(pass);
  const { guestName, plate, validFrom, validTo } = pass;

  return (
    <ListCard
      icon={icon}
      tone={isActive ? 'primary' : 'muted'}
      title={title}
      subtitle={guestName && plate ? plate : undefined}
      caption={
        validTo
          ? `${formatDateTime(validFrom)} – ${formatDateTime(validTo)}`
          : t('passes.kindTitles.permanent')
      }
      accessory={<StatusChip {...chip} />}
      onPress={() => navigation.navigate('PassDetail', { pass })}
    />
  );
}
