import type { Camera } from '@domivo/domain';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../components/FavouriteButton';
import { useResultToast } from '../../hooks/useResultToast';
import { useUpdateCameraMutation } from '../../services/endpoints/camerasApi';

export function CameraFavouriteButton({
  camera,
}: {
  camera: Camera;
}): ReactNode {
  const showResult = useResultToast();
  const [updateCamera] = useUpdateCameraMutation();

  async function setFavourite(favourite: boolean): Promise<void> {
    showResult(await updateCamera({ camera, body: { favourite } }));
  }

  return (
    <FavouriteButton
      name={camera.name}
      isFavourite={camera.favourite}
      onChange={setFavourite}
    />
  );
}
