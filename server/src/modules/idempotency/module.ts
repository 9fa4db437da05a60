import { scheduleExpiredRowDeletion } from '../../jobs/expiry';
import type { ServerModule } from '../../ServerModule';
import { idempotencyKeys } from './tables';

export const idempotencyModule: ServerModule = {
  jobs: [scheduleExpiredRowDeletion(idempotencyKeys)],
};
