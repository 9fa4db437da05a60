import { Readable } from 'node:stream';
import {
  idParamsSchema,
  IMPORT_HEADINGS,
  importParamsSchema,
  importProgressSchema,
  type ImportQuery,
  importQuerySchema,
  importReportSchema,
  importTemplateQuerySchema,
  listImportColumns,
  MAX_IMPORT_BYTES,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { sendCsv } from '../../http/csv';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import type { ServerModule } from '../../ServerModule';
import { pickFields, registerStaffChange } from '../staff/changes';
import { importFile } from './importFile';
import { readProgressPercent } from './progress';

const ACTION_SUMMARIES = {
  preview: 'Report what the CSV file in the body would change',
  import: 'Apply every row of the CSV file in the body, or none',
};

const AUDITED_FIELDS = [
  'kind',
  'newRowCount',
  'changedRowCount',
  'unchangedRowCount',
  'errorCount',
];

/** Two concurrent imports would both create the records that neither found. */
async function acquireImportLock(transaction: Transaction): Promise<void> {
  const { rowCount } = await transaction.execute(
    sql`select where pg_try_advisory_xact_lock(hashtext('csv_import'))`,
  );
  if (!rowCount) {
    throw new ProblemError('request_in_progress', 'another import is running');
  }
}

function registerUploadRoutes(app: HttpApp, context: ServerContext): void {
  // Browsers give a CSV file one of several content types.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_IMPORT_BYTES },
    (_request, content, done) => done(null, { content }),
  );

  for (const [action, summary] of Object.entries(ACTION_SUMMARIES)) {
    const isPreview = action === 'preview';
    registerStaffChange(app, context, {
      method: 'POST',
      url: `/staff/imports/:kind/${action}`,
      action,
      summary,
      params: importParamsSchema,
      querystring: importQuerySchema,
      response: importReportSchema,
      async apply(transaction, { params: { kind }, staff, request }) {
        const { encoding, progressId } = request.query as ImportQuery;
        const body = request.body as { content: Buffer } | undefined;
        if (!isPreview) {
          await acquireImportLock(transaction);
        }
        const report = await importFile(
          { ...context, transaction, staff },
          { kind, encoding, content: body?.content ?? Buffer.alloc(0) },
          { isPreview, progressId },
        );
        return { ...report, kind };
      },
      getAuditDetails: report => pickFields(report, AUDITED_FIELDS),
    });
  }
}

export const importsModule: ServerModule = {
  registerRoutes(app, context) {
    registerUploadRoutes(app, context);

    app.get(
      '/staff/imports/:kind/template.csv',
      {
        config: { access: 'staff' },
        schema: {
          summary: 'Download the header row of an import',
          params: importParamsSchema,
          querystring: importTemplateQuerySchema,
        },
      },
      ({ params: { kind }, query: { language } }, reply) =>
        sendCsv(reply, {
          fileName: kind,
          language,
          rows: Readable.from([
            listImportColumns(kind).map(
              column => IMPORT_HEADINGS[column][language],
            ),
          ]),
        }),
    );

    app.get(
      '/staff/imports/progress/:id',
      {
        config: { access: 'staff' },
        schema: {
          summary: 'Read the progress of the import whose progressId is `id`',
          params: idParamsSchema,
          response: { 200: importProgressSchema },
        },
      },
      async ({ params }) => ({
        percent: await readProgressPercent(context.database, params.id),
      }),
    );
  },
};
