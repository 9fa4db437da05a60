import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startStubServer } from '../../../dev/fakes/testServers';
import { parseResponseBody, sendRequest } from './httpClient';
import { IntegrationError } from './IntegrationError';

function sendTestRequest(url, overrides = {}) {
  return sendRequest({
    operation: 'Test call',
    url,
    query: { password: 'secret' },
    headers: { 'api-key': 'secret' },
    timeoutMs: 10_000,
    ...overrides,
  });
}

test('does not follow a redirect', async () => {
  const target = await startStubServer(() => ({}));
  const { url } = await startStubServer(() => ({
    status: 307,
    headers: { location: target.url },
  }));
  expect(await sendTestRequest(url)).toMatchObject({ status: 307 });
  expect(target.requests).toEqual([]);
});

test('applies the timeout to a stalled response body', async () => {
  const { url } = await startStubServer((_request, response) => {
    response.write('[');
  });
  await expect(sendTestRequest(url, { timeoutMs: 200 })).rejects.toThrow(
    'Test call exceeded timeoutMs=200',
  );
});

test("aborts on the caller's signal", async () => {
  const controller = new AbortController();
  const { url } = await startStubServer(() => controller.abort());
  await expect(
    sendTestRequest(url, { signal: controller.signal }),
  ).rejects.toThrow('Test call was aborted');
});

test.each([
  ['a reset', response => response.socket.resetAndDestroy(), {}],
  ['invalid JSON', response => response.end('secret'), {}],
  ['an invalid field', response => response.end('{"amount":"secret"}'), {}],
  [
    'an invalid header',
    response => response.end(),
    { headers: { 'api-key': 'secret\nkey' } },
  ],
])(
  'the error for %s holds no request or response data',
  async (_name, respond, overrides) => {
    const { url } = await startStubServer((_request, response) => {
      respond(response);
    });
    const error = await sendTestRequest(url, overrides)
      .then(response =>
        parseResponseBody(response, z.object({ amount: z.int() })),
      )
      .catch(reason => reason);
    expect(error).toBeInstanceOf(IntegrationError);
    expect(inspect(error, { showHidden: true, depth: null })).not.toContain(
      'secret',
    );
  },
);
