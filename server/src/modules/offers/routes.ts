import {
  contractScopeSchema,
  idParamsSchema,
  offerPageSchema,
  offerSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { prepareOfferQueries } from './queries';
import { insertParticipation } from './service';

const access = { permission: 'offers' } as const;

export function registerOfferRoutes(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const queries = prepareOfferQueries(database);

  app.get(
    '/offers',
    {
      config: { access },
      schema: {
        summary: 'List running and recently ended offers',
        querystring: contractScopeSchema,
        response: { 200: offerPageSchema },
      },
    },
    async ({ contractAccess }) => ({
      items: await queries.listOffers(contractAccess.contractId),
      nextCursor: null,
    }),
  );

  app.get(
    '/offers/:id',
    {
      config: { access },
      schema: {
        summary: 'Read an offer',
        params: idParamsSchema,
        querystring: contractScopeSchema,
        response: { 200: offerSchema },
      },
    },
    ({ contractAccess, params }) =>
      queries.getOffer(contractAccess.contractId, params.id),
  );

  app.post(
    '/offers/:id/join',
    {
      config: { access, isIdempotent: true },
      schema: {
        summary: "Record a contract's participation in an offer",
        params: idParamsSchema,
        body: contractScopeSchema.nullish(),
        response: { 200: offerSchema },
      },
    },
    async ({ contractAccess: { contractId }, params }) => {
      await insertParticipation(database, { contractId, offerId: params.id });
      const offer = await queries.getOffer(contractId, params.id);
      if (!offer.joined) {
        throw new ProblemError(
          'offer_ended',
          `offer id=${offer.id} ended at endsAt=${offer.endsAt}`,
        );
      }
      return offer;
    },
  );
}
