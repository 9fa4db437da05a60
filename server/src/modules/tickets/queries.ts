import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import { unionAll, type PgSelect } from 'drizzle-orm/pg-core';
import { defineStatement, type Placeholders } from '../../database/statements';
import { matchRowsAfterCursor, type PageParameters } from '../../http/paging';
import type { ContractUser } from '../contracts/links';
import { matchVisibleRequest } from '../requests/audience';
import { defineRequestLookup } from '../requests/queries';
import { requests } from '../requests/tables';

const IS_TICKET = sql`${requests.type} = 'ticket'`;

function matchVisibleTicket(userId: SQL): SQL | undefined {
  return and(IS_TICKET, matchVisibleRequest(userId));
}

export const getVisibleTicket = defineRequestLookup(matchVisibleTicket);

export const lockVisibleTicket = defineRequestLookup(matchVisibleTicket, {
  isLocking: true,
});

function limitToPage<Query extends PgSelect>(
  query: Query,
  condition: SQL | undefined,
): Query {
  return query
    .where(
      and(
        IS_TICKET,
        condition,
        matchRowsAfterCursor(requests.updatedAt, requests.id),
      ),
    )
    .orderBy(desc(requests.updatedAt), desc(requests.id))
    .limit(sql.placeholder('rowLimit'));
}

/** With OR instead of a union, PostgreSQL sorts all of a contract's tickets. */
export const selectTicketPage = defineStatement(
  (executor, values: Placeholders<ContractUser & PageParameters>) => {
    const householdQuery = executor.select().from(requests).$dynamic();
    const privateQuery = executor.select().from(requests).$dynamic();
    return unionAll(
      limitToPage(
        householdQuery,
        and(
          eq(requests.contractId, values.contractId),
          not(requests.isPrivate),
          not(requests.isArchived),
        ),
      ),
      limitToPage(
        privateQuery,
        and(eq(requests.userId, values.userId), requests.isPrivate),
      ),
    )
      .orderBy(sql`updated_at desc, id desc`)
      .limit(sql.placeholder('rowLimit'));
  },
);
