import { addAssignedCamera, createClip, getPeriodNearGap } from '../cameras';
import {
  type AccessCase,
  type AccessCases,
  createContractCase,
} from './AccessCase';

const permittedRoles = ['owner', 'member'] as const;

function createCameraCase(pathSuffix: string, body?: object): AccessCase {
  return {
    permittedRoles,
    prepareRequest: async owner => ({
      path: `/cameras/${(await addAssignedCamera(owner)).id}${pathSuffix}`,
      body,
    }),
  };
}

export const accessCases: AccessCases = {
  'GET /cameras': createContractCase(permittedRoles, '/cameras'),
  'POST /cameras': {
    permittedRoles,
    prepareRequest: ({ contractId, cameraSerial }) => ({
      path: '/cameras',
      body: { contractId, serial: cameraSerial, name: 'Hallway' },
    }),
  },
  'PATCH /cameras/{id}': createCameraCase('', {
    name: 'Porch',
    favourite: true,
  }),
  'DELETE /cameras/{id}': createCameraCase(''),
  'GET /cameras/{id}/playback': createCameraCase('/playback'),
  'GET /cameras/{id}/ranges': createCameraCase('/ranges'),
  'POST /cameras/{id}/clips': {
    permittedRoles,
    async prepareRequest(owner) {
      const camera = await addAssignedCamera(owner);
      return {
        path: `/cameras/${camera.id}/clips`,
        body: await getPeriodNearGap(owner, camera),
      };
    },
  },
  'GET /clips/{id}': {
    permittedRoles: ['owner'],
    async prepareRequest(owner) {
      const clip = await createClip(owner, await addAssignedCamera(owner));
      return { path: `/clips/${clip.id}` };
    },
  },
};
