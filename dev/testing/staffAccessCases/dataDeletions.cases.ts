import type { DeletionRequest } from '@domivo/domain';
import type { TestSubscriber } from '../testBackend';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

async function requestDeletion({ api }: TestSubscriber): Promise<string> {
  const { body } = await api.post('/profile/deletion-request', {});
  return (body as DeletionRequest).ticketId;
}

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases('data-deletions', ['agent'], requestDeletion),
  ...createActionCases('data-deletions', 'erase', ['agent'], requestDeletion),
};
