import type { Language, LocalizedText } from '@domivo/domain';
import { sendSmsAtMostOnce } from '../../integrations/sms/failures';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { selectInvitationPhones } from './queries';

interface InvitationSms {
  invitationId: string;
  language: Language;
}

/** The payload holds no phone, so an erasure leaves none in the queue. */
export const sendInvitationSmsJob = defineJob<InvitationSms>(
  'send_invitation_sms',
  { maxAttempts: 5 },
);

/** The phone is unverified, so the text has no typed text or address. */
function createSmsText(
  operatorName: string,
  inviterPhone: string | null,
): LocalizedText {
  return {
    en: `${inviterPhone ?? 'A subscriber'} invites you to their home in ${operatorName}. To accept, sign in to the app with your phone number.`,
    ru: `${inviterPhone ?? 'Абонент'} открывает вам доступ к дому в ${operatorName}. Чтобы принять приглашение, войдите в приложение по своему номеру.`,
  };
}

export async function sendInvitationSms(
  context: ServerContext,
  { invitationId, language }: InvitationSms,
): Promise<void> {
  const [invitation] = await selectInvitationPhones(context.database, {
    invitationId,
  });
  if (invitation) {
    const { phone, inviterPhone } = invitation;
    const text = createSmsText(context.config.OPERATOR_NAME, inviterPhone);
    await sendSmsAtMostOnce(context, phone, text[language]);
  }
}
