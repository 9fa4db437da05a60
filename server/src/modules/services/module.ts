import { contractScopeSchema, servicePageSchema } from '@domivo/domain';
import type { ServerModule } from '../../ServerModule';
import { prepareServiceQueries } from './queries';

export const servicesModule: ServerModule = {
  registerRoutes(app, { database }) {
    const queries = prepareServiceQueries(database);

    app.get(
      '/services',
      {
        config: { access: { permission: 'billing' } },
        schema: {
          summary: "List a contract's services",
          querystring: contractScopeSchema,
          response: { 200: servicePageSchema },
        },
      },
      async ({ contractAccess }) => ({
        items: await queries.listServices(contractAccess.contractId),
        nextCursor: null,
      }),
    );
  },
};
