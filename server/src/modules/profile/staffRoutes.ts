import { staffDeletionRequestSchema } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { IS_IN_DELETION_QUEUE, requests } from '../requests/tables';
import { filterByValue } from '../staff/filters';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { users } from '../users/tables';
import { eraseUser } from './erasure';

const STATUS = sql`(case when ${requests.userId} is null then 'erased'
  when ${requests.status} = 'closed' then 'withdrawn' else 'pending' end)`;

export function registerDeletionQueue(
  app: HttpApp,
  context: ServerContext,
): void {
  const queue = registerStaffResource(app, context, {
    name: 'data-deletions',
    table: requests,
    itemSchema: staffDeletionRequestSchema,
    fields: {
      status: STATUS,
      contractNumber: contracts.number,
      phone: users.phone,
    },
    joins: [
      [contracts, eq(contracts.id, requests.contractId)],
      [users, eq(users.id, requests.userId)],
    ],
    where: IS_IN_DELETION_QUEUE,
    orderBy: [],
    filters: {
      status: filterByValue(STATUS, staffDeletionRequestSchema.shape.status),
    },
  });

  registerStaffAction(queue, {
    action: 'erase',
    summary: "Erase the requesting user's data and close the ticket",
    async apply(transaction, { row: { id, status, userId } }) {
      if (status === 'closed' || !userId) {
        throw new ProblemError(
          'request_status_changed',
          `deletion id=${id} is not pending: status=${status} userId=${userId}`,
        );
      }
      await eraseUser(context, transaction, userId);
    },
  });
}
