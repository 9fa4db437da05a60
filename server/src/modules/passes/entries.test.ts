import { describe, expect, test } from 'vitest';
import {
  sendDahuaEvent,
  sendHikvisionEvent,
} from '../../../../dev/fakes/plateCamera';
import {
  createTestPass,
  getBarrier,
  getInstantAfterHours,
  listOpenedDoorIds,
  PERMANENT_PASS,
} from '../../../../dev/testing/doors';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');
const { plate } = PERMANENT_PASS;

async function createGateFixture() {
  const subscriber = await backend.createSubscriber({
    timeZone: 'Asia/Yekaterinburg',
  });
  const barrierId = (await getBarrier(subscriber)).id;
  const { body: camera } = await admin.api.post('/staff/plate-cameras', {
    name: 'Entry lane',
    barrierId,
  });
  const cameraPath = `/staff/plate-cameras/${camera.id}`;
  const { eventUrl } = (await admin.api.post(`${cameraPath}/issue-url`)).body;
  const pass = await createTestPass(subscriber, {
    ...PERMANENT_PASS,
    guestName: 'Пётр O’Brien',
  });
  return { subscriber, barrierId, cameraPath, eventUrl, pass };
}

const readOutcome = async response => (await (await response).json()).outcome;

describe('a plate camera', () => {
  test('opens the barrier once for repeated events, and again for a later one', async () => {
    const { subscriber, barrierId, eventUrl, pass } = await createGateFixture();
    const capturedAt = new Date();
    const presentPlate = time =>
      readOutcome(sendHikvisionEvent(eventUrl, plate, time));

    const outcomes = await Promise.all(
      [capturedAt, capturedAt, capturedAt].map(presentPlate),
    );

    expect(outcomes.sort()).toEqual(['opened', 'repeated', 'repeated']);
    expect(await listOpenedDoorIds(backend, subscriber)).toEqual([barrierId]);
    expect(
      await backend.runSql('select * from door_commands where pass_id = $1', [
        pass.id,
      ]),
    ).toMatchObject([
      { source: 'plate', contract_id: subscriber.contractId, result: 'opened' },
    ]);
    expect(await presentPlate(new Date(capturedAt.getTime() + 11_000))).toBe(
      'opened',
    );
  });

  test("reads Dahua's local time in the zone of the complex", async () => {
    const { eventUrl } = await createGateFixture();
    const presentPlate = offsetHours =>
      readOutcome(
        sendDahuaEvent(
          eventUrl,
          'А123ВС77',
          getInstantAfterHours(offsetHours).slice(0, 19).replace('T', ' '),
        ),
      );
    expect(await presentPlate(3)).toBe('stale');
    expect(await presentPlate(5)).toBe('opened');
  });

  test('matches the letter O with zero', async () => {
    const { subscriber, eventUrl } = await createGateFixture();
    await createTestPass(subscriber, { kind: 'permanent', plate: 'о100оо77' });
    expect(await readOutcome(sendHikvisionEvent(eventUrl, '01O0OO77'))).toBe(
      'opened',
    );
  });

  test('opens nothing without a recent event and a pass that is valid there now', async () => {
    const { subscriber, eventUrl, pass } = await createGateFixture();
    const kind = 'permanent';
    await createTestPass(subscriber, {
      kind,
      plate: 'LATER1',
      validFrom: getInstantAfterHours(1),
    });
    await createTestPass(subscriber, { kind, plate: 'unknown' });
    await createTestPass(await backend.createSubscriber(), {
      kind,
      plate: 'ELSEWHERE1',
    });
    const presentPlate = (...event) =>
      readOutcome(sendHikvisionEvent(eventUrl, ...event));

    expect(await presentPlate(plate, new Date(Date.now() - 31_000))).toBe(
      'stale',
    );
    expect(await presentPlate('unknown')).toBe('no_plate');
    await subscriber.api.post(`/passes/${pass.id}/revoke`);
    for (const refusedPlate of [plate, 'LATER1', 'ELSEWHERE1']) {
      expect(await presentPlate(refusedPlate)).toBe('no_pass');
    }
    expect(await listOpenedDoorIds(backend, subscriber)).toEqual([]);
  });

  test('refuses the pass of a closed contract', async () => {
    const { subscriber, eventUrl } = await createGateFixture();
    backend.fakes.billing.store.updateAccount(subscriber.accountId, {
      isClosed: true,
    });
    await subscriber.api.post('/contracts/synchronize');
    expect(await readOutcome(sendHikvisionEvent(eventUrl, plate))).toBe(
      'no_pass',
    );
  });

  test('is authenticated by its latest URL, which is not stored', async () => {
    const { cameraPath, eventUrl } = await createGateFixture();
    expect(
      JSON.stringify([
        await backend.runSql('table plate_cameras'),
        await backend.runSql('table audit_entries'),
      ]),
    ).not.toContain(eventUrl.split('/').at(-1));

    await admin.api.post(`${cameraPath}/issue-url`);
    expect((await fetch(eventUrl, { method: 'POST' })).status).toBe(401);
  });

  test('gets no server error for a heartbeat or a malformed event', async () => {
    const { eventUrl } = await createGateFixture();
    const createTruncatedPart = name =>
      `--x\r\nContent-Disposition: form-data; name="${name}"; filename="${name}"\r\n\r\n<a>`;
    for (const [contentType, body, expectedStatus] of [
      ['application/json', '{"Active":"keepAlive"}', 200],
      ['application/json', '{', 400],
      ['application/xml', `<licensePlate>${'<a>'.repeat(20_000)}`, 200],
      ['application/xml', ' '.repeat(100_000), 413],
      ['multipart/form-data', 'x', 400],
      ['multipart/form-data; boundary=x', createTruncatedPart('anpr.xml'), 400],
      ['multipart/form-data; boundary=x', createTruncatedPart('car.jpg'), 400],
    ]) {
      const response = await fetch(eventUrl, {
        method: 'POST',
        headers: { 'content-type': contentType },
        body,
      });
      expect(response.status, body.slice(0, 80)).toBe(expectedStatus);
    }
  });
});

