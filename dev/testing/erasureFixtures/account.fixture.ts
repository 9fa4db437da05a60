import { verifyCredentials } from '../signIn';
import type { ErasureFixture } from './ErasureFixture';

/** The auth session, an unused authorization code and an unused SMS code. */
export const createUserData: ErasureFixture = async (
  { phone, userId },
  backend,
) => {
  await backend.api.post('/auth/code', { phone });
  await verifyCredentials(backend, {
    phone,
    code: await backend.readSmsCode(phone),
  });
  await backend.runSql('delete from attempt_counters');
  await backend.api.post('/auth/code', { phone });
  const sessions = await backend.runSql(
    'select id from auth_sessions where user_id = $1',
    [userId],
  );
  return (sessions as { id: string }[]).map(session => session.id);
};
