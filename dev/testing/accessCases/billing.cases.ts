import type { Charge, Page } from '@domivo/domain';
import { createPendingPayment } from '../payments';
import { type AccessCases, createContractCase } from './AccessCase';

const BILLING_ROLES = ['owner', 'member'] as const;

export const accessCases: AccessCases = {
  'POST /contracts/synchronize': createContractCase(
    BILLING_ROLES,
    '/contracts/synchronize',
    {},
  ),
  'GET /services': createContractCase(BILLING_ROLES, '/services'),
  'GET /charges': createContractCase(BILLING_ROLES, '/charges'),
  'GET /charges/summary': createContractCase(BILLING_ROLES, '/charges/summary'),
  'GET /charges/{id}': {
    permittedRoles: BILLING_ROLES,
    async prepareRequest({ api, contractId }, { control }) {
      await control.post('/charges', {
        contractId,
        amount: 1,
        postedAt: '2025-03-04',
      });
      const { body } = await api.get('/charges?month=2025-03');
      return { path: `/charges/${(body as Page<Charge>).items[0]?.id}` };
    },
  },
  'POST /payments': createContractCase(BILLING_ROLES, '/payments', {
    amount: 350,
  }),
  'GET /payments/{id}': {
    permittedRoles: BILLING_ROLES,
    prepareRequest: async owner => ({
      path: `/payments/${(await createPendingPayment(owner)).id}`,
    }),
  },
  'GET /autopay': createContractCase(['owner'], '/autopay'),
  'PUT /autopay': createContractCase(['owner'], '/autopay', {
    enabled: false,
    threshold: 0,
    topUp: 500,
  }),
  'DELETE /autopay/card': createContractCase(['owner'], '/autopay/card'),
};
