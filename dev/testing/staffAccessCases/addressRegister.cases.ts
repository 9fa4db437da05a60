import { randomUUID } from 'node:crypto';
import type { StaffRole } from '@domivo/domain';
import {
  createActionCases,
  createCrudCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

const read: StaffRole[] = ['agent', 'dispatcher'];

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('complexes', { read }, () => ({ name: randomUUID() })),
  // A dispatcher reads the owner's complex, and not a new one.
  ...createReadCases(
    'complexes',
    read,
    async (owner, backend) => (await backend.getAddress(owner)).complexId,
  ),
  ...createCrudCases('buildings', { read }, async (owner, backend) => ({
    ...(await backend.getAddress(owner)),
    address: '1 Polevaya Street',
  })),
  ...createCrudCases('entrances', { read }, async (owner, backend) => ({
    ...(await backend.getAddress(owner)),
    name: 'North',
  })),
  ...createActionCases(
    'entrances',
    'add-flats',
    [],
    async (owner, backend) => (await backend.getAddress(owner)).entranceId,
    { firstNumber: 1, lastNumber: 3 },
  ),
  ...createCrudCases('flats', { read }, async (owner, backend) => ({
    ...(await backend.getAddress(owner)),
    number: '500',
  })),
  'POST /staff/flat-assignments/{id}': {
    permittedRoles: [],
    prepareRequest: async (owner, backend) => ({
      path: `/staff/flat-assignments/${owner.contractId}`,
      body: { flatId: (await backend.getAddress(owner)).flatId },
    }),
  },
};
