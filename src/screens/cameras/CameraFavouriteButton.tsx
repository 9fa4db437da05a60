import type { Camera } from '@domivo/domain';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { showToast } from '../../components/ToastHost';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useUpdateCameraMutation } from '../../services/endpoints/camerasApi';

export function CameraFavouriteButton({
  camera,
}: {
  camera: Camera;
}): ReactNode {
  const getErrorMessage = useErrorMessage();
  const [updateCamera] = useUpdateCameraMutation();

  async function setFavourite(favourite: boolean): Promise<void> {
    const { error } = await updateCamera({ camera, body: { favourite } });
    if (error) {
      showToast('error', getErrorMessage(error));
    }
  }

  return (
    <FavouriteButton
      name={camera.name}
      isFavourite={camera.favourite}
      onChange={setFavourite}
    />
  );
}
