import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createUnavailableFeatureCache } from './features';

const backend = await startTestBackend();

const listUnavailableFeatures = adapters =>
  createUnavailableFeatureCache({ ...backend.context, ...adapters }).get();

test('intercoms need a call gateway or a panel', async () => {
  expect(await listUnavailableFeatures({})).toEqual([]);
  expect(await listUnavailableFeatures({ callGateway: null })).toEqual([
    'intercoms',
  ]);
  await backend.createSubscriber();
  expect(await listUnavailableFeatures({ callGateway: null })).toEqual([]);
});
