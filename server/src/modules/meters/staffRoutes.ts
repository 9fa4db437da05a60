import {
  METER_KINDS,
  meterCreationSchema,
  meterRecordSchema,
  meterUpdateSchema,
  readingExportQuerySchema,
  staffReadingSchema,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { sendCsv } from '../../http/csv';
import type { ServerContext } from '../../ServerContext';
import { buildings } from '../addresses/tables';
import { createFlatFilters } from '../memberships/flatAddress';
import { publishToFlatMembers } from '../memberships/members';
import { BUILDING_FIELDS, listBuildingJoins } from '../staff/buildingJoins';
import { registerStaffChange } from '../staff/changes';
import { registerStaffCrud } from '../staff/crud';
import { filterByValue } from '../staff/filters';
import { defineTextSource } from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { matchStaffComplex } from '../staff/scope';
import { listReadingRows } from './export';
import { createMeter, saveReading } from './readings';
import { meterReadings, meters } from './tables';

/** DISTINCT ON lets PostgreSQL drop the join while it looks for a page's rows. */
const LAST_READING = sql`lateral (
  select distinct on (meter_id) * from ${meterReadings}
  where meter_id = ${meters.id} order by meter_id, id desc limit 1
) as ${meterReadings}`;

export function registerMeterStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'meters',
    table: meters,
    itemSchema: meterRecordSchema,
    fields: {
      ...BUILDING_FIELDS,
      lastReadingId: sql`${meterReadings.id}::text`,
      lastValue: meterReadings.value,
      lastTakenAt: meterReadings.takenAt,
    },
    joins: [
      ...listBuildingJoins(meters.buildingId),
      [LAST_READING, eq(meterReadings.meterId, meters.id)],
    ],
    scannedFields: ['complexName', 'buildingAddress'],
    complexId: buildings.complexId,
    orderBy: [
      buildings.address,
      meters.leadingNumber,
      meters.flatNumber,
      meters.kind,
    ],
    filters: {
      ...createFlatFilters(meters, defineTextSource(meters.id, meters.serial)),
      kind: filterByValue(meters.kind, z.enum(METER_KINDS)),
    },
  });

  registerStaffChange(app, context, {
    method: 'POST',
    url: '/staff/meters',
    action: 'create',
    summary: 'Register a meter with its current reading',
    body: meterCreationSchema,
    auditedFields: ['flatId', 'kind', 'serial'],
    response: meterRecordSchema,
    statusCode: 201,
    async apply(transaction, { staff, body: { value, ...meter } }) {
      const meterId = await createMeter(transaction, meter, value);
      return resource.getRecord(transaction, staff, meterId);
    },
  });

  registerStaffCrud(resource, {
    updateSchema: meterUpdateSchema,
    async onChange({ transaction, current }) {
      if (current) {
        await publishToFlatMembers(transaction, { flatIds: [current.flatId] });
      }
    },
  });

  registerStaffAction(resource, {
    action: 'record-reading',
    summary: 'Add a reading, or correct the latest one',
    body: staffReadingSchema,
    auditedFields: ['correctedReadingId'],
    apply: (transaction, { row, body }) =>
      saveReading(transaction, row.id, null, body),
  });

  app.get(
    '/staff/meters/readings.csv',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Download the readings submitted or corrected in a month',
        querystring: readingExportQuerySchema,
      },
    },
    ({ staff, query: { month, language } }, reply) => {
      const isInScope = matchStaffComplex(staff, buildings.complexId);
      return sendCsv(reply, {
        fileName: `readings-${month}`,
        language,
        rows: listReadingRows(context, isInScope, month, language),
      });
    },
  );
}
