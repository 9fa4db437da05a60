import {
  chargeFilterSchema,
  chargeParamsSchema,
  contractScopeSchema,
  HOUR_SECONDS,
  idParamsSchema,
} from '@domivo/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getRequestLanguage } from '../../http/language';
import { createNotFoundProblem } from '../../http/problems';
import type { ServerModule } from '../../ServerModule';
import { prepareChargeQueries } from '../charges/queries';
import { preparePaymentQueries } from '../payments/queries';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import type { DocumentScope } from './BillingDocument';
import { getDocumentContract, listStatementRows } from './queries';
import { renderReceipt } from './receipt';
import { renderStatement } from './statement';

export const DOCUMENT_LIMIT: AttemptLimit = {
  name: 'documents_per_user',
  maxAttempts: 60,
  windowSeconds: HOUR_SECONDS,
};

function sendDocument(
  reply: FastifyReply,
  baseName: string,
  content: Buffer,
): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${baseName}.pdf"`)
    .send(content);
}

export const documentsModule: ServerModule = {
  registerRoutes(app, context) {
    const { database, config } = context;
    const { findCharge } = prepareChargeQueries(database, config);
    const { findPayment } = preparePaymentQueries(database);

    /** Counts the document against DOCUMENT_LIMIT. */
    async function prepareScope(
      request: FastifyRequest,
      contractId: string,
    ): Promise<DocumentScope> {
      await consumeAttempt(context, DOCUMENT_LIMIT, request.principal.userId);
      return {
        operatorName: config.OPERATOR_NAME,
        contract: await getDocumentContract(context, contractId),
        language: getRequestLanguage(request),
      };
    }

    app.get(
      '/statements/:month',
      {
        config: { access: { permission: 'billing' } },
        schema: {
          summary: "Download a month's statement as a PDF",
          params: chargeFilterSchema.pick({ month: true }).required(),
          querystring: contractScopeSchema,
        },
      },
      async (request, reply) => {
        const { month } = request.params;
        const { contractId } = request.contractAccess;
        const scope = await prepareScope(request, contractId);
        const rows = await listStatementRows(database, scope.contract, month);
        const content = await renderStatement(scope, month, rows);
        return sendDocument(reply, `statement-${month}`, content);
      },
    );

    app.get(
      '/payments/:id/receipt',
      {
        config: { access: 'user' },
        schema: {
          summary: "Download a succeeded payment's receipt as a PDF",
          params: idParamsSchema,
        },
      },
      async (request, reply) => {
        const { id } = request.params;
        const payment = await findPayment(request.principal.userId, id);
        if (payment?.status !== 'succeeded') {
          throw createNotFoundProblem('succeeded payment', id);
        }
        const scope = await prepareScope(request, payment.contractId);
        const content = await renderReceipt(scope, {
          amountMinorUnits: payment.amount,
          paidAt: payment.completedAt ?? payment.createdAt,
          details: [
            ['card', payment.cardMask],
            ['reference', payment.gatewayRef],
          ],
        });
        return sendDocument(reply, `receipt-${id}`, content);
      },
    );

    app.get(
      '/charges/:id/receipt',
      {
        config: { access: 'user' },
        schema: {
          summary: "Download the receipt of a ledger's payment row as a PDF",
          params: chargeParamsSchema,
        },
      },
      async (request, reply) => {
        const { id } = request.params;
        const charge = await findCharge(request.principal.userId, id);
        if (charge?.type !== 'payment') {
          throw createNotFoundProblem('payment row', id);
        }
        const scope = await prepareScope(request, charge.contractId);
        const content = await renderReceipt(scope, {
          amountMinorUnits: -charge.amount,
          paidAt: new Date(charge.postedAt),
          details: [
            ['description', charge.note],
            ['transactionNumber', charge.id],
          ],
        });
        return sendDocument(reply, `receipt-${id}`, content);
      },
    );
  },
};
