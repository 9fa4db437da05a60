import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../server/src/database/connection';
import { cameraDevices } from '../../../server/src/modules/cameras/tables';
import { getSceneSourceUrl } from '../../fakes/media/loopFormat';
import { createCamera } from '../../seed/cameras';
import type { TestBackend, TestSubscriber } from '../testBackend';
import {
  createCrudCases,
  type StaffAccessCase,
  type StaffAccessCases,
} from './StaffAccessCase';

function createAssignmentCase(
  action: string,
  createBody: (owner: TestSubscriber, backend: TestBackend) => Promise<object>,
): StaffAccessCase {
  return {
    permittedRoles: [],
    async prepareRequest(owner, backend) {
      const serial = await createCamera(backend, null);
      const { id } = getOnlyRow(
        await backend.context.database
          .select()
          .from(cameraDevices)
          .where(eq(cameraDevices.serial, serial)),
      );
      return {
        path: `/staff/cameras/${id}/${action}`,
        body: await createBody(owner, backend),
      };
    },
  };
}

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('cameras', { read: ['agent'] }, ({ contractNumber }) => ({
    serial: `DV${contractNumber}`,
    model: 'Indoor Cube 2MP',
    retentionDays: 7,
    sourceUrl: getSceneSourceUrl('hallway'),
  })),
  'POST /staff/cameras/{id}/assign': createAssignmentCase(
    'assign',
    async ({ contractNumber }) => ({ contractNumber }),
  ),
  'POST /staff/cameras/{id}/share': createAssignmentCase(
    'share',
    async (owner, backend) => ({
      ...(await backend.getAddress(owner)),
      name: 'Courtyard',
    }),
  ),
  'POST /staff/cameras/{id}/unassign': createAssignmentCase(
    'unassign',
    async () => ({}),
  ),
};
