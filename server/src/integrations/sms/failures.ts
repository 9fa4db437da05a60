import type { Logger } from 'pino';
import { IntegrationError } from '../IntegrationError';
import type { SmsGateway } from './SmsGateway';

/** After a timeout, also a proxy's, the gateway may have accepted the SMS. */
export function isCertainlyUnsent(error: unknown): boolean {
  return (
    error instanceof IntegrationError &&
    (error.isConnectionFailure || ![null, 504].includes(error.responseStatus))
  );
}

/** For a job: rejects, and so is retried, only when `text` was certainly not sent. */
export async function sendSmsAtMostOnce(
  { smsGateway, logger }: { smsGateway: SmsGateway; logger: Logger },
  phone: string,
  text: string,
): Promise<void> {
  try {
    await smsGateway.sendSms(phone, text);
  } catch (error) {
    if (isCertainlyUnsent(error)) {
      throw error;
    }
    logger.warn({ err: error }, 'SMS is unconfirmed');
  }
}
