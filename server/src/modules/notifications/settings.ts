import {
  NOTIFICATION_TOPICS,
  type NotificationSettings,
  type NotificationTopic,
} from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { requireFound } from '../../http/problems';
import { users } from '../users/tables';

export function toNotificationSettings(
  mutedTopics: NotificationTopic[],
): NotificationSettings {
  return Object.fromEntries(
    NOTIFICATION_TOPICS.map(topic => [topic, !mutedTopics.includes(topic)]),
  ) as NotificationSettings;
}

export function updateNotificationSettings(
  database: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return runTransaction(database, async transaction => {
    const isUser = eq(users.id, userId);
    const [user] = await transaction
      .select({ mutedTopics: users.mutedNotificationTopics })
      .from(users)
      .where(isUser)
      .for('no key update');
    const { mutedTopics } = requireFound(user, 'user', userId);
    const settings = { ...toNotificationSettings(mutedTopics), ...changes };
    await transaction
      .update(users)
      .set({
        mutedNotificationTopics: NOTIFICATION_TOPICS.filter(
          topic => !settings[topic],
        ),
      })
      .where(isUser);
    return settings;
  });
}
