import { contractScopeSchema } from '@domivo/domain';
import type { HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { runReminderJob } from '../seed/chargeReminders';
import { sendMaintenanceMessage } from '../seed/importantMessages';
import { createCableOutage } from '../seed/outages';

export function registerMessageControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  const options = { schema: { body: contractScopeSchema.required() } };
  app.post('/important-messages', options, ({ body }) =>
    sendMaintenanceMessage(devContext, body.contractId),
  );
  app.post('/outages', options, ({ body }) =>
    createCableOutage(devContext, body.contractId),
  );
  app.post('/charge-reminders', options, ({ body }) =>
    runReminderJob(devContext, body.contractId),
  );
}
