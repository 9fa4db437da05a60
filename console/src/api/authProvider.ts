import {
  hasStaffPermission,
  isStaffResourceName,
  type StaffSession,
} from '@domivo/domain';
import { type AuthProvider, HttpError } from 'react-admin';
import { sendRequest } from './sendRequest';

const READ_ACTIONS = ['list', 'show', 'read'];

let cachedSession: StaffSession | undefined;

async function fetchSession(): Promise<StaffSession> {
  cachedSession = await sendRequest<StaffSession>('GET', 'session');
  return cachedSession;
}

async function getSession(): Promise<StaffSession> {
  return cachedSession ?? fetchSession();
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof HttpError && error.status === 401;
}

export const authProvider: AuthProvider = {
  async login(credentials) {
    await sendRequest('POST', 'session', credentials);
    await fetchSession();
  },
  async logout() {
    await sendRequest('DELETE', 'session').catch((error: unknown) => {
      // A session that may still be live must not look signed out.
      if (cachedSession && !isUnauthorized(error)) {
        throw error;
      }
    });
    cachedSession = undefined;
  },
  async checkAuth() {
    await fetchSession().catch((error: unknown) => {
      if (!cachedSession) {
        // react-admin shows no notification for `message: false`.
        throw Object.assign(new Error(), { message: false });
      }
      // A network failure does not sign the user out.
      if (isUnauthorized(error)) {
        throw error;
      }
    });
  },
  async checkError(error) {
    if (isUnauthorized(error)) {
      throw error;
    }
  },
  getIdentity: getSession,
  async canAccess({ resource, action }) {
    const { role } = await getSession();
    const operation = READ_ACTIONS.includes(action) ? 'read' : 'write';
    return (
      isStaffResourceName(resource) &&
      hasStaffPermission(role, resource, operation)
    );
  },
};
