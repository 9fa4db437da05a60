import {
  doorLogPageSchema,
  doorLogQuerySchema,
  hasPermission,
} from '@domivo/domain';
import { handleHook } from '../../database/hooks';
import { enqueueJobs, handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { contractsClosedHook } from '../billing/hooks';
import { callStartedHook } from '../calls/hooks';
import { userErasureHook } from '../users/hooks';
import {
  clearClosedContractLogs,
  deleteExpiredSnapshots,
  deleteOwnerSnapshots,
} from './deletion';
import { listLogEntries } from './queries';
import { captureSnapshot, snapshotJob } from './snapshotCapture';

export const doorLogModule: ServerModule = {
  jobs: [
    handleJob(snapshotJob, captureSnapshot),
    scheduleJob(
      'delete_expired_snapshots',
      '35 * * * *',
      deleteExpiredSnapshots,
    ),
  ],
  hooks: [
    handleHook(callStartedHook, (transaction, call) =>
      enqueueJobs(transaction, snapshotJob, [call]),
    ),
    handleHook(contractsClosedHook, clearClosedContractLogs),
    handleHook(userErasureHook, deleteOwnerSnapshots),
  ],
  registerRoutes(app, context) {
    app.get(
      '/door-log',
      {
        config: { access: { permission: 'doors' } },
        schema: {
          summary:
            "List a contract's calls, openings and pass entries, newest first",
          querystring: doorLogQuerySchema,
          response: { 200: doorLogPageSchema },
        },
      },
      ({ contractAccess: { contractId, role }, principal, query }) =>
        listLogEntries(
          context,
          {
            contractId,
            userId: principal.userId,
            canSeeHousehold: hasPermission(role, 'passes'),
          },
          query,
        ),
    );
  },
};
