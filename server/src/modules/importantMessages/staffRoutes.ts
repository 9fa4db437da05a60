import {
  importantMessageInputSchema,
  staffImportantMessageSchema,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { broadcasts } from '../notifications/tables';
import { registerStaffChange } from '../staff/changes';
import { filterByText } from '../staff/filters';
import { registerStaffResource } from '../staff/resources';
import { sendImportantMessage } from './service';
import { importantMessages } from './tables';

export function registerStaffMessageRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'important-messages',
    table: importantMessages,
    itemSchema: staffImportantMessageSchema,
    fields: {
      status: sql`case when ${broadcasts.completedAt} is null then 'sending' else 'sent' end`,
      smsText: broadcasts.smsText,
      recipientCount: broadcasts.recipientCount,
      smsCount: broadcasts.smsCount,
      sentSmsCount: broadcasts.sentSmsCount,
    },
    joins: [[broadcasts, eq(broadcasts.id, importantMessages.broadcastId)]],
    orderBy: [importantMessages.createdAt],
    isDescending: true,
    filters: {
      q: filterByText(importantMessages.title, importantMessages.audienceName),
    },
  });

  registerStaffChange(app, context, {
    method: 'POST',
    url: '/staff/important-messages',
    action: 'create',
    summary: 'Send an important message to everyone, a complex or a building',
    body: importantMessageInputSchema,
    response: staffImportantMessageSchema,
    statusCode: 201,
    apply: async (transaction, { staff, body }) =>
      resource.getRecord(
        transaction,
        staff,
        await sendImportantMessage(transaction, body),
      ),
    getAuditDetails: ({ title, audienceName }) => ({ title, audienceName }),
  });
}
