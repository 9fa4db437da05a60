import type { ContractRole } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { batchQueryById, matchAnyId } from '../../database/batchedCalls';
import type { Database } from '../../database/connection';
import { IS_LINK_ACTIVE } from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { IS_SESSION_LIVE } from '../sessions/service';
import { authSessions } from '../sessions/tables';

export interface ContractAccess {
  contractId: string;
  role: ContractRole;
}

export interface AccessQueries {
  isSessionLive(sessionId: string): Promise<boolean>;
  /** Returns the user's links, oldest first, or null unless the session is live. */
  listSessionLinks(sessionId: string): Promise<ContractAccess[] | null>;
}

/** Nothing is cached, so a revocation applies at the next request. */
export function prepareAccessQueries(database: Database): AccessQueries {
  const isLive = and(
    matchAnyId(authSessions.id, sql.placeholder('ids')),
    IS_SESSION_LIVE,
  );
  const loadSessionRows = batchQueryById(
    database
      .select({ id: authSessions.id })
      .from(authSessions)
      .where(isLive)
      .prepare('select_live_sessions'),
  );
  const loadLinkRows = batchQueryById(
    database
      .select({
        id: authSessions.id,
        link: {
          contractId: contractLinks.contractId,
          role: contractLinks.role,
        },
      })
      .from(authSessions)
      .leftJoin(
        contractLinks,
        and(eq(contractLinks.userId, authSessions.userId), IS_LINK_ACTIVE),
      )
      .where(isLive)
      .orderBy(contractLinks.createdAt)
      .prepare('select_session_links'),
  );

  return {
    async isSessionLive(sessionId) {
      return (await loadSessionRows(sessionId)).length > 0;
    },
    async listSessionLinks(sessionId) {
      const rows = await loadLinkRows(sessionId);
      return rows.length > 0 ? rows.flatMap(row => row.link ?? []) : null;
    },
  };
}
