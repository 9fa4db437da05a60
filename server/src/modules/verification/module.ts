import { scheduleExpiredRowDeletion } from '../../jobs/expiry';
import type { ServerModule } from '../../ServerModule';
import { attemptCounters, verificationCodes } from './tables';

export const verificationModule: ServerModule = {
  jobs: [attemptCounters, verificationCodes].map(scheduleExpiredRowDeletion),
};
