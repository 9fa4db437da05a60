// Parts of the staff resources whose rows belong to a flat.
import { idSchema, parseFlatNumber } from '@domivo/domain';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { selectLeadingNumber } from '../addresses/queries';
import { buildings, complexes, flats } from '../addresses/tables';
import {
  defineFilter,
  filterByText,
  filterByValue,
  type ListFilter,
  searchTextSchema,
} from '../staff/filters';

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

export function createFlatFilters(
  ...searchedColumns: SQLWrapper[]
): Record<string, ListFilter> {
  return {
    q: filterByText(complexes.name, buildings.address, ...searchedColumns),
    buildingId: filterByValue(flats.buildingId, idSchema),
    flatNumber: defineFilter(searchTextSchema, text => {
      const number = parseFlatNumber(text);
      return number.ok ? eq(flats.number, number.value) : sql`false`;
    }),
  };
}
