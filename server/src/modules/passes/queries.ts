import type { Page, PageQuery, Pass, PassValidity } from '@domivo/domain';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { selectIsoInstant } from '../../database/columns';
import type { Database } from '../../database/connection';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';
import { passes } from './tables';

/** Includes a pass whose `validFrom` is in the future. */
export const IS_ACTIVE = sql`(${passes.endsAt} > now() and ${passes.revokedAt} is null)`;

/** A guard also finds an ended pass for a time, to tell the guest why it is refused. */
export const IS_VISIBLE_TO_GUARD = sql`${passes.endsAt} > now() - interval '30 days'`;

export const PASS_VALIDITY: SQL<PassValidity> = sql`case
  when ${passes.revokedAt} is not null then 'revoked'
  when ${passes.validTo} <= now() then 'expired'
  when ${passes.validFrom} > now() then 'scheduled'
  else 'valid' end`;

export const PASS_FIELDS = {
  id: passes.id,
  complexId: passes.complexId,
  kind: passes.kind,
  plate: passes.plate,
  guestName: passes.guestName,
  validFrom: selectIsoInstant(passes.validFrom),
  validTo: selectIsoInstant(passes.validTo),
  status: sql<
    Pass['status']
  >`case when ${IS_ACTIVE} then 'active' else ${PASS_VALIDITY} end`,
  code: passes.code,
  lastEntryAt: selectIsoInstant(passes.lastEntryAt),
};

export interface PassQueries {
  listPasses(contractId: string, page: PageQuery): Promise<Page<Pass>>;
}

export function preparePassQueries(database: Database): PassQueries {
  const listQuery = database
    .select({
      id: sql<string>`${passes.sequenceNumber}`,
      endsAt: passes.endsAt,
      pass: PASS_FIELDS,
    })
    .from(passes)
    .where(
      and(
        eq(passes.contractId, sql.placeholder('contractId')),
        matchRowsAfterCursor(passes.endsAt, passes.sequenceNumber),
      ),
    )
    .orderBy(desc(passes.endsAt), desc(passes.sequenceNumber))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_passes');

  return {
    async listPasses(contractId, page) {
      const rows = await listQuery.execute({
        contractId,
        ...getPageParameters(page),
      });
      const { items, nextCursor } = createPage(rows, page.limit, row =>
        row.endsAt.toISOString(),
      );
      return { items: items.map(row => row.pass), nextCursor };
    },
  };
}
