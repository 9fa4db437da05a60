import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../server/src/database/connection';
import { connectionRequests } from '../../../server/src/modules/memberships/tables';
import { meterReadings } from '../../../server/src/modules/meters/tables';
import { createMeter, registerResident } from '../complex';
import type { TestBackend, TestSubscriber } from '../testBackend';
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
  ...createReadCases(
    'building-requests',
    ['agent', 'dispatcher'],
    async (owner, backend) => {
      await backend.runSql(
        'update buildings set is_connected = false where id = $1',
        [(await backend.getAddress(owner)).buildingId],
      );
      const requests = await backend.context.database
        .insert(connectionRequests)
        .values({ contractId: owner.contractId })
        .returning();
      return getOnlyRow(requests).id;
    },
  ),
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
