import { getIntercom } from '../doors';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async user => {
  await user.api.post(`/doors/${(await getIntercom(user)).doorId}/open`);
  return [];
};
