import { randomUUID } from 'node:crypto';
import type { ComplexState, IssuedFlatCode } from '@domivo/domain';
import { expect } from 'vitest';
import type { TestBackend, TestSubscriber } from './testBackend';

export const MANAGEMENT_REQUEST_BODY = {
  topic: 'plumbing',
  text: 'The kitchen tap is leaking',
};

async function postAsAdmin<Result = { id: string }>(
  backend: TestBackend,
  path: string,
  body?: object,
): Promise<Result> {
  const { api } = await backend.createStaff('admin');
  const response = await api.post(`/staff/${path}`, body);
  expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  return response.body as Result;
}

export async function issueCode(
  resident: TestSubscriber,
  backend: TestBackend,
): Promise<string> {
  const { flatId } = await backend.getAddress(resident);
  const path = `flat-codes/${flatId}/issue`;
  return (await postAsAdmin<IssuedFlatCode>(backend, path)).code;
}

/** Returns the id of the membership, which is `pending` without a `code`. */
export async function registerResident(
  { api }: TestSubscriber,
  code?: string,
): Promise<string> {
  const response = await api.post('/complex/membership', { flat: '12', code });
  expect(response.status).toBe(200);
  return String((response.body as ComplexState).membership?.id);
}

export async function confirmMembership(
  resident: TestSubscriber,
  backend: TestBackend,
): Promise<string> {
  return registerResident(resident, await issueCode(resident, backend));
}

export async function createNotice(
  resident: TestSubscriber,
  backend: TestBackend,
  title: string = 'Lift maintenance',
): Promise<string> {
  const { complexId } = await backend.getAddress(resident);
  const notice = { complexId, title, body: 'On Monday.' };
  return (await postAsAdmin(backend, 'notices', notice)).id;
}

/** Creates a cold water meter whose last reading is 120. */
export async function createMeter(
  resident: TestSubscriber,
  backend: TestBackend,
  serial: string = randomUUID(),
): Promise<string> {
  const { flatId } = await backend.getAddress(resident);
  const meter = { flatId, serial, kind: 'cold_water', value: '120' };
  return (await postAsAdmin(backend, 'meters', meter)).id;
}
