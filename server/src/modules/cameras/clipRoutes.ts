import {
  type Camera,
  type Clip,
  type ClipRequest,
  clipRequestSchema,
  clipSchema,
  DAY_SECONDS,
  getClipRange,
  idParamsSchema,
} from '@domivo/domain';
import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { addSecondsToNow, NOW } from '../../database/columns';
import { getOnlyRow, runTransaction } from '../../database/connection';
import { acquireTransactionLock } from '../../database/locks';
import { defineStatement, type Placeholders } from '../../database/statements';
import type { HttpApp } from '../../http/app';
import { ProblemError, requireFound } from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { createSignedFileUrl } from '../files/signedUrls';
import { assertServiceActive } from '../media/entitlement';
import { getClipFileKey } from './clipDeletion';
import { exportClipJob, getFootage, IS_CLIP_QUEUED } from './clipExport';
import type { CameraQueries } from './queries';
import { getCameraArchive } from './streams';
import { clips } from './tables';

const CLIP_TTL_SECONDS = DAY_SECONDS;
const MAX_QUEUED_CLIPS = 100;
const MAX_QUEUED_CLIPS_PER_USER = 5;
const MAX_CLIPS_PER_USER = 30;

const CLIP_COLUMNS = { ...getTableColumns(clips), isQueued: IS_CLIP_QUEUED };
const IS_CLIP_USABLE = and(
  gt(clips.expiresAt, NOW),
  or(IS_CLIP_QUEUED, eq(clips.status, 'ready')),
);

type ClipRow = typeof clips.$inferSelect & { isQueued: boolean };

function serializeClip(config: Config, clip: ClipRow): Clip {
  return {
    ...clip,
    from: clip.from.toISOString(),
    to: clip.to.toISOString(),
    status: clip.status === 'queued' && !clip.isQueued ? 'failed' : clip.status,
    downloadUrl:
      clip.status === 'ready'
        ? createSignedFileUrl(config, getClipFileKey(clip.id))
        : null,
    expiresAt: clip.expiresAt.toISOString(),
  };
}

const selectUsableClips = defineStatement(
  (executor, { userId }: Placeholders<{ userId: string }>) =>
    executor
      .select(CLIP_COLUMNS)
      .from(clips)
      .where(and(eq(clips.userId, userId), IS_CLIP_USABLE)),
);

const insertClip = defineStatement(
  (
    executor,
    {
      userId,
      cameraId,
      from,
      to,
      durationSeconds,
    }: Placeholders<Omit<typeof clips.$inferInsert, 'expiresAt'>>,
  ) =>
    executor
      .insert(clips)
      .values({
        userId,
        cameraId,
        from,
        to,
        durationSeconds,
        expiresAt: addSecondsToNow(CLIP_TTL_SECONDS),
      })
      .returning({
        ...CLIP_COLUMNS,
        otherQueuedClipCount: executor.$count(clips, IS_CLIP_QUEUED),
      }),
);

function assertQueueCapacity(
  userClips: ClipRow[],
  queuedClipCount: number,
): void {
  const queuedUserClips = userClips.filter(clip => clip.isQueued);
  const limits = [
    ['clip_limit_reached', MAX_CLIPS_PER_USER, userClips.length],
    ['clip_queue_full', MAX_QUEUED_CLIPS_PER_USER, queuedUserClips.length],
    ['clip_queue_full', MAX_QUEUED_CLIPS, queuedClipCount],
  ] as const;
  for (const [problemCode, maxClipCount, clipCount] of limits) {
    if (clipCount >= maxClipCount) {
      throw new ProblemError(
        problemCode,
        `a further clip exceeds maxClipCount=${maxClipCount}`,
      );
    }
  }
}

/** Returns the user's existing clip of the same footage, or queues a new one. */
async function requestClip(
  context: ServerContext,
  userId: string,
  camera: Camera,
  request: ClipRequest,
): Promise<ClipRow> {
  if (camera.serviceStatus !== 'active') {
    await assertServiceActive(context.database, camera.contractId, 'cctv');
  }
  const { durationSeconds } = await getFootage(
    context,
    getCameraArchive(camera),
    getClipRange(request),
  );
  const from = new Date(request.from);
  const to = new Date(request.to);
  return runTransaction(context.database, async transaction => {
    // Without the lock, concurrent requests would all pass the limits.
    await acquireTransactionLock(transaction, 'clip_queue');
    const userClips = await selectUsableClips(transaction, { userId });
    const existingClip = userClips.find(
      clip =>
        clip.cameraId === camera.id &&
        clip.from.getTime() === from.getTime() &&
        clip.to.getTime() === to.getTime() &&
        clip.durationSeconds >= durationSeconds,
    );
    if (existingClip) {
      return existingClip;
    }
    const clip = getOnlyRow(
      await insertClip(transaction, {
        userId,
        cameraId: camera.id,
        from,
        to,
        durationSeconds,
      }),
    );
    assertQueueCapacity(userClips, clip.otherQueuedClipCount);
    await enqueueJobs(transaction, exportClipJob, [{ clipId: clip.id }]);
    return clip;
  });
}

export function registerClipRoutes(
  app: HttpApp,
  context: ServerContext,
  queries: CameraQueries,
): void {
  const { database, config } = context;
  const clipQuery = database
    .select(CLIP_COLUMNS)
    .from(clips)
    .where(
      and(
        eq(clips.id, sql.placeholder('id')),
        eq(clips.userId, sql.placeholder('userId')),
        gt(clips.expiresAt, NOW),
      ),
    )
    .prepare('select_clip');

  app.post(
    '/cameras/:id/clips',
    {
      config: { access: 'user', isIdempotent: true },
      schema: {
        summary: "Export a part of a camera's archive as MP4",
        params: idParamsSchema,
        body: clipRequestSchema,
        response: { 201: clipSchema },
      },
    },
    async ({ principal, params, body }, reply) => {
      const camera = await queries.getCamera(principal, params.id);
      const clip = await requestClip(context, principal.userId, camera, body);
      return reply.code(201).send(serializeClip(config, clip));
    },
  );

  app.get(
    '/clips/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Read a clip that the user has requested',
        params: idParamsSchema,
        response: { 200: clipSchema },
      },
    },
    async ({ principal, params: { id } }) => {
      const [row] = await clipQuery.execute({ id, userId: principal.userId });
      const clip = requireFound(row, 'clip', id);
      // A user who has lost the camera gets no further URL for its footage.
      await queries.getCamera(principal, clip.cameraId);
      return serializeClip(config, clip);
    },
  );
}
