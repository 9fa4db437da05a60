import {
  deviceRegistrationSchema,
  inboxQuerySchema,
  inboxReadRequestSchema,
  notificationPageSchema,
  notificationParamsSchema,
  notificationSettingsSchema,
} from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import type { ServerContext } from '../../ServerContext';
import { registerDeviceToken } from './push';
import { prepareNotificationQueries } from './queries';
import { markInboxRead, markNotificationRead } from './readState';
import { updateNotificationSettings } from './settings';

const config = { access: 'user' } as const;
const EMPTY_RESPONSE = { 204: z.null() };

export function registerNotificationRoutes(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const queries = prepareNotificationQueries(database);

  app.get(
    '/notifications',
    {
      config,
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

  app.post(
    '/notifications/:id/read',
    {
      config,
      schema: {
        summary: 'Mark a notification as read',
        params: notificationParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, params }, reply) => {
      await markNotificationRead(database, principal.userId, params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/notifications/read',
    {
      config,
      schema: {
        summary: "Mark all of the user's notifications as read",
        body: inboxReadRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, body }, reply) => {
      await markInboxRead(database, principal.userId, body.lastSequence);
      return reply.code(204).send(null);
    },
  );

  app.patch(
    '/notifications/settings',
    {
      config,
      schema: {
        summary: 'Turn notification topics on or off',
        body: notificationSettingsSchema.partial().strict(),
        response: { 200: notificationSettingsSchema },
      },
    },
    ({ principal, body }) =>
      updateNotificationSettings(database, principal.userId, body),
  );

  app.put(
    '/notifications/device',
    {
      config,
      schema: {
        summary: "Store the push token of the auth session's device",
        body: deviceRegistrationSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ principal, body }, reply) => {
      await registerDeviceToken(database, principal.sessionId, body.token);
      return reply.code(204).send(null);
    },
  );
}
