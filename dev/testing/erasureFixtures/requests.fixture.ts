import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../photos';
import { createSuspensionBody, fileTicket, getCreatedId } from '../requests';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async (user, backend) => {
  const { api } = user;
  const agent = await backend.createStaff('agent');
  const member = await backend.createHouseholdUser(user, 'member');
  const texts: string[] = [];
  function createText(fieldName: string): string {
    const text = `${fieldName} ${randomUUID()}`;
    texts.push(text);
    return text;
  }

  const ticketId = getCreatedId(
    await api.post('/tickets', {
      topic: createText('Ticket topic'),
      text: createText('Ticket text'),
      photoUrls: [(await uploadPhoto(api)).url],
      replyChannel: 'sms',
    }),
  );
  await agent.api.post(`/staff/tickets/${ticketId}/reply`, {
    text: createText('Staff reply'),
  });
  await uploadPhoto(api);

  const comment = createText('Service request comment');
  const requestId = getCreatedId(
    await api.post('/requests', {
      ...(await createSuspensionBody(api)),
      comment,
    }),
  );
  await agent.api.post(`/staff/service-requests/${requestId}/change-status`, {
    status: 'rejected',
    reason: `You wrote: ${comment}`,
  });

  // The member's stored response must not quote the user's earlier reply.
  const threadPath = `/tickets/${await fileTicket(member)}/messages`;
  await api.post(threadPath, { text: createText('Subscriber reply') });
  await member.api.post(
    threadPath,
    { text: 'Any news?' },
    { 'idempotency-key': randomUUID() },
  );
  return texts;
};
