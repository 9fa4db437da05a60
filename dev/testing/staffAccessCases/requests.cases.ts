import { randomUUID } from 'node:crypto';
import type { StaffResourceName, StaffRole } from '@domivo/domain';
import { fileSuspension, fileTicket } from '../requests';
import {
  createActionCases,
  createCrudCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

/** The cases of registerRequestQueue. `createRecord` returns an id. */
export function createQueueCases(
  name: StaffResourceName,
  permittedRoles: StaffRole[],
  createRecord: Parameters<typeof createReadCases>[2],
): StaffAccessCases {
  return {
    ...createReadCases(name, permittedRoles, createRecord),
    ...createActionCases(name, 'change-status', permittedRoles, createRecord, {
      status: name === 'tickets' ? 'closed' : 'done',
    }),
    [`GET /staff/${name}/{id}/thread`]: {
      permittedRoles,
      prepareRequest: async (owner, backend) => ({
        path: `/staff/${name}/${await createRecord(owner, backend)}/thread`,
      }),
    },
  };
}

const answer = { text: 'An engineer is on the way' };

export const staffAccessCases: StaffAccessCases = {
  ...createQueueCases('service-requests', ['agent'], fileSuspension),
  ...createQueueCases('tickets', ['agent'], fileTicket),
  ...createActionCases('tickets', 'reply', ['agent'], fileTicket, answer),
  ...createActionCases('tickets', 'log-call', ['agent'], fileTicket, answer),
  ...createCrudCases('tariffs', { read: ['agent'] }, () => ({
    kind: 'internet',
    name: randomUUID(),
    monthlyPrice: 500,
  })),
};
