import { Alert, Button, LinearProgress, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { SectionCard } from '../../components/SectionCard';
import { getOutcome, ReportDetails } from './ReportDetails';
import { type ImportSource, useImport } from './useImport';

/** Give it a `key` for each source, or a new source would skip its preview. */
export function ReportCard(source: ImportSource): ReactNode {
  const translate = useTranslate();
  const { report, percent, failureKey, action, sendFile } = useImport(source);
  const progressLabel = translate(`imports.progress.${action}`);
  const importButton = report && getOutcome(report) === 'ready' && (
    <Button variant="contained" onClick={() => sendFile('import')}>
      {translate('imports.import')}
    </Button>
  );
  const retryButton = (
    <Button color="inherit" size="small" onClick={() => sendFile('preview')}>
      {translate('imports.checkAgain')}
    </Button>
  );

  return (
    <SectionCard title={`imports.titles.${action}`} actions={importButton}>
      {percent !== undefined && (
        <>
          <Typography variant="body2" color="textSecondary" sx={{ mb: 1 }}>
            {percent === null ? progressLabel : `${progressLabel} ${percent}%`}
          </Typography>
          <LinearProgress
            aria-label={progressLabel}
            variant={percent === null ? 'indeterminate' : 'determinate'}
            value={percent ?? undefined}
          />
        </>
      )}
      {failureKey && (
        <Alert severity="error" action={retryButton}>
          {translate(failureKey)}
        </Alert>
      )}
      {report && <ReportDetails kind={source.kind} report={report} />}
    </SectionCard>
  );
}
