import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { backdateCall, ringFlat } from '../../../../dev/testing/calls';
import { getUrlStatus } from '../../../../dev/testing/cameras';
import {
  createTestPass,
  getBarrier,
  getIntercom,
} from '../../../../dev/testing/doors';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { contractsClosedHook } from '../billing/hooks';
import { cameraStreamJob } from '../cameras/streams';
import { assignFlat } from '../contracts/queries';
import { eraseUser } from '../profile/erasure';
import { deleteExpiredSnapshots } from './deletion';
import { captureSnapshot, snapshotJob } from './snapshotCapture';

const backend = await startTestBackend();
const { context } = backend;
const { database } = context;

const listEntries = async ({ api }) => (await api.get('/door-log')).body.items;
const openDoor = async user =>
  user.api.post(`/doors/${(await getIntercom(user)).doorId}/open`);
const setPanelModel = async (owner, model) =>
  backend.runSql('update intercoms set model = $2 where id = $1', [
    (await getIntercom(owner)).id,
    model,
  ]);

/** The job is enqueued only after the ring, so an empty queue proves nothing. */
async function waitForSnapshot({ id }) {
  const query = 'select from call_snapshots where call_id = $1';
  await expect.poll(() => backend.runSql(query, [id])).not.toEqual([]);
  await waitForJobs(database, snapshotJob);
}

async function captureCall(owner) {
  await waitForSnapshot(await ringFlat(owner, backend));
  return (await listEntries(owner))[0];
}

async function attemptCapture(owner) {
  const { id: callId } = await ringFlat(owner, backend);
  await captureSnapshot(context, { callId });
  await waitForJobs(database, snapshotJob);
  return (await listEntries(owner))[0];
}

/** A call that a member answers, two openings and two pass entries. */
async function createHistory(owner) {
  const member = await backend.createHouseholdUser(owner, 'member');
  const guard = await backend.createStaff('guard', owner);
  const call = await ringFlat(owner, backend);
  await member.api.post(`${call.path}/answer`, call.answer);
  await waitForSnapshot(call);
  await openDoor(member);
  const { id: passId, plate } = await createTestPass(owner);
  await backend.control.post('/plates', {
    contractId: owner.contractId,
    plate,
  });
  await guard.api.post(`/staff/passes/${passId}/record-entry`, {});
  const { id: barrierId } = await getBarrier(owner);
  backend.fakes.door.refusingDeviceIds.add(barrierId);
  await owner.api.post(`/barriers/${barrierId}/open`);
  return member;
}

test('lists calls, openings and pass entries with who and the result', async () => {
  const owner = await backend.createSubscriber();
  const member = await createHistory(owner);
  await backend.runSql(
    `update contract_links set member_name = 'Olga' where user_id = $1`,
    [member.userId],
  );
  const user = { isCaller: false, name: 'Olga', phone: member.phone };

  expect(await listEntries(owner)).toMatchObject([
    {
      kind: 'opening',
      doorName: 'Main gate',
      result: 'failed',
      user: { isCaller: true },
    },
    { kind: 'pass_entry', isByGuard: true, doorName: null, plate: 'A123BC77' },
    {
      kind: 'pass_entry',
      isByGuard: false,
      doorName: 'Main gate',
      result: 'opened',
    },
    { kind: 'opening', doorKind: 'intercom', result: 'opened', user },
    { kind: 'call', call: { intercomName: 'Entrance 1' }, user },
  ]);
});

test('pages entries of one instant without a gap or a repeat', async () => {
  const owner = await backend.createSubscriber();
  await createHistory(owner);
  for (const assignment of [
    'door_commands set created_at',
    'guard_entries set created_at',
    'contract_calls set started_at',
  ]) {
    await backend.runSql(
      `update ${assignment} = '2026-03-04' where contract_id = $1`,
      [owner.contractId],
    );
  }
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await owner.api.get(`/door-log?limit=2&cursor=${cursor}`);
    ids.push(...body.items.map(entry => entry.id));
    cursor = body.nextCursor;
  }
  expect(new Set(ids).size).toBe(5);
  expect(ids).toEqual((await listEntries(owner)).map(entry => entry.id));
});

test('an access_only user sees their own openings and later calls, without names', async () => {
  const owner = await backend.createSubscriber();
  await captureCall(owner);
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  await createHistory(owner);
  await openDoor(guest);

  expect(await listEntries(guest)).toMatchObject([
    { kind: 'opening', user: { isCaller: true } },
    { kind: 'call', user: null },
  ]);
});

