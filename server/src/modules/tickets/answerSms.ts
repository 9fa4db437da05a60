import type { LocalizedText } from '@domivo/domain';
import { and, eq, not, or } from 'drizzle-orm';
import { sendSmsAtMostOnce } from '../../integrations/sms/failures';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { matchPermittedUser } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { AUTHOR_PHONE } from '../requests/queries';
import { requests, ticketMessages } from '../requests/tables';
import { users } from '../users/tables';

/** In code points. With its heading, such an answer fits 10 UCS-2 segments. */
const MAX_SMS_ANSWER_LENGTH = 500;

const TICKET_LABEL: LocalizedText = { en: 'ticket', ru: 'обращение' };
const TRUNCATION_NOTE: LocalizedText = {
  en: '... The full answer is in the app.',
  ru: '... Полный ответ — в приложении.',
};

interface AnswerSms {
  messageId: number;
}

/** The payload holds no text or phone, so an erasure leaves none in the queue. */
export const sendAnswerSmsJob = defineJob<AnswerSms>('send_answer_sms');

/** Sends nothing once the ticket's author has lost access to the ticket. */
export async function sendAnswerSms(
  context: ServerContext,
  { messageId }: AnswerSms,
): Promise<void> {
  const [answer] = await context.database
    .select({
      ticketId: requests.id,
      text: ticketMessages.text,
      language: users.language,
      phone: AUTHOR_PHONE,
    })
    .from(ticketMessages)
    .innerJoin(requests, eq(requests.id, ticketMessages.requestId))
    .innerJoin(users, eq(users.id, requests.userId))
    .leftJoin(contracts, eq(contracts.id, requests.contractId))
    .where(
      and(
        eq(ticketMessages.id, messageId),
        not(requests.isArchived),
        or(
          requests.isPrivate,
          matchPermittedUser(users.id, requests.contractId, 'support'),
        ),
      ),
    );
  if (!answer?.phone) {
    return;
  }
  const { ticketId, text, language, phone } = answer;
  const excerpt = [...text].slice(0, MAX_SMS_ANSWER_LENGTH).join('');
  const note = excerpt === text ? '' : TRUNCATION_NOTE[language];
  await sendSmsAtMostOnce(
    context,
    phone,
    `${context.config.OPERATOR_NAME}, ${TICKET_LABEL[language]} ${ticketId}: ${excerpt}${note}`,
  );
}
