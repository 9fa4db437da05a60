import type { FastifyInstance } from 'fastify';
import { FakeServer } from './FakeServer';

export interface FakeSmsMessage {
  phone: string;
  text: string;
  sentAt: Date;
}

type SendSmsQuery = Partial<Record<string, string>>;

const USERNAME = 'domivo';
const PASSWORD = 'fake-sms-password';
const MAX_MESSAGE_COUNT = 1_000;

const NON_GSM_CHARACTER =
  /[^\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]/gu;

function getDeliveredText({
  text = '',
  coding,
  charset,
}: SendSmsQuery): string {
  const isUnicode = coding === '2' && charset?.toUpperCase() === 'UTF-8';
  return isUnicode ? text : text.replace(NON_GSM_CHARACTER, '?');
}

/** Kannel's sendsms interface. */
export class FakeSmsServer extends FakeServer {
  private readonly messages: FakeSmsMessage[] = [];

  getEnvironment(): Record<string, string> {
    return {
      SMS_URL: this.url,
      SMS_USERNAME: USERNAME,
      SMS_PASSWORD: PASSWORD,
      SMS_SENDER: 'Domivo',
    };
  }

  /** Returns the retained messages, newest first. */
  listMessages(phone?: string): FakeSmsMessage[] {
    return this.messages.filter(
      message => phone === undefined || message.phone === phone,
    );
  }

  protected registerApiRoutes(api: FastifyInstance): void {
    api.get<{ Querystring: SendSmsQuery }>(
      '/cgi-bin/sendsms',
      async ({ query }, reply) => {
        if (query.username !== USERNAME || query.password !== PASSWORD) {
          return reply.code(403).send('Authorization failed for sendsms');
        }
        if (!query.to || !/^[\d+-]+$/.test(query.to)) {
          return reply.code(400).send('Missing receiver number, rejected');
        }
        if (!query.from) {
          return reply
            .code(400)
            .send('Sender missing and no global set, rejected');
        }
        this.messages.unshift({
          phone: query.to,
          text: getDeliveredText(query),
          sentAt: new Date(),
        });
        this.messages.splice(MAX_MESSAGE_COUNT);
        return reply.code(202).send('0: Accepted for delivery');
      },
    );
  }
}
