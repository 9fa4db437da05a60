import { CONTRACT_ROLES } from '@domivo/domain';
import { invitePhone } from '../household';
import {
  type AccessCase,
  type AccessCases,
  createContractCase,
} from './AccessCase';

const INVITED_PHONE = '+79005559001';

/** Only the addressee answers an invitation; the rest of their household cannot. */
function createAnswerCase(answer: string): AccessCase {
  return {
    permittedRoles: ['owner'],
    async prepareRequest({ phone }, backend) {
      const { id } = await invitePhone(await backend.createSubscriber(), phone);
      return { path: `/invitations/${id}/${answer}` };
    },
  };
}

export const accessCases: AccessCases = {
  'GET /household': createContractCase(['owner'], '/household'),
  'POST /household/invitations': createContractCase(
    ['owner'],
    '/household/invitations',
    { phone: INVITED_PHONE, role: 'member' },
  ),
  'DELETE /household/invitations/{id}': {
    permittedRoles: ['owner'],
    prepareRequest: async owner => ({
      path: `/household/invitations/${(await invitePhone(owner, INVITED_PHONE)).id}`,
    }),
  },
  'DELETE /household/members/{id}': {
    permittedRoles: ['owner'],
    async prepareRequest(owner, backend) {
      const { userId, contractId } = await backend.createHouseholdUser(
        owner,
        'member',
      );
      return { path: `/household/members/${userId}?contractId=${contractId}` };
    },
  },
  'GET /invitations': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    async prepareRequest(owner) {
      await invitePhone(owner, INVITED_PHONE);
      return { path: '/invitations' };
    },
  },
  'POST /invitations/{id}/accept': createAnswerCase('accept'),
  'POST /invitations/{id}/decline': createAnswerCase('decline'),
};
