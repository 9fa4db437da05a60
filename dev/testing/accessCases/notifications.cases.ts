import { CONTRACT_ROLES } from '@domivo/domain';
import { listInbox, notifyOwner, sendMessage } from '../notifications';
import type { AccessCase, AccessCases } from './AccessCase';

function createInboxCase(path: string, body?: object): AccessCase {
  return {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    async prepareRequest(owner, backend) {
      await notifyOwner(backend, owner);
      return { path, body };
    },
  };
}

export const accessCases: AccessCases = {
  'GET /notifications': createInboxCase('/notifications'),
  'POST /notifications/read': createInboxCase('/notifications/read', {}),
  'PATCH /notifications/settings': createInboxCase('/notifications/settings', {
    offer: false,
  }),
  'PUT /notifications/device': createInboxCase('/notifications/device', {
    token: 'token-of-a-test-device',
  }),
  // An inbox is personal: the household's other users have their own.
  'POST /notifications/{id}/read': {
    permittedRoles: ['owner'],
    async prepareRequest(owner, backend) {
      await notifyOwner(backend, owner);
      const [notification] = await listInbox(owner);
      return { path: `/notifications/${notification?.id}/read` };
    },
  },
  'GET /important-messages/{id}': {
    permittedRoles: ['owner'],
    prepareRequest: async (owner, backend) => ({
      path: `/important-messages/${(await sendMessage(backend, owner)).id}`,
    }),
  },
};
