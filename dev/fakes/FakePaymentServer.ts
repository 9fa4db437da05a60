import { type Language, selectLanguage } from '@domivo/domain';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { cardFormSchema, listInvalidFields } from './cardForm';
import {
  decodeCardToken,
  FakeCardVault,
  type FakeSavedCard,
} from './FakeCardVault';
import { FakeServer } from './FakeServer';
import {
  createPaymentRequestSchema,
  createRedirectUrl,
  type FakePayment,
  serializePayment,
  serializeWebhook,
  signMessage,
  WEBHOOK_KEY,
} from './paymentMessages';
import { renderExpiredPage, renderPaymentPage } from './paymentPage';
import {
  type CardOutcome,
  DECLINING_CARD,
  findTestCard,
  SUCCEEDING_CARD,
  type TestCard,
} from './testCards';

export type { FakePayment } from './paymentMessages';

interface CompletionOptions {
  webhookCount?: number;
  /** Defaults to the payment's amount. */
  receivedMinorUnits?: number;
}

interface IdRoute {
  Params: { id: string };
}

const API_KEY = 'fake-payment-api-key';
const PAGE_PATH = '/payment_link';
const WEBHOOK_TIMEOUT_MS = 15_000;

function sendError(
  reply: FastifyReply,
  status: number,
  code: string,
  message: string,
): FastifyReply {
  return reply
    .code(status)
    .send({ error: { type: 'invalid_request', message, code } });
}

function sendNotFound(reply: FastifyReply, entityName: string): FastifyReply {
  return sendError(
    reply,
    404,
    'HE_02',
    `${entityName} does not exist in our records`,
  );
}

function getLanguage(request: FastifyRequest): Language {
  return selectLanguage(request.headers['accept-language']?.split(',') ?? []);
}

function setOutcome(
  payment: FakePayment,
  outcome: CardOutcome,
  receivedMinorUnits = payment.amountMinorUnits,
): void {
  payment.status = outcome;
  payment.receivedMinorUnits =
    outcome === 'succeeded' ? receivedMinorUnits : null;
}

/** Hyperswitch's payment operations, payment page and webhooks. */
export class FakePaymentServer extends FakeServer {
  private readonly vault = new FakeCardVault();
  webhookUrl: string | null = null;
  /** By reference. */
  readonly payments = new Map<string, FakePayment>();
  /** By card token. */
  readonly savedCards: Map<string, FakeSavedCard> = this.vault.cards;

  constructor() {
    super();
    this.app.register(async pages => {
      await pages.register(formBody);
      pages.route<IdRoute>({
        method: ['GET', 'POST'],
        url: `${PAGE_PATH}/:id`,
        handler: (request, reply) => this.handlePageRequest(request, reply),
      });
    });
  }

  getEnvironment(): Record<string, string> {
    return {
      PAYMENT_URL: this.url,
      PAYMENT_API_KEY: API_KEY,
      PAYMENT_WEBHOOK_KEY: WEBHOOK_KEY,
    };
  }

  /** Pays with the succeeding or the declining card and awaits the webhooks. */
  async completePayment(
    reference: string,
    status: 'succeeded' | 'failed',
    options?: CompletionOptions,
  ): Promise<void> {
    const card = status === 'succeeded' ? SUCCEEDING_CARD : DECLINING_CARD;
    await this.payWithCard(this.getPayment(reference), card, options);
  }

