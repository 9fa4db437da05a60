import { handleHook } from '../../database/hooks';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { contractSynchronizedHook } from '../billing/hooks';
import { markSynchronizedPayments } from './crediting';
import { registerGatewayRoutes } from './gatewayRoutes';
import { reconcilePayment } from './reconciliation';
import { registerPaymentRoutes } from './routes';
import { enqueueOverdueChecks, reconcilePaymentJob } from './schedule';

export const paymentsModule: ServerModule = {
  jobs: [
    handleJob(reconcilePaymentJob, reconcilePayment),
    scheduleJob(
      'enqueue_overdue_payment_checks',
      '* * * * *',
      enqueueOverdueChecks,
    ),
  ],
  hooks: [handleHook(contractSynchronizedHook, markSynchronizedPayments)],

  async registerRoutes(app, context) {
    registerPaymentRoutes(app, context);
    await app.register(scope => registerGatewayRoutes(scope, context));
  },
};
