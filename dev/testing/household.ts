import type { SentInvitation } from '@domivo/domain';
import { expect } from 'vitest';
import type { TestSubscriber } from './testBackend';

/** Invites `phone` as a member, unless `fields` say otherwise. */
export async function invitePhone(
  owner: TestSubscriber,
  phone: string,
  fields: object = {},
): Promise<SentInvitation> {
  const { status, body } = await owner.api.post('/household/invitations', {
    phone,
    role: 'member',
    ...fields,
  });
  expect(status, JSON.stringify(body)).toBe(201);
  return body as SentInvitation;
}
