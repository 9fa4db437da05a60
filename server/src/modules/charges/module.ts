import {
  chargeFilterSchema,
  chargePageSchema,
  chargeParamsSchema,
  chargeQuerySchema,
  chargeSchema,
  chargeSummarySchema,
} from '@domivo/domain';
import { requireFound } from '../../http/problems';
import type { ServerModule } from '../../ServerModule';
import { prepareChargeQueries } from './queries';

export const chargesModule: ServerModule = {
  registerRoutes(app, { database, config }) {
    const queries = prepareChargeQueries(database, config);

    app.get(
      '/charges',
      {
        config: { access: { permission: 'billing' } },
        schema: {
          summary: "List a month's charges and payments, newest first",
          querystring: chargeQuerySchema,
          response: { 200: chargePageSchema },
        },
      },
      ({ contractAccess, query }) =>
        queries.listCharges(contractAccess.contractId, query),
    );

    app.get(
      '/charges/summary',
      {
        config: { access: { permission: 'billing' } },
        schema: {
          summary: 'Total the 12 months that end with a month',
          querystring: chargeFilterSchema,
          response: { 200: chargeSummarySchema },
        },
      },
      ({ contractAccess, query }) =>
        queries.summarizeCharges(contractAccess.contractId, query),
    );

    app.get(
      '/charges/:id',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Read one charge',
          params: chargeParamsSchema,
          response: { 200: chargeSchema },
        },
      },
      async ({ principal, params: { id } }) =>
        requireFound(
          await queries.findCharge(principal.userId, id),
          'charge',
          id,
        ),
    );
  },
};
