import { createChannel } from '../channels';
import {
  type AccessCase,
  type AccessCases,
  createContractCase,
} from './AccessCase';

const TV_ROLES = ['owner', 'member'] as const;

function createChannelCase(pathSuffix: string, body?: object): AccessCase {
  return {
    permittedRoles: TV_ROLES,
    async prepareRequest(owner, backend) {
      const path = `/channels/${(await createChannel(backend)).id}${pathSuffix}`;
      return createContractCase(TV_ROLES, path, body).prepareRequest(
        owner,
        backend,
      );
    },
  };
}

export const accessCases: AccessCases = {
  'GET /channels': createContractCase(TV_ROLES, '/channels'),
  'PATCH /channels/{id}': createChannelCase('', { favourite: true }),
  'GET /channels/{id}/playback': createChannelCase('/playback'),
  'GET /channels/{id}/programmes': createChannelCase('/programmes'),
  'GET /programmes': {
    permittedRoles: TV_ROLES,
    prepareRequest: ({ contractId }) => ({
      path: `/programmes?q=news&contractId=${contractId}`,
    }),
  },
};
