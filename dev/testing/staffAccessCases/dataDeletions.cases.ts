import { requestDeletion } from '../requests';
import {
  createActionCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

export const staffAccessCases: StaffAccessCases = {
  ...createReadCases('data-deletions', ['agent'], requestDeletion),
  ...createActionCases('data-deletions', 'erase', ['agent'], requestDeletion),
};