  /**
   * Sends a webhook that claims `status`, without changing the payment. A failed
   * delivery is not retried, which leaves the payment to reconciliation.
   */
  async sendWebhook(reference: string, status: CardOutcome): Promise<void> {
    const body = serializeWebhook(this.getPayment(reference), status);
    if (this.webhookUrl === null) {
      return;
    }
    await fetch(this.webhookUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Webhook-Signature-512': signMessage(body),
      },
      body,
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    })
      .then(response => response.arrayBuffer())
      .catch(() => undefined);
  }

  protected registerApiRoutes(api: FastifyInstance): void {
    api.addHook('onRequest', async (request, reply) => {
      if (request.headers['api-key'] !== API_KEY) {
        return sendError(reply, 401, 'IR_01', 'Invalid api-key header');
      }
    });
    api.post('/payments', async (request, reply) =>
      this.createPayment(request, reply),
    );
    api.get<IdRoute>('/payments/:id', async ({ params }, reply) => {
      const payment = this.payments.get(params.id);
      return payment
        ? serializePayment(payment)
        : sendNotFound(reply, 'Payment');
    });
    api.delete<IdRoute>('/payment_methods/:id', async ({ params }, reply) =>
      this.vault.deleteCard(params.id)
        ? { payment_method_id: params.id, deleted: true }
        : sendNotFound(reply, 'Payment method'),
    );
  }

  getPayment(reference: string): FakePayment {
    const payment = this.payments.get(reference);
    if (!payment) {
      throw new Error(`Unknown payment reference=${reference}`);
    }
    return payment;
  }

  private createPayment(
    request: FastifyRequest,
    reply: FastifyReply,
  ): FastifyReply {
    const { data: order, error } = createPaymentRequestSchema.safeParse(
      request.body,
    );
    if (error) {
      return sendError(reply, 400, 'IR_06', z.prettifyError(error));
    }
    const reference = order.payment_id;
    const cardToken = order.recurring_details?.data ?? null;
    const savedCard =
      cardToken && this.vault.findCard(cardToken, order.customer.id);
    if (cardToken !== null && !savedCard) {
      return sendNotFound(reply, 'Payment method');
    }
    if (savedCard && savedCard.customerId !== order.customer.id) {
      return sendError(
        reply,
        400,
        'IR_16',
        'The payment method belongs to another customer',
      );
    }
    if (this.payments.has(reference)) {
      return sendError(reply, 400, 'HE_01', 'The payment_id already exists');
    }
    const payment: FakePayment = {
      reference,
      customerId: order.customer.id,
      amountMinorUnits: order.amount,
      receivedMinorUnits: null,
      currency: order.currency,
      description: order.description,
      status: 'requires_payment_method',
      isOffSession: order.off_session,
      shouldSaveCard: order.setup_future_usage === 'off_session',
      language: getLanguage(request),
      pageUrl: order.payment_link
        ? `${this.url}${PAGE_PATH}/${reference}`
        : null,
      returnUrl: order.return_url ?? null,
      expiresAt: new Date(Date.now() + order.session_expiry * 1000),
      card: decodeCardToken(cardToken ?? '') ?? null,
      cardToken,
    };
    this.payments.set(reference, payment);
    if (savedCard) {
      setOutcome(payment, savedCard.outcome);
      void this.sendWebhook(reference, savedCard.outcome);
    }
    return reply.send(serializePayment(payment));
  }

  private async payWithCard(
    payment: FakePayment,
    card: TestCard,
    { webhookCount = 1, receivedMinorUnits }: CompletionOptions = {},
  ): Promise<void> {
    if (payment.status !== 'succeeded') {
      payment.card = card;
      setOutcome(payment, card.outcome, receivedMinorUnits);
      if (card.outcome === 'succeeded' && payment.shouldSaveCard) {
        payment.cardToken = this.vault.saveCard(card, payment.customerId);
      }
    }
    await Promise.all(
      Array.from({ length: webhookCount }, () =>
        this.sendWebhook(payment.reference, card.outcome),
      ),
    );
  }

  private async handlePageRequest(
    request: FastifyRequest<IdRoute>,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const payment = this.payments.get(request.params.id);
    reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-store');
    if (!payment?.returnUrl) {
      return reply.code(404).send(renderExpiredPage(getLanguage(request)));
    }
    if (payment.status === 'requires_payment_method') {
      if (payment.expiresAt <= new Date()) {
        return reply.code(410).send(renderExpiredPage(payment.language));
      }
      const form = cardFormSchema.parse(request.body ?? {});
      const invalidFields =
        request.method === 'POST' ? listInvalidFields(form) : [];
      const card = findTestCard(form.cardNumber);
      if (!card || invalidFields.length > 0) {
        return reply.send(renderPaymentPage(payment, form, invalidFields));
      }
      await this.payWithCard(payment, card);
    }
    return reply.redirect(createRedirectUrl(payment, payment.returnUrl), 303);
  }
}
