import { expect } from 'vitest';
import { confirmMembership, createMeter } from '../complex';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async (user, backend) => {
  await confirmMembership(user, backend);
  const meterId = await createMeter(user, backend);
  const response = await user.api.post(`/meters/${meterId}/readings`, {
    value: 121,
  });
  expect(response.status).toBeLessThan(300);
  return [];
};
