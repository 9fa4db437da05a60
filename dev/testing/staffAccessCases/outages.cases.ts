import { createCableOutage } from '../../seed/outages';
import type { TestBackend, TestSubscriber } from '../testBackend';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

const ESTIMATE = { expectedEndAt: '2099-01-01T00:00:00Z' };

async function createRecord(
  owner: TestSubscriber,
  backend: TestBackend,
): Promise<string> {
  return (await createCableOutage(backend, owner.contractId)).outageId;
}

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases('outages', ['agent'], createRecord),
  ...createActionCases('outages', 'update', ['agent'], createRecord, ESTIMATE),
  ...createActionCases('outages', 'end', ['agent'], createRecord),
  'POST /staff/outages': {
    permittedRoles: ['agent'],
    prepareRequest: async (owner, backend) => ({
      path: '/staff/outages',
      body: {
        ...ESTIMATE,
        buildingIds: [(await backend.getAddress(owner)).buildingId],
        serviceKinds: ['tv'],
      },
    }),
  },
};
