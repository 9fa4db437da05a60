import { expect, test } from 'vitest';
import { FakeSmsServer } from '../../../../dev/fakes/FakeSmsServer';
import {
  startFakeServer,
  startStubServer,
} from '../../../../dev/fakes/testServers';
import { createKannelGateway, kannelConfigSchema } from './kannel';

const PHONE = '+79001234567';

async function createFixture(environment = {}) {
  const sms = await startFakeServer(new FakeSmsServer());
  const config = kannelConfigSchema.parse({
    ...sms.getEnvironment(),
    ...environment,
  });
  return { sms, config, gateway: createKannelGateway(config) };
}

test.each([
  'Code: 012345',
  'Код: 012345',
  'O’Brien paid 350 ₽',
  '<b>x</b> =1+1 & 100% #1',
  '`',
])('delivers %s unchanged', async text => {
  const { sms, gateway } = await createFixture();
  await gateway.sendSms(PHONE, text);
  expect(sms.listMessages()).toMatchObject([{ phone: PHONE, text }]);
});

test('uses UCS-2 only for text that needs it', async () => {
  const { url, requests } = await startStubServer(() => ({ status: 202 }));
  const { gateway } = await createFixture({ SMS_URL: `${url}/` });
  await gateway.sendSms(PHONE, 'Code');
  await gateway.sendSms(PHONE, 'Код');
  expect(requests[0].path).toBe('/cgi-bin/sendsms');
  expect(requests.map(({ query }) => query.coding)).toEqual([undefined, '2']);
});

test('rejects a wrong password', async () => {
  const { gateway } = await createFixture({ SMS_PASSWORD: 'wrong' });
  await expect(gateway.sendSms(PHONE, 'Code')).rejects.toMatchObject({
    name: 'IntegrationError',
    message: 'Kannel sendsms returned status=403, expected 202',
  });
});

test("rejects a 200, which is not Kannel's acknowledgement", async () => {
  const { url } = await startStubServer(() => ({ status: 200 }));
  const { gateway } = await createFixture({ SMS_URL: url });
  await expect(gateway.sendSms(PHONE, 'Code')).rejects.toThrow('status=200');
});

test.each([
  ['error', 'status=503', 0],
  ['timeout', 'timeoutMs=1000', 1],
])(
  'rejects in faultMode=%s',
  async (faultMode, expectedMessage, expectedCount) => {
    const { sms, gateway } = await createFixture({ SMS_TIMEOUT_MS: '1000' });
    sms.faultMode = faultMode;
    await expect(gateway.sendSms(PHONE, 'Code')).rejects.toThrow(
      expectedMessage,
    );
    expect(sms.listMessages()).toHaveLength(expectedCount);
  },
);

test("the fake lists one phone's messages, newest first", async () => {
  const { sms, gateway } = await createFixture();
  await gateway.sendSms(PHONE, 'First');
  await gateway.sendSms('+79007654321', 'Other');
  await gateway.sendSms(PHONE, 'Second');
  expect(sms.listMessages(PHONE).map(({ text }) => text)).toEqual([
    'Second',
    'First',
  ]);
});

test('the fake replaces Cyrillic that is sent without coding=2', async () => {
  const { sms, config } = await createFixture();
  const query = new URLSearchParams({
    username: config.SMS_USERNAME,
    password: config.SMS_PASSWORD,
    from: 'Domivo',
    to: PHONE,
    text: 'Код 12',
  });
  await fetch(`${sms.url}/cgi-bin/sendsms?${query}`);
  expect(sms.listMessages()).toMatchObject([{ text: '??? 12' }]);
});
