import type { ServiceKind } from '@domivo/domain';
import { announceOffers } from '../../server/src/modules/offers/service';
import { offers } from '../../server/src/modules/offers/tables';
import type { DevContext } from '../DevContext';

interface OfferDefinition {
  title: string;
  body: string;
  serviceKind: ServiceKind | null;
  /** The first and the last day, counted from today. */
  period: [number, number];
  shouldNotify?: boolean;
}

const OFFERS: OfferDefinition[] = [
  {
    title: 'Double speed for three months',
    body: 'We double your internet speed within two working days, at no extra cost. After three months your usual speed returns by itself.',
    serviceKind: 'internet',
    period: [-1, 45],
    shouldNotify: true,
  },
  {
    title: 'Film channels free for 30 days',
    body: 'Watch 12 film channels with their 72-hour archive. The package turns off after 30 days unless you ask to keep it.',
    serviceKind: 'tv',
    period: [-9, 21],
  },
  {
    title: 'Free installation of a home camera',
    body: 'An engineer installs and sets up one indoor camera. Join, and we will call you to agree on a time.',
    serviceKind: 'cctv',
    period: [-20, 70],
  },
  {
    title: 'Bring a neighbour, get a month free',
    body: 'A neighbour who signs a contract and names yours earns each of you a month without the internet fee.',
    serviceKind: null,
    period: [-60, -5],
  },
];

/** Returns midnight in UTC+3, the test logins' zone, less `minuteCount`. */
function getDayStart(dayOffset: number, minuteCount: number = 0): Date {
  return new Date(
    new Date().setUTCHours(24 * dayOffset - 3, -minuteCount, 0, 0),
  );
}

export async function seedOffers({ context }: DevContext): Promise<void> {
  if ((await context.database.$count(offers)) === 0) {
    await context.database.insert(offers).values(
      OFFERS.map(({ period: [firstDay, lastDay], ...offer }) => ({
        ...offer,
        startsAt: getDayStart(firstDay),
        endsAt: getDayStart(lastDay + 1, 1),
      })),
    );
    await announceOffers(context);
  }
}
