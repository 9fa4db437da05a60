import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** A sort key of a flat's or an entrance's `label` that puts 9 before 10. */
export function selectLeadingNumber(label: SQLWrapper): SQL {
  // A regular expression would take most of the time of a list's sort.
  const digitCount = sql`length(${label}) - length(ltrim(${label}, '0123456789'))`;
  return sql`('0' || left(${label}, ${digitCount}))::numeric`;
}
