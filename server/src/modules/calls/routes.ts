import {
  callDetailSchema,
  idParamsSchema,
  sessionDescriptionSchema,
} from '@domivo/domain';
import { z } from 'zod';
import { runTransaction, type Transaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { ProblemError, requireFound } from '../../http/problems';
import { attemptIntegration } from '../../integrations/attempt';
import { removeCandidates } from '../../integrations/calls/sdp';
import { createIceServers } from '../../integrations/calls/turn';
import type { ServerContext } from '../../ServerContext';
import { findIntercomSourceUrl } from '../doors/panelCamera';
import type { Principal } from '../sessions/tokens';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import {
  answerCall,
  assertRinging,
  declineCall,
  hangUpCall,
  markCallPresented,
} from './commands';
import { prepareCallQueries } from './queries';
import { lockCall, type LockedCall } from './transitions';

type CallCommand = (
  transaction: Transaction,
  call: LockedCall,
  principal: Principal,
) => Promise<void>;

/** Each preview is a video stream, and a user has at most 20 sockets. */
const PREVIEW_LIMIT: AttemptLimit = {
  name: 'call_preview',
  maxAttempts: 20,
  windowSeconds: 60,
};

const SIMPLE_COMMANDS: [string, string, CallCommand][] = [
  [
    'present',
    'Report a call on screen, which prevents its forwarding',
    markCallPresented,
  ],
  ['decline', "Stop a call ringing on the user's devices", declineCall],
  ['hang-up', 'End a call that this device answered', hangUpCall],
];

export function registerCallRoutes(app: HttpApp, context: ServerContext): void {
  const { database, callGateway, logger } = context;
  const queries = prepareCallQueries(database);
  const config = { access: 'user' } as const;
  const commandSchema = { params: idParamsSchema, response: { 204: z.null() } };

  async function runCommand(
    principal: Principal,
    callId: string,
    command: CallCommand,
  ): Promise<void> {
    await queries.getUserCall(principal.userId, callId);
    await runTransaction(database, async transaction => {
      const call = requireFound(
        await lockCall(transaction, callId),
        'call',
        callId,
      );
      await command(transaction, call, principal);
    });
  }

  app.get(
    '/calls/:id',
    {
      config,
      schema: {
        summary: 'Read a call, with its offer and ICE servers while it rings',
        params: idParamsSchema,
        response: { 200: callDetailSchema },
      },
    },
    async ({ principal, params }) => {
      const call = await queries.getUserCall(principal.userId, params.id);
      return {
        ...call,
        iceServers:
          call.state === 'ringing'
            ? createIceServers(context.config, call.id)
            : [],
      };
    },
  );

  app.post(
    '/calls/:id/preview',
    {
      config,
      schema: {
        summary: "Exchange a receive-only offer for a ringing panel's video",
        params: idParamsSchema,
        body: sessionDescriptionSchema,
        response: { 200: sessionDescriptionSchema },
      },
    },
    async ({ principal: { userId }, params, body }) => {
      const call = await queries.getUserCall(userId, params.id);
      assertRinging(call);
      await consumeAttempt(context, PREVIEW_LIMIT, `${userId}:${call.id}`);
      const sourceUrl = await findIntercomSourceUrl(context, call.intercomId);
      let sdp: string | undefined;
      await attemptIntegration(logger, async () => {
        sdp = await callGateway?.createPreviewConnection(
          { id: call.id, intercomId: call.intercomId, sourceUrl },
          removeCandidates(body.sdp),
        );
      });
      if (!sdp) {
        throw new ProblemError(
          'call_preview_unavailable',
          `the gateway did not answer the offer for call id=${call.id}`,
        );
      }
      return { sdp };
    },
  );

  app.post(
    '/calls/:id/answer',
    {
      config,
      schema: {
        ...commandSchema,
        summary: "Answer the call's offer; the first answer wins",
        body: sessionDescriptionSchema,
      },
    },
    async ({ principal, params, body }, reply) => {
      await runCommand(principal, params.id, (transaction, call) =>
        answerCall(transaction, call, principal, removeCandidates(body.sdp)),
      );
      return reply.code(204).send(null);
    },
  );

  for (const [name, summary, command] of SIMPLE_COMMANDS) {
    app.post(
      `/calls/:id/${name}`,
      { config, schema: { ...commandSchema, summary } },
      async ({ principal, params }, reply) => {
        await runCommand(principal, params.id, command);
        return reply.code(204).send(null);
      },
    );
  }
}
