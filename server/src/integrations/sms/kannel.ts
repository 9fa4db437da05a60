import { z } from 'zod';
import {
  baseUrlSchema,
  nonEmptyStringSchema,
  positiveIntegerSchema,
} from '../configFields';
import { sendRequest } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { SmsGateway } from './SmsGateway';

export const kannelConfigSchema = z.object({
  SMS_URL: baseUrlSchema,
  SMS_USERNAME: nonEmptyStringSchema,
  SMS_PASSWORD: nonEmptyStringSchema,
  SMS_SENDER: nonEmptyStringSchema,
  SMS_TIMEOUT_MS: positiveIntegerSchema.default(5_000),
});

export type KannelConfig = z.output<typeof kannelConfigSchema>;

/** The ASCII characters of the GSM 03.38 alphabet, which has no backtick. */
const GSM_TEXT = /^[\n\r -_a-~]*$/;

/** Without these, Kannel replaces other characters with "?" and answers 202. */
const UCS2_PARAMETERS = { coding: '2', charset: 'UTF-8' };

const ACCEPTED_STATUS = 202;

export function createKannelGateway(config: KannelConfig): SmsGateway {
  return {
    async sendSms(phone, text) {
      const { operation, status } = await sendRequest({
        operation: 'Kannel sendsms',
        url: `${config.SMS_URL}/cgi-bin/sendsms`,
        query: {
          username: config.SMS_USERNAME,
          password: config.SMS_PASSWORD,
          from: config.SMS_SENDER,
          to: phone,
          text,
          ...(GSM_TEXT.test(text) ? {} : UCS2_PARAMETERS),
        },
        timeoutMs: config.SMS_TIMEOUT_MS,
      });
      if (status !== ACCEPTED_STATUS) {
        throw new IntegrationError(
          `${operation} returned status=${status}, expected ${ACCEPTED_STATUS}`,
          { responseStatus: status },
        );
      }
    },
  };
}
