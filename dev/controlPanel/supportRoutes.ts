import { idSchema, type RequestType } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  runTransaction,
  type Transaction,
} from '../../server/src/database/connection';
import type { HttpApp } from '../../server/src/http/app';
import { requireFound } from '../../server/src/http/problems';
import { notifyRequestAudience } from '../../server/src/modules/requests/audience';
import {
  defineRequestLock,
  IS_UNFINISHED,
} from '../../server/src/modules/requests/queries';
import { changeRequestStatus } from '../../server/src/modules/requests/service';
import {
  type RequestRecord,
  requests,
} from '../../server/src/modules/requests/tables';
import { addSupportAnswer } from '../../server/src/modules/tickets/service';
import type { DevContext } from '../DevContext';

const ANSWER = { text: 'We have restarted your line. Please check it again.' };

/** Does the staff's work on each unfinished ticket or request of a contract. */
export function registerSupportControlRoutes(
  app: HttpApp,
  { context }: DevContext,
): void {
  function registerCommand(
    path: string,
    type: RequestType,
    handleRecord: (
      transaction: Transaction,
      record: RequestRecord,
    ) => Promise<void>,
  ): void {
    const lockRequests = defineRequestLock<{ contractId: string }>(
      ({ contractId }) =>
        and(
          eq(requests.contractId, contractId),
          eq(requests.type, type),
          IS_UNFINISHED,
        ),
    );
    app.post(
      path,
      { schema: { body: z.object({ contractId: idSchema }) } },
      ({ body: { contractId } }) =>
        runTransaction(context.database, async transaction => {
          const records = await lockRequests(transaction, { contractId });
          requireFound(
            records[0],
            `an unfinished request of type=${type} of contract`,
            contractId,
          );
          for (const record of records) {
            await handleRecord(transaction, record);
          }
          return { requestCount: records.length };
        }),
    );
  }

  registerCommand('/tickets/answer', 'ticket', (transaction, ticket) =>
    addSupportAnswer(transaction, ticket, ANSWER),
  );
  registerCommand(
    '/requests/advance',
    'service',
    async (transaction, record) => {
      const status = record.status === 'new' ? 'in_progress' : 'done';
      await notifyRequestAudience(
        transaction,
        await changeRequestStatus(transaction, record, status),
      );
    },
  );
}
