import type { FakeApi } from './FakeApi';
import { createPage } from './fixtures';

export const CHANNELS = ['Meridian One', 'Globe 24'].map((name, index) => ({
  id: `00000000-0000-4000-8000-00000000010${index}`,
  name,
  number: index + 1,
  streamUrl: 'live',
  archiveHours: 72,
  logoUrl: null,
  favourite: false,
  programmes: [],
}));
export const CHANNEL_PATH = `/channels/${CHANNELS[0]!.id}`;
export const PLAYBACK_ROUTE = `GET ${CHANNEL_PATH}/playback`;

/** Two channels without a guide. Each playback request gets another URL. */
export function addTvRoutes(api: FakeApi) {
  Object.assign(api.routes, {
    'GET /channels': () => ({
      ...createPage(CHANNELS),
      serviceStatus: 'active',
    }),
    'GET /programmes': () => createPage(),
    [`GET ${CHANNEL_PATH}/programmes`]: () => createPage(),
    [PLAYBACK_ROUTE]: () => ({
      url: `live-${api.listRequests(PLAYBACK_ROUTE).length}`,
      startsAt: new Date().toISOString(),
      endsAt: null,
    }),
  });
}
