import {
  createPageSchema,
  hasStaffPermission,
  idSchema,
  isComplexRole,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  STAFF_ROLES,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { matchAnyId } from '../../database/batchedCalls';
import type { Transaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import {
  type ChangeOptions,
  registerStaffChange,
  type StaffRequest,
} from './changes';
import { defineFilter, type ListFilter } from './filters';
import { type ListQuery, prepareRecordListing } from './lists';
import { createRecordQueries, type RecordQueries } from './records';
import type { RecordTable, ResourceDefinition } from './ResourceDefinition';

const MAX_CURSOR_LENGTH = 4000;

export interface RecordParams {
  id: string;
}

export interface StaffResource<Table extends RecordTable, Item>
  extends ResourceDefinition<Table, Item>, RecordQueries<Table, Item> {
  app: HttpApp;
  context: ServerContext;
  paramsSchema: z.ZodType<RecordParams>;
}

/** Registers GET /staff/NAME and GET /staff/NAME/:id. */
export function registerStaffResource<Table extends RecordTable, Item>(
  app: HttpApp,
  context: ServerContext,
  definition: ResourceDefinition<Table, Item>,
): StaffResource<Table, Item> {
  const { name, table, detailFields } = definition;
  const itemSchema: z.ZodType = definition.itemSchema;
  const isScopeRequired = STAFF_ROLES.some(
    role => isComplexRole(role) && hasStaffPermission(role, name, 'read'),
  );
  if (isScopeRequired && !definition.complexId) {
    throw new Error(
      `resource=${name} is open to a dispatcher or a guard and has no complexId`,
    );
  }
  const shape = definition.itemSchema.shape as Record<keyof Item, z.ZodType>;
  const listItemSchema: z.ZodType = z.object({
    ...shape,
    ...Object.fromEntries(
      (detailFields ?? []).map(field => [field, shape[field].optional()]),
    ),
  });
  const queries = createRecordQueries(definition);
  const listRecords = prepareRecordListing(context, definition);
  const recordIdSchema: z.ZodType<string, string> =
    table.id.dataType === 'number' ? z.string().regex(/^\d{1,15}$/) : idSchema;
  const paramsSchema = z.object({ id: recordIdSchema });
  const filters = Object.entries<ListFilter>({
    ids: defineFilter(
      z
        .string()
        .transform(text => text.split(','))
        .pipe(z.array(recordIdSchema).max(MAX_PAGE_SIZE)),
      ids => matchAnyId(table.id, sql.param(ids)),
    ),
    ...definition.filters,
  });
  const querySchema: z.ZodType<ListQuery & Record<string, unknown>> = z.object({
    ...Object.fromEntries(
      filters.map(([key, { schema }]) => [key, schema.optional()]),
    ),
    ...(detailFields && { isBrief: z.stringbool().optional() }),
    cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
    limit: pageQuerySchema.shape.limit,
  });

  app.get(
    `/staff/${name}`,
    {
      config: { access: 'staff' },
      schema: {
        summary: `List the records of ${name}`,
        querystring: querySchema,
        response: { 200: createPageSchema(listItemSchema) },
      },
    },
    ({ staff, query }) => {
      const appliedFilters = filters
        .map(([key, filter]) => ({ ...filter, value: query[key] }))
        .filter(({ value }) => value !== undefined);
      return listRecords(staff, appliedFilters, query);
    },
  );

  app.get(
    `/staff/${name}/:id`,
    {
      config: { access: 'staff' },
      schema: {
        summary: `Read a record of ${name}`,
        params: paramsSchema,
        response: { 200: itemSchema },
      },
    },
    ({ staff, params }) =>
      queries.getRecord(context.database, staff, params.id),
  );

  return { ...definition, ...queries, app, context, paramsSchema };
}

interface RecordAction<Row, Body, Prepared, Result> extends ChangeOptions<
  RecordParams,
  Body,
  Prepared
> {
  /** The last path segment, and the audit entry's verb. */
  action: string;
  /** Describes the result. Without it, the route answers the changed record. */
  response?: z.ZodType;
  /** `row` is locked, and within the complex of `staff`. */
  apply(
    transaction: Transaction,
    input: StaffRequest<RecordParams, Body> & {
      row: Row;
      prepared: Prepared;
    },
  ): Promise<Result>;
  getAuditDetails?(result: Result): object;
  /** Runs after the commit and returns what `response` describes. */
  complete?(result: Result, input: StaffRequest<RecordParams, Body>): unknown;
}

/** Registers POST /staff/NAME/:id/ACTION. */
export function registerStaffAction<
  Table extends RecordTable,
  Item,
  Body,
  Prepared,
  Result,
>(
  resource: StaffResource<Table, Item>,
  recordAction: RecordAction<Table['$inferSelect'], Body, Prepared, Result>,
): void {
  const { app, context, name } = resource;
  const { action, response } = recordAction;
  registerStaffChange<RecordParams, Body, Prepared, Result>(app, context, {
    ...recordAction,
    method: 'POST',
    url: `/staff/${name}/:id/${action}`,
    params: resource.paramsSchema,
    response: response ?? resource.itemSchema,
    async apply(transaction, input) {
      const { staff, params } = input;
      const row = await resource.lockRow(transaction, staff, params.id);
      return recordAction.apply(transaction, { ...input, row });
    },
    readResponse: response
      ? undefined
      : (transaction, { staff, params }) =>
          resource.getRecord(transaction, staff, params.id),
  });
}
