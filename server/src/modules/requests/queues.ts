import {
  idSchema,
  type QueuedRequest,
  queuedRequestSchema,
  REPLY_CHANNELS,
  REQUEST_STATUSES,
  type RequestStatus,
  requestStatusSchema,
  requestThreadSchema,
  type RequestType,
  SERVICE_ACTIONS,
  type StaffResourceName,
  statusUpdateSchema,
} from '@domivo/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingComplexId } from '../addresses/queries';
import { contracts } from '../contracts/tables';
import {
  defineFilter,
  filterByIndexPrefix,
  filterByValue,
  type ListFilter,
  searchTextSchema,
} from '../staff/filters';
import {
  defineTextSource,
  filterByIndexedText,
  type TextSource,
} from '../staff/indexedText';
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

/** Lists the numbers that contain the word, so the ids need no text index. */
const REQUEST_NUMBER_TEXT: TextSource = {
  texts: [requests.id],
  id: requests.id,
  maxIdCount: 5000,
  selectIds: word => sql`
    select overlay(lpad(other_digits::text, digit_count, '0') placing ${word} from word_position for 0)::bigint
    from (
      select digit_count, word_position,
        generate_series(0, (10 ^ digit_count)::bigint - 1) as other_digits
      from (select length(max(id)::text) - length(${word}) as digit_count from ${requests}) as longest,
        generate_series(1, digit_count + 1) as word_position
      where ${word} ~ '^[0-9]+$'
    ) as numbers`,
};

const CONTRACT_TEXT: TextSource = {
  ...defineTextSource(
    contracts.id,
    contracts.number,
    contracts.holderName,
    contracts.address,
  ),
  id: requests.contractId,
  // Otherwise PostgreSQL can read a whole queue in order to find one contract.
  matchCandidates: hasId => ({ unordered: hasId }),
  texts: [contracts.number, contracts.holderName, ADDRESS],
};

/** The values are part of the statement, so each set gets a plan of its own. */
function matchStatuses(statuses: RequestStatus[]): SQL {
  return inArray(requests.status, statuses).inlineParams();
}

/** An index has the requests of one status in order, but not those of several. */
function listStatusCandidates(statuses: readonly RequestStatus[]): SQL[] {
  return statuses.map(status => matchStatuses([status]));
}

/** `column` precedes the status in an index. */
function filterByKind(column: PgColumn, schema: z.ZodType): ListFilter {
  return {
    ...filterByIndexPrefix(column, schema),
    findCandidates: async () => listStatusCandidates(REQUEST_STATUSES),
  };
}

const QUEUE_FILTERS = {
  q: filterByIndexedText(REQUEST_NUMBER_TEXT, CONTRACT_TEXT),
  /** One status, or several with commas between them. */
  status: defineFilter(
    z
      .string()
      .transform(text => [...new Set(text.split(','))].sort())
      .pipe(z.array(requestStatusSchema)),
    matchStatuses,
    async (_search, statuses) => listStatusCandidates(statuses),
  ),
  contractId: filterByValue(requests.contractId, idSchema),
  unfinishedContractId: defineFilter(idSchema, id =>
    and(eq(requests.contractId, id), sql`${IS_UNFINISHED}`.inlineParams()),
  ),
  topic: filterByKind(requests.topic, searchTextSchema),
  action: filterByKind(requests.action, z.enum(SERVICE_ACTIONS)),
  replyChannel: filterByKind(requests.replyChannel, z.enum(REPLY_CHANNELS)),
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
    async apply(transaction, { row, body: { status, reason } }) {
      await notifyRequestAudience(
        transaction,
        await changeRequestStatus(transaction, row, status, reason),
      );
    },
  });
  return queue;
}
