import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** For a user without a contract, who has no Profile. */
export function DataDeletionButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('profile.deletion.title')}
      variant="text"
      isSmall
      onPress={() => navigation.navigate('DataDeletion')}
    />
  );
}
