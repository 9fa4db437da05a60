import type { Camera } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { useContract } from '../../hooks/useAccount';
import { CACHE_FIRST } from '../../services/api';
import { useGetCamerasQuery } from '../../services/endpoints/camerasApi';
import { getVisibleData } from '../../services/queryResult';

interface CameraGateProps {
  cameraId: string;
  children(camera: Camera): ReactNode;
}

/** Renders a camera's screen for as long as the camera is in the list. */
export function CameraGate({ cameraId, children }: CameraGateProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetCamerasQuery(useContract().id, CACHE_FIRST);
  const camera = getVisibleData(query)?.items.find(({ id }) => id === cameraId);

  return camera ? (
    children(camera)
  ) : (
    <Screen>
      <QueryState
        query={query}
        emptyState={{
          isEmpty: true,
          icon: 'cctv-off',
          title: t('cameras.missingTitle'),
          message: t('cameras.missingMessage'),
        }}
      />
    </Screen>
  );
}
