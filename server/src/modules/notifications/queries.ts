import type { InboxQuery, Language, Notification, Page } from '@domivo/domain';
import { getTableColumns, sql, Subquery } from 'drizzle-orm';
import {
  batchQuery,
  defineInputTable,
  INPUT_INDEX,
} from '../../database/batchedCalls';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import { slicePage } from '../../http/paging';
import { notifications } from './tables';

const MAX_SEQUENCE = 2 ** 31 - 1;

/** Drizzle maps a column several times faster than an SQL expression. */
const STORED_FIELDS = {
  contractId: notifications.contractId,
  sequence: notifications.sequence,
  kind: notifications.kind,
  refType: notifications.refType,
  refId: notifications.refId,
  read: notifications.isRead,
};

export interface NotificationQueries {
  listNotifications(
    userId: string,
    language: Language,
    query: InboxQuery,
  ): Promise<Page<Notification>>;
}

export function prepareNotificationQueries(
  database: Database,
): NotificationQueries {
  const inputTable = defineInputTable(
    '"userId" uuid, language text, "beforeSequence" bigint, "afterSequence" bigint, "rowLimit" integer',
  );
  const pageRows = sql`
    select * from ${notifications}
    where user_id = input."userId"
      and sequence < input."beforeSequence" and sequence > input."afterSequence"
    order by sequence desc limit input."rowLimit"`;
  // Under the table's name, the page has the table's columns.
  const page = new Subquery(
    pageRows,
    getTableColumns(notifications),
    'notifications',
  );
  const loadPage = batchQuery(
    database
      .select({
        inputIndex: INPUT_INDEX,
        id: sql<string>`${notifications.id}`,
        ...STORED_FIELDS,
        title: sql<string>`${notifications.title} ->> input.language::text`,
        at: selectIsoInstant(notifications.createdAt),
      })
      .from(inputTable)
      .crossJoinLateral(page)
      .prepare('select_notification_page'),
  );

  return {
    async listNotifications(userId, language, query) {
      const { cursor, limit, afterSequence = 0 } = query;
      const rows = await loadPage({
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
