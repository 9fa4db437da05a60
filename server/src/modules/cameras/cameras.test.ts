import { DAY_MS } from '@domivo/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import {
  createCamera,
  TEST_VERIFICATION_CODE as verificationCode,
} from '../../../../dev/seed/cameras';
import {
  addAssignedCamera,
  createClip,
  getPeriodNearGap,
  getUrlStatus,
} from '../../../../dev/testing/cameras';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { JOB_PRIORITIES } from '../../jobs/definitions';
import { synchronizeContract } from '../billing/contractSynchronization';
import { deleteFileJob } from '../files/deletion';
import { publishCameraChanges } from './assignments';
import { exportClipJob } from './clipExport';
import {
  cameraStreamJob,
  getStreamName,
  restoreCameraStreams,
  synchronizeStream,
} from './streams';

const backend = await startTestBackend();
const { database } = backend.context;
const admin = (await backend.createStaff('admin')).api;

const name = 'Porch';

async function listNames({ api }) {
  return (await api.get('/cameras')).body.items.map(camera => camera.name);
}

async function getPlayback({ api }, camera, startTime = '') {
  return (
    await api.get(`/cameras/${camera.id}/playback?startTime=${startTime}`)
  ).body;
}

async function runStaffAction(serial, action, body) {
  const [device] = (await admin.get(`/staff/cameras?q=${serial}`)).body.items;
  const response = await admin.post(
    `/staff/cameras/${device.id}/${action}`,
    body,
  );
  await waitForJobs(database, cameraStreamJob);
  return response;
}

test('an assigned camera is added by its typed serial, removed and added again', async () => {
  const owner = await backend.createSubscriber();
  const serial = `s/n: ${owner.cameraSerial.toLowerCase().replace(/..../g, '$&-')}`;
  expect(await listNames(owner)).toEqual([]);

  const { body: camera } = await owner.api.post('/cameras', { serial, name });
  expect(camera).toMatchObject({
    contractId: owner.contractId,
    serial: owner.cameraSerial,
    favourite: false,
    retentionDays: 7,
  });
  expect(await getUrlStatus(camera.liveUrl)).toBe(200);
  expect(await getUrlStatus(camera.thumbnailUrl)).toBe(200);
  expect(
    (await owner.api.post('/cameras', { serial, name: 'Other' })).body.code,
  ).toBe('camera_already_added');

  await owner.api.delete(`/cameras/${camera.id}`);
  expect(await listNames(owner)).toEqual([]);
  expect((await getPlayback(owner, camera)).code).toBe('not_found');
  expect((await addAssignedCamera(owner)).id).toBe(camera.id);
});

test("each user's favourites come first, then names in natural order", async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'member');
  for (const cameraName of ['Camera 10', 'attic', 'Camera 2']) {
    await createCamera(
      backend,
      { contractId: owner.contractId },
      { name: cameraName },
    );
  }
  const { id } = await addAssignedCamera(owner);

  await owner.api.patch(`/cameras/${id}`, { favourite: true, name: 'Yard' });
  expect(await listNames(owner)).toEqual([
    'Yard',
    'attic',
    'Camera 2',
    'Camera 10',
  ]);
  expect(await listNames(member)).toEqual([
    'attic',
    'Camera 2',
    'Camera 10',
    'Yard',
  ]);

  await owner.api.patch(`/cameras/${id}`, { favourite: false });
  expect(await listNames(owner)).toEqual(await listNames(member));
});

test('unknown, foreign and unverified serials get one refusal, within a limit', async () => {
  const owner = await backend.createSubscriber();
  const neighbour = await backend.createSubscriber();
  const serial = await createCamera(backend, null);
  const requests = [
    { serial: 'ZZ00ZZ0000', verificationCode },
    { serial: neighbour.cameraSerial },
    { serial: neighbour.cameraSerial, verificationCode },
    { serial },
    { serial, verificationCode: 'AAAAAA' },
  ];

  const problems = [];
  for (const request of [...requests, ...requests]) {
    problems.push(
      (await owner.api.post('/cameras', { ...request, name })).body,
    );
  }

  expect(problems[0].code).toBe('camera_not_found');
  expect(problems).toEqual(problems.map(() => problems[0]));
  expect(
    (await owner.api.post('/cameras', { serial, verificationCode, name }))
      .status,
  ).toBe(429);
  await addAssignedCamera(owner);
});

test('of two concurrent claims with the verification code, one succeeds', async () => {
  const serial = await createCamera(backend, null);
  const claimants = [
    await backend.createSubscriber(),
    await backend.createSubscriber(),
  ];

  const responses = await Promise.all(
    claimants.map(({ api }) =>
      api.post('/cameras', { serial, verificationCode, name }),
    ),
  );
  await waitForJobs(database, cameraStreamJob);

  responses.sort((left, right) => left.status - right.status);
  expect(responses.map(({ status }) => status)).toEqual([201, 404]);
  expect(await getUrlStatus(responses[0].body.liveUrl)).toBe(200);
});