describe('a guard', () => {
  test('finds a pass by its code, plate or name as typed', async () => {
    const { subscriber, pass } = await createGateFixture();
    await createTestPass(subscriber, { kind: 'permanent', plate: 'X999XX99' });
    const { api } = await backend.createStaff('guard', subscriber);
    const findPasses = async q =>
      (await api.get(`/staff/passes?${new URLSearchParams({ q })}`)).body.items;

    for (const text of [
      pass.code.replace(/^.../, '$& '),
      'а 123 вс',
      "o'brien петр",
    ]) {
      expect(await findPasses(text), text).toMatchObject([
        { id: pass.id, validity: 'valid', flatNumber: '12' },
      ]);
    }
    expect(await findPasses('%')).toEqual([]);
  });

  test("records an entry and opens a barrier only of a valid pass's complex", async () => {
    const { subscriber, barrierId, pass } = await createGateFixture();
    const foreignBarrier = await getBarrier(await backend.createSubscriber());
    const { api } = await backend.createStaff('guard', subscriber);
    const recordEntry = async body =>
      (await api.post(`/staff/passes/${pass.id}/record-entry`, body)).body;

    expect((await recordEntry({ barrierId: foreignBarrier.id })).code).toBe(
      'not_found',
    );
    expect(await recordEntry({})).toEqual({});
    expect(await recordEntry({ barrierId })).toEqual({ result: 'opened' });
    const { body } = await subscriber.api.post(`/passes/${pass.id}/revoke`);
    expect(body.lastEntryAt).toEqual(expect.any(String));
    expect((await recordEntry({ barrierId })).code).toBe('pass_not_valid');
    expect(await listOpenedDoorIds(backend, subscriber)).toEqual([barrierId]);
  });
});
