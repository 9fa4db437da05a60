import { randomUUID } from 'node:crypto';
import type { StaffAccessCase, StaffAccessCases } from './StaffAccessCase';

const FILE = new Blob([
  'Complex,Building,Entrance,Flat\nElm Park,1 Elm St,1,1',
]);

function createAdminCase(path: string, body?: Blob): StaffAccessCase {
  return {
    permittedRoles: [],
    prepareRequest: () => ({ path: `/staff/imports/${path}`, body }),
  };
}

export const staffAccessCases: StaffAccessCases = {
  'POST /staff/imports/{kind}/preview': createAdminCase(
    'addresses/preview',
    FILE,
  ),
  'POST /staff/imports/{kind}/import': createAdminCase(
    'addresses/import',
    FILE,
  ),
  'GET /staff/imports/{kind}/template.csv': createAdminCase(
    'meters/template.csv',
  ),
  'GET /staff/imports/progress/{id}': createAdminCase(
    `progress/${randomUUID()}`,
  ),
};
