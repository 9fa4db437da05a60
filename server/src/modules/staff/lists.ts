// A keyset page of a staff resource's records.
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
  type StaffIdentity,
} from '@domivo/domain';
import {
  asc,
  Column,
  desc,
  is,
  isNotNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { renderSql } from '../../database/renderedSql';
import { slicePage } from '../../http/paging';
import { createFieldProblem } from '../../http/problems';
import { computeKeyedHash } from '../../keyedHash';
import type { ServerContext } from '../../ServerContext';
import { pickFields } from './changes';
import type { Candidate, ListFilter } from './filters';
import { decodeRows } from './recordRows';
import {
  createRecordSql,
  joinWithCommas,
  listFields,
  matchAll,
} from './recordSql';
import type { RecordTable, ResourceDefinition } from './ResourceDefinition';
import { matchStaffComplex } from './scope';

export type AppliedFilter = ListFilter & { value: unknown };

export type ListQuery = PageQuery & { isBrief?: unknown };

type RecordListing<Item> = (
  staff: StaffIdentity,
  filters: AppliedFilter[],
  page: ListQuery,
) => Promise<Page<Item>>;

/** PostgreSQL reuses a plan only if it knows that the query reads few rows. */
function selectPlannedRowCount({ limit }: PageQuery): SQL {
  const pageSize =
    limit > DEFAULT_PAGE_SIZE ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  return sql.raw(String(pageSize + 1));
}

/**
 * A subquery finds the page's rows, and PostgreSQL drops the joins that it does
 * not need. It has the table's name, so the fields are read for those rows only.
 */
export function prepareRecordListing<Item>(
  { database, config }: ServerContext,
  definition: ResourceDefinition<RecordTable, Item>,
): RecordListing<Item> {
  const {
    name,
    table,
    complexId,
    isDescending,
    scannedFields = [],
  } = definition;
  const { selection, joinList } = createRecordSql(definition);
  const applyDirection = isDescending ? desc : asc;
  const sortKeys = [...definition.orderBy, table.id];
  const isJoinedColumn = (key?: SQLWrapper): boolean =>
    is(key, Column) && key.table !== table;
  const aliases = sortKeys.map((_key, index) => sql.raw(`sort_key_${index}`));

  const sortKeyList = renderSql(
    joinWithCommas(
      sortKeys.map((key, index) => sql`${key} as ${aliases[index]}`),
    ),
  );
  const pageSelection = {
    ...selection,
    ...Object.fromEntries(
      scannedFields.map(field => [field, sql.identifier(field)]),
    ),
  };

  // A sort reads the first columns of a row fastest.
  const rowQuery = renderSql(sql`
    select ${joinWithCommas([sortKeyList, ...listFields(pickFields(selection, scannedFields))])}, ${table}.*
    from ${table} ${joinList}
    where ${matchAll([
      definition.where,
      // This makes the key's join an inner one, so the scan can start at its index.
      ...sortKeys.filter(isJoinedColumn).map(isNotNull),
    ])}`);
  const pageOrder = renderSql(joinWithCommas(aliases.map(applyDirection)));
  const cursorField = renderSql(
    sql`to_json(array[${joinWithCommas(aliases.map(alias => sql`${alias}::text`))}])::text`,
  );
  const renderFieldList = (omittedFields: string[] = []): SQL => {
    const names = Object.keys(selection).filter(
      field => !omittedFields.includes(field),
    );
    return renderSql(
      joinWithCommas(listFields(pickFields(pageSelection, names))),
    );
  };
  const pageFieldList = renderFieldList();
  const briefFieldList = renderFieldList(definition.detailFields);
  const pageJoins = renderSql(sql`${table} ${joinList}`);

  /** The signature guarantees that PostgreSQL can parse the cursor's values. */
  function signCursor(payload: string): string {
    return `${payload}.${computeKeyedHash(config.SECRET_KEY, ['cursor', name, payload])}`;
  }

  function matchRowsAfter(cursor: string): SQL {
    const [payload = ''] = cursor.split('.');
    if (cursor !== signCursor(payload)) {
      throw createFieldProblem([{ field: 'cursor', code: 'invalid_value' }]);
    }
    const values = JSON.parse(Buffer.from(payload, 'base64url').toString());
    const operator = sql.raw(isDescending ? '<' : '>');
    const isAfter = sql`${aliases} ${operator} ${values}`;
    // No index serves a comparison of keys from several tables, but one serves the first key's.
    return isJoinedColumn(sortKeys[0])
      ? sql`${aliases[0]} ${operator}= ${values[0]} and ${isAfter}`
      : isAfter;
  }

  /** Returns queries whose rows together include those of the page. */
  async function buildRowQueries(
    staff: StaffIdentity,
    filters: AppliedFilter[],
    page: PageQuery,
  ): Promise<SQL[]> {
    const isAfterCursor = page.cursor ? matchRowsAfter(page.cursor) : sql`true`;
    const rowCount = selectPlannedRowCount(page);
    const pageSql =
      filters.length === 1 && !staff.complexId && !definition.where
        ? { sortKeyList, order: pageOrder, isAfterCursor, rowCount }
        : undefined;
    const isListed = matchAll([
      complexId && matchStaffComplex(staff, complexId),
      ...filters.map(filter => filter.match(filter.value, pageSql)),
    ]);
    let candidates: Candidate[] | undefined;
    for (const { findCandidates, value } of filters) {
      candidates ??= await findCandidates?.({ database, staff }, value);
    }
    const indexPrefix = filters.find(filter => filter.indexPrefix)?.indexPrefix;
    const order = indexPrefix
      ? sql`${applyDirection(indexPrefix)}, ${pageOrder}`
      : pageOrder;
    const shouldSort =
      definition.shouldSortSubsets && (staff.complexId || candidates);
    return (candidates ?? [sql`true`]).map(candidate => {
      const isUnordered = 'unordered' in candidate;
      const isCandidate = isUnordered ? candidate.unordered : candidate;
      // OFFSET hides the order and the cursor from the subquery.
      const offset = shouldSort || isUnordered ? sql`offset 0` : undefined;
      return sql`(
        select * from (${rowQuery} and ${isListed} and (${isCandidate}) ${offset}) as ${table}
        where ${isAfterCursor} order by ${order} limit ${rowCount})`;
    });
  }

  return async (staff, filters, page) => {
    const queries = await buildRowQueries(staff, filters, page);
    if (queries.length === 0) {
      return { items: [], nextCursor: null };
    }
    const pageRows =
      queries.length === 1
        ? queries[0]
        : sql`(select distinct on ${aliases} *
            from (${sql.join(queries, sql` union all `)}) as candidates
            order by ${pageOrder} limit ${selectPlannedRowCount(page)})`;
    const result = await database.execute(sql`
      select ${page.isBrief ? briefFieldList : pageFieldList},
        case row_number() over (order by ${pageOrder}) when ${page.limit} then ${cursorField} end as "sortKey"
      from ${pageRows} as ${pageJoins}
      order by ${pageOrder} limit ${page.limit + 1}`);
    return slicePage(
      decodeRows<Item & { sortKey: string }>(selection, result),
      page.limit,
      ({ sortKey }) => signCursor(Buffer.from(sortKey).toString('base64url')),
    );
  };
}
