import {
  barrierPageSchema,
  type ContractScope,
  contractScopeSchema,
  type DoorCommandResult,
  doorCommandResultSchema,
  type DoorKind,
  doorParamsSchema,
  idParamsSchema,
  intercomPageSchema,
} from '@domivo/domain';
import type { FastifyContextConfig, FastifyReply } from 'fastify';
import type { HttpApp } from '../../http/app';
import { getRequestTimeMs } from '../../http/requestTime';
import type { ServerContext } from '../../ServerContext';
import type { Principal } from '../sessions/tokens';
import { prepareDoorCommands } from './commands';
import { prepareDoorQueries } from './queries';

export function registerDoorRoutes(app: HttpApp, context: ServerContext): void {
  const queries = prepareDoorQueries(context.database);
  const commands = prepareDoorCommands(context);
  const listConfig: FastifyContextConfig = { access: { permission: 'doors' } };
  const commandConfig: FastifyContextConfig = {
    access: 'user',
    isIdempotent: true,
    rateLimit: {
      hook: 'preValidation',
      max: context.config.DOOR_COMMANDS_PER_MINUTE,
      timeWindow: 60_000,
      keyGenerator: request => request.principal.userId,
    },
  };
  const commandSchema = {
    body: contractScopeSchema,
    response: { 200: doorCommandResultSchema },
  };

  async function openDoor(
    kind: DoorKind,
    doorId: string,
    { principal, body }: { principal: Principal; body: ContractScope },
    reply: FastifyReply,
  ): Promise<DoorCommandResult> {
    const selector = {
      kind,
      doorId,
      userId: principal.userId,
      contractId: body.contractId,
    };
    return {
      result: await commands.openUserDoor(
        selector,
        'app',
        getRequestTimeMs(reply),
      ),
    };
  }

  app.get(
    '/intercoms',
    {
      config: listConfig,
      schema: {
        summary: "List the intercoms of a contract's flat",
        querystring: contractScopeSchema,
        response: { 200: intercomPageSchema },
      },
    },
    async ({ contractAccess }) => ({
      items: await queries.listIntercoms(contractAccess.contractId),
      nextCursor: null,
    }),
  );

  app.get(
    '/barriers',
    {
      config: listConfig,
      schema: {
        summary: "List the barriers of a contract's complex",
        querystring: contractScopeSchema,
        response: { 200: barrierPageSchema },
      },
    },
    async ({ contractAccess }) => ({
      items: await queries.listBarriers(contractAccess.contractId),
      nextCursor: null,
    }),
  );

  app.post(
    '/doors/:doorId/open',
    {
      config: commandConfig,
      schema: {
        summary: "Open an intercom's door",
        params: doorParamsSchema,
        ...commandSchema,
      },
    },
    (request, reply) =>
      openDoor('intercom', request.params.doorId, request, reply),
  );

  app.post(
    '/barriers/:id/open',
    {
      config: commandConfig,
      schema: {
        summary: 'Open a barrier',
        params: idParamsSchema,
        ...commandSchema,
      },
    },
    (request, reply) => openDoor('barrier', request.params.id, request, reply),
  );
}
