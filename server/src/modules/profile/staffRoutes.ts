import { staffDeletionRequestSchema } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { requests } from '../requests/tables';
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
    where: eq(requests.isPrivate, true),
    orderBy: [],
    filters: {
      status: filterByValue(STATUS, staffDeletionRequestSchema.shape.status),
    },
  });

  registerStaffAction(queue, {
    action: 'erase',
    summary: "Erase the requesting user's data and close the ticket",
    async apply(transaction, { record: { status, userId } }) {
      if (status !== 'pending' || !userId) {
        throw new ProblemError(
          'request_status_changed',
          `a deletion with status=${status} cannot be carried out`,
        );
      }
      await eraseUser(context, transaction, userId);
    },
  });
}
