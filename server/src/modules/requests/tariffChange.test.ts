import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

test('a service has one open change, to another tariff of its kind', async () => {
  const { api } = await backend.createSubscriber();
  const otherSubscriber = await backend.createSubscriber();
  const tariffs = (await api.get('/tariffs')).body.items;
  const [service] = (await api.get('/services')).body.items;
  const requestChange = (tariffName, client = api) =>
    client.post('/requests', {
      action: 'connect',
      serviceId: service.id,
      tariffId: tariffs.find(({ name }) => name === tariffName).id,
      desiredDate: '2099-01-01',
    });

  expect((await requestChange('Home 1000', otherSubscriber.api)).status).toBe(
    404,
  );
  for (const tariffName of ['Home 300', 'TV Max']) {
    expect((await requestChange(tariffName)).body.errors).toEqual([
      { field: 'tariffId', code: 'invalid_value' },
    ]);
  }
  expect((await requestChange('Home 1000')).status).toBe(201);
  expect((await requestChange('Home 100')).body.code).toBe('already_requested');
  expect((await api.get('/requests')).body.items).toMatchObject([
    { tariffName: 'Home 1000', previousTariffName: 'Home 300' },
  ]);
});