test('playback is limited to retentionDays and skips a gap', async () => {
  const owner = await backend.createSubscriber();
  const camera = await addAssignedCamera(owner);
  const gap = await getPeriodNearGap(owner, camera, 60, 600);
  const earliestMs = Date.now() - 7 * DAY_MS;
  const expiredMs = earliestMs - DAY_MS;

  const oldestWindow = await getPlayback(
    owner,
    camera,
    new Date(expiredMs).toISOString(),
  );

  expect(Date.parse(oldestWindow.startsAt)).toBeGreaterThanOrEqual(earliestMs);
  expect(Date.parse(oldestWindow.startsAt)).toBeLessThan(
    earliestMs + DAY_MS / 24,
  );
  expect(await getUrlStatus(oldestWindow.url)).toBe(200);
  expect(
    await getUrlStatus(
      oldestWindow.url.replace(
        /archive-\d+/,
        `archive-${Math.floor(expiredMs / 1000)}`,
      ),
    ),
  ).toBe(404);
  expect((await getPlayback(owner, camera, gap.from)).startsAt).toBe(gap.to);
});

test('a camera plays live at the time of day of a recording gap', async () => {
  const owner = await backend.createSubscriber();
  const camera = await addAssignedCamera(owner);
  const clock = vi
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse('2025-03-04T10:10Z'));
  onTestFinished(() => clock.mockRestore());
  backend.fakes.media.streams.delete(getStreamName(camera.id));
  await synchronizeStream(backend.context, { cameraId: camera.id });

  const playlist = await (await fetch(camera.liveUrl)).text();

  expect(
    await getUrlStatus(
      new URL(playlist.match(/segment-.*/)[0], camera.liveUrl),
    ),
  ).toBe(200);
});

test('a URL issued for one camera opens no other', async () => {
  const camera = await addAssignedCamera(await backend.createSubscriber());
  const otherCamera = await addAssignedCamera(await backend.createSubscriber());

  for (const url of [camera.liveUrl, camera.thumbnailUrl]) {
    expect(await getUrlStatus(url.replace(camera.id, otherCamera.id))).toBe(
      403,
    );
  }
});

test("no edited URL of a reassigned camera reaches the other owner's footage", async () => {
  const formerOwner = await backend.createSubscriber();
  const newOwner = await backend.createSubscriber();
  const formerCamera = await addAssignedCamera(formerOwner);
  const { serial } = formerCamera;
  const period = await getPeriodNearGap(formerOwner, formerCamera);
  const formerUrl = (await getPlayback(formerOwner, formerCamera, period.from))
    .url;
  const assignment = { contractNumber: newOwner.contractNumber };
  expect(await getUrlStatus(formerUrl)).toBe(200);
  expect((await runStaffAction(serial, 'assign', assignment)).status).toBe(409);

  await runStaffAction(serial, 'unassign', {});
  await runStaffAction(serial, 'assign', assignment);
  const { body: camera } = await newOwner.api.post('/cameras', {
    serial,
    name,
  });

  const editedUrl = camera.liveUrl.replace(
    'index',
    formerUrl.match(/archive-[\d-]+/)[0],
  );
  expect(await getUrlStatus(camera.liveUrl)).toBe(200);
  expect(await getUrlStatus(editedUrl)).toBe(404);
  expect(
    await getUrlStatus(editedUrl.replace(camera.id, formerCamera.id)),
  ).toBe(404);
  expect(await getUrlStatus(formerUrl)).toBe(404);
  expect(
    await getUrlStatus(
      formerCamera.liveUrl.replace(formerCamera.id, camera.id),
    ),
  ).toBe(403);
  expect(
    (await newOwner.api.post(`/cameras/${camera.id}/clips`, period)).body.code,
  ).toBe('no_recording');
});

test('a common camera is read-only, and plays while the CCTV service is suspended', async () => {
  const resident = await backend.createSubscriber();
  const ownCamera = await addAssignedCamera(resident);
  const period = await getPeriodNearGap(resident, ownCamera);
  const { buildingId } = await backend.getAddress(resident);
  await runStaffAction(await createCamera(backend, null), 'share', {
    buildingId,
    name: 'Courtyard',
  });
  await backend.runSql(
    "update services set status = 'suspended' where contract_id = $1",
    [resident.contractId],
  );

  const { items } = (await resident.api.get('/cameras')).body;
  const path = `/cameras/${items[0].id}`;
  expect(items).toMatchObject([
    { isCommon: true, serviceStatus: 'active' },
    { isCommon: false, serviceStatus: 'suspended' },
  ]);
  expect(await getUrlStatus((await getPlayback(resident, items[0])).url)).toBe(
    200,
  );
  expect((await resident.api.patch(path, { favourite: true })).status).toBe(
    200,
  );
  expect((await resident.api.patch(path, { name })).status).toBe(404);
  expect((await resident.api.delete(path)).status).toBe(404);
  expect(
    (await getPlayback(await backend.createSubscriber(), items[0])).code,
  ).toBe('not_found');

  expect((await getPlayback(resident, ownCamera)).code).toBe(
    'service_suspended',
  );
  expect(
    (await resident.api.post(`/cameras/${ownCamera.id}/clips`, period)).body
      .code,
  ).toBe('service_suspended');
  expect(await getUrlStatus(ownCamera.liveUrl)).toBe(403);
});

