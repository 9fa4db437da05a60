import { CONTRACT_ROLES } from '@domivo/domain';
import { createImage, createUploadBody } from '../photos';
import type { AccessCases } from './AccessCase';

export const accessCases: AccessCases = {
  'POST /uploads': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: async () => ({
      path: '/uploads',
      body: createUploadBody(await createImage().jpeg().toBuffer()),
    }),
  },
};
