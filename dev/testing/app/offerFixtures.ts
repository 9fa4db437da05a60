export const OFFER_ID = '00000000-0000-4000-8000-0000000000f1';

export function createOffer(overrides = {}) {
  return {
    id: OFFER_ID,
    title: 'Double speed',
    body: 'For three months.',
    serviceKind: 'internet',
    startsAt: '2025-03-01T00:00:00.000Z',
    endsAt: '2025-04-01T00:00:00.000Z',
    joined: false,
    ...overrides,
  };
}
