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
import { and, eq, getTableColumns, gt, gte, or, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { addSecondsToNow, NOW } from '../../database/columns';
import {
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { acquireTransactionLock } from '../../database/locks';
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

async function assertQueueCapacity(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isOwn = eq(clips.userId, userId);
  const limits = [
    ['clip_limit_reached', MAX_CLIPS_PER_USER, and(isOwn, IS_CLIP_USABLE)],
    ['clip_queue_full', MAX_QUEUED_CLIPS_PER_USER, and(isOwn, IS_CLIP_QUEUED)],
    ['clip_queue_full', MAX_QUEUED_CLIPS, IS_CLIP_QUEUED],
  ] as const;
  for (const [problemCode, maxClipCount, condition] of limits) {
    if ((await transaction.$count(clips, condition)) >= maxClipCount) {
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
  if (!camera.isCommon) {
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
    const [existingClip] = await transaction
      .select(CLIP_COLUMNS)
      .from(clips)
      .where(
        and(
          eq(clips.userId, userId),
          eq(clips.cameraId, camera.id),
          eq(clips.from, from),
          eq(clips.to, to),
          gte(clips.durationSeconds, durationSeconds),
          IS_CLIP_USABLE,
        ),
      );
    if (existingClip) {
      return existingClip;
    }
    await assertQueueCapacity(transaction, userId);
    const clip = getOnlyRow(
      await transaction
        .insert(clips)
        .values({
          userId,
          cameraId: camera.id,
          from,
          to,
          durationSeconds,
          expiresAt: addSecondsToNow(CLIP_TTL_SECONDS),
        })
        .returning(CLIP_COLUMNS),
    );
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
