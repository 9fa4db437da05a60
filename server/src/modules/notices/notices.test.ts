import { expect, test } from 'vitest';
import {
  confirmMembership,
  createNotice,
  registerResident,
} from '../../../../dev/testing/complex';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

test('publishing notifies confirmed members only, and editing notifies nobody', async () => {
  const resident = await backend.createSubscriber();
  await registerResident(resident);
  await createNotice(resident, backend, 'While pending');
  await confirmMembership(resident, backend);
  const title = '<b>O’Brien</b> =1+1';
  const id = await createNotice(resident, backend, title);

  const dispatcher = await backend.createStaff('dispatcher', resident);
  await dispatcher.api.put(`/staff/notices/${id}`, { title, body: 'Moved.' });

  expect((await resident.api.get('/notifications')).body.items).toMatchObject([
    { kind: 'important', refType: 'notice', refId: id, title },
  ]);
  expect((await resident.api.get(`/notices/${id}`)).body.body).toBe('Moved.');
});

test("a member pages through the own complex's notices and reads no others", async () => {
  const resident = await backend.createSubscriber();
  await confirmMembership(resident, backend);
  expect((await resident.api.get('/notices')).body.items).toEqual([]);
  for (const title of ['1', '2', '3']) {
    await createNotice(resident, backend, title);
  }
  const foreignId = await createNotice(
    await backend.createSubscriber(),
    backend,
  );

  const { body: firstPage } = await resident.api.get('/notices?limit=2');
  const { body: lastPage } = await resident.api.get(
    `/notices?limit=2&cursor=${firstPage.nextCursor}`,
  );
  expect(firstPage.items).toMatchObject([{ title: '3' }, { title: '2' }]);
  expect(lastPage).toMatchObject({ items: [{ title: '1' }], nextCursor: null });
  expect((await resident.api.get(`/notices/${foreignId}`)).status).toBe(404);
});
