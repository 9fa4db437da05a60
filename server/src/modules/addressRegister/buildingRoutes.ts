import {
  buildingCreationSchema,
  buildingRecordSchema,
  buildingUpdateSchema,
  complexInputSchema,
  complexRecordSchema,
  idSchema,
} from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { buildings, complexes } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { registerStaffCrud } from '../staff/crud';
import { filterByText, filterByValue } from '../staff/filters';
import {
  BUILDING_TEXT,
  COMPLEX_TEXT,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffResource } from '../staff/resources';
import { publishResidentUpdates } from './residents';
import { createTimeZoneResolver } from './timeZones';

export function registerComplexRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'complexes',
    table: complexes,
    itemSchema: complexRecordSchema,
    complexId: complexes.id,
    orderBy: [complexes.name],
    filters: { q: filterByText(complexes.name) },
  });
  registerStaffCrud(resource, {
    creationSchema: complexInputSchema,
    updateSchema: complexInputSchema,
    isDeletable: true,
  });
}

export function registerBuildingRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'buildings',
    table: buildings,
    itemSchema: buildingRecordSchema,
    fields: { complexName: complexes.name },
    joins: [[complexes, eq(complexes.id, buildings.complexId)]],
    complexId: buildings.complexId,
    orderBy: [complexes.name, buildings.address],
    filters: {
      q: filterByIndexedText(COMPLEX_TEXT, BUILDING_TEXT),
      complexId: filterByValue(buildings.complexId, idSchema),
    },
  });
  const resolveTimeZone = createTimeZoneResolver();
  registerStaffCrud(resource, {
    creationSchema: buildingCreationSchema,
    updateSchema: buildingUpdateSchema,
    isDeletable: true,
    getValues: async (body, { transaction }) => ({
      ...body,
      timeZone:
        body.timeZone && (await resolveTimeZone(transaction, body.timeZone)),
    }),
    async onChange({ transaction, previous, current }) {
      if (previous && current) {
        await publishResidentUpdates(
          transaction,
          eq(contracts.buildingId, current.id),
        );
      }
    },
  });
}
