import { writeFile } from 'node:fs/promises';
import { createApiClient } from '../../dev/testing/apiClient';
import { createStaffHeaders } from '../../dev/testing/staffClient';
import { CALL_TEST_OPTIONS, CallDevice } from '../support/CallDevice';
import { test as browserTest, expect } from '../support/fixtures';
import { CALLER_NUMBER, CallStack, MAX_CALL_COUNT } from './support/CallStack';

const FLAT_NUMBER = '12';
const ANSWER_COUNT_SERIES =
  'domivo_http_request_duration_seconds_count{method="POST",route="/calls/:id/answer",status="204"}';

const test = browserTest.extend({
  stack: [
    async ({}, provide) => {
      const stack = new CallStack();
      try {
        await stack.start();
        await provide(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker' },
  ],
  environment: [
    ({ stack }, provide) => provide(stack.environment),
    { scope: 'worker' },
  ],
  subscriber: async ({ control }, provide) =>
    provide(await control.createSubscriber()),
  /** An admin enters the camera of the subscriber's panel, and issues these. */
  credentials: async ({ control, stack, subscriber }, provide, testInfo) => {
    const apiUrl = `${stack.environment.previewUrl}/api`;
    const api = createApiClient(apiUrl, subscriber.accessToken);
    const staffApi = createApiClient(
      `${apiUrl}/staff`,
      undefined,
      createStaffHeaders(await control.createStaff('admin')),
    );
    const [{ id }] = (await api.get('/intercoms')).body.items;
    const { body: intercom } = await staffApi.get(`/intercoms/${id}`);
    const responses = [
      await staffApi.put(`/intercoms/${id}`, {
        ...intercom,
        sourceUrl: stack.sourceUrl,
      }),
      await staffApi.post(`/sip-accounts/${id}/issue-credentials`),
    ];
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    await provide(responses[1].body);
    await stack.stopSipClients();
    if (testInfo.status !== 'passed') {
      await writeFile(testInfo.outputPath('programs.log'), stack.getOutput());
    }
  },
  device: async ({ page, subscriber }, provide) => {
    const device = new CallDevice(page);
    await device.openSignedIn(subscriber);
    await provide(device);
  },
});

test.use(CALL_TEST_OPTIONS);

test('a panel dials a flat, which previews, answers, talks and opens the door', async ({
  control,
  credentials,
  device,
  stack,
  subscriber,
}) => {
  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.expectVideo();

  await device.answerCall();
  await device.expectVideo();
  await device.expectAudio();
  await panel.waitForOutput(/incoming rtp for 'audio' established/);

  await device.getButton('Open door').click();
  await expect(device.getText('Door opened')).toBeVisible();
  expect(await control.listRelayCommands(subscriber)).toHaveLength(1);
  await device.getButton('Hang up').click();
  await panel.waitForOutput(/^BYE /m);
});

test('after a MediaMTX restart, two devices share a preview that only the server can open', async ({
  context,
  credentials,
  device,
  stack,
  subscriber,
}) => {
  await stack.restartMediaMtx();
  await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.expectVideo();

  const secondDevice = new CallDevice(await context.newPage());
  await secondDevice.openSignedIn(subscriber);
  await secondDevice.expectVideo();

  const paths = await stack.listPreviewPaths();
  expect(paths).toMatchObject([{ readers: [{}, {}] }]);
  const { CALL_PREVIEW_URL, CALL_PREVIEW_API_URL } = stack.variables;
  const responses = await Promise.all([
    fetch(`${CALL_PREVIEW_API_URL}/v3/config/paths/list`),
    fetch(`${CALL_PREVIEW_URL}/${paths[0].name}/whep`, {
      method: 'POST',
      headers: { 'content-type': 'application/sdp' },
    }),
  ]);
  expect(responses.map(response => response.status)).toEqual([401, 401]);
});

for (const isLeader of [true, false]) {
  test(`a call is answered through the process ${isLeader ? 'with' : 'without'} the Janus session`, async ({
    credentials,
    page,
    stack,
    subscriber,
  }) => {
    const server = await stack.findServer({ isLeader });
    const getAnswerCount = async () =>
      (await server.scrapeMetrics())[ANSWER_COUNT_SERIES] ?? 0;
    const expectedAnswerCount = (await getAnswerCount()) + 1;
    const { nginx, servers } = stack.environment;
    await nginx.setServerUrls([server.url, server.url]);
    const device = new CallDevice(page);
    await device.openSignedIn(subscriber);

    const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
    await device.answerCall();
    await device.expectAudio();
    await panel.waitForOutput(/incoming rtp for 'audio' established/);
    await device.getButton('Hang up').click();
    await panel.waitForOutput(/^BYE /m);

    expect(await getAnswerCount()).toBe(expectedAnswerCount);
    expect(await stack.findServer({ isLeader })).toBe(server);
    await nginx.setServerUrls(servers.map(({ url }) => url));
  });
}

test('a phone without UDP previews and talks through coturn, until the panel hangs up', async ({
  credentials,
  device,
  stack,
}) => {
  await device.requireRelay();
  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.expectVideo();

  await device.answerCall();
  await device.expectVideo();
  await device.expectAudio();
  await Promise.all([
    expect(device.getText('Call ended')).toBeVisible(),
    panel.stop(),
  ]);
});

test('a call that the panel cancels is missed', async ({
  credentials,
  device,
  stack,
}) => {
  await device.openDoorLog();
  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
  await expect(device.getButton('Answer')).toBeVisible();

  await panel.stop();
  await expect(device.getText('Missed')).toBeVisible();
});

test('the panel is told about a decline and about an unknown flat', async ({
  credentials,
  device,
  stack,
}) => {
  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.getButton('Decline').click();
  await panel.waitForOutput(/^SIP\/2.0 486/m);

  await (
    await stack.dialNumber(credentials, '999')
  ).waitForOutput(/^SIP\/2.0 404/m);
});

test('simultaneous calls ring until their timeout, which also ends their previews', async ({
  credentials,
  device,
  stack,
}) => {
  await device.openDoorLog();
  // This drops the paths of earlier tests.
  await stack.restartMediaMtx();
  const panels = await Promise.all(
    Array.from({ length: MAX_CALL_COUNT }, () =>
      stack.dialNumber(credentials, FLAT_NUMBER),
    ),
  );
  await device.expectVideo();
  const [{ name: pathName }] = await stack.listPreviewPaths();

  await Promise.all(
    panels.map(panel => panel.waitForOutput(/^SIP\/2.0 480/m, 60_000)),
  );
  await expect(device.getText('Missed')).toHaveCount(MAX_CALL_COUNT);
  await expect
    .poll(async () => (await stack.listPreviewPaths()).map(({ name }) => name))
    .not.toContain(pathName);
});

test('a panel with a wrong password rings nobody', async ({
  credentials,
  device,
  stack,
}) => {
  const panel = await stack.dialNumber(
    { ...credentials, password: 'wrong' },
    FLAT_NUMBER,
  );

  await panel.waitForOutput(/session closed: 407/);
  await device.openDoorLog();
  await expect(device.getText('Nothing here yet')).toBeVisible();
});

test("with the app closed, a call reaches the resident's phone, whose DTMF reaches the panel", async ({
  credentials,
  device,
  page,
  stack,
  subscriber,
}) => {
  await device.openDoorLog();
  await Promise.all([
    page.waitForResponse(
      response =>
        response.request().method() === 'PUT' &&
        response.url().endsWith('/call-forwarding'),
    ),
    page.getByRole('switch', { name: 'Forward to my phone' }).click(),
  ]);
  await expect(device.getText(/press 5 on the keypad/)).toBeVisible();
  await page.goto('about:blank');
  const trunk = await stack.startTrunk(subscriber.phone);

  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);
  await trunk.waitForOutput(/Call established/);
  expect(trunk.getOutput()).toContain(`INVITE sip:${subscriber.phone}@`);
  expect(trunk.getOutput()).toContain(
    `P-Asserted-Identity: <sip:${CALLER_NUMBER}@`,
  );
  expect(trunk.getOutput()).not.toMatch(/X-Intercom|Authorization/);
  trunk.writeInput('5');
  await panel.waitForOutput(/received .*'5'/);

  await page.goto('/');
  await device.openDoorLog();
  await expect(device.getText('Forwarded')).toBeVisible();
});

test('a Janus crash ends its calls, and calls work after its restart', async ({
  credentials,
  device,
  stack,
}) => {
  await device.openDoorLog();
  await stack.dialNumber(credentials, FLAT_NUMBER);
  await expect(device.getButton('Answer')).toBeVisible();

  await stack.killJanus();
  await expect(device.getText('Missed')).toBeVisible();
  await stack.startJanus();

  await expect(device.getCallScreen()).toBeHidden();
  await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.answerCall();
  await device.expectAudio();
});

test('a failover of our server releases the panels, and later calls work', async ({
  credentials,
  device,
  stack,
}) => {
  await device.openDoorLog();
  const panels = [
    await stack.dialNumber(credentials, FLAT_NUMBER),
    await stack.dialNumber(credentials, FLAT_NUMBER),
  ];
  await device.answerCall();
  await Promise.all(panels.map(panel => panel.waitForOutput(/180 Ringing/)));

  await stack.restartLeadership();
  await Promise.all(panels.map(panel => panel.waitForOutput(/session closed/)));
  await expect(device.getText('Missed')).toBeVisible();

  await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.answerCall();
  await device.expectAudio();
});

test("an old session's late unregistration leaves its successor registered", async ({
  credentials,
  device,
  stack,
}) => {
  await stack.killJanus();
  const oldSession = await stack.registerGatewayClient();
  await stack.startJanus();

  await oldSession.waitForNewOutput(/;expires=0.*^SIP\/2.0 200/ms, () =>
    oldSession.stop(),
  );

  await stack.dialNumber(credentials, FLAT_NUMBER);
  await expect(device.getButton('Answer')).toBeVisible();
});

// This test is the last, because it leaves one server process.
test('after a crash of the process with the Janus session, the other takes the calls', async ({
  credentials,
  device,
  stack,
}) => {
  const leader = await stack.findServer({ isLeader: true });
  await stack.waitForRegistration(() => leader.stop('SIGKILL'));

  await stack.dialNumber(credentials, FLAT_NUMBER);
  await device.answerCall();
  await device.expectAudio();
});
