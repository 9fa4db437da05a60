import { handleHook } from '../../database/hooks';
import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import {
  accountsChangedHook,
  contractSynchronizedHook,
} from '../billing/hooks';
import { paymentCompletedHook } from '../payments/hooks';
import { userErasureHook } from '../users/hooks';
import {
  deleteGatewayCardJob,
  deleteUnusedGatewayCard,
  removeCardsOfErasedUser,
  removeCardsOfFormerOwners,
  saveConsentedCard,
} from './cards';
import {
  attemptAutopay,
  attemptAutopayJob,
  enqueueAttemptIfDue,
  enqueueDueAttempts,
  reportAttempt,
} from './execution';
import { registerAutopayRoutes } from './routes';

export const autopayModule: ServerModule = {
  jobs: [
    handleJob(attemptAutopayJob, attemptAutopay),
    handleJob(deleteGatewayCardJob, deleteUnusedGatewayCard),
    scheduleJob('enqueue_autopay_attempts', '*/15 * * * *', enqueueDueAttempts),
  ],
  hooks: [
    handleHook(accountsChangedHook, removeCardsOfFormerOwners),
    handleHook(contractSynchronizedHook, enqueueAttemptIfDue),
    handleHook(paymentCompletedHook, saveConsentedCard),
    handleHook(paymentCompletedHook, reportAttempt),
    handleHook(userErasureHook, removeCardsOfErasedUser),
  ],
  registerRoutes: registerAutopayRoutes,
};
