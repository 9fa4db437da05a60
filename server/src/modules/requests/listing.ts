import type { PageQuery, RequestEntry } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  batchQuery,
  defineInputTable,
  INPUT_INDEX,
} from '../../database/batchedCalls';
import type { Database } from '../../database/connection';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';

/** Returns the JSON text of a page of RequestEntry, latest activity first. */
type RequestListing = (
  scope: { userId: string; contractId: string },
  page: PageQuery,
) => Promise<string>;

const INPUT_TABLE = defineInputTable(
  '"userId" uuid, "contractId" uuid, "cursorTime" timestamptz, "cursorId" bigint, "rowLimit" integer',
);

const ENTRY_COLUMNS = sql`id, type, contract_id, status, is_cancelled, topic, text,
  action, service_id, service_kind, tariff_name, previous_tariff_name,
  desired_date, updated_at`;

/** PostgreSQL writes the JSON, which costs far less than mapping 13 columns. */
export function prepareRequestListing(database: Database): RequestListing {
  const isAfterCursor = matchRowsAfterCursor(
    sql`updated_at`,
    sql`id`,
    sql`input."cursorTime", input."cursorId"`,
  );
  // Without its own limit, a branch is planned as a sort of all its rows.
  const pageOrder = sql`order by updated_at desc, id desc limit input."rowLimit"`;
  const pageQuery = database
    .select({
      inputIndex: INPUT_INDEX,
      json: sql<string>`row_to_json(entry)::text`,
    })
    .from(
      sql`${INPUT_TABLE} cross join lateral (
        select id::text, type, contract_id as "contractId", status,
          is_cancelled as "isCancelled", topic,
          case type when 'service' then text else left(text, 160) end as comment,
          action, service_id as "serviceId", service_kind as "serviceKind",
          tariff_name as "tariffName", previous_tariff_name as "previousTariffName",
          desired_date as "desiredDate",
          to_char(updated_at at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
        from (
          (select ${ENTRY_COLUMNS} from requests
            where contract_id = input."contractId" and not is_private
              and not is_archived and ${isAfterCursor}
            ${pageOrder})
          union all
          (select ${ENTRY_COLUMNS} from requests
            where user_id = input."userId" and is_private
              and ${isAfterCursor}
            ${pageOrder})
          ${pageOrder}
        ) as page
      ) as entry`,
    )
    .prepare('select_request_page');
  const loadPage = batchQuery(pageQuery);

  return async (scope, page) => {
    const rows = await loadPage({
      ...scope,
      ...getPageParameters(page),
    });
    const entries = rows.map(row => row.json);
    // Only the last entry and the one after it determine the cursor.
    const { nextCursor } = createPage<RequestEntry>(
      entries.slice(page.limit - 1).map(entry => JSON.parse(entry)),
      1,
      entry => entry.updatedAt,
    );
    return `{"items":[${entries.slice(0, page.limit).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}
