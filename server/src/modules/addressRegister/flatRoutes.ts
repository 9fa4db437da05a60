import {
  entranceCreationSchema,
  entranceRecordSchema,
  entranceUpdateSchema,
  flatInputSchema,
  flatRangeSchema,
  flatRecordSchema,
  idSchema,
  parseFlatNumber,
} from '@domivo/domain';
import { eq, like, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import {
  getEntranceBuildingId,
  selectLeadingNumber,
} from '../addresses/queries';
import { buildings, complexes, entrances, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { registerStaffCrud } from '../staff/crud';
import {
  defineFilter,
  filterByText,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import type { RecordJoin } from '../staff/records';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { publishResidentUpdates } from './residents';

const ENTRANCE_PARENT_JOINS: RecordJoin[] = [
  [buildings, eq(buildings.id, entrances.buildingId)],
  [complexes, eq(complexes.id, buildings.complexId)],
];

const ENTRANCE_PARENT_FIELDS = {
  complexId: buildings.complexId,
  complexName: complexes.name,
  buildingAddress: buildings.address,
};

/** Orders by building, then by `label` with 9 before 10. */
function listSortKeys(label: PgColumn): (SQL | PgColumn)[] {
  return [complexes.name, buildings.address, selectLeadingNumber(label), label];
}

/** A flat number alone matches the start of numbers, and no building's address. */
function matchFlatSearch(text: string): SQL | undefined {
  const number = parseFlatNumber(text);
  return number.ok && /^[\d/.-]+\p{L}?$/u.test(number.value)
    ? like(flats.number, `${number.value}%`)
    : filterByText(complexes.name, buildings.address, flats.number).match(text);
}

export function registerEntranceRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'entrances',
    table: entrances,
    itemSchema: entranceRecordSchema,
    fields: ENTRANCE_PARENT_FIELDS,
    joins: ENTRANCE_PARENT_JOINS,
    complexId: buildings.complexId,
    orderBy: listSortKeys(entrances.name),
    filters: {
      q: filterByText(complexes.name, buildings.address, entrances.name),
      buildingId: filterByValue(entrances.buildingId, idSchema),
    },
  });
  registerStaffCrud(resource, {
    creationSchema: entranceCreationSchema,
    updateSchema: entranceUpdateSchema,
    isDeletable: true,
  });
  registerStaffAction(resource, {
    action: 'add-flats',
    summary: 'Add the flats of a range of numbers that the building lacks',
    body: flatRangeSchema,
    auditedFields: ['firstNumber', 'lastNumber'],
    async apply(transaction, { record, body: { firstNumber, lastNumber } }) {
      const rows = Array.from(
        { length: lastNumber - firstNumber + 1 },
        (_, index) => ({
          buildingId: record.buildingId,
          entranceId: record.id,
          number: String(firstNumber + index),
        }),
      );
      await transaction.insert(flats).values(rows).onConflictDoNothing();
    },
  });
}

export function registerFlatRoutes(app: HttpApp, context: ServerContext): void {
  const resource = registerStaffResource(app, context, {
    name: 'flats',
    table: flats,
    itemSchema: flatRecordSchema,
    fields: { ...ENTRANCE_PARENT_FIELDS, entranceName: entrances.name },
    joins: [
      [entrances, eq(entrances.id, flats.entranceId)],
      ...ENTRANCE_PARENT_JOINS,
    ],
    complexId: buildings.complexId,
    orderBy: listSortKeys(flats.number),
    filters: {
      q: defineFilter(searchTextSchema, matchFlatSearch),
      buildingId: filterByValue(flats.buildingId, idSchema),
    },
  });
  registerStaffCrud(resource, {
    creationSchema: flatInputSchema,
    updateSchema: flatInputSchema,
    isDeletable: true,
    async getValues(body, { transaction, previous }) {
      const buildingId = await getEntranceBuildingId(
        transaction,
        body.entranceId,
      );
      // A flat keeps its building, so flats_entrance_fk refuses a move out of it.
      return { ...body, buildingId: previous?.buildingId ?? buildingId };
    },
    async onChange({ transaction, previous, current }) {
      if (previous && current) {
        await publishResidentUpdates(
          transaction,
          eq(contracts.flatId, current.id),
        );
      }
    },
  });
}
