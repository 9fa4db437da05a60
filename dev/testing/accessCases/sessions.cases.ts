import { CONTRACT_ROLES } from '@domivo/domain';
import { createSession } from '../../../server/src/modules/sessions/service';
import type { AccessCase, AccessCases } from './AccessCase';

function createUserScopedCase(path: string): AccessCase {
  return {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: () => ({ path }),
  };
}

export const accessCases: AccessCases = {
  'GET /sessions': createUserScopedCase('/sessions'),
  'POST /sessions/revoke-others': createUserScopedCase(
    '/sessions/revoke-others',
  ),
  'DELETE /sessions/{id}': {
    permittedRoles: ['owner'],
    async prepareRequest({ userId }, { context: { database, config } }) {
      const { sessionId } = await createSession(
        database,
        config.SECRET_KEY,
        userId,
      );
      return { path: `/sessions/${sessionId}` };
    },
  },
};
