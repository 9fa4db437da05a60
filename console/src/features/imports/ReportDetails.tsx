import {
  type ImportIssue,
  type ImportKind,
  type ImportReport,
  listImportColumns,
} from '@domivo/domain';
import { Alert, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';
import { EMPTY_VALUE } from '../../components/fields';
import { TextTable } from './TextTable';
import { useHeading } from './useHeading';

const COUNT_NAMES = [
  'newRowCount',
  'changedRowCount',
  'unchangedRowCount',
  'errorCount',
] as const;

const OUTCOME_SEVERITIES = {
  refused: 'error',
  unchanged: 'info',
  ready: 'info',
  applied: 'success',
} as const;

export function getOutcome(
  report: ImportReport,
): keyof typeof OUTCOME_SEVERITIES {
  if (report.errorCount > 0) {
    return 'refused';
  }
  if (report.newRowCount + report.changedRowCount === 0) {
    return 'unchanged';
  }
  return report.isApplied ? 'applied' : 'ready';
}

function RowCounts({ report }: { report: ImportReport }): ReactNode {
  const translate = useTranslate();
  const [language] = useLocaleState();
  return (
    <Stack
      component="dl"
      direction="row"
      sx={{ flexWrap: 'wrap', columnGap: 6, rowGap: 1 }}
    >
      {COUNT_NAMES.map(name => (
        <div key={name}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {translate(`resources.imports.fields.${name}`)}
          </Typography>
          <Typography component="dd" variant="h5" sx={{ fontWeight: 700 }}>
            {report[name].toLocaleString(language)}
          </Typography>
        </div>
      ))}
    </Stack>
  );
}

export function ReportDetails({
  kind,
  report,
}: {
  kind: ImportKind;
  report: ImportReport;
}): ReactNode {
  const translate = useTranslate();
  const getHeading = useHeading();
  const { errors, errorCount, ignoredHeadings, sampleRows } = report;
  const outcome = getOutcome(report);
  const sampleColumns = listImportColumns(kind).filter(column =>
    sampleRows.some(({ cells }) => column in cells),
  );

  /** The forms' wording serves where the import has none of its own. */
  const describeIssue = ({
    code,
    column,
    otherRowNumber,
  }: ImportIssue): string =>
    translate(`imports.errors.${code}`, {
      _: '',
      heading: column && getHeading(column),
      otherRowNumber,
    }) || translate(`inputErrors.${code}`);

  if (errors[0] && !errors[0].rowNumber) {
    return <Alert severity="error">{describeIssue(errors[0])}</Alert>;
  }
  return (
    <Stack spacing={2}>
      <Alert severity={OUTCOME_SEVERITIES[outcome]}>
        {translate(`imports.outcomes.${outcome}`)}
      </Alert>
      {ignoredHeadings.length > 0 && (
        <Alert severity="warning">
          {translate('imports.ignoredColumns', {
            headings: ignoredHeadings.join(', '),
          })}
        </Alert>
      )}
      <RowCounts report={report} />
      {errorCount > errors.length && (
        <Typography variant="body2" color="textSecondary">
          {translate('imports.firstErrors', { count: errors.length })}
        </Typography>
      )}
      {outcome === 'refused' && (
        <TextTable
          label={translate('resources.imports.fields.errorCount')}
          headings={['row', 'column', 'problem'].map(name =>
            translate(`imports.${name}`),
          )}
          rows={errors.map(issue => [
            issue.rowNumber,
            issue.column ? getHeading(issue.column) : EMPTY_VALUE,
            describeIssue(issue),
          ])}
        />
      )}
      {outcome === 'ready' && (
        <TextTable
          label={translate('imports.sample')}
          headings={[
            translate('imports.row'),
            translate('fields.status'),
            ...sampleColumns.map(getHeading),
          ]}
          rows={sampleRows.map(({ rowNumber, status, cells }) => [
            rowNumber,
            translate(`imports.statuses.${status}`),
            ...sampleColumns.map(column => cells[column] ?? EMPTY_VALUE),
          ])}
        />
      )}
    </Stack>
  );
}
