import { invitePhone } from '../household';
import type { ErasureFixture } from './ErasureFixture';

/** An invitation that the user sent, and one to the user's phone. */
export const createUserData: ErasureFixture = async (user, backend) => {
  const names = ['Sent to Agrippina', 'Received as Varfolomey'];
  await invitePhone(user, '+79005559002', { name: names[0] });
  await invitePhone(await backend.createSubscriber(), user.phone, {
    name: names[1],
  });
  return names;
};
