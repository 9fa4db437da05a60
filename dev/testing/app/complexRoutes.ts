import { CONTRACT_ID, createPage, USER_ID } from './fixtures';

const COMPLEX_ID = '00000000-0000-4000-8000-000000000121';

export const COMPLEX_STATE = {
  contractId: CONTRACT_ID,
  complex: {
    id: COMPLEX_ID,
    name: 'Linden Park',
    buildingAddress: '12 Garden Street',
    contact: null,
  },
  membership: {
    id: '00000000-0000-4000-8000-000000000122',
    userId: USER_ID,
    complexId: COMPLEX_ID,
    flat: '45',
    status: 'confirmed',
  },
  connectionRequestedAt: null,
};

/** The routes of a confirmed resident who has no notices or requests. */
export function createComplexRoutes(meters: object[] = []) {
  const servePage = (items: object[]) => () => createPage(items);
  return {
    'GET /complex': () => COMPLEX_STATE,
    'GET /notices': servePage([]),
    'GET /complex/requests': servePage([]),
    'GET /meters': servePage(meters),
  };
}
