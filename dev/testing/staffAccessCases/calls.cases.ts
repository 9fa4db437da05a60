import { getIntercom } from '../doors';
import type { TestSubscriber } from '../testBackend';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

async function getIntercomId(owner: TestSubscriber): Promise<string> {
  return (await getIntercom(owner)).id;
}

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases('sip-accounts', [], getIntercomId),
  ...createActionCases('sip-accounts', 'issue-credentials', [], getIntercomId),
  ...createActionCases('intercoms', 'remove-camera', [], getIntercomId),
};
