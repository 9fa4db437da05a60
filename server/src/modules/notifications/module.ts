import { handleJob, scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import {
  continueBroadcast,
  continueBroadcastJob,
  resumeBroadcasts,
} from './broadcasts';
import { sendBroadcastSms, sendBroadcastSmsJob } from './broadcastSms';
import { registerNotificationRoutes } from './routes';

export const notificationsModule: ServerModule = {
  jobs: [
    handleJob(continueBroadcastJob, continueBroadcast),
    handleJob(sendBroadcastSmsJob, sendBroadcastSms),
    scheduleJob('resume_broadcasts', '*/2 * * * *', resumeBroadcasts),
  ],
  registerRoutes: registerNotificationRoutes,
};
