import { randomUUID } from 'node:crypto';
import { sendBroadcastSmsJob } from '../../../server/src/modules/notifications/broadcastSms';
import { waitForJobs } from '../../jobQueue';
import { sendMessage } from '../notifications';
import { createOffer } from '../offers';
import type { ErasureFixture } from './ErasureFixture';

export const createUserData: ErasureFixture = async (user, backend) => {
  const token = `device-${randomUUID()}`;
  await user.api.put('/notifications/device', { token });

  // The outage leaves the user's phone in the queue of SMS.
  backend.fakes.sms.faultMode = 'error';
  await sendMessage(backend, user, { smsText: 'Planned maintenance' });
  await waitForJobs(backend.context.database, sendBroadcastSmsJob);
  backend.fakes.sms.faultMode = 'none';

  const idempotencyKey = `key-${randomUUID()}`;
  await user.api.post(
    `/offers/${await createOffer(backend)}/join`,
    {},
    { 'idempotency-key': idempotencyKey },
  );
  return [token, idempotencyKey];
};
