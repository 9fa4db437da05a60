import { RING_TIMEOUT_MS } from '@domivo/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startStubServer } from '../../../../dev/fakes/testServers';
import { loadConfig } from '../../config';
import { createWhepSession } from './whep';

const AUTHORIZATION = 'Bearer domivo:secret';
const CALL = {
  id: '1',
  intercomId: '2',
  sourceUrl: 'rtsp://admin:secret@panel.example/stream',
};
const WHEP_REPLY = { status: 201, headers: { location: '/sessions/3' } };

async function startPreviewServer(handleRequest, { hasApi }) {
  const { url, requests } = await startStubServer(handleRequest);
  vi.useFakeTimers({ toFake: ['setTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  return {
    requests,
    listPaths: () => requests.map(request => request.path),
    config: {
      CALL_PREVIEW_URL: url,
      CALL_PREVIEW_API_URL: hasApi ? url : undefined,
      CALL_PREVIEW_AUTHORIZATION: AUTHORIZATION,
    },
  };
}

test("without CALL_PREVIEW_API_URL, plays the operator's own stream until the ring's timeout", async () => {
  const { config, listPaths, requests } = await startPreviewServer(
    () => WHEP_REPLY,
    { hasApi: false },
  );

  await createWhepSession(config, { ...CALL, sourceUrl: null }, 'offer');
  expect(requests).toMatchObject([{ path: '/intercom-2/whep', body: 'offer' }]);

  vi.advanceTimersByTime(RING_TIMEOUT_MS);
  await expect.poll(listPaths).toContain('/sessions/3');
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([
    AUTHORIZATION,
    AUTHORIZATION,
  ]);
});

test('sends the offer only when MediaMTX has applied the new path', async () => {
  const pathStatuses = [404, 200];
  const { config, listPaths } = await startPreviewServer(
    ({ path }) =>
      path.startsWith('/v3/paths/')
        ? { status: pathStatuses.shift() }
        : WHEP_REPLY,
    { hasApi: true },
  );

  await createWhepSession(config, CALL, 'offer');

  expect(listPaths()).toEqual([
    '/v3/config/paths/replace/call-1',
    '/v3/paths/get/call-1',
    '/v3/paths/get/call-1',
    '/call-1/whep',
  ]);
});

test("a refused path throws without quoting the camera's address", async () => {
  const { config } = await startPreviewServer(
    () => ({ status: 400, json: { error: CALL.sourceUrl } }),
    { hasApi: true },
  );

  await expect(createWhepSession(config, CALL, 'offer')).rejects.toThrow(
    /^MediaMTX preview path update returned status=400$/,
  );
});

test("CALL_PREVIEW_API_URL needs the preview's other variables, which do not need it", () => {
  const url = 'http://127.0.0.1:8890';
  expect(() => loadConfig({ CALL_PREVIEW_API_URL: url })).toThrow(
    /CALL_PREVIEW_URL: is not set\n {2}CALL_PREVIEW_AUTHORIZATION: is not set/,
  );
  expect(() => loadConfig({ CALL_PREVIEW_URL: url })).not.toThrow(
    /CALL_PREVIEW/,
  );
});
