import { hash } from 'node:crypto';
import { type PlateEventOutcome, plateEventResultSchema } from '@domivo/domain';
import multipart from '@fastify/multipart';
import { eq, sql } from 'drizzle-orm';
import type { FastifyError, FastifyRequest } from 'fastify';
import { selectUtcOffsetMinutes } from '../../database/columns';
import { type HttpApp, MAX_BODY_BYTES } from '../../http/app';
import { ProblemError } from '../../http/problems';
import { parsePlateEvent } from '../../integrations/plateCameras/messages';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings } from '../addresses/tables';
import { prepareDoorCommands } from '../doors/commands';
import { barriers } from '../doors/tables';
import { applyPlateEvent } from './plateEvents';
import { plateCameras } from './tables';

interface AuthenticatedCamera {
  id: string;
  barrier: typeof barriers.$inferSelect;
  /** The current offset of the complex's time zone. */
  utcOffsetMinutes: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the plate event routes. */
    plateCamera: AuthenticatedCamera;
  }
}

export const PLATE_EVENT_PATH = '/plate-events';

/** An event includes photographs, which are discarded. */
const MAX_EVENT_BYTES = 8 * 1024 * 1024;
const MAX_PART_COUNT = 16;

export function hashCameraToken(token: string): string {
  return hash('sha256', token);
}

function prepareCameraAuthentication({
  database,
  config,
}: ServerContext): (token: string) => Promise<AuthenticatedCamera> {
  const cameraQuery = database
    .select({
      id: plateCameras.id,
      barrier: barriers,
      utcOffsetMinutes: selectUtcOffsetMinutes(selectBuildingTimeZone(config)),
    })
    .from(plateCameras)
    .innerJoin(barriers, eq(barriers.id, plateCameras.barrierId))
    .leftJoin(buildings, eq(buildings.complexId, barriers.complexId))
    .where(eq(plateCameras.tokenHash, sql.placeholder('tokenHash')))
    .orderBy(buildings.timeZone)
    .limit(1)
    .prepare('select_plate_camera');

  return async token => {
    const [camera] = await cameraQuery.execute({
      tokenHash: hashCameraToken(token),
    });
    if (!camera) {
      throw new ProblemError(
        'unauthorized',
        'the token in the path belongs to no plate camera',
      );
    }
    return camera;
  };
}

/** Returns the XML part of Hikvision's multipart event. */
async function readXmlPart(request: FastifyRequest): Promise<string> {
  let xml = '';
  try {
    for await (const part of request.parts()) {
      const isXml =
        part.mimetype.endsWith('xml') || part.fieldname.endsWith('.xml');
      if (isXml) {
        xml = String(part.type === 'file' ? await part.toBuffer() : part.value);
      } else if (part.type === 'file') {
        part.file.resume();
      }
    }
  } catch (error) {
    // The multipart parser's syntax errors have no status.
    throw (error as FastifyError).statusCode
      ? error
      : new ProblemError('malformed_request', 'the multipart body is invalid');
  }
  return xml;
}

/** Adds body parsers, so `app` must be a scope of its own. */
export async function registerPlateEventRoutes(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const { database } = context;
  const commands = prepareDoorCommands(context);
  const authenticateCamera = prepareCameraAuthentication(context);

  async function handleEvent(
    request: FastifyRequest,
  ): Promise<PlateEventOutcome> {
    const { id, barrier, utcOffsetMinutes } = request.plateCamera;
    const message = request.isMultipart()
      ? await readXmlPart(request)
      : request.body;
    if (typeof message === 'string' && message.length > MAX_BODY_BYTES) {
      throw new ProblemError(
        'payload_too_large',
        `the event's XML exceeds MAX_BODY_BYTES=${MAX_BODY_BYTES}`,
      );
    }
    const event = parsePlateEvent(message, utcOffsetMinutes);
    if (!event) {
      return 'no_plate';
    }
    return applyPlateEvent(database, commands, { id, barrier }, event);
  }

  await app.register(multipart, {
    limits: { fileSize: MAX_EVENT_BYTES, parts: MAX_PART_COUNT },
  });
  app.addContentTypeParser(
    ['application/xml', 'text/xml'],
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  app.decorateRequest('plateCamera');
  // The token is checked before a large body is read.
  app.addHook<{ Params: { token: string } }>('onRequest', async request => {
    request.plateCamera = await authenticateCamera(request.params.token);
  });

  // A Dahua camera appends /NotificationInfo/TollgateInfo or …/KeepAlive.
  for (const suffix of ['', '/NotificationInfo/:messageName']) {
    app.post(
      `${PLATE_EVENT_PATH}/:token${suffix}`,
      {
        config: { access: 'public' },
        bodyLimit: MAX_EVENT_BYTES,
        schema: {
          summary: "Receive a plate camera's event, authenticated by its token",
          response: { 200: plateEventResultSchema },
        },
      },
      async request => ({
        Result: true as const,
        outcome: await handleEvent(request),
      }),
    );
  }
}
