import {
  confirmMembership,
  createMeter,
  createNotice,
  MANAGEMENT_REQUEST_BODY,
} from '../complex';
import type { TestBackend, TestSubscriber } from '../testBackend';
import type { AccessCase, AccessCases } from './AccessCase';

type PathFixture = (
  owner: TestSubscriber,
  backend: TestBackend,
) => string | Promise<string>;

function createMemberCase(preparePath: PathFixture, body?: object): AccessCase {
  return {
    permittedRoles: ['owner', 'member'],
    async prepareRequest(owner, backend) {
      await confirmMembership(owner, backend);
      const path = await preparePath(owner, backend);
      return { path: `${path}?contractId=${owner.contractId}`, body };
    },
  };
}

export const accessCases: AccessCases = {
  'GET /complex': createMemberCase(() => '/complex'),
  'POST /complex/membership': createMemberCase(() => '/complex/membership', {
    flat: '12',
  }),
  'POST /complex/connection-request': createMemberCase(
    () => '/complex/connection-request',
  ),
  'GET /complex/requests': createMemberCase(() => '/complex/requests'),
  'POST /complex/requests': createMemberCase(
    () => '/complex/requests',
    MANAGEMENT_REQUEST_BODY,
  ),
  'GET /notices': createMemberCase(() => '/notices'),
  'GET /notices/{id}': createMemberCase(
    async (owner, backend) => `/notices/${await createNotice(owner, backend)}`,
  ),
  'GET /meters': createMemberCase(() => '/meters'),
  'GET /meters/{id}': createMemberCase(
    async (owner, backend) => `/meters/${await createMeter(owner, backend)}`,
  ),
  'POST /meters/{id}/readings': createMemberCase(
    async (owner, backend) =>
      `/meters/${await createMeter(owner, backend)}/readings`,
    { value: 121 },
  ),
};
