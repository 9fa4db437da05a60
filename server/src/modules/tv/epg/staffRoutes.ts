import { epgImportSchema } from '@domivo/domain';
import type { HttpApp } from '../../../http/app';
import { ProblemError } from '../../../http/problems';
import type { ServerContext } from '../../../ServerContext';
import { registerStaffChange } from '../../staff/changes';
import { registerStaffResource } from '../../staff/resources';
import { epgImports } from '../tables';
import { importGuide } from './importGuide';
import { downloadGuide, MAX_GUIDE_SIZE } from './sources';

const IMPORT_ROUTE = {
  method: 'POST',
  action: 'create',
  response: epgImportSchema,
  statusCode: 201,
} as const;

export function registerEpgStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  registerStaffResource(app, context, {
    name: 'epg-imports',
    table: epgImports,
    itemSchema: epgImportSchema,
    orderBy: [epgImports.createdAt],
    isDescending: true,
  });

  // The import reads the request as a stream, whatever its content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  registerStaffChange(app, context, {
    ...IMPORT_ROUTE,
    url: '/staff/epg-imports',
    summary: 'Import the XMLTV file in the body, and report the outcome',
    async apply(transaction, { request: { raw, headers } }) {
      if (Number(headers['content-length']) > MAX_GUIDE_SIZE) {
        throw new ProblemError(
          'payload_too_large',
          `content-length exceeds MAX_GUIDE_SIZE=${MAX_GUIDE_SIZE}`,
        );
      }
      // Destroying a partly read request would lose the response.
      const chunks = raw.iterator({ destroyOnReturn: false });
      return importGuide(transaction, 'upload', chunks).finally(() =>
        raw.resume(),
      );
    },
  });

  registerStaffChange(app, context, {
    ...IMPORT_ROUTE,
    url: '/staff/epg-imports/download',
    summary: 'Import the XMLTV file at EPG_URL, and report the outcome',
    apply: transaction =>
      importGuide(transaction, 'url', downloadGuide(context.config.EPG_URL)),
  });
}
