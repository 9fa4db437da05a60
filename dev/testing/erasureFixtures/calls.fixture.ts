import { expect } from 'vitest';
import { ringFlat } from '../calls';
import type { ErasureFixture } from './ErasureFixture';

/** One call that the user answered and one that the user declined. */
export const createUserData: ErasureFixture = async (user, backend) => {
  const { api } = user;
  const call = await ringFlat(user, backend);
  const responses = [
    await api.post(`${call.path}/answer`, call.answer),
    await api.post(`${call.path}/hang-up`),
    await api.post(`${(await ringFlat(user, backend)).path}/decline`),
  ];
  expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
  return [];
};
