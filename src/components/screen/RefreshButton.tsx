import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import type { Refresh } from './useScrollProps';

/** The header action that does what pull to refresh does, without a gesture. */
export function RefreshButton({ refresh }: { refresh: Refresh }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      isLoading={refresh.isRefreshing}
      onPress={refresh.start}
    />
  );
}
