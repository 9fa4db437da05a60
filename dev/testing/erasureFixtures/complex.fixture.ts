import { expect } from 'vitest';
import {
  confirmMembership,
  createMeter,
  MANAGEMENT_REQUEST_BODY,
} from '../complex';
import { uploadPhoto } from '../photos';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async (user, backend) => {
  await confirmMembership(user, backend);
  const meterId = await createMeter(user, backend);
  const response = await user.api.post(`/meters/${meterId}/readings`, {
    value: 121,
  });
  expect(response.status).toBeLessThan(300);

  const text = 'The erasable tap in my kitchen leaks';
  await user.api.post('/complex/requests', {
    ...MANAGEMENT_REQUEST_BODY,
    text,
    photoUrls: [(await uploadPhoto(user.api)).url],
  });
  return [text];
};
