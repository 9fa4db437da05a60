import type { InboxQuery, Language, Notification, Page } from '@domivo/domain';
import {
  and,
  desc,
  eq,
  gt,
  lt,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { slicePage } from '../../http/paging';
import { notifications } from './tables';

const MAX_SEQUENCE = 2 ** 31 - 1;

type NotificationSelection = {
  [Field in Exclude<keyof Notification, 'userId'>]: SQL<Notification[Field]>;
};

export interface NotificationQueries {
  listNotifications(
    userId: string,
    language: Language,
    query: InboxQuery,
  ): Promise<Page<Notification>>;
}

export function selectNotification(
  language: SQLWrapper,
): NotificationSelection {
  return {
    id: sql`${notifications.id}`,
    contractId: sql`${notifications.contractId}`,
    sequence: sql`${notifications.sequence}`,
    kind: sql`${notifications.kind}`,
    refType: sql`${notifications.refType}`,
    refId: sql`${notifications.refId}`,
    title: sql`${notifications.title} ->> ${language}::text`,
    read: sql`${notifications.isRead}`,
    at: selectIsoInstant(notifications.createdAt),
  };
}

export function prepareNotificationQueries(
  database: Database,
): NotificationQueries {
  const pageQuery = database
    .select(selectNotification(sql.placeholder('language')))
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        lt(notifications.sequence, sql.placeholder('beforeSequence')),
        gt(notifications.sequence, sql.placeholder('afterSequence')),
      ),
    )
    .orderBy(desc(notifications.sequence))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_notification_page');

  return {
    async listNotifications(userId, language, query) {
      const { cursor, limit, afterSequence = 0 } = query;
      const rows = await pageQuery.execute({
        userId,
        language,
        afterSequence,
        beforeSequence: cursor ?? MAX_SEQUENCE,
        rowLimit: limit + 1,
      });
      const items = rows.map(row => Object.assign(row, { userId }));
      return slicePage(items, limit, item => String(item.sequence));
    },
  };
}
