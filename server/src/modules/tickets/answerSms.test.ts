import { expect, test } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { TICKET_BODY } from '../../../../dev/testing/requests';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { sendAnswerSmsJob } from './answerSms';

const backend = await startTestBackend({ SMS_TIMEOUT_MS: '3000' });

test.each([
  ['timeout', 0],
  ['error', 1],
])('after faultMode=%s, retryCount=%i waits', async (faultMode, retryCount) => {
  const owner = await backend.createSubscriber();
  const agent = await backend.createStaff('agent');
  const { body } = await owner.api.post('/tickets', {
    ...TICKET_BODY,
    replyChannel: 'sms',
  });
  backend.fakes.sms.faultMode = faultMode;

  await agent.api.post(`/staff/tickets/${body.id}/reply`, { text: 'Fixed' });
  await waitForJobs(backend.context.database, sendAnswerSmsJob);

  expect(
    await backend.runSql(
      'select from graphile_worker.jobs where task_identifier = $1',
      [sendAnswerSmsJob.name],
    ),
  ).toHaveLength(retryCount);
});
