import {
  noticeCreationSchema,
  noticeRecordSchema,
  noticeUpdateSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { publishComplexRecordChange } from '../memberships/members';
import { notifyUsers } from '../notifications/service';
import { registerStaffCrud } from '../staff/crud';
import { registerStaffResource } from '../staff/resources';
import { COMPLEX_NAME, noticeSearchFilter } from './search';
import { notices } from './tables';

export function registerNoticeStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'notices',
    table: notices,
    itemSchema: noticeRecordSchema,
    fields: { complexName: COMPLEX_NAME },
    complexId: notices.complexId,
    orderBy: [notices.publishedAt],
    isDescending: true,
    filters: { q: noticeSearchFilter },
  });

  registerStaffCrud(resource, {
    creationSchema: noticeCreationSchema,
    updateSchema: noticeUpdateSchema,
    isDeletable: true,
    async onChange({ transaction, previous, current }) {
      const recipients = await publishComplexRecordChange(transaction, [
        previous,
        current,
      ]);
      if (current && !previous) {
        await notifyUsers(transaction, recipients, {
          kind: 'important',
          refType: 'notice',
          refId: current.id,
          title: { en: current.title, ru: current.title },
        });
      }
    },
  });
}
