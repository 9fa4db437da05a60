import { getContractAddress } from '../../seed/staff';
import { sendMessage } from '../notifications';
import { createReadCases, type StaffAccessCases } from './StaffAccessCase';

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases(
    'important-messages',
    ['agent'],
    async (owner, backend) => (await sendMessage(backend, owner)).id,
  ),
  'POST /staff/important-messages': {
    permittedRoles: ['agent'],
    prepareRequest: async ({ contractId }, { context }) => ({
      path: '/staff/important-messages',
      body: {
        title: 'Outage',
        body: 'Text',
        audience: 'complex',
        ...(await getContractAddress(context.database, contractId)),
      },
    }),
  },
};
