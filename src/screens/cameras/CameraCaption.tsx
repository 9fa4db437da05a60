import type { Camera } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';

export function CameraCaption({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText color="muted">
      {camera.isCommon && `${t('cameras.common')} · `}
      {t('cameras.retention', { dayCount: camera.retentionDays })}
    </AppText>
  );
}
