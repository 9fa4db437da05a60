import {
  addCameraRoutes,
  CAMERA_PATH,
} from '../../dev/testing/app/cameraRoutes';
import { getRoute } from '../../dev/testing/app/FakeApi';
import { createPage } from '../../dev/testing/app/fixtures';
import {
  advanceTime,
  pressControl,
  TestApp,
} from '../../dev/testing/app/TestApp';
import { addTvRoutes, CHANNEL_PATH } from '../../dev/testing/app/tvRoutes';

/** Long enough for a delayed request, and shorter than any polling interval. */
const IDLE_DURATION_MS = 10_000;
const EMPTY_LIST_PATHS = [
  '/barriers',
  '/charges',
  '/intercoms',
  '/notifications',
  '/passes',
  '/requests',
  '/services',
  '/tariffs',
];

let app: TestApp;

/** Returns the routes that were requested since the previous call, sorted. */
async function drainRequests() {
  await advanceTime(IDLE_DURATION_MS);
  return app.api.requests.splice(0).map(getRoute).sort();
}

beforeEach(async () => {
  app = new TestApp();
  addTvRoutes(app.api);
  addCameraRoutes(app.api);
  for (const path of EMPTY_LIST_PATHS) {
    app.api.routes[`GET ${path}`] = () => createPage();
  }
  app.api.routes['GET /charges/summary'] = () => ({
    months: [],
    earliestMonth: '2025-03',
  });
  await app.launch();
  await app.signIn();
});

it('requests the help and Home at the first start, and then only Home', async () => {
  expect(await drainRequests()).toEqual(['GET /help', 'GET /home']);
  await app.relaunch();
  expect(await drainRequests()).toEqual(['GET /home']);
});

// Each step is the name of a control, then the paths that pressing it requests.
it.each([
  [
    'TV and a channel',
    [
      [/^TV/, '/channels'],
      [
        'Meridian One',
        `${CHANNEL_PATH}/playback`,
        `${CHANNEL_PATH}/programmes`,
      ],
      ['Back'],
      [/^Home/],
      [/^TV/],
    ],
  ],
  [
    'Cameras, a camera and its settings',
    [
      [/^Cameras/, '/cameras'],
      [/^Hallway/, `${CAMERA_PATH}/playback`, `${CAMERA_PATH}/ranges`],
      ['Camera settings'],
    ],
  ],
  [
    'each section of Access',
    [
      [/^Access/, '/intercoms'],
      [/^Home/],
      ['Barriers', '/barriers'],
      [/^Menu/],
      ['Passes', '/passes'],
    ],
  ],
  [
    'the charges and the inbox',
    [
      ['Charges', '/charges', '/charges/summary', '/services'],
      ['Back'],
      ['Notifications', '/notifications'],
    ],
  ],
  [
    'Menu and its sections',
    [
      [/^Menu/],
      ['Requests', '/requests'],
      ['Back'],
      ['Profile', '/invitations', '/profile'],
      ['Back'],
      ['Services and tariffs', '/services', '/tariffs'],
      [/^Tariff catalogue/],
    ],
  ],
])('opens %s with exactly the expected requests', async (_screens, steps) => {
  await drainRequests();
  for (const [controlName, ...expectedPaths] of steps) {
    await pressControl(controlName);
    expect([controlName, await drainRequests()]).toEqual([
      controlName,
      expectedPaths.map(path => `GET ${path}`),
    ]);
  }
});
