import { randomBytes } from 'node:crypto';
import {
  plateCameraInputSchema,
  plateCameraRecordSchema,
  type PlateCameraUrl,
  plateCameraUrlSchema,
} from '@domivo/domain';
import { eq, isNotNull } from 'drizzle-orm';
import { pipelineUpdate } from '../../database/rows';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { complexes } from '../addresses/tables';
import { barriers } from '../doors/tables';
import { registerStaffCrud } from '../staff/crud';
import {
  COMPLEX_TEXT,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { hashCameraToken, PLATE_EVENT_PATH } from './plateEventRoutes';
import { plateCameras } from './tables';

/** 128 bits, which keeps the URL within the cameras' length limits. */
const TOKEN_BYTES = 16;

export function registerPlateCameraRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'plate-cameras',
    table: plateCameras,
    itemSchema: plateCameraRecordSchema,
    fields: {
      barrierName: barriers.name,
      complexName: complexes.name,
      hasEventUrl: isNotNull(plateCameras.tokenHash),
    },
    joins: [
      [barriers, eq(barriers.id, plateCameras.barrierId)],
      [complexes, eq(complexes.id, barriers.complexId)],
    ],
    orderBy: [complexes.name, plateCameras.name],
    filters: {
      q: filterByIndexedText(
        defineTextSource(plateCameras.id, plateCameras.name),
        defineTextSource(barriers.id, barriers.name),
        COMPLEX_TEXT,
      ),
    },
  });

  registerStaffCrud(resource, {
    creationSchema: plateCameraInputSchema,
    updateSchema: plateCameraInputSchema,
    isDeletable: true,
  });

  registerStaffAction(resource, {
    action: 'issue-url',
    summary: "Issue a camera's event URL, which voids its previous one",
    response: plateCameraUrlSchema,
    async apply(transaction, { row }): Promise<PlateCameraUrl> {
      const token = randomBytes(TOKEN_BYTES).toString('hex');
      await pipelineUpdate(transaction, plateCameras, row.id, {
        tokenHash: hashCameraToken(token),
      });
      return {
        eventUrl: `${context.config.PUBLIC_URL}${PLATE_EVENT_PATH}/${token}`,
      };
    },
  });
}
