import { STAFF_COOKIE_NAME, STAFF_CSRF_HEADER } from '@domivo/domain';
import {
  createStaffMember,
  type StaffMember,
  type StaffMemberOptions,
} from '../seed/staff';
import type { Backend } from '../startBackend';
import { type ApiClient, createApiClient } from './apiClient';

export interface TestStaff extends StaffMember {
  api: ApiClient;
  /** What `api` sends, for a request that is not JSON. */
  headers: Record<string, string>;
}

export function createStaffHeaders(
  member: StaffMember,
): Record<string, string> {
  return {
    cookie: `${STAFF_COOKIE_NAME}=${member.sessionToken}`,
    [STAFF_CSRF_HEADER]: '1',
  };
}

export async function createTestStaff(
  backend: Backend,
  options: StaffMemberOptions,
): Promise<TestStaff> {
  const member = await createStaffMember(backend, options);
  const headers = createStaffHeaders(member);
  const api = createApiClient(backend.apiUrl, undefined, headers);
  return { ...member, api, headers };
}
