import type { StaffIdentity } from '@domivo/domain';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Transaction } from '../../database/connection';
import { insertRow, pipelineDelete, pipelineUpdate } from '../../database/rows';
import { pickFields, registerStaffChange } from './changes';
import type { RecordTable } from './ResourceDefinition';
import type { StaffResource } from './resources';

type BodySchema<Body> = z.ZodType<Body> & { shape: object };

interface WriteContext<Item> {
  transaction: Transaction;
  staff: StaffIdentity;
  /** The record before an update or a deletion. */
  previous?: Item;
}

interface CrudOptions<Table extends RecordTable, Item, Creation, Update> {
  /** Registers POST /staff/NAME. */
  creationSchema?: BodySchema<Creation>;
  /** Registers PUT /staff/NAME/:id. */
  updateSchema?: BodySchema<Update>;
  /** Registers DELETE /staff/NAME/:id. */
  isDeletable?: boolean;
  /** Maps a body to column values; by default its fields are the columns. */
  getValues?(
    body: NoInfer<Creation | Update>,
    context: WriteContext<Item>,
  ): PgUpdateSetSource<Table> | Promise<PgUpdateSetSource<Table>>;
  /** Runs after each write. `current` is absent after a deletion. */
  onChange?(context: WriteContext<Item> & { current?: Item }): Promise<void>;
}

/**
 * Registers the writes of a resource. A write that leaves the record outside
 * the staff member's complex is rolled back. The audit log receives only fields
 * that `itemSchema` has too, which keeps write-only secrets out of it.
 */
export function registerStaffCrud<
  Table extends RecordTable,
  Item,
  Creation extends object = never,
  Update extends object = never,
>(
  resource: StaffResource<Table, Item>,
  options: CrudOptions<Table, Item, Creation, Update>,
): void {
  const { app, context, name, itemSchema, paramsSchema } = resource;
  const { creationSchema, updateSchema, onChange } = options;
  const table: RecordTable = resource.table;
  const auditedFields = Object.keys({
    ...creationSchema?.shape,
    ...updateSchema?.shape,
  }).filter(field => field in itemSchema.shape);
  const getAuditDetails = (record: Item): object =>
    pickFields(record, auditedFields);

  async function saveRecord(
    body: Creation | Update,
    writeContext: WriteContext<Item>,
    writeRow: (values: object) => Promise<Record<string, unknown>>,
  ): Promise<Item> {
    const { transaction, staff } = writeContext;
    const values = (await options.getValues?.(body, writeContext)) ?? body;
    const { id } = await writeRow(values);
    const current = await resource.getRecord(transaction, staff, String(id));
    await onChange?.({ ...writeContext, current });
    return current;
  }

  if (creationSchema) {
    registerStaffChange(app, context, {
      method: 'POST',
      url: `/staff/${name}`,
      action: 'create',
      summary: `Create a record of ${name}`,
      body: creationSchema,
      response: itemSchema,
      statusCode: 201,
      apply: (transaction, { staff, body }) =>
        saveRecord(body, { transaction, staff }, values =>
          insertRow(transaction, table, values),
        ),
      getAuditDetails,
    });
  }

  if (updateSchema) {
    registerStaffChange(app, context, {
      method: 'PUT',
      url: `/staff/${name}/:id`,
      action: 'update',
      summary: `Replace a record of ${name}`,
      params: paramsSchema,
      body: updateSchema,
      isRetryable: true,
      response: itemSchema,
      async apply(transaction, { staff, params: { id }, body }) {
        const previous = await resource.lockRecord(transaction, staff, id);
        return saveRecord(
          body,
          { transaction, staff, previous },
          async values => {
            await pipelineUpdate(transaction, table, id, values);
            return { id };
          },
        );
      },
      getAuditDetails,
    });
  }

  if (options.isDeletable) {
    registerStaffChange(app, context, {
      method: 'DELETE',
      url: `/staff/${name}/:id`,
      action: 'delete',
      summary: `Delete a record of ${name}`,
      params: paramsSchema,
      async apply(transaction, { staff, params: { id } }) {
        const previous = await resource.lockRecord(transaction, staff, id);
        await pipelineDelete(transaction, table, id);
        await onChange?.({ transaction, staff, previous });
        return previous;
      },
      getAuditDetails,
    });
  }
}
