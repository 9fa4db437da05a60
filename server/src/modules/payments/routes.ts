import {
  idParamsSchema,
  paymentRequestSchema,
  paymentSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import { requireFound } from '../../http/problems';
import { assertAllowedUri } from '../../http/redirects';
import type { ServerContext } from '../../ServerContext';
import { assertPermission } from '../access/enforcement';
import { refreshPayment } from './completion';
import { createPayment } from './creation';
import {
  getPaymentRecord,
  preparePaymentQueries,
  serializePayment,
} from './queries';

/** Shorter than the app's polling interval. */
const POLL_REFRESH_TIMEOUT_MS = 2_000;

export function registerPaymentRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { config, database } = context;
  const queries = preparePaymentQueries(database);

  app.post(
    '/payments',
    {
      config: { access: { permission: 'billing' }, isIdempotent: true },
      schema: {
        summary: 'Create a payment and its payment page',
        body: paymentRequestSchema,
        response: { 201: paymentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = request.principal;
      const { contractId, role } = request.contractAccess;
      const {
        amount,
        saveCard: shouldSaveCard = false,
        returnUri = config.PAYMENT_RETURN_URIS[0] ?? '',
      } = request.body;
      assertAllowedUri(returnUri, config.PAYMENT_RETURN_URIS);
      if (shouldSaveCard) {
        assertPermission(role, 'autopay');
      }
      const payment = await createPayment(
        context,
        { contractId, userId, amount, shouldSaveCard },
        returnUri,
        getRequestLanguage(request),
      );
      return reply.code(201).send(serializePayment(payment, userId));
    },
  );

  app.get(
    '/payments/:id',
    {
      config: { access: 'user' },
      schema: {
        summary:
          'Read a payment; a pending one is checked at the gateway first',
        params: idParamsSchema,
        response: { 200: paymentSchema },
      },
    },
    async ({ principal: { userId }, params: { id } }) => {
      let payment = requireFound(
        await queries.findPayment(userId, id),
        'payment',
        id,
      );
      if (payment.status === 'pending') {
        const signal = AbortSignal.timeout(POLL_REFRESH_TIMEOUT_MS);
        await refreshPayment(context, payment, signal);
        payment = await getPaymentRecord(database, id);
      }
      return serializePayment(payment, userId);
    },
  );
}
