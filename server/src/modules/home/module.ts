import {
  contractPageSchema,
  contractScopeSchema,
  homeSchema,
} from '@domivo/domain';
import type { ServerModule } from '../../ServerModule';
import { prepareHomeQueries } from './queries';

export const homeModule: ServerModule = {
  registerRoutes(app, context) {
    const queries = prepareHomeQueries(context);

    app.get(
      '/home',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Read everything that the Home screen shows',
          querystring: contractScopeSchema,
          response: { 200: homeSchema },
        },
      },
      ({ principal, query }) =>
        queries.getHome(principal.userId, query.contractId),
    );

    app.get(
      '/contracts',
      {
        config: { access: 'user' },
        schema: {
          summary: "List the user's contracts",
          response: { 200: contractPageSchema },
        },
      },
      async ({ principal }) => ({
        items: (await queries.getHome(principal.userId)).contracts,
        nextCursor: null,
      }),
    );
  },
};
