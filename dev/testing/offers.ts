import type { StaffOffer } from '@domivo/domain';
import type { TestBackend } from './testBackend';

export function createOfferBody(overrides: object = {}): object {
  return {
    title: 'A month of TV for free',
    body: 'For subscribers without TV.',
    startsAt: '2025-01-01T00:00:00Z',
    endsAt: '2099-01-01T00:00:00Z',
    ...overrides,
  };
}

/** Returns the id of a new offer, which is running by default. */
export async function createOffer(
  backend: TestBackend,
  overrides?: object,
): Promise<string> {
  const { api } = await backend.createStaff('agent');
  const { body } = await api.post('/staff/offers', createOfferBody(overrides));
  return (body as StaffOffer).id;
}
