import { expect, test } from 'vitest';
import {
  confirmMembership,
  MANAGEMENT_REQUEST_BODY,
} from '../../../../dev/testing/complex';
import { createTestPass } from '../../../../dev/testing/doors';
import { fileSuspension, fileTicket } from '../../../../dev/testing/requests';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { synchronizeContract } from './contractSynchronization';

const backend = await startTestBackend();

test("a reopened account shows only staff its previous resident's requests, and has no passes", async () => {
  const admin = await backend.createStaff('admin');
  const resident = await backend.createSubscriber();
  const requestId = await fileSuspension(resident);
  const ticketId = await fileTicket(resident);
  await confirmMembership(resident, backend);
  await resident.api.post('/complex/requests', MANAGEMENT_REQUEST_BODY);
  await createTestPass(resident);

  for (const isClosed of [true, false]) {
    backend.fakes.billing.store.updateAccount(resident.accountId, { isClosed });
    await synchronizeContract(backend.context, resident.contractId);
  }
  const successor = await backend.createHouseholdUser(resident, 'owner');
  const { api } = successor;
  const reply = { text: 'The router was replaced' };

  expect(
    (await admin.api.post(`/staff/tickets/${ticketId}/reply`, reply)).status,
  ).toBe(200);
  expect((await api.get('/notifications')).body.items).toEqual([]);
  await confirmMembership(successor, backend);
  for (const path of [
    '/requests',
    '/tickets',
    '/complex/requests',
    '/passes',
  ]) {
    expect((await api.get(path)).body.items, path).toEqual([]);
  }
  const responses = [
    await api.get(`/requests/${requestId}`),
    await api.post(`/requests/${requestId}/cancel`),
    await api.get(`/tickets/${ticketId}`),
    await api.post(`/tickets/${ticketId}/messages`, reply),
    await api.post(`/tickets/${ticketId}/close`),
  ];
  expect(responses.map(({ status }) => status)).toEqual(
    responses.map(() => 404),
  );
  const id = await fileTicket(successor);
  expect((await api.get('/requests')).body.items).toMatchObject([{ id }]);
});