test('closing a contract deletes its streams and clips, and voids the code', async () => {
  const owner = await backend.createSubscriber();
  const camera = await addAssignedCamera(owner);
  const clip = await createClip(owner, camera);
  await waitForJobs(database, exportClipJob);
  const { downloadUrl } = (await owner.api.get(`/clips/${clip.id}`)).body;

  backend.fakes.billing.store.updateAccount(owner.accountId, {
    isClosed: true,
  });
  await synchronizeContract(backend.context, owner.contractId);
  await waitForJobs(database, cameraStreamJob);
  await waitForJobs(database, deleteFileJob);

  expect(await getUrlStatus(camera.liveUrl)).toBe(404);
  expect(await getUrlStatus(downloadUrl)).toBe(404);
  const { api } = await backend.createSubscriber();
  expect(
    (
      await api.post('/cameras', {
        serial: camera.serial,
        verificationCode,
        name,
      })
    ).status,
  ).toBe(404);
});

test('an inventory change reaches the stream, and its secrets are write-only', async () => {
  const owner = await backend.createSubscriber();
  const camera = await addAssignedCamera(owner);
  const [device] = (
    await admin.get(`/staff/cameras?contractId=${owner.contractId}`)
  ).body.items;
  const sourceUrl = 'rtsp://viewer:camera-secret@sources.domivo.test/parking';

  const { body } = await admin.put(`/staff/cameras/${device.id}`, {
    ...device,
    retentionDays: 3,
    sourceUrl,
  });
  await waitForJobs(database, cameraStreamJob);

  expect((await owner.api.get('/cameras')).body.items[0].retentionDays).toBe(3);
  expect(
    backend.fakes.media.streams.get(`camera-${camera.id}`).settings.sourceUrl,
  ).toBe(sourceUrl);
  expect(body.hasVerificationCode).toBe(true);
  const storedRows = [
    await backend.runSql('table camera_devices'),
    await backend.runSql('table audit_entries'),
  ];
  expect(JSON.stringify([body, storedRows])).not.toContain('camera-secret');
});

test("a common camera's URLs stop working when the contract leaves the building", async () => {
  const resident = await backend.createSubscriber({ isCameraAssigned: false });
  const { buildingId } = await backend.getAddress(resident);
  await createCamera(backend, { buildingId }, { name });
  const [camera] = (await resident.api.get('/cameras')).body.items;
  const period = await getPeriodNearGap(resident, camera);
  const { url } = await getPlayback(resident, camera, period.from);
  const listStatuses = () =>
    Promise.all([camera.liveUrl, camera.thumbnailUrl, url].map(getUrlStatus));
  expect(await listStatuses()).toEqual([200, 200, 200]);

  const { flatId } = await backend.getAddress(await backend.createSubscriber());
  await admin.post(`/staff/flat-assignments/${resident.contractId}`, {
    flatId,
  });

  expect(await listStatuses()).toEqual([403, 403, 403]);
});

test('a lost stream is restored at bulk priority', async () => {
  const camera = await addAssignedCamera(await backend.createSubscriber());
  const mediaServer = { listStreamNames: async () => [] };

  // No worker can take a job before its transaction commits.
  const { rows } = await runTransaction(database, async transaction => {
    await restoreCameraStreams({ database: transaction, mediaServer });
    return transaction.execute(
      'select key, priority from graphile_worker.jobs',
    );
  });

  expect(rows).toContainEqual({
    key: `${cameraStreamJob.name}:${camera.id}`,
    priority: JOB_PRIORITIES.bulk,
  });
});

test("each change of a household's camera sends an event", async () => {
  const owner = await backend.createSubscriber();
  const { contractId, contractNumber, cameraSerial } = owner;
  const { events } = await openEventSocket(backend.apiUrl, owner.accessToken);

  const { id } = await addAssignedCamera(owner);
  await owner.api.patch(`/cameras/${id}`, { name });
  await owner.api.delete(`/cameras/${id}`);
  await runStaffAction(cameraSerial, 'unassign');
  await runStaffAction(cameraSerial, 'assign', { contractNumber });
  await publishCameraChanges(database, [{ contractId }, { contractId: null }]);

  await expect
    .poll(() => events.filter(({ type }) => type === 'cameras.updated'))
    .toEqual(Array(6).fill({ type: 'cameras.updated', contractId }));
});
