import { writeFile } from 'node:fs/promises';
import { STAFF_COOKIE_NAME, STAFF_CSRF_HEADER } from '@domivo/domain';
import { CALL_TEST_OPTIONS, CallDevice } from '../support/CallDevice';
import { test as browserTest, expect } from '../support/fixtures';
import { CALLER_NUMBER, CallStack, MAX_CALL_COUNT } from './support/CallStack';

const FLAT_NUMBER = '12';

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
  /** The SIP credentials of the subscriber's panel, issued by an admin. */
  credentials: async (
    { control, request, stack, subscriber },
    provide,
    testInfo,
  ) => {
    const { sessionToken } = await control.createStaff('admin');
    const intercoms = await request.get('/api/intercoms', {
      headers: { authorization: `Bearer ${subscriber.accessToken}` },
    });
    const [{ id }] = (await intercoms.json()).items;
    const response = await request.post(
      `/api/staff/sip-accounts/${id}/issue-credentials`,
      {
        headers: {
          cookie: `${STAFF_COOKIE_NAME}=${sessionToken}`,
          [STAFF_CSRF_HEADER]: '1',
        },
        failOnStatusCode: true,
      },
    );
    await provide(await response.json());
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

test('a phone without UDP talks through coturn, until the panel hangs up', async ({
  credentials,
  device,
  stack,
}) => {
  await device.requireRelay();
  const panel = await stack.dialNumber(credentials, FLAT_NUMBER);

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

test('simultaneous calls ring until their timeout', async ({
  credentials,
  device,
  stack,
}) => {
  await device.openDoorLog();
  const panels = await Promise.all(
    Array.from({ length: MAX_CALL_COUNT }, () =>
      stack.dialNumber(credentials, FLAT_NUMBER),
    ),
  );

  await Promise.all(
    panels.map(panel => panel.waitForOutput(/^SIP\/2.0 480/m, 60_000)),
  );
  await expect(device.getText('Missed')).toHaveCount(MAX_CALL_COUNT);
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
