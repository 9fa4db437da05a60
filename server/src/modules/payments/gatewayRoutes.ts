// The endpoints that the payment gateway calls or redirects to.
import { idSchema } from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { enablePages, sendPage } from '../pages/html';
import { refreshPayment } from './completion';
import { findPaymentByReference } from './queries';

const MAX_WEBHOOK_BYTES = 1024 * 1024;

export async function registerGatewayRoutes(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const { config, database, paymentGateway } = context;
  await enablePages(app);
  // The signature covers the exact bytes of the body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/payments/webhook',
    {
      config: { access: 'public' },
      bodyLimit: MAX_WEBHOOK_BYTES,
      schema: {
        summary: "Receive the gateway's signed notice that a payment changed",
        response: { 200: z.object({}) },
      },
    },
    async ({ body, headers }) => {
      const event =
        Buffer.isBuffer(body) && paymentGateway.verifyWebhook(body, headers);
      if (!event) {
        throw new ProblemError('unauthorized', 'webhook signature is invalid');
      }
      // Webhooks arrive repeated and out of order, so their status is ignored.
      const payment = event.reference
        ? await findPaymentByReference(database, event.reference)
        : undefined;
      if (
        payment &&
        payment.status !== 'succeeded' &&
        (await refreshPayment(context, payment)) === 'unavailable'
      ) {
        throw new ProblemError(
          'payment_gateway_unavailable',
          `status of gatewayRef=${payment.gatewayRef} could not be read`,
        );
      }
      return {};
    },
  );

  app.get(
    '/payments/return',
    {
      config: { access: 'public' },
      attachValidation: true,
      schema: {
        summary: 'Open the page that leads from the payment page to the app',
        querystring: z.object({
          returnUri: z
            .string()
            .refine(uri => config.PAYMENT_RETURN_URIS.includes(uri)),
          paymentId: idSchema,
          ui_locales: z.string().optional(),
        }),
      },
    },
    (_request, reply) => sendPage(reply, 'payment-return'),
  );
}
