import { contractScopeSchema } from '@domivo/domain';
import type { HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { sendMaintenanceMessage } from '../seed/importantMessages';

export function registerMessageControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  app.post(
    '/important-messages',
    { schema: { body: contractScopeSchema.required() } },
    ({ body }) => sendMaintenanceMessage(devContext, body.contractId),
  );
}
