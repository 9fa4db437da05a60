import { randomUUID } from 'node:crypto';
import type { AuditEntry, Page } from '@domivo/domain';
import { STAFF_TEST_PASSWORD } from '../../seed/staff';
import type { TestBackend } from '../testBackend';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCase,
  type StaffAccessCases,
} from './StaffAccessCase';

const password = 'another-password';

function createSessionCase(path: string, body?: object): StaffAccessCase {
  return {
    permittedRoles: ['agent', 'dispatcher', 'guard'],
    isUnscoped: true,
    prepareRequest: () => ({ path, body }),
  };
}

function createAccountBody(): object {
  return { username: randomUUID(), fullName: 'Ada', role: 'agent', password };
}

async function createAccount(
  _owner: unknown,
  backend: TestBackend,
): Promise<string> {
  return (await backend.createStaff('agent')).accountId;
}

export const staffAccessCases: StaffAccessCases = {
  'GET /staff/session': createSessionCase('/staff/session'),
  'DELETE /staff/session': createSessionCase('/staff/session'),
  'POST /staff/session/password': createSessionCase('/staff/session/password', {
    currentPassword: STAFF_TEST_PASSWORD,
    password,
  }),
  ...createReadCases('accounts', [], createAccount),
  'POST /staff/accounts': {
    permittedRoles: [],
    prepareRequest: () => ({
      path: '/staff/accounts',
      body: createAccountBody(),
    }),
  },
  'PUT /staff/accounts/{id}': {
    permittedRoles: [],
    prepareRequest: async (owner, backend) => ({
      path: `/staff/accounts/${await createAccount(owner, backend)}`,
      body: createAccountBody(),
    }),
  },
  ...createActionCases('accounts', 'reset-password', [], createAccount, {
    password,
  }),
  ...createReadCases('audit-log', [], async (_owner, backend) => {
    const { api } = await backend.createStaff('admin');
    await api.post('/staff/accounts', createAccountBody());
    const { body } = await api.get('/staff/audit-log');
    return String((body as Page<AuditEntry>).items[0]?.id);
  }),
};
