import {
  autopaySchema,
  autopaySettingsSchema,
  contractScopeSchema,
} from '@domivo/domain';
import type { FastifyContextConfig } from 'fastify';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { prepareAutopayQueries } from './queries';
import { removeContractCard, saveAutopaySettings } from './settings';

const config: FastifyContextConfig = { access: { permission: 'autopay' } };
const response = { 200: autopaySchema };

export function registerAutopayRoutes(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const queries = prepareAutopayQueries(database);

  app.get(
    '/autopay',
    {
      config,
      schema: {
        summary: "Read a contract's autopay",
        querystring: contractScopeSchema,
        response,
      },
    },
    ({ contractAccess }) => queries.getAutopay(contractAccess.contractId),
  );

  app.put(
    '/autopay',
    {
      config,
      schema: {
        summary: 'Save autopay settings, which also ends a pause',
        body: autopaySettingsSchema,
        response,
      },
    },
    async ({ contractAccess: { contractId }, body }) => {
      await saveAutopaySettings(database, contractId, body);
      return queries.getAutopay(contractId);
    },
  );

  app.delete(
    '/autopay/card',
    {
      config,
      schema: {
        summary: 'Remove the saved card and turn autopay off',
        querystring: contractScopeSchema,
        response,
      },
    },
    async ({ contractAccess: { contractId } }) => {
      await removeContractCard(database, contractId);
      return queries.getAutopay(contractId);
    },
  );
}
