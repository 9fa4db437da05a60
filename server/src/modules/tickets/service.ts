import { DATA_DELETION_TOPIC, type ReplyChannel } from '@domivo/domain';
import { type Transaction } from '../../database/connection';
import { insertRow } from '../../database/rows';
import { createFieldProblem } from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import { notifyRequestAudience } from '../requests/audience';
import { defineRequestLock, matchDeletionTicket } from '../requests/queries';
import {
  changeRequestStatus,
  createRequest,
  updateRequest,
} from '../requests/service';
import {
  type MessageRecord,
  type RequestRecord,
  ticketMessages,
} from '../requests/tables';
import { sendAnswerSmsJob } from './answerSms';

interface TicketValues {
  userId: string;
  /** Can be null only for a data deletion. */
  contractId: string | null;
  topic: string;
  text: string;
  replyChannel: ReplyChannel;
  photoUrls?: string[];
}

const lockDeletionTicket = defineRequestLock<{ userId: string }>(({ userId }) =>
  matchDeletionTicket(userId),
);

async function addMessage(
  transaction: Transaction,
  ticket: RequestRecord,
  values: Omit<typeof ticketMessages.$inferInsert, 'requestId'>,
): Promise<{ ticket: RequestRecord; message: MessageRecord }> {
  const status = values.sender === 'support' ? 'answered' : 'open';
  const [message, changedTicket] = await Promise.all([
    insertRow(transaction, ticketMessages, { ...values, requestId: ticket.id }),
    ticket.status === status
      ? updateRequest(transaction, ticket)
      : changeRequestStatus(transaction, ticket, status),
  ]);
  return { message, ticket: changedTicket };
}

/** Adds a subscriber's message to the locked `ticket`, which reopens it. */
export function addSubscriberReply(
  transaction: Transaction,
  ticket: RequestRecord,
  { userId, text }: { userId: string; text: string },
): ReturnType<typeof addMessage> {
  return addMessage(transaction, ticket, {
    sender: 'subscriber',
    channel: 'chat',
    userId,
    text,
  });
}

/** Adds the staff's answer, or the summary of their call, to the locked `ticket`. */
export async function addSupportAnswer(
  transaction: Transaction,
  ticket: RequestRecord,
  { text, isCall }: { text: string; isCall?: boolean },
): Promise<void> {
  const textChannel = ticket.replyChannel === 'sms' ? 'sms' : 'chat';
  const channel = isCall ? 'call' : textChannel;
  const result = await addMessage(transaction, ticket, {
    sender: 'support',
    channel,
    text,
  });
  await notifyRequestAudience(transaction, result.ticket);
  if (channel === 'sms') {
    await enqueueJobs(transaction, sendAnswerSmsJob, [
      { messageId: result.message.id },
    ]);
  }
}

/** A user's repeated data deletion becomes a reply in the first one's ticket. */
export async function createTicket(
  transaction: Transaction,
  values: TicketValues,
): Promise<RequestRecord> {
  const isPrivate = values.topic === DATA_DELETION_TOPIC;
  if (isPrivate) {
    if (values.photoUrls?.length) {
      throw createFieldProblem([{ field: 'photoUrls', code: 'invalid_value' }]);
    }
    const [ticket] = await lockDeletionTicket(transaction, values);
    if (ticket) {
      return (await addSubscriberReply(transaction, ticket, values)).ticket;
    }
  }
  return createRequest(transaction, { ...values, type: 'ticket', isPrivate });
}
