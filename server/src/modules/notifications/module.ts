import { inboxQuerySchema, notificationPageSchema } from '@domivo/domain';
import { getRequestLanguage } from '../../http/language';
import { handleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { continueBroadcast, continueBroadcastJob } from './broadcasts';
import { sendPush, sendPushJob } from './push';
import { prepareNotificationQueries } from './queries';

export const notificationsModule: ServerModule = {
  jobs: [
    handleJob(sendPushJob, sendPush),
    handleJob(continueBroadcastJob, continueBroadcast),
  ],
  registerRoutes(app, { database }) {
    const queries = prepareNotificationQueries(database);

    app.get(
      '/notifications',
      {
        config: { access: 'user' },
        schema: {
          summary: "List the user's notifications, newest first",
          querystring: inboxQuerySchema,
          response: { 200: notificationPageSchema },
        },
      },
      request =>
        queries.listNotifications(
          request.principal.userId,
          getRequestLanguage(request),
          request.query,
        ),
    );
  },
};
