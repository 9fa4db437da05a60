import { createLostCredit } from '../../seed/lostCredits';
import type { TestBackend, TestSubscriber } from '../testBackend';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

function getContractId({ contractId }: TestSubscriber): string {
  return contractId;
}

function createPayment(
  { contractId }: TestSubscriber,
  backend: TestBackend,
): Promise<string> {
  return createLostCredit(backend, contractId, 350_00);
}

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases('subscribers', ['agent'], getContractId),
  ...createActionCases(
    'subscribers',
    'reset-password',
    ['agent'],
    getContractId,
    {
      password: 'another-password',
    },
  ),
  ...createReadCases('payments', ['agent'], createPayment),
  ...createActionCases('payments', 'resend-credit', ['agent'], createPayment),
};
