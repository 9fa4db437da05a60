import {
  barrierInputSchema,
  barrierRecordSchema,
  barrierSchema,
  type DeviceInput,
  doorCommandResultSchema,
  idSchema,
  intercomInputSchema,
  intercomRecordSchema,
} from '@domivo/domain';
import { eq, isNotNull } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { createFieldProblem } from '../../http/problems';
import { getRequestTimeMs } from '../../http/requestTime';
import type { ServerContext } from '../../ServerContext';
import { getEntranceBuildingId } from '../addresses/queries';
import { buildings, complexes, entrances } from '../addresses/tables';
import { listBuildingJoins } from '../staff/buildingJoins';
import { registerStaffCrud } from '../staff/crud';
import { filterByValue } from '../staff/filters';
import {
  BUILDING_TEXT,
  COMPLEX_TEXT,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { createDevicePasswordCipher, prepareDoorCommands } from './commands';
import { createIntercomSourceCipher } from './panelCamera';
import { barriers, intercoms } from './tables';

/** Returns undefined when the stored password stays. */
function encryptPassword(
  { config }: ServerContext,
  { password, url }: DeviceInput,
  previousUrl: string | undefined,
): string | undefined {
  if (password) {
    return createDevicePasswordCipher(config).encrypt(password);
  }
  // Otherwise a changed `url` would deliver the stored password to any host.
  if (url !== previousUrl) {
    throw createFieldProblem([{ field: 'password', code: 'required' }]);
  }
  return undefined;
}

export function registerDeviceRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const sourceCipher = createIntercomSourceCipher(context.config);
  const intercomResource = registerStaffResource(app, context, {
    name: 'intercoms',
    table: intercoms,
    itemSchema: intercomRecordSchema,
    fields: {
      complexId: complexes.id,
      complexName: complexes.name,
      buildingAddress: buildings.address,
      entranceName: entrances.name,
      hasSourceUrl: isNotNull(intercoms.encryptedSourceUrl),
    },
    joins: [
      [entrances, eq(entrances.id, intercoms.entranceId)],
      ...listBuildingJoins(intercoms.buildingId),
    ],
    orderBy: [buildings.address, intercoms.name],
    filters: {
      q: filterByIndexedText(
        defineTextSource(intercoms.id, intercoms.name),
        BUILDING_TEXT,
        COMPLEX_TEXT,
      ),
    },
  });
  registerStaffCrud(intercomResource, {
    creationSchema: intercomInputSchema,
    updateSchema: intercomInputSchema,
    isDeletable: true,
    getValues: async (body, { transaction, previous }) => ({
      ...body,
      buildingId: await getEntranceBuildingId(transaction, body.entranceId),
      encryptedPassword: encryptPassword(context, body, previous?.url),
      encryptedSourceUrl: body.sourceUrl
        ? sourceCipher.encrypt(body.sourceUrl)
        : undefined,
    }),
  });
  registerStaffAction(intercomResource, {
    action: 'remove-camera',
    summary: "Delete the address of a panel's camera",
    async apply(transaction, { row }) {
      await transaction
        .update(intercoms)
        .set({ encryptedSourceUrl: null })
        .where(eq(intercoms.id, row.id));
    },
  });

  const barrierResource = registerStaffResource(app, context, {
    name: 'barriers',
    table: barriers,
    itemSchema: barrierRecordSchema,
    fields: { complexName: complexes.name },
    joins: [[complexes, eq(complexes.id, barriers.complexId)]],
    orderBy: [complexes.name, barriers.name],
    filters: {
      q: filterByIndexedText(
        defineTextSource(barriers.id, barriers.name),
        COMPLEX_TEXT,
      ),
    },
  });
  registerStaffCrud(barrierResource, {
    creationSchema: barrierInputSchema,
    updateSchema: barrierInputSchema,
    isDeletable: true,
    getValues: (body, { previous }) => ({
      ...body,
      encryptedPassword: encryptPassword(context, body, previous?.url),
    }),
  });
}

/** A guard sees the complex's barriers without their devices' settings. */
export function registerGuardBarrierRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const commands = prepareDoorCommands(context);
  const resource = registerStaffResource(app, context, {
    name: 'guard-barriers',
    table: barriers,
    itemSchema: barrierSchema,
    complexId: barriers.complexId,
    orderBy: [barriers.name],
    filters: { complexId: filterByValue(barriers.complexId, idSchema) },
  });
  registerStaffAction(resource, {
    action: 'open',
    summary: 'Open a barrier without a pass',
    response: doorCommandResultSchema,
    apply: async (_transaction, { row }) => row,
    complete: async (door, { staff, reply }) => ({
      result: await commands.sendCommand(
        'barrier',
        door,
        {
          source: 'guard',
          staffId: staff.id,
        },
        getRequestTimeMs(reply),
      ),
    }),
  });
}
