import {
  contractScopeSchema,
  deletionRequestSchema,
  type Profile,
  profileSchema,
} from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getRequestLanguage } from '../../http/language';
import { requireFound } from '../../http/problems';
import type { ServerModule } from '../../ServerModule';
import { toNotificationSettings } from '../notifications/settings';
import { users } from '../users/tables';
import {
  findDeletionRequest,
  listContractIds,
  requestDataDeletion,
} from './deletionRequests';
import { registerDeletionQueue } from './staffRoutes';

async function getProfile(
  database: Database,
  userId: string,
): Promise<Profile> {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  const user = requireFound(row, 'user', userId);
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    contractIds: await listContractIds(database, userId),
    notificationSettings: toNotificationSettings(user.mutedNotificationTopics),
    deletionRequest: await findDeletionRequest(database, userId),
  };
}

export const profileModule: ServerModule = {
  registerRoutes(app, context) {
    app.get(
      '/profile',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Read the signed-in user',
          response: { 200: profileSchema },
        },
      },
      ({ principal }) => getProfile(context.database, principal.userId),
    );

    app.post(
      '/profile/deletion-request',
      {
        config: { access: 'user', isIdempotent: true },
        schema: {
          summary: "Ask staff to delete the user's data",
          body: contractScopeSchema,
          response: { 200: deletionRequestSchema },
        },
      },
      request =>
        requestDataDeletion(
          context,
          request.principal.userId,
          request.body.contractId,
          getRequestLanguage(request),
        ),
    );

    registerDeletionQueue(app, context);
  },
};
