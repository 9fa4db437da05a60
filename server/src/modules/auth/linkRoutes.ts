import {
  codeDeliverySchema,
  contractCodeRequestSchema,
  linkConfirmationSchema,
  linkResultSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import type { ServerContext } from '../../ServerContext';
import { CODE_DELIVERY } from '../verification/codes';
import { linkContract, requestLinkCode } from './linking';

export function registerLinkRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    '/contracts/link/code',
    {
      config: { access: 'user' },
      schema: {
        summary: "Send a link code to a contract's phone",
        body: contractCodeRequestSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    async request => {
      await requestLinkCode(
        context,
        request.principal.userId,
        request.body.contractNumber,
        getRequestLanguage(request),
      );
      return CODE_DELIVERY;
    },
  );

  app.post(
    '/contracts/link',
    {
      config: { access: 'user', isIdempotent: true },
      schema: {
        summary: 'Link a contract to the user with a code',
        body: linkConfirmationSchema,
        response: { 200: linkResultSchema },
      },
    },
    async ({ principal, body }) => ({
      contractId: await linkContract(context, principal.userId, body),
    }),
  );
}
