import type { Language, Notification, Page, PageQuery } from '@domivo/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';
import { notifications } from './tables';

export interface NotificationQueries {
  listNotifications(
    userId: string,
    language: Language,
    page: PageQuery,
  ): Promise<Page<Notification>>;
}

export function prepareNotificationQueries(
  database: Database,
): NotificationQueries {
  const pageQuery = database
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        matchRowsAfterCursor(notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_notification_page');

  return {
    async listNotifications(userId, language, page) {
      const rows = await pageQuery.execute({
        userId,
        ...getPageParameters(page),
      });
      const items = rows.map(row => ({
        ...row,
        id: String(row.id),
        title: row.title[language],
        read: row.isRead,
        at: row.createdAt.toISOString(),
      }));
      return createPage(items, page.limit, item => item.at);
    },
  };
}
