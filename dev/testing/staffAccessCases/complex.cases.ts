import { eq } from 'drizzle-orm';
import { meterReadings } from '../../../server/src/modules/meters/tables';
import {
  confirmMembership,
  createMeter,
  MANAGEMENT_REQUEST_BODY,
  registerResident,
} from '../complex';
import { getCreatedId } from '../requests';
import type { TestBackend, TestSubscriber } from '../testBackend';
import { createQueueCases } from './requests.cases';
import {
  createActionCases,
  createCrudCases,
  createReadCases,
  type StaffAccessCase,
  type StaffAccessCases,
} from './StaffAccessCase';

const ROLES: ['dispatcher'] = ['dispatcher'];

function createDispatcherCase(
  prepareRequest: StaffAccessCase['prepareRequest'],
): StaffAccessCase {
  return { permittedRoles: ROLES, prepareRequest };
}

function createMembership(owner: TestSubscriber): Promise<string> {
  return registerResident(owner);
}

async function getFlatId(
  owner: TestSubscriber,
  backend: TestBackend,
): Promise<string> {
  return (await backend.getAddress(owner)).flatId;
}

export const staffAccessCases: StaffAccessCases = {
  ...createQueueCases('management-requests', ROLES, async (owner, backend) => {
    await confirmMembership(owner, backend);
    return getCreatedId(
      await owner.api.post('/complex/requests', MANAGEMENT_REQUEST_BODY),
    );
  }),
  ...createReadCases('memberships', ROLES, createMembership),
  ...createActionCases('memberships', 'approve', ROLES, createMembership),
  ...createActionCases('memberships', 'end', ROLES, createMembership),
  ...createReadCases('flat-codes', ROLES, getFlatId),
  ...createActionCases('flat-codes', 'issue', ROLES, getFlatId),
  ...createCrudCases(
    'management-contacts',
    { write: ROLES },
    async (owner, backend) => ({
      ...(await backend.getAddress(owner)),
      name: 'Garden Service',
      phone: '+7 495 555-01-00',
    }),
  ),
  ...createCrudCases('notices', { write: ROLES }, async (owner, backend) => ({
    ...(await backend.getAddress(owner)),
    title: 'Lift maintenance',
    body: 'On Monday.',
  })),
  ...createReadCases('meters', ROLES, createMeter),
  ...createActionCases('meters', 'record-reading', ROLES, createMeter, {
    value: '121',
  }),
  'POST /staff/meters': createDispatcherCase(async (owner, backend) => ({
    path: '/staff/meters',
    body: {
      flatId: await getFlatId(owner, backend),
      kind: 'gas',
      serial: 'G-1',
      value: '0',
    },
  })),
  'PUT /staff/meters/{id}': createDispatcherCase(async (owner, backend) => ({
    path: `/staff/meters/${await createMeter(owner, backend)}`,
    body: { serial: 'G-2', isActive: false },
  })),
  'GET /staff/meters/readings.csv': createDispatcherCase(
    async (owner, backend) => {
      const meterId = await createMeter(owner, backend, owner.contractId);
      await backend.context.database
        .update(meterReadings)
        .set({ takenAt: new Date('2025-03-15') })
        .where(eq(meterReadings.meterId, meterId));
      return {
        path: '/staff/meters/readings.csv?month=2025-03',
        scopedText: owner.contractId,
      };
    },
  ),
};
