import { auditEntrySchema, idSchema } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { scheduleExpiredRowDeletion } from '../../jobs/expiry';
import type { ServerModule } from '../../ServerModule';
import { registerAccountRoutes } from './accountRoutes';
import {
  filterByIndexPrefix,
  filterByValue,
  searchTextSchema,
} from './filters';
import { registerStaffResource } from './resources';
import { registerSessionRoutes } from './sessionRoutes';
import { auditEntries, staffAccounts, staffSessions } from './tables';

export const staffModule: ServerModule = {
  jobs: [scheduleExpiredRowDeletion(staffSessions)],

  registerRoutes(app, context) {
    registerSessionRoutes(app, context);
    registerAccountRoutes(app, context);
    registerStaffResource(app, context, {
      name: 'audit-log',
      table: auditEntries,
      itemSchema: auditEntrySchema,
      fields: { accountName: staffAccounts.fullName },
      joins: [[staffAccounts, eq(staffAccounts.id, auditEntries.accountId)]],
      orderBy: [],
      isDescending: true,
      filters: {
        accountId: filterByIndexPrefix(auditEntries.accountId, idSchema),
        resourceName: filterByIndexPrefix(
          auditEntries.resourceName,
          searchTextSchema,
        ),
        recordId: filterByValue(auditEntries.recordId, searchTextSchema),
      },
    });
  },
};
