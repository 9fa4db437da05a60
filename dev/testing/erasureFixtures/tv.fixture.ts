import { expect } from 'vitest';
import { createChannel } from '../channels';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async ({ api }, backend) => {
  const { id } = await createChannel(backend);
  const response = await api.patch(`/channels/${id}`, { favourite: true });
  expect(response.status).toBe(204);
  return [];
};
