import { getContractAddress } from '../../seed/staff';
import { createDeviceBody, createTestPass, getBarrier } from '../doors';
import type { TestBackend, TestSubscriber } from '../testBackend';
import {
  createActionCases,
  createCrudCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

async function createDoorBody(
  { contractId }: TestSubscriber,
  backend: TestBackend,
): Promise<object> {
  return {
    ...createDeviceBody(backend),
    ...(await getContractAddress(backend.context.database, contractId)),
  };
}

async function getBarrierId(owner: TestSubscriber): Promise<string> {
  return (await getBarrier(owner)).id;
}

async function createPassId(owner: TestSubscriber): Promise<string> {
  return (await createTestPass(owner)).id;
}

async function createCameraBody(owner: TestSubscriber): Promise<object> {
  return { name: 'Exit lane', barrierId: await getBarrierId(owner) };
}

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('intercoms', {}, createDoorBody),
  ...createCrudCases('barriers', {}, createDoorBody),
  ...createCrudCases('plate-cameras', {}, createCameraBody),
  ...createActionCases(
    'plate-cameras',
    'issue-url',
    [],
    async (owner, backend) => {
      const { api } = await backend.createStaff('admin');
      const { body } = await api.post(
        '/staff/plate-cameras',
        await createCameraBody(owner),
      );
      return (body as { id: string }).id;
    },
  ),
  ...createReadCases('guard-barriers', ['guard'], getBarrierId),
  ...createActionCases('guard-barriers', 'open', ['guard'], getBarrierId),
  ...createReadCases('passes', ['guard'], createPassId),
  ...createActionCases('passes', 'record-entry', ['guard'], createPassId),
};
