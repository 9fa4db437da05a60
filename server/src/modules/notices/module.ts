import {
  contractScopeSchema,
  noticePageSchema,
  noticeParamsSchema,
  noticeQuerySchema,
  noticeSchema,
} from '@domivo/domain';
import type { ServerModule } from '../../ServerModule';
import { RESIDENT_ROUTE } from '../memberships/members';
import { prepareNoticeQueries } from './queries';
import { registerNoticeStaffRoutes } from './staffRoutes';

export const noticesModule: ServerModule = {
  registerRoutes(app, context) {
    const queries = prepareNoticeQueries(context.database);

    app.get(
      '/notices',
      {
        config: RESIDENT_ROUTE,
        schema: {
          summary: "List the notices of a member's complex, newest first",
          querystring: noticeQuerySchema,
          response: { 200: noticePageSchema },
        },
      },
      ({ contractAccess, query }) =>
        queries.listNotices(contractAccess.contractId, query),
    );

    app.get(
      '/notices/:id',
      {
        config: RESIDENT_ROUTE,
        schema: {
          summary: 'Read one notice',
          params: noticeParamsSchema,
          querystring: contractScopeSchema,
          response: { 200: noticeSchema },
        },
      },
      ({ contractAccess, params }) =>
        queries.getNotice(contractAccess.contractId, params.id),
    );

    registerNoticeStaffRoutes(app, context);
  },
};
