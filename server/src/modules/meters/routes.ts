import {
  contractScopeSchema,
  DAY_SECONDS,
  idParamsSchema,
  meterHistorySchema,
  meterPageSchema,
  meterReadingSchema,
  readingSubmissionSchema,
} from '@domivo/domain';
import { runTransaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { lockMember, RESIDENT_ROUTE } from '../memberships/members';
import {
  type AttemptLimit,
  runWithinLimit,
} from '../verification/attemptLimits';
import { prepareMeterQueries } from './queries';
import { saveReading } from './readings';

const READING_LIMIT: AttemptLimit = {
  name: 'readings_per_contract',
  maxAttempts: 50,
  windowSeconds: DAY_SECONDS,
};

export function registerMeterRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { database, config } = context;
  const queries = prepareMeterQueries(database, config);

  app.get(
    '/meters',
    {
      config: RESIDENT_ROUTE,
      schema: {
        summary: "List the meters of a member's flat",
        querystring: contractScopeSchema,
        response: { 200: meterPageSchema },
      },
    },
    async ({ contractAccess }) => ({
      items: await queries.listMeters(contractAccess.contractId),
      nextCursor: null,
    }),
  );

  app.get(
    '/meters/:id',
    {
      config: RESIDENT_ROUTE,
      schema: {
        summary: 'Read a meter and its consumption by month',
        params: idParamsSchema,
        querystring: contractScopeSchema,
        response: { 200: meterHistorySchema },
      },
    },
    ({ contractAccess, params }) =>
      queries.getMeterHistory(contractAccess.contractId, params.id),
  );

  app.post(
    '/meters/:id/readings',
    {
      config: { ...RESIDENT_ROUTE, isIdempotent: true },
      schema: {
        summary: 'Submit a reading, or correct the latest one',
        params: idParamsSchema,
        body: readingSubmissionSchema,
        response: { 201: meterReadingSchema },
      },
    },
    async ({ contractAccess: { contractId }, params, body }, reply) => {
      const reading = await runWithinLimit(
        context,
        READING_LIMIT,
        contractId,
        () =>
          runTransaction(database, async transaction => {
            const member = await lockMember(transaction, contractId);
            return saveReading(transaction, params.id, member, body);
          }),
      );
      return reply.code(201).send(reading);
    },
  );
}
