import {
  contractScopeSchema,
  createParsedField,
  idSchema,
  parsePlate,
} from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import { prepareDoorQueries } from '../../server/src/modules/doors/queries';
import { barriers, intercoms } from '../../server/src/modules/doors/tables';
import type { DevContext } from '../DevContext';
import { sendHikvisionEvent } from '../fakes/plateCamera';
import { ensurePlateCamera } from '../seed/passes';

/** The commands that fired a relay of the contract's doors, or of any door. */
export async function listRelayCommands(
  { context: { database }, fakes }: DevContext,
  contractId?: string,
): Promise<object[]> {
  const queries = prepareDoorQueries(database);
  const doorLists: { id: string; doorId?: string; name: string }[][] =
    contractId
      ? [
          await queries.listIntercoms(contractId),
          await queries.listBarriers(contractId),
        ]
      : [
          await database.select().from(intercoms),
          await database.select().from(barriers),
        ];
  const doorNames = new Map(
    doorLists.flat().map(door => [door.doorId ?? door.id, door.name]),
  );
  return fakes.door
    .listCommands([...doorNames.keys()])
    .map(({ deviceId, ...command }) => ({
      doorId: deviceId,
      doorName: doorNames.get(deviceId),
      ...command,
    }));
}

export function registerDoorControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  app.get(
    '/relay-commands',
    { schema: { querystring: contractScopeSchema } },
    async ({ query }) => ({
      items: await listRelayCommands(devContext, query.contractId),
    }),
  );

  app.post(
    '/plates',
    {
      schema: {
        body: z.object({
          contractId: idSchema,
          plate: createParsedField(parsePlate),
        }),
      },
    },
    async ({ body }) => {
      const eventUrl = await ensurePlateCamera(devContext, body.contractId);
      return (await sendHikvisionEvent(eventUrl, body.plate)).json();
    },
  );
}
