import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/**
 * The words and numbers of a contract's address and holder, for its search
 * index and the queries that use it. "д.12а" yields "д", "12" and "а".
 */
export function selectSearchVector(columns: {
  address: SQLWrapper;
  holderName: SQLWrapper;
}): SQL {
  const text = sql`lower(${columns.address} || ' ' || coalesce(${columns.holderName}, ''))`;
  return sql`to_tsvector('simple', regexp_replace(replace(${text}, 'ё', 'е'), '([0-9]+)|[[:punct:]]', ' \\1 ', 'g'))`;
}
