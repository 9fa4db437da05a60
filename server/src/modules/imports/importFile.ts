import type {
  ImportColumn,
  ImportIssue,
  ImportKind,
  ImportReport,
} from '@domivo/domain';
import { z } from 'zod';
import { createValidationProblem } from '../../http/problems';
import {
  type FileRow,
  readHeader,
  readRowBatches,
  type UploadedFile,
} from './csvFile';
import {
  getChangeStatus,
  type ImportContext,
  type ImportDefinition,
  ImportError,
  type RowPlan,
} from './ImportDefinition';
import { addressImport } from './kinds/addresses';
import { assignmentImport } from './kinds/assignments';
import { cameraImport } from './kinds/cameras';
import { barrierImport, intercomImport } from './kinds/doorDevices';
import { meterImport } from './kinds/meters';
import { publishProgress } from './progress';

const DEFINITIONS: Record<ImportKind, ImportDefinition> = {
  addresses: addressImport,
  assignments: assignmentImport,
  intercoms: intercomImport,
  barriers: barrierImport,
  cameras: cameraImport,
  meters: meterImport,
};

const MAX_REPORTED_ERROR_COUNT = 200;
const SAMPLE_ROWS_PER_STATUS = 5;
const SECRET_COLUMNS: string[] = [
  'password',
  'sourceUrl',
  'verificationCode',
] satisfies ImportColumn[];

function reportBlankCell({ input }: { input?: unknown }): string | undefined {
  return input === undefined ? 'required' : undefined;
}

/** Rethrows an `error` that the file did not cause. */
function listIssues(error: unknown): ImportIssue[] {
  if (error instanceof ImportError) {
    return [error.issue];
  }
  if (error instanceof z.ZodError) {
    const { errors = [] } = createValidationProblem(error).extensions;
    const codes = new Map(errors.map(({ field, code }) => [field, code]));
    return [...codes].map(([field, code]) => ({
      code,
      column: field as ImportColumn,
    }));
  }
  throw error;
}

function reportIssues(
  report: ImportReport,
  issues: ImportIssue[],
  rowNumber?: number,
): void {
  for (const issue of issues) {
    report.errorCount += 1;
    if (report.errorCount <= MAX_REPORTED_ERROR_COUNT) {
      report.errors.push({ rowNumber, ...issue });
    }
  }
}

/** Counts the row, and returns whether it has to be written. */
function reportPlan(
  report: ImportReport,
  { rowNumber, cells }: FileRow,
  plan: RowPlan,
): boolean {
  const status = getChangeStatus(plan);
  report[`${status}RowCount`] += 1;
  if (status === 'unchanged') {
    return false;
  }
  if (report[`${status}RowCount`] <= SAMPLE_ROWS_PER_STATUS) {
    const publicCells = Object.entries(cells).filter(
      ([column]) => !SECRET_COLUMNS.includes(column),
    );
    report.sampleRows.push({
      rowNumber,
      status,
      cells: Object.fromEntries(publicCells),
    });
  }
  return true;
}

/** Returns the results of `step`, or none once `row` has an issue. */
function attemptRowStep<Result>(row: FileRow, step: () => Result[]): Result[] {
  try {
    return row.issues.length === 0 ? step() : [];
  } catch (error) {
    row.issues.push(...listIssues(error));
    return [];
  }
}

/** Plans every row. Writes them only without `isPreview` and without an error. */
export async function importFile(
  context: ImportContext,
  file: UploadedFile,
  { isPreview, progressId }: { isPreview: boolean; progressId?: string },
): Promise<ImportReport> {
  const { rowSchema, startRun } = DEFINITIONS[file.kind];
  const run = await startRun(context);
  const planningShare = isPreview ? 1 : 0.4;
  const rowNumbersByKey = new Map<string, number>();
  const planBatches: RowPlan[][] = [];
  const emptyReport: ImportReport = {
    isApplied: false,
    newRowCount: 0,
    changedRowCount: 0,
    unchangedRowCount: 0,
    errorCount: 0,
    errors: [],
    ignoredHeadings: [],
    sampleRows: [],
  };
  const report = structuredClone(emptyReport);

  async function planBatch(rows: FileRow[]): Promise<RowPlan[]> {
    const parsedRows = rows.flatMap(row =>
      attemptRowStep(row, () => [
        { row, values: rowSchema.parse(row.cells, { error: reportBlankCell }) },
      ]),
    );
    const planRow = await run.loadBatch(parsedRows.map(({ values }) => values));
    return parsedRows.flatMap(({ row, values }) =>
      attemptRowStep(row, () => {
        const plan = planRow(values);
        const otherRowNumber = rowNumbersByKey.get(plan.key);
        if (otherRowNumber) {
          throw new ImportError('row_repeated', undefined, { otherRowNumber });
        }
        rowNumbersByKey.set(plan.key, row.rowNumber);
        return reportPlan(report, row, plan) ? [plan] : [];
      }),
    );
  }

  try {
    const header = readHeader(file);
    report.ignoredHeadings = header.headings.filter(
      (heading, index) => heading && !header.columns[index],
    );
    for await (const { rows, readFraction } of readRowBatches(file, header)) {
      planBatches.push(await planBatch(rows));
      rows.forEach(row => reportIssues(report, row.issues, row.rowNumber));
      await publishProgress(
        context.transaction,
        progressId,
        planningShare * readFraction,
      );
    }
  } catch (error) {
    // The counts of a partly read file would mislead.
    reportIssues(emptyReport, listIssues(error));
    return emptyReport;
  }
  if (isPreview || report.errorCount > 0) {
    return report;
  }

  for (const [index, plans] of planBatches.entries()) {
    if (plans.length > 0) {
      await run.writeBatch(plans);
    }
    await publishProgress(
      context.transaction,
      progressId,
      planningShare + ((1 - planningShare) * index) / planBatches.length,
    );
  }
  return { ...report, isApplied: true };
}
