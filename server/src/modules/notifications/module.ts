import { notificationPageSchema, pageQuerySchema } from '@domivo/domain';
import { getRequestLanguage } from '../../http/language';
import type { ServerModule } from '../../ServerModule';
import { prepareNotificationQueries } from './queries';

export const notificationsModule: ServerModule = {
  registerRoutes(app, { database }) {
    const queries = prepareNotificationQueries(database);

    app.get(
      '/notifications',
      {
        config: { access: 'user' },
        schema: {
          summary: "List the user's notifications, newest first",
          querystring: pageQuerySchema,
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
