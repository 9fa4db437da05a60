import { createCreditedPayment } from '../payments';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async (user, backend) => {
  await createCreditedPayment(backend, user, { amount: 350, saveCard: true });
  const rows = await backend.runSql(
    'select card_token as token from autopays where contract_id = $1',
    [user.contractId],
  );
  return (rows as { token: string }[]).map(row => row.token);
};
