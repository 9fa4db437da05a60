import { DAY_MS } from '@domivo/domain';
import { expect, test } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { listInbox } from '../../../../dev/testing/notifications';
import { createOffer, createOfferBody } from '../../../../dev/testing/offers';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { continueBroadcastJob } from '../notifications/broadcasts';
import { announceOffers } from './service';

const backend = await startTestBackend();
const agent = await backend.createStaff('agent');

const addDays = dayCount =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

test('running offers precede ended ones, and only they are on Home', async () => {
  const owner = await backend.createSubscriber();
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  const ids = {};
  for (const [title, startDay, endDay] of [
    ['expired', -90, -40],
    ['running', -9, 5],
    ['ended', -2, -1],
    ['scheduled', 1, 5],
  ]) {
    ids[title] = await createOffer(backend, {
      title,
      startsAt: addDays(startDay),
      endsAt: addDays(endDay),
    });
  }

  expect((await owner.api.get('/offers')).body.items).toMatchObject([
    { title: 'running', joined: false },
    { title: 'ended', joined: false },
  ]);
  expect((await owner.api.get('/home')).body.offers).toMatchObject([
    { title: 'running' },
  ]);
  expect((await guest.api.get('/home')).body.offers).toEqual([]);
  expect(await owner.api.post(`/offers/${ids.ended}/join`)).toMatchObject({
    status: 409,
    body: { code: 'offer_ended' },
  });
  expect((await owner.api.post(`/offers/${ids.scheduled}/join`)).status).toBe(
    404,
  );
});

test('a contract joins once, for its whole household and no other contract', async () => {
  const owner = await backend.createSubscriber();
  const secondContract = await backend.createSubscriber({ phone: owner.phone });
  const member = await backend.createHouseholdUser(owner, 'member');
  const offerId = await createOffer(backend);

  const responses = await Promise.all(
    [owner, owner, member].map(({ api }) =>
      api.post(`/offers/${offerId}/join`, {}),
    ),
  );

  expect(responses.map(({ body }) => body.joined)).toEqual([true, true, true]);
  expect(
    (
      await owner.api.get(
        `/offers/${offerId}?contractId=${secondContract.contractId}`,
      )
    ).body.joined,
  ).toBe(false);
  expect(
    (await agent.api.get(`/staff/offer-participants?offerId=${offerId}`)).body
      .items,
  ).toMatchObject([{ contractNumber: owner.contractNumber }]);
  expect((await agent.api.get(`/staff/offers/${offerId}`)).body).toMatchObject({
    status: 'running',
    participantCount: 1,
  });
  expect((await agent.api.delete(`/staff/offers/${offerId}`)).body.code).toBe(
    'record_in_use',
  );
});

test.each([
  [{ endsAt: '2020-01-01T00:00:00Z' }, 'endsAt'],
  [{ startsAt: '0000-01-01T00:00:00Z' }, 'startsAt'],
  [{ title: '\u0000' }, 'title'],
])('an offer with %j is refused', async (overrides, field) => {
  expect(
    await agent.api.post('/staff/offers', createOfferBody(overrides)),
  ).toMatchObject({ status: 400, body: { errors: [{ field }] } });
});

test('an offer is announced once, after its start, to those who can join', async () => {
  const owner = await backend.createSubscriber();
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  const offerId = await createOffer(backend, { shouldNotify: true });
  await createOffer(backend, { shouldNotify: true, startsAt: addDays(1) });

  await Promise.all([
    announceOffers(backend.context),
    announceOffers(backend.context),
  ]);
  await waitForJobs(backend.context.database, continueBroadcastJob);

  expect(await listInbox(owner)).toMatchObject([
    { kind: 'offer', refId: offerId },
  ]);
  expect(await listInbox(guest)).toEqual([]);
});
