import { eq, inArray, sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { afterAll, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createLogger } from '../logger';
import { defineInstantColumn, NOW } from './columns';
import {
  createDatabase,
  createPool,
  pipelineStatement,
  runTransaction,
} from './connection';
import {
  getRow,
  insertRow,
  pipelineDelete,
  pipelineUpdate,
  updateRow,
} from './rows';
import { defineSqlStatement, defineStatement } from './statements';

const testDatabase = await createTestDatabase();
const pool = createPool(testDatabase.url, 2, createLogger('silent'));
const database = createDatabase(pool);
afterAll(async () => {
  await pool.end();
  await testDatabase.drop();
});

const items = pgTable('items', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text(),
  tags: text().array(),
  attributes: jsonb(),
  changedAt: defineInstantColumn(),
});
await pool.query(`create table items (
  id integer primary key generated always as identity, name text default 'Unnamed',
  tags text[], attributes jsonb, changed_at timestamptz(3))`);

test('a statement belongs to the transaction that runs it', async () => {
  const { id } = await insertRow(database, items, { name: 'First' });
  await updateRow(database, items, id, { name: 'Second' });
  const rolledBackUpdate = runTransaction(database, async transaction => {
    await updateRow(transaction, items, id, { name: 'Third' });
    expect((await getRow(transaction, items, id)).name).toBe('Third');
    expect((await getRow(database, items, id)).name).toBe('Second');
    throw new Error('rollback');
  });
  await expect(rolledBackUpdate).rejects.toThrow('rollback');
  expect((await getRow(database, items, id)).name).toBe('Second');
});

test('a statement is built once for a connection', async () => {
  const buildQuery = vi.fn((executor, { id }) =>
    executor.select().from(items).where(eq(items.id, id)),
  );
  const selectItem = defineStatement(buildQuery);
  for (const name of ['First', 'Second']) {
    await runTransaction(database, async transaction => {
      const row = await insertRow(transaction, items, { name });
      expect(await selectItem(transaction, row)).toEqual([row]);
    });
  }
  expect(buildQuery).toHaveBeenCalledOnce();
});

test('a row keeps its values, nulls, defaults and expressions', async () => {
  const values = {
    name: "O'Brien",
    tags: ['a,b', '"'],
    attributes: [{ label: 'Speed' }],
    changedAt: new Date('2025-03-04T09:12:00.123Z'),
  };
  const nulls = { name: null, tags: null, attributes: null, changedAt: null };
  expect(await insertRow(database, items, values)).toMatchObject(values);
  expect(await insertRow(database, items, nulls)).toMatchObject(nulls);
  const { id, name } = await insertRow(database, items, { name: undefined });
  expect(name).toBe('Unnamed');

  const updateItem = changes => updateRow(database, items, id, changes);
  expect(
    (await updateItem({ changedAt: NOW })).changedAt > values.changedAt,
  ).toBe(true);
  expect((await updateItem({ changedAt: values.changedAt })).changedAt).toEqual(
    values.changedAt,
  );
  expect((await updateItem({ name: sql`upper(name)` })).name).toBe('UNNAMED');
  expect((await updateItem({ name: sql`lower(name)` })).name).toBe('unnamed');
  expect((await updateItem({ name: 'now()' })).name).toBe('now()');
});

test('a connection prepares a small statement and no bulk one', async () => {
  await runTransaction(database, async transaction => {
    for (const idCount of [1, 1, 100]) {
      await transaction.$count(
        items,
        inArray(items.id, Array(idCount).fill(1)),
      );
    }
    const { rows } = await transaction.execute(
      `select cardinality(parameter_types) as "parameterCount"
       from pg_prepared_statements where statement like 'select count%'`,
    );
    expect(rows).toEqual([{ parameterCount: 1 }]);
  });
});

test('pipelined statements run in order and commit together', async () => {
  const { id } = await insertRow(database, items, { name: 'First' });
  await runTransaction(database, async transaction => {
    await pipelineUpdate(transaction, items, id, { name: 'Second' });
    await pipelineUpdate(transaction, items, id, { name: sql`upper(name)` });
    expect((await getRow(transaction, items, id)).name).toBe('SECOND');
    expect((await getRow(database, items, id)).name).toBe('First');
    await pipelineDelete(transaction, items, id);
  });
  expect(await database.$count(items, eq(items.id, id))).toBe(0);
});

const selectQuotient = defineSqlStatement(
  ({ divisor }) => sql`select 1 / ${divisor}::int`,
);

test('outside a transaction, pipelineStatement waits for the statement', async () => {
  await expect(
    pipelineStatement(database, selectQuotient(database, { divisor: 0 })),
  ).rejects.toMatchObject({ cause: { code: '22012' } });
});

test.each([
  ['in PostgreSQL', 0, /division by zero/],
  ['before it is sent', { value: 1n }, /serialize a BigInt/],
])(
  'a pipelined statement that fails %s rolls its transaction back',
  async (_location, divisor, expectedMessage) => {
    const { id } = await insertRow(database, items, { name: 'First' });
    for (const hasLaterRead of [false, true]) {
      const error = await runTransaction(database, async transaction => {
        await pipelineUpdate(transaction, items, id, { name: 'Second' });
        await pipelineStatement(
          transaction,
          selectQuotient(transaction, { divisor }),
        );
        return hasLaterRead && getRow(transaction, items, id);
      }).catch(reason => reason);
      expect(error.cause.message).toMatch(expectedMessage);
      expect((await getRow(database, items, id)).name).toBe('First');
    }
  },
);
