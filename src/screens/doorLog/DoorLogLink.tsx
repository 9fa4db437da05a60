import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';

export function DoorLogLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      icon="history"
      title={t('doorLog.title')}
      subtitle={t('doorLog.summary')}
      onPress={() => navigation.navigate('DoorLog')}
    />
  );
}
