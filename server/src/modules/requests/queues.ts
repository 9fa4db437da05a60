import {
  idSchema,
  type QueuedRequest,
  queuedRequestSchema,
  REPLY_CHANNELS,
  requestStatusSchema,
  requestThreadSchema,
  type RequestType,
  SERVICE_ACTIONS,
  type StaffResourceName,
  statusUpdateSchema,
} from '@domivo/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingComplexId } from '../addresses/queries';
import { contracts } from '../contracts/tables';
import {
  defineFilter,
  filterByText,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import {
  registerStaffAction,
  registerStaffResource,
  type StaffResource,
} from '../staff/resources';
import { users } from '../users/tables';
import { notifyRequestAudience } from './audience';
import {
  AUTHOR_PHONE,
  getRequest,
  IS_UNFINISHED,
  loadRequestView,
} from './queries';
import { changeRequestStatus } from './service';
import { requests } from './tables';

export type RequestQueue = StaffResource<typeof requests, QueuedRequest>;

/** A management company does not learn where a former resident has moved. */
const ADDRESS = sql`case
  when ${requests.complexId} is null
    or ${requests.complexId} = ${selectBuildingComplexId(contracts.buildingId)}
  then ${contracts.address} end`;

const QUEUE_FILTERS = {
  q: filterByText(requests.id, contracts.number, contracts.holderName, ADDRESS),
  /** One status, or several with commas between them. */
  status: defineFilter(
    z
      .string()
      .transform(text => text.split(','))
      .pipe(z.array(requestStatusSchema)),
    statuses => inArray(requests.status, statuses),
  ),
  contractId: filterByValue(requests.contractId, idSchema),
  unfinishedContractId: defineFilter(idSchema, id =>
    and(eq(requests.contractId, id), IS_UNFINISHED),
  ),
  topic: filterByValue(requests.topic, searchTextSchema),
  action: filterByValue(requests.action, z.enum(SERVICE_ACTIONS)),
  replyChannel: filterByValue(requests.replyChannel, z.enum(REPLY_CHANNELS)),
};

/**
 * Registers the staff resource `name` for the requests of `types`, oldest
 * first, with GET …/:id/thread and POST …/:id/change-status.
 */
export function registerRequestQueue(
  app: HttpApp,
  context: ServerContext,
  name: StaffResourceName,
  types: RequestType[],
): RequestQueue {
  const { database } = context;
  const queue = registerStaffResource(app, context, {
    name,
    table: requests,
    itemSchema: queuedRequestSchema,
    fields: {
      comment: requests.text,
      contractNumber: contracts.number,
      holderName: contracts.holderName,
      address: ADDRESS,
      phone: AUTHOR_PHONE,
    },
    joins: [
      [contracts, eq(contracts.id, requests.contractId)],
      [users, eq(users.id, requests.userId)],
    ],
    where: inArray(requests.type, types),
    complexId: requests.complexId,
    orderBy: [],
    filters: QUEUE_FILTERS,
  });

  app.get(
    `/staff/${name}/:id/thread`,
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Read the photos, the status history and the messages',
        params: queue.paramsSchema,
        response: { 200: requestThreadSchema },
      },
    },
    async ({ staff, params }) => {
      const { id } = await queue.getRecord(database, staff, params.id);
      return loadRequestView(context, await getRequest(database, id));
    },
  );

  registerStaffAction(queue, {
    action: 'change-status',
    summary: 'Change the status and notify the subscriber',
    body: statusUpdateSchema,
    auditedFields: ['status'],
    async apply(transaction, { record, body: { status, reason } }) {
      await notifyRequestAudience(
        transaction,
        await changeRequestStatus(
          transaction,
          { ...record, id: Number(record.id) },
          status,
          { reason },
        ),
      );
    },
  });
  return queue;
}
