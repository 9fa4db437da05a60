import { BufferSource, Input, MP4 } from 'mediabunny';
import { afterEach, expect, test, vi } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import {
  addAssignedCamera,
  createClip,
  getPeriodNearGap,
  getUrlStatus,
} from '../../../../dev/testing/cameras';
import { createPendingPayment } from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { deleteFileJob } from '../files/deletion';
import { userErasureHook } from '../users/hooks';
import { deleteExpiredClips } from './clipDeletion';
import { exportClipJob } from './clipExport';

const backend = await startTestBackend({ JOB_CONCURRENCY: '1' });
const { context } = backend;

afterEach(() => vi.restoreAllMocks());

async function createCameraOwner() {
  const owner = await backend.createSubscriber();
  const camera = await addAssignedCamera(owner);
  return {
    ...owner,
    camera,
    async requestClip(fromOffset, toOffset) {
      const period = await getPeriodNearGap(
        owner,
        camera,
        fromOffset,
        toOffset,
      );
      return (await owner.api.post(`/cameras/${camera.id}/clips`, period)).body;
    },
    async waitForExport({ id }) {
      await waitForJobs(context.database, exportClipJob);
      return (await owner.api.get(`/clips/${id}`)).body;
    },
  };
}

test.each([
  ['of the minimum length', -60, -50, 10],
  ['across a gap', -20, 630, 50],
  ['of the maximum length', -1800, 0, 1800],
])(
  'a clip %s is an MP4 of the reported duration',
  async (_name, fromOffset, toOffset, durationSeconds) => {
    const owner = await createCameraOwner();

    const queuedClip = await owner.requestClip(fromOffset, toOffset);
    const clip = await owner.waitForExport(queuedClip);

    expect(queuedClip).toMatchObject({
      status: 'queued',
      downloadUrl: null,
      durationSeconds,
    });
    const file = await (await fetch(clip.downloadUrl)).arrayBuffer();
    expect(clip).toMatchObject({
      status: 'ready',
      byteCount: file.byteLength,
      durationSeconds,
    });
    const input = new Input({ formats: [MP4], source: new BufferSource(file) });
    expect(await input.computeDuration()).toBeCloseTo(durationSeconds, 0);
    expect(
      (await owner.api.post(`/cameras/${clip.cameraId}/clips`, clip)).body.id,
    ).toBe(clip.id);
  },
);

test.each([
  [-60, -51, { errors: [{ field: 'to', code: 'clip_too_short' }] }],
  [-60, -120, { errors: [{ field: 'to', code: 'clip_too_short' }] }],
  [-1801, 0, { errors: [{ field: 'to', code: 'clip_too_long' }] }],
  [60, 300, { code: 'no_recording' }],
  [-900_060, -900_000, { code: 'no_recording' }],
  [900_000, 900_060, { code: 'no_recording' }],
])(
  'refuses %i s to %i s from the start of a gap',
  async (fromOffset, toOffset, expectedProblem) => {
    const owner = await createCameraOwner();

    expect(await owner.requestClip(fromOffset, toOffset)).toMatchObject(
      expectedProblem,
    );
  },
);

test('a failed export and a lost job are reported, and a new request succeeds', async () => {
  const owner = await createCameraOwner();
  vi.spyOn(context.mediaServer, 'exportClip').mockRejectedValueOnce(
    new Error('connection reset'),
  );

  const clip = await owner.requestClip();
  expect((await owner.waitForExport(clip)).status).toBe('failed');
  await backend.runSql(
    "update clips set status = 'queued', created_at = now() - interval '1 hour' where id = $1",
    [clip.id],
  );
  expect((await owner.waitForExport(clip)).status).toBe('failed');

  expect((await owner.waitForExport(await owner.requestClip())).status).toBe(
    'ready',
  );
});

test('stalled exports fill a bounded queue and delay no payment', async () => {
  const owner = await createCameraOwner();
  let failExports;
  const stalledExport = new Promise(
    (_resolve, reject) => (failExports = reject),
  );
  vi.spyOn(context.mediaServer, 'exportClip').mockReturnValue(stalledExport);

  const results = await Promise.all(
    Array.from({ length: 7 }, (_, index) =>
      owner.requestClip(-60 - index, -40),
    ),
  );
  const payment = await createPendingPayment(owner);
  await backend.control.post(`/payments/${payment.id}/complete`, {
    paymentStatus: 'succeeded',
  });

  expect(results.filter(({ code }) => code === 'clip_queue_full')).toHaveLength(
    2,
  );
  await expect
    .poll(
      async () =>
        (await owner.api.get(`/payments/${payment.id}`)).body.isCredited,
    )
    .toBe(true);
  failExports(new Error('connection reset'));
});

test.each([
  [
    'expiry',
    async ({ userId }) => {
      await backend.runSql(
        "update clips set expires_at = now() - interval '1 s' where user_id = $1",
        [userId],
      );
      await deleteExpiredClips(context);
    },
  ],
  [
    'data erasure',
    owner =>
      runTransaction(context.database, transaction =>
        context.runHook(transaction, userErasureHook, owner),
      ),
  ],
])('%s deletes a clip and its file', async (_name, deleteClip) => {
  const owner = await createCameraOwner();
  const clip = await owner.waitForExport(await createClip(owner, owner.camera));

  await deleteClip(owner);
  await waitForJobs(context.database, deleteFileJob);

  expect((await owner.api.get(`/clips/${clip.id}`)).status).toBe(404);
  expect(await getUrlStatus(clip.downloadUrl)).toBe(404);
});
