import {
  contractScopeSchema,
  synchronizationResultSchema,
} from '@domivo/domain';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import {
  type AttemptLimit,
  consumeAttempt,
} from '../verification/attemptLimits';
import {
  refreshContract,
  synchronizeContract,
  synchronizeContractJob,
} from './contractSynchronization';
import { synchronizeAllContracts } from './fullSynchronization';

const REFRESH_LIMIT: AttemptLimit = {
  name: 'contract_refreshes',
  maxAttempts: 30,
  windowSeconds: 60,
};

export const billingModule: ServerModule = {
  jobs: [
    handleJob(synchronizeContractJob, (context, { contractId }) =>
      synchronizeContract(context, contractId),
    ),
    scheduleJob(
      'synchronize_billing',
      config => config.BILLING_SYNC_SCHEDULE,
      synchronizeAllContracts,
    ),
  ],

  registerRoutes(app, context) {
    app.post(
      '/contracts/synchronize',
      {
        config: { access: { permission: 'billing' } },
        schema: {
          summary: 'Copy one contract from the billing system now',
          body: contractScopeSchema,
          response: { 200: synchronizationResultSchema },
        },
      },
      async ({ contractAccess: { contractId } }) => {
        await consumeAttempt(context, REFRESH_LIMIT, contractId);
        return { isSynchronized: await refreshContract(context, contractId) };
      },
    );
  },
};
