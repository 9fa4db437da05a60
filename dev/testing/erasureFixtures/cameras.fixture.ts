import { expect } from 'vitest';
import { addAssignedCamera, createClip } from '../cameras';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async user => {
  const camera = await addAssignedCamera(user);
  await user.api.patch(`/cameras/${camera.id}`, { favourite: true });
  const clip = await createClip(user, camera);
  await expect
    .poll(async () => (await user.api.get(`/clips/${clip.id}`)).body)
    .toMatchObject({ status: 'ready' });
  return [clip.id];
};
