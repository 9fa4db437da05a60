// The forms in which passes are indexed and searched.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Neither a camera nor a person reliably tells the letter O from zero. */
export function selectComparablePlate(plate: SQLWrapper | string): SQL {
  return sql`translate(${plate}, 'O', '0')`;
}

export function selectComparableName(name: SQLWrapper): SQL {
  return sql`translate(${name}, 'Ёё’', 'Ее''')`;
}
