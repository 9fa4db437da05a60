// Parts of the staff resources whose rows belong to a flat.
import { idSchema, parseFlatNumber } from '@domivo/domain';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { buildings, flats } from '../addresses/tables';
import {
  defineFilter,
  type ListFilter,
  searchTextSchema,
} from '../staff/filters';
import {
  COMPLEX_TEXT,
  defineOrderedBuildingText,
  filterByIndexedText,
  type TextSource,
} from '../staff/indexedText';

/** 2, 12, 12A, 100. */
export const FLAT_ORDER = [flats.leadingNumber, flats.number];

export function matchFlatNumber(column: PgColumn, text: string): SQL {
  const number = parseFlatNumber(text);
  return number.ok ? eq(column, number.value) : sql`false`;
}

/** A filter whose matches are few enough to be its candidates. */
function defineSelectiveFilter(
  schema: z.ZodType<string>,
  match: (value: string) => SQL,
): ListFilter {
  return defineFilter(schema, match, async (_search, value) => [match(value)]);
}

export function filterByBuilding(buildingId: PgColumn): ListFilter {
  return defineSelectiveFilter(idSchema, id => eq(buildingId, id));
}

/** For a list in the order of the buildings' addresses. */
export function createFlatFilters(
  columns: Record<'buildingId' | 'flatNumber', PgColumn>,
  ...textSources: TextSource[]
): Record<string, ListFilter> {
  return {
    q: filterByIndexedText(
      COMPLEX_TEXT,
      defineOrderedBuildingText(buildings.address),
      ...textSources,
    ),
    buildingId: filterByBuilding(columns.buildingId),
    flatNumber: defineSelectiveFilter(searchTextSchema, text =>
      matchFlatNumber(columns.flatNumber, text),
    ),
  };
}
