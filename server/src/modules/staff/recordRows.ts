// Drizzle's mapping inspects the selection anew for each cell, which takes
// longer than PostgreSQL takes to read a page.
import { Column, is } from 'drizzle-orm';
import pg from 'pg';

export type RecordRow = Record<string, unknown>;

type Decoder = (value: string) => unknown;

const DECODERS_BY_TYPE: Record<number, Decoder> = {
  [pg.types.builtins.TIMESTAMPTZ]: value => new Date(value).toISOString(),
  [pg.types.builtins.INT8]: Number,
};

function findDecoder(
  { name, dataTypeID }: pg.FieldDef,
  expression: unknown,
): Decoder | undefined {
  if (name === 'id') {
    return String;
  }
  return (
    DECODERS_BY_TYPE[dataTypeID] ??
    (is(expression, Column)
      ? value => expression.mapFromDriverValue(value)
      : undefined)
  );
}

/** Gives the values of `selection` their wire types, in place. */
export function decodeRows<Item>(
  selection: Record<string, unknown>,
  { fields, rows }: pg.QueryResult<RecordRow>,
): Item[] {
  for (const field of fields) {
    const { name } = field;
    const decodeValue = findDecoder(field, selection[name]);
    for (const row of rows) {
      if (decodeValue && row[name] !== null) {
        row[name] = decodeValue(row[name] as string);
      }
    }
  }
  return rows as Item[];
}
