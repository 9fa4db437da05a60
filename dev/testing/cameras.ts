import type { Camera, Clip, ClipRequest, Page, Period } from '@domivo/domain';
import { expect } from 'vitest';
import type { TestSubscriber } from './testBackend';

/** Adds the camera that every test subscriber is assigned. */
export async function addAssignedCamera({
  api,
  cameraSerial,
}: TestSubscriber): Promise<Camera> {
  const response = await api.post('/cameras', {
    serial: cameraSerial,
    name: 'Hallway',
  });
  expect(response).toMatchObject({ status: 201 });
  return response.body as Camera;
}

/** The offsets are in seconds from the start of a ten-minute recording gap. */
export async function getPeriodNearGap(
  { api }: TestSubscriber,
  camera: Camera,
  fromOffset: number = -60,
  toOffset: number = -40,
): Promise<ClipRequest> {
  const { body } = await api.get(`/cameras/${camera.id}/ranges`);
  const gapStartMs = Date.parse(
    String((body as Page<Period>).items.at(-3)?.endsAt),
  );
  const getInstant = (offset: number): string =>
    new Date(gapStartMs + offset * 1000).toISOString();
  return { from: getInstant(fromOffset), to: getInstant(toOffset) };
}

export async function createClip(
  subscriber: TestSubscriber,
  camera: Camera,
): Promise<Clip> {
  const response = await subscriber.api.post(
    `/cameras/${camera.id}/clips`,
    await getPeriodNearGap(subscriber, camera),
  );
  expect(response).toMatchObject({ status: 201 });
  return response.body as Clip;
}

export async function getUrlStatus(url: string): Promise<number> {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}
