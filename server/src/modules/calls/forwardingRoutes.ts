import {
  callForwardingSchema,
  callForwardingSettingSchema,
  contractScopeSchema,
} from '@domivo/domain';
import type { FastifyContextConfig } from 'fastify';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { getForwarding, saveForwarding } from './forwarding';

const config: FastifyContextConfig = { access: { permission: 'doors' } };
const response = { 200: callForwardingSchema };

export function registerForwardingRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  app.get(
    '/call-forwarding',
    {
      config,
      schema: {
        summary: "Read the user's call forwarding for a contract",
        querystring: contractScopeSchema,
        response,
      },
    },
    ({ principal: { userId }, contractAccess: { contractId } }) =>
      getForwarding(context, { userId, contractId }),
  );

  app.put(
    '/call-forwarding',
    {
      config,
      schema: {
        summary: "Turn forwarding to the user's verified phone on or off",
        body: callForwardingSettingSchema,
        response,
      },
    },
    async ({ principal: { userId }, contractAccess: { contractId }, body }) => {
      await saveForwarding(context, { userId, contractId }, body.enabled);
      return getForwarding(context, { userId, contractId });
    },
  );
}
