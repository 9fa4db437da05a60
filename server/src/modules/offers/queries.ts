import { DAY_SECONDS, type FeaturedOffer, type Offer } from '@domivo/domain';
import { and, desc, eq, exists, gt, lte, type SQL, sql } from 'drizzle-orm';
import { addSecondsToNow, NOW, selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/problems';
import { createProcessCache, type ProcessCache } from '../../processCache';
import { offerParticipations, offers } from './tables';

const FEATURED_OFFER_TTL_MS = 5_000;
const MAX_FEATURED_OFFER_COUNT = 5;
const ENDED_OFFER_LISTING_SECONDS = 30 * DAY_SECONDS;

export const HAS_STARTED = lte(offers.startsAt, NOW);
export const IS_RUNNING = sql`(${HAS_STARTED} and ${gt(offers.endsAt, NOW)})`;

const FEATURED_OFFER_COLUMNS = {
  id: offers.id,
  title: offers.title,
  serviceKind: offers.serviceKind,
  endsAt: selectIsoInstant(offers.endsAt),
};

const OFFER_COLUMNS = {
  ...FEATURED_OFFER_COLUMNS,
  body: offers.body,
  startsAt: selectIsoInstant(offers.startsAt),
};

export interface OfferQueries {
  /** Running offers, then recently ended ones; each group newest first. */
  listOffers(contractId: string): Promise<Offer[]>;
  getOffer(contractId: string, offerId: string): Promise<Offer>;
}

export function prepareOfferQueries(database: Database): OfferQueries {
  const isJoined = exists(
    database
      .select({ one: sql`1` })
      .from(offerParticipations)
      .where(
        and(
          eq(offerParticipations.contractId, sql.placeholder('contractId')),
          eq(offerParticipations.offerId, offers.id),
        ),
      ),
  );
  const prepareQuery = (
    name: string,
    condition: SQL,
  ): { execute(parameters: Record<string, string>): Promise<Offer[]> } =>
    database
      .select({ ...OFFER_COLUMNS, joined: isJoined.mapWith(Boolean) })
      .from(offers)
      .where(and(HAS_STARTED, condition))
      .orderBy(desc(IS_RUNNING), desc(offers.startsAt), offers.id)
      .prepare(name);
  const listQuery = prepareQuery(
    'select_offers',
    gt(offers.endsAt, addSecondsToNow(-ENDED_OFFER_LISTING_SECONDS)),
  );
  const offerQuery = prepareQuery(
    'select_offer',
    eq(offers.id, sql.placeholder('offerId')),
  );

  return {
    listOffers: contractId => listQuery.execute({ contractId }),
    async getOffer(contractId, offerId) {
      const [offer] = await offerQuery.execute({ contractId, offerId });
      return requireFound(offer, 'offer', offerId);
    },
  };
}

/** The newest running offers, which GET /home returns without a statement. */
export function createFeaturedOfferCache(
  database: Database,
): ProcessCache<FeaturedOffer[], void> {
  const query = database
    .select(FEATURED_OFFER_COLUMNS)
    .from(offers)
    .where(IS_RUNNING)
    .orderBy(desc(offers.startsAt), offers.id)
    .limit(MAX_FEATURED_OFFER_COUNT)
    .prepare('select_featured_offers');
  return createProcessCache(FEATURED_OFFER_TTL_MS, () => query.execute());
}
