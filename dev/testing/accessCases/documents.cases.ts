import type { Charge, Page } from '@domivo/domain';
import { createCreditedPayment } from '../payments';
import { type AccessCases, createContractCase } from './AccessCase';

const permittedRoles = ['owner', 'member'] as const;

export const accessCases: AccessCases = {
  'GET /statements/{month}': createContractCase(
    permittedRoles,
    '/statements/2025-03',
  ),
  'GET /payments/{id}/receipt': {
    permittedRoles,
    prepareRequest: async (owner, backend) => ({
      path: `/payments/${(await createCreditedPayment(backend, owner)).id}/receipt`,
    }),
  },
  'GET /charges/{id}/receipt': {
    permittedRoles,
    async prepareRequest(owner, backend) {
      await createCreditedPayment(backend, owner);
      const { items } = (await owner.api.get('/charges')).body as Page<Charge>;
      const row = items.find(({ type }) => type === 'payment');
      return { path: `/charges/${row?.id}/receipt` };
    },
  },
};
