import {
  outageCreationSchema,
  outageUpdateSchema,
  staffOutageSchema,
} from '@domivo/domain';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import { handleJob } from '../../jobs/definitions';
import type { ServerModule } from '../../ServerModule';
import { buildings } from '../addresses/tables';
import { registerStaffChange } from '../staff/changes';
import { defineFilter } from '../staff/filters';
import {
  BUILDING_TEXT,
  defineTextSource,
  filterByIndexedText,
  type TextSource,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { announceOutage, announceOutageJob } from './announcement';
import { OUTAGE_STATUS } from './queries';
import { createOutage, endOutage, updateOutage } from './service';
import { outageBuildings, outages } from './tables';

const ADDRESS_QUERY = sql`
  select ${buildings.address} from ${outageBuildings}
  join ${buildings} on ${buildings.id} = ${outageBuildings.buildingId}
  where ${outageBuildings.outageId} = ${outages.id} order by 1`;
const ADDRESSES = sql`array(${ADDRESS_QUERY})`;

const ADDRESS_TEXT: TextSource = {
  ...defineTextSource(outages.id, sql`array_to_string(${ADDRESSES}, ' ')`),
  selectIds:
    word => sql`select ${outageBuildings.outageId} from ${outageBuildings}
    where ${outageBuildings.buildingId} = any(array(${BUILDING_TEXT.selectIds(word)}))`,
};

export const outagesModule: ServerModule = {
  jobs: [handleJob(announceOutageJob, announceOutage)],

  registerRoutes(app, context) {
    const resource = registerStaffResource(app, context, {
      name: 'outages',
      table: outages,
      itemSchema: staffOutageSchema,
      fields: { status: OUTAGE_STATUS, addresses: ADDRESSES },
      orderBy: [sql`(${outages.endedAt} is null)`, outages.createdAt],
      isDescending: true,
      filters: {
        q: filterByIndexedText(
          ADDRESS_TEXT,
          defineTextSource(outages.id, outages.note),
        ),
        status: defineFilter(staffOutageSchema.shape.status, status =>
          status === 'active'
            ? isNull(outages.endedAt)
            : isNotNull(outages.endedAt),
        ),
      },
    });

    registerStaffChange(app, context, {
      method: 'POST',
      url: '/staff/outages',
      action: 'create',
      summary: 'Announce an outage of services in buildings',
      body: outageCreationSchema,
      response: staffOutageSchema,
      statusCode: 201,
      auditedFields: ['serviceKinds', 'expectedEndAt'],
      async apply(transaction, { staff, body }) {
        const outageId = await createOutage(transaction, body);
        return resource.getRecord(transaction, staff, outageId);
      },
    });

    registerStaffAction(resource, {
      action: 'update',
      summary: "Replace an active outage's expected end and note",
      body: outageUpdateSchema,
      auditedFields: ['expectedEndAt'],
      apply: (transaction, { row, body }) =>
        updateOutage(transaction, row, body),
    });

    registerStaffAction(resource, {
      action: 'end',
      summary: 'End an outage and notify the affected subscribers',
      apply: (transaction, { row }) => endOutage(transaction, row),
    });
  },
};
