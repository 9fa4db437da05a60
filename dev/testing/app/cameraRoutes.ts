import type { FakeApi } from './FakeApi';
import { CONTRACT_ID } from './fixtures';

const CAMERA_ID = '00000000-0000-4000-8000-0000000ca001';
const CLIP_ID = '00000000-0000-4000-8000-0000000ca002';

export const CAMERA_PATH = `/cameras/${CAMERA_ID}`;
export const CLIP_PATH = `/clips/${CLIP_ID}`;
export const CLIP_BYTE_COUNT = 1000;

export function createClip(status: string) {
  return {
    id: CLIP_ID,
    cameraId: CAMERA_ID,
    from: '2025-03-04T09:00:00.000Z',
    to: '2025-03-04T09:01:00.000Z',
    status,
    durationSeconds: 60,
    downloadUrl: status === 'ready' ? 'https://api.domivo.test/clip' : null,
    byteCount: status === 'ready' ? CLIP_BYTE_COUNT : null,
    expiresAt: '2025-03-05T09:12:00.000Z',
  };
}

/** One camera, with a gap on 4 March from 10:05 to 10:15 in the contract's zone. */
export function addCameraRoutes({ routes }: FakeApi) {
  const camera = {
    id: CAMERA_ID,
    contractId: CONTRACT_ID,
    name: 'Hallway',
    serial: 'AB12CD3456',
    favourite: false,
    retentionDays: 7,
    liveUrl: 'https://media.domivo.test/live?token=1',
    thumbnailUrl: 'https://media.domivo.test/preview?token=1',
    isCommon: false,
    serviceStatus: 'active',
  };
  routes['GET /cameras'] = () => ({ items: [camera], nextCursor: null });
  routes[`GET ${CAMERA_PATH}/playback`] = ({ params: { startTime } }) => ({
    url: camera.liveUrl,
    startsAt: startTime ?? new Date().toISOString(),
    endsAt: startTime ? new Date().toISOString() : null,
  });
  routes[`GET ${CAMERA_PATH}/ranges`] = () => ({
    items: [
      { startsAt: '2025-03-01T00:00:00Z', endsAt: '2025-03-04T07:05:00Z' },
      { startsAt: '2025-03-04T07:15:00Z', endsAt: new Date().toISOString() },
    ],
    nextCursor: null,
  });
  routes[`POST ${CAMERA_PATH}/clips`] = () => createClip('queued');
  routes[`GET ${CLIP_PATH}`] = () => createClip('ready');
}
