import {
  type Offer,
  offerPageSchema,
  offerSchema,
  type Page,
} from '@domivo/domain';
import { api } from '../api';
import type { IdempotentRequest } from '../apiClient';

interface OfferReference {
  offerId: string;
  contractId: string;
}

export const { useGetOffersQuery, useGetOfferQuery, useJoinOfferMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      getOffers: build.query<Page<Offer>, string>({
        query: contractId => ({
          url: '/offers',
          params: { contractId },
          responseSchema: offerPageSchema,
        }),
        providesTags: ['Offer'],
      }),
      getOffer: build.query<Offer, OfferReference>({
        query: ({ offerId, contractId }) => ({
          url: `/offers/${offerId}`,
          params: { contractId },
          responseSchema: offerSchema,
        }),
        providesTags: ['Offer'],
      }),
      joinOffer: build.mutation<Offer, IdempotentRequest<OfferReference>>({
        query: ({ body: { offerId, contractId }, idempotencyKey }) => ({
          method: 'POST',
          url: `/offers/${offerId}/join`,
          body: { contractId },
          idempotencyKey,
          responseSchema: offerSchema,
        }),
        // A refusal means that staff have ended the offer.
        invalidatesTags: ['Offer'],
      }),
    }),
  });
