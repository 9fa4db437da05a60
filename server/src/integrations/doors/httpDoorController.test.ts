import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEVICE_MODELS } from '@domivo/domain';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  FakeRelayServer,
  RELAY_CREDENTIALS,
} from '../../../../dev/fakes/FakeRelayServer';
import { computeDigestResponse } from './httpAuthentication';
import { createHttpDoorController } from './httpDoorController';

const relayServer = new FakeRelayServer();
await relayServer.start();
afterAll(() => relayServer.close());
afterEach(() => {
  relayServer.faultMode = 'none';
});

async function openDoor(model, overrides = {}, timeoutMs = 20_000) {
  const deviceId = randomUUID();
  const outcome = await createHttpDoorController(timeoutMs).openDoor({
    model,
    url: relayServer.getDeviceUrl(deviceId),
    relayNumber: 1,
    ...RELAY_CREDENTIALS,
    ...overrides,
  });
  const firedRelays = relayServer
    .listCommands([deviceId])
    .map(command => command.relayNumber);
  return { ...outcome, firedRelays };
}

async function startDevice(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

const describeFailure = status => ({
  result: 'failed',
  reason: expect.stringContaining(`status=${status}`),
  firedRelays: [],
});

describe.each(DEVICE_MODELS)('%s', model => {
  test.each([1, 2])('fires relay %i once', async relayNumber => {
    expect(await openDoor(model, { relayNumber })).toEqual({
      result: 'opened',
      firedRelays: [relayNumber],
    });
  });

  test('fails on a refusal inside a 200', async () => {
    relayServer.refusingDeviceIds.add(model);
    expect(
      await openDoor(model, { url: relayServer.getDeviceUrl(model) }),
    ).toEqual(describeFailure(200));
  });

  test('fails on a login page inside a 200', async () => {
    const { url } = await startDevice((_request, response) =>
      response.end('<html><button>OK</button></html>'),
    );
    expect(await openDoor(model, { url })).toEqual(describeFailure(200));
  });

  test('fails on 401', async () => {
    expect(await openDoor(model, { password: 'wrong' })).toEqual(
      describeFailure(401),
    );
  });

  test('fails on 500 without a retry', async () => {
    let requestCount = 0;
    const { url } = await startDevice((_request, response) => {
      requestCount += 1;
      response.writeHead(500).end('OK');
    });
    expect(await openDoor(model, { url })).toEqual(describeFailure(500));
    expect(requestCount).toBe(1);
  });

  test('is unconfirmed after a timeout', async () => {
    relayServer.faultMode = 'timeout';
    const { result, firedRelays } = await openDoor(model, {}, 500);
    expect(result).toBe('unconfirmed');
    expect(firedRelays.length).toBeLessThanOrEqual(1);
  });
});

test('a dropped connection is unconfirmed, and a refused one has failed', async () => {
  const { server, url } = await startDevice(request => request.destroy());
  expect((await openDoor('dahua', { url })).result).toBe('unconfirmed');
  await once(server.close(), 'close');
  expect((await openDoor('dahua', { url })).result).toBe('failed');
});

test('an oversized response is cut off', async () => {
  const { url } = await startDevice((_request, response) =>
    response.write('x'.repeat(100_000)),
  );
  expect((await openDoor('dahua', { url })).reason).toContain('maxBodyLength');
});

test.each([
  ['hikvision', ['Basic realm="door"'], [undefined]],
  [
    '2n',
    ['Basic realm="door"', 'Digest realm="door", nonce="1"'],
    [undefined, 'Digest'],
  ],
])(
  '%s answers the challenges %j with %j',
  async (model, challenges, expectedSchemes) => {
    const actualSchemes = [];
    const { url } = await startDevice(({ headers }, response) => {
      actualSchemes.push(headers.authorization?.split(' ')[0]);
      response.writeHead(401, { 'www-authenticate': challenges }).end();
    });
    await openDoor(model, { url });
    expect(actualSchemes).toEqual(expectedSchemes);
  },
);

test.each([
  ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
  [
    'SHA-256',
    '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1',
  ],
])(
  'the %s digest equals the example of RFC 7616',
  (algorithm, expectedResponse) => {
    const parameters = {
      algorithm,
      username: 'Mufasa',
      realm: 'http-auth@example.org',
      uri: '/dir/index.html',
      nonce: '7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v',
      nc: '00000001',
      cnonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
      qop: 'auth',
    };
    expect(computeDigestResponse(parameters, 'GET', 'Circle of Life')).toBe(
      expectedResponse,
    );
  },
);
