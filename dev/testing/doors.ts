import { randomUUID } from 'node:crypto';
import {
  type Barrier,
  HOUR_MS,
  type Intercom,
  type Page,
  type Pass,
} from '@domivo/domain';
import { expect } from 'vitest';
import { getOnlyRow } from '../../server/src/database/connection';
import { RELAY_CREDENTIALS } from '../fakes/FakeRelayServer';
import type { TestBackend, TestSubscriber } from './testBackend';

/** Returns the one intercom of a new subscriber. */
export async function getIntercom({ api }: TestSubscriber): Promise<Intercom> {
  return getOnlyRow(
    ((await api.get('/intercoms')).body as Page<Intercom>).items,
  );
}

/** Returns the one barrier of a new subscriber. */
export async function getBarrier({ api }: TestSubscriber): Promise<Barrier> {
  return getOnlyRow(((await api.get('/barriers')).body as Page<Barrier>).items);
}

export const PERMANENT_PASS = { kind: 'permanent', plate: 'A123BC77' };

export async function createTestPass(
  { api }: TestSubscriber,
  body: object = PERMANENT_PASS,
): Promise<Pass> {
  const response = await api.post('/passes', body);
  expect(response).toMatchObject({ status: 201 });
  return response.body as Pass;
}

/** The staff API's fields of a new device on the fake relay server. */
export function createDeviceBody({ fakes }: TestBackend): object {
  return {
    name: 'Service gate',
    model: 'dahua',
    url: fakes.door.getDeviceUrl(randomUUID()),
    ...RELAY_CREDENTIALS,
  };
}

/** The ids of the contract's doors whose relays have fired, newest first. */
export async function listOpenedDoorIds(
  { control }: TestBackend,
  { contractId }: TestSubscriber,
): Promise<string[]> {
  const { body } = await control.get(
    `/relay-commands?contractId=${contractId}`,
  );
  return (body as Page<{ doorId: string }>).items.map(item => item.doorId);
}

export function getInstantAfterHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}
