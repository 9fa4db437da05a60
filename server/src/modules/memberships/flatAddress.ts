// Parts of the staff resources whose rows belong to a flat.
import { idSchema, parseFlatNumber } from '@domivo/domain';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { selectLeadingNumber } from '../addresses/queries';
import { buildings, complexes, flats } from '../addresses/tables';
import {
  defineFilter,
  type ListFilter,
  searchTextSchema,
} from '../staff/filters';
import {
  BUILDING_TEXT,
  COMPLEX_TEXT,
  filterByIndexedText,
  type TextSource,
} from '../staff/indexedText';

export const FLAT_ADDRESS_JOINS: [PgTable, SQL][] = [
  [buildings, eq(buildings.id, flats.buildingId)],
  [complexes, eq(complexes.id, buildings.complexId)],
];

export const FLAT_ADDRESS_FIELDS = {
  complexName: complexes.name,
  buildingAddress: buildings.address,
  flatNumber: flats.number,
};

/** 2, 12, 12A, 100. */
export const FLAT_ORDER = [selectLeadingNumber(flats.number), flats.number];

function matchFlatNumber(text: string): SQL {
  const number = parseFlatNumber(text);
  return number.ok ? eq(flats.number, number.value) : sql`false`;
}

/** A filter whose matches are few enough to be its candidates. */
function defineSelectiveFilter(
  schema: z.ZodType<string>,
  match: (value: string) => SQL,
): ListFilter {
  return defineFilter(schema, match, async (_search, value) => [match(value)]);
}

export function createFlatFilters(
  ...textSources: TextSource[]
): Record<string, ListFilter> {
  return {
    q: filterByIndexedText(COMPLEX_TEXT, BUILDING_TEXT, ...textSources),
    buildingId: defineSelectiveFilter(idSchema, id => eq(flats.buildingId, id)),
    flatNumber: defineSelectiveFilter(searchTextSchema, matchFlatNumber),
  };
}
