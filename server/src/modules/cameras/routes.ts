import {
  cameraPageSchema,
  cameraRequestSchema,
  cameraSchema,
  cameraUpdateSchema,
  contractScopeSchema,
  idParamsSchema,
  playbackQuerySchema,
  playbackWindowSchema,
  recordedRangePageSchema,
  toPeriod,
} from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { createPlaybackWindow, listRetainedRanges } from '../media/playback';
import { requireMediaServer } from '../media/streams';
import { addCamera, setCameraName, setFavourite } from './household';
import { type CameraQueries, getCameraViewer } from './queries';
import { getCameraArchive } from './streams';

export function registerCameraRoutes(
  app: HttpApp,
  context: ServerContext,
  queries: CameraQueries,
): void {
  const { database } = context;

  app.get(
    '/cameras',
    {
      config: { access: { permission: 'cameras' } },
      schema: {
        summary:
          "List a contract's and its building's cameras, favourites first",
        querystring: contractScopeSchema,
        response: { 200: cameraPageSchema },
      },
    },
    async ({ principal, contractAccess }) => ({
      items: await queries.listCameras(principal, contractAccess.contractId),
      nextCursor: null,
    }),
  );

  app.post(
    '/cameras',
    {
      config: { access: { permission: 'cameras' }, isIdempotent: true },
      schema: {
        summary: 'Add a camera by its serial number',
        body: cameraRequestSchema,
        response: { 201: cameraSchema },
      },
    },
    async ({ principal, contractAccess, body }, reply) => {
      requireMediaServer(context);
      const cameraId = await addCamera(
        context,
        contractAccess.contractId,
        body,
      );
      return reply.code(201).send(await queries.getCamera(principal, cameraId));
    },
  );

  app.patch(
    '/cameras/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: "Rename a camera, or set whether it is the user's favourite",
        params: idParamsSchema,
        body: cameraUpdateSchema,
        response: { 200: cameraSchema },
      },
    },
    async ({ principal, params: { id }, body }) => {
      const camera = await queries.getCamera(principal, id);
      if (body.name !== undefined) {
        await setCameraName(database, principal.userId, id, body.name);
      }
      if (body.favourite !== undefined) {
        await setFavourite(database, principal.userId, id, body.favourite);
      }
      return { ...camera, ...body };
    },
  );

  app.delete(
    '/cameras/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: "Take a camera off the household's list",
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ principal, params }, reply) => {
      await setCameraName(database, principal.userId, params.id, null);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/cameras/:id/playback',
    {
      config: { access: 'user' },
      schema: {
        summary: "Open a camera's live stream or a window of its archive",
        params: idParamsSchema,
        querystring: playbackQuerySchema.pick({ startTime: true }),
        response: { 200: playbackWindowSchema },
      },
    },
    async ({ principal, params, query }) => {
      const camera = await queries.getCamera(principal, params.id);
      return createPlaybackWindow(
        context,
        getCameraArchive(camera),
        getCameraViewer(principal, camera),
        query.startTime,
      );
    },
  );

  app.get(
    '/cameras/:id/ranges',
    {
      config: { access: 'user' },
      schema: {
        summary: "List a camera's recorded ranges, oldest first",
        params: idParamsSchema,
        response: { 200: recordedRangePageSchema },
      },
    },
    async ({ principal, params }) => {
      const camera = await queries.getCamera(principal, params.id);
      const ranges = await listRetainedRanges(
        context,
        getCameraArchive(camera),
      );
      return { items: ranges.map(toPeriod), nextCursor: null };
    },
  );
}
