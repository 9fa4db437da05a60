import type { Notification, Page, StaffImportantMessage } from '@domivo/domain';
import { expect } from 'vitest';
import { runTransaction } from '../../server/src/database/connection';
import { continueBroadcastJob } from '../../server/src/modules/notifications/broadcasts';
import {
  type NotificationContent,
  notifyUsers,
} from '../../server/src/modules/notifications/service';
import { waitForJobs } from '../jobQueue';
import { getContractAddress } from '../seed/staff';
import type { TestBackend, TestSubscriber } from './testBackend';

export const TEST_CONTENT: NotificationContent = {
  kind: 'important',
  refType: 'payment',
  refId: '1',
  title: { en: 'Title', ru: 'Заголовок' },
};

export async function notifyOwner(
  { context }: TestBackend,
  { userId, contractId }: TestSubscriber,
  overrides: Partial<NotificationContent> = {},
): Promise<void> {
  await runTransaction(context.database, transaction =>
    notifyUsers(transaction, [{ userId, contractId }], {
      ...TEST_CONTENT,
      ...overrides,
    }),
  );
}

export async function listInbox({
  api,
}: Pick<TestSubscriber, 'api'>): Promise<Notification[]> {
  return ((await api.get('/notifications')).body as Page<Notification>).items;
}

/** Sends a message, by default to the resident's building, and waits for the inboxes. */
export async function sendMessage(
  backend: TestBackend,
  resident: TestSubscriber,
  overrides: object = {},
): Promise<StaffImportantMessage> {
  const { database } = backend.context;
  const { api } = await backend.createStaff('agent');
  const response = await api.post('/staff/important-messages', {
    title: 'Planned maintenance',
    body: 'The internet will be off from 02:00 to 04:00.',
    audience: 'building',
    ...(await getContractAddress(database, resident.contractId)),
    ...overrides,
  });
  expect(response).toMatchObject({ status: 201 });
  await waitForJobs(database, continueBroadcastJob);
  return response.body as StaffImportantMessage;
}
