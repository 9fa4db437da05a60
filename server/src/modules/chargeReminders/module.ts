import { scheduleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { sendChargeReminders } from './service';

export const chargeRemindersModule: ServerModule = {
  jobs: [
    scheduleJob(
      'send_charge_reminders',
      config => config.CHARGE_REMINDER_SCHEDULE,
      context => sendChargeReminders(context, new Date()),
    ),
  ],
};