test('neither a new resident nor a reopened contract inherits the log', async () => {
  const owner = await backend.createSubscriber();
  await createHistory(owner);
  const { snapshotUrl } = (await listEntries(owner)).at(-1);
  const newResident = await backend.createSubscriber();
  await assignFlat(
    database,
    newResident.contractId,
    (await backend.getAddress(owner)).flatId,
  );
  expect(await listEntries(newResident)).toEqual([]);

  const sharedCall = await ringFlat(owner, backend);
  await owner.api.post(`${sharedCall.path}/answer`, sharedCall.answer);
  await waitForSnapshot(sharedCall);
  await runTransaction(database, transaction =>
    context.runHook(transaction, contractsClosedHook, {
      contractIds: [owner.contractId],
    }),
  );

  expect(await listEntries(owner)).toEqual([]);
  await expect.poll(() => getUrlStatus(snapshotUrl)).toBe(404);
  const entries = await listEntries(newResident);
  expect(entries).toMatchObject([{ call: { id: sharedCall.id }, user: null }]);
  expect(await getUrlStatus(entries[0].snapshotUrl)).toBe(200);
});

test.each(['hikvision', 'dahua', 'beward', '2n'])(
  'a call from a %s panel gets a private snapshot',
  async model => {
    const owner = await backend.createSubscriber();
    await setPanelModel(owner, model);
    const { snapshotUrl } = await captureCall(owner);

    const image = await (await fetch(snapshotUrl)).arrayBuffer();
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
    });
    expect(await getUrlStatus(snapshotUrl.split('?')[0])).toBe(403);
  },
);

test('a panel without a camera uses the common camera of its name', async () => {
  const owner = await backend.createSubscriber();
  await setPanelModel(owner, 'shelly');
  expect((await attemptCapture(owner)).snapshotUrl).toBeNull();

  await backend.runSql(
    `update cameras set contract_id = null, building_id = $2, name = 'Entrance 1' where contract_id = $1`,
    [owner.contractId, (await backend.getAddress(owner)).buildingId],
  );
  await waitForJobs(database, cameraStreamJob);
  expect(await getUrlStatus((await captureCall(owner)).snapshotUrl)).toBe(200);
});

test('a call rings and is logged while its snapshot is pending, and when it fails', async () => {
  const owner = await backend.createSubscriber();
  backend.fakes.door.faultMode = 'error';
  expect(await attemptCapture(owner)).toMatchObject({
    kind: 'call',
    snapshotUrl: null,
  });

  let resolveImage;
  const fetchSnapshot = vi
    .spyOn(context.doorController, 'fetchSnapshot')
    .mockReturnValue(new Promise(resolve => (resolveImage = resolve)));
  onTestFinished(() => fetchSnapshot.mockRestore());
  const call = await ringFlat(owner, backend);
  const expectedEntry = {
    call: { id: call.id, state: 'ringing' },
    snapshotUrl: null,
  };
  expect((await listEntries(owner))[0]).toMatchObject(expectedEntry);

  await expect.poll(() => fetchSnapshot).toHaveBeenCalled();
  resolveImage(Buffer.from('<html>Sign in</html>'));
  await waitForJobs(database, snapshotJob);
  expect((await listEntries(owner))[0]).toMatchObject(expectedEntry);

  await backdateCall(backend, call, 60);
  await captureSnapshot(context, { callId: call.id });
  expect(fetchSnapshot).toHaveBeenCalledTimes(1);
});

test('a snapshot expires, and its entry stays', async () => {
  const owner = await backend.createSubscriber();
  const { snapshotUrl } = await captureCall(owner);
  await backend.runSql(
    `update call_snapshots set expires_at = now() - interval '1 second' where contract_id = $1`,
    [owner.contractId],
  );
  expect(await listEntries(owner)).toMatchObject([{ snapshotUrl: null }]);

  await deleteExpiredSnapshots(context);
  await expect.poll(() => getUrlStatus(snapshotUrl)).toBe(404);
});

test("a data deletion removes a member's name, and an owner's snapshots", async () => {
  const owner = await backend.createSubscriber();
  const member = await createHistory(owner);
  const runErasure = ({ userId }) =>
    runTransaction(database, transaction =>
      eraseUser(context, transaction, userId),
    );

  await runErasure(member);
  const [opening, call] = (await listEntries(owner)).slice(-2);
  expect([opening.user, call.user]).toEqual([null, null]);
  expect(await getUrlStatus(call.snapshotUrl)).toBe(200);

  await runErasure(owner);
  await expect.poll(() => getUrlStatus(call.snapshotUrl)).toBe(404);
});
