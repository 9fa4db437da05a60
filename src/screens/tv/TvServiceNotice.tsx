import type { ServiceStatus } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';

/** Says why channels do not play, unless the TV service is active. */
export function TvServiceNotice({
  status,
}: {
  status: ServiceStatus | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    status !== 'active' && (
      <Column gap="sm">
        <Notice
          tone={status === 'suspended' ? 'warning' : 'primary'}
          message={t(`tv.service.${status ?? 'absent'}`)}
        />
        <Button
          label={t('tv.openServices')}
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('Services')}
        />
      </Column>
    )
  );
}
