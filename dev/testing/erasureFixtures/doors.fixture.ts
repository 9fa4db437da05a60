import { getIntercom } from '../doors';
import type { ErasureFixture } from './ErasureFixture';

/** An opened door, and a pass with which a car has entered. */
export const createUserData: ErasureFixture = async (user, { control }) => {
  const { api, contractId } = user;
  const plate = 'K987MT154';
  const guestName = 'Erasable Guest';
  await api.post(`/doors/${(await getIntercom(user)).doorId}/open`);
  await api.post('/passes', { kind: 'permanent', plate, guestName });
  await control.post('/plates', { contractId, plate });
  return [plate, guestName];
};
