import type { Notice, Page, PageQuery } from '@domivo/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';
import { requireFound } from '../../http/problems';
import { getMember, members, requireMembership } from '../memberships/members';
import { notices } from './tables';

export interface NoticeQueries {
  listNotices(contractId: string, page: PageQuery): Promise<Page<Notice>>;
  getNotice(contractId: string, noticeId: string): Promise<Notice>;
}

function serializeNotice(notice: typeof notices.$inferSelect): Notice {
  return {
    ...notice,
    id: String(notice.id),
    publishedAt: notice.publishedAt.toISOString(),
  };
}

export function prepareNoticeQueries(database: Database): NoticeQueries {
  const noticePage = database
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.complexId, members.complexId),
        matchRowsAfterCursor(notices.publishedAt, notices.id),
      ),
    )
    .orderBy(desc(notices.publishedAt), desc(notices.id))
    .limit(sql.placeholder('rowLimit'))
    .as('notice');
  const pageQuery = database
    .select()
    .from(members)
    .leftJoinLateral(noticePage, sql`true`)
    .where(eq(members.contractId, sql.placeholder('contractId')))
    .orderBy(desc(noticePage.publishedAt), desc(noticePage.id))
    .prepare('select_notice_page');
  const noticeQuery = database
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.id, sql.placeholder('id')),
        eq(notices.complexId, sql.placeholder('complexId')),
      ),
    )
    .prepare('select_notice');

  return {
    async listNotices(contractId, page) {
      const rows = await pageQuery.execute({
        contractId,
        ...getPageParameters(page),
      });
      requireMembership(rows[0], contractId);
      const items = rows.flatMap(row => row.notice ?? []).map(serializeNotice);
      return createPage(items, page.limit, item => item.publishedAt);
    },

    async getNotice(contractId, noticeId) {
      const { complexId } = await getMember(database, contractId);
      const [notice] = await noticeQuery.execute({
        id: Number(noticeId),
        complexId,
      });
      return serializeNotice(requireFound(notice, 'notice', noticeId));
    },
  };
}
