import { readFile } from 'node:fs/promises';
import type { EpgImport } from '@domivo/domain';
import { getLoopPath } from '../../fakes/media/loopFormat';
import { createChannel, createChannelBody } from '../channels';
import {
  createCrudCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

const IMPORT_PATH = '/staff/epg-imports';

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('channels', { read: ['agent'] }, createChannelBody),
  'POST /staff/channels/{id}/set-logo': {
    permittedRoles: [],
    prepareRequest: async (_owner, backend) => ({
      path: `/staff/channels/${(await createChannel(backend)).id}/set-logo`,
      body: new Blob([await readFile(getLoopPath('studio', 'jpg'))]),
    }),
  },
  ...createReadCases('epg-imports', [], async (_owner, backend) => {
    const { api } = await backend.createStaff('admin');
    return ((await api.post(IMPORT_PATH)).body as EpgImport).id;
  }),
  'POST /staff/epg-imports': {
    permittedRoles: [],
    prepareRequest: () => ({ path: IMPORT_PATH, body: new Blob(['<tv/>']) }),
  },
  'POST /staff/epg-imports/download': {
    permittedRoles: [],
    prepareRequest: () => ({ path: `${IMPORT_PATH}/download` }),
  },
};
