import type { ContractRole } from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { contractLinks } from '../contracts/tables';
import { matchLiveSession } from '../sessions/service';
import { authSessions } from '../sessions/tables';

interface SessionLink {
  contractId: string | null;
  role: ContractRole | null;
}

export interface AccessQueries {
  isSessionLive(sessionId: string): Promise<boolean>;
  /**
   * Returns the link of the session's user to `contractId`, or the user's first
   * link. The result is undefined unless the session is live.
   */
  findSessionLink(
    sessionId: string,
    contractId?: string,
  ): Promise<SessionLink | undefined>;
}

export function prepareAccessQueries(database: Database): AccessQueries {
  const isLive = matchLiveSession(sql.placeholder('sessionId'));
  const sessionQuery = database
    .select({ one: sql`1` })
    .from(authSessions)
    .where(isLive)
    .prepare('select_live_session');
  const sessionLinkQuery = database
    .select({ contractId: contractLinks.contractId, role: contractLinks.role })
    .from(authSessions)
    .leftJoin(
      contractLinks,
      and(
        eq(contractLinks.userId, authSessions.userId),
        sql`(${contractLinks.contractId} = ${sql.placeholder('contractId')}) is not false`,
      ),
    )
    .where(isLive)
    .orderBy(contractLinks.createdAt)
    .prepare('select_session_link');

  return {
    async isSessionLive(sessionId) {
      return (await sessionQuery.execute({ sessionId })).length > 0;
    },
    async findSessionLink(sessionId, contractId) {
      const [sessionLink] = await sessionLinkQuery.execute({
        sessionId,
        contractId,
      });
      return sessionLink;
    },
  };
}
