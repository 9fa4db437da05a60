import { createOffer, createOfferBody } from '../offers';
import {
  createCrudCases,
  createReadCases,
  type StaffAccessCases,
} from './StaffAccessCase';

export const staffAccessCases: StaffAccessCases = {
  ...createCrudCases('offers', { write: ['agent'] }, () => createOfferBody()),
  ...createReadCases(
    'offer-participants',
    ['agent'],
    async (owner, backend) => {
      const offerId = await createOffer(backend);
      await owner.api.post(`/offers/${offerId}/join`);
      const [row] = await backend.runSql(
        'select id from offer_participations where offer_id = $1',
        [offerId],
      );
      return (row as { id: string }).id;
    },
  ),
};
