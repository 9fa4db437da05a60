import {
  IMPORT_COLUMNS,
  type ImportColumns,
  type ImportKind,
  listImportColumns,
} from '@domivo/domain';
import DownloadIcon from '@mui/icons-material/DownloadOutlined';
import { Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';
import { SectionCard } from '../../components/SectionCard';
import { TextTable } from './TextTable';
import { useHeading } from './useHeading';

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactNode {
  const translate = useTranslate();
  const getHeading = useHeading();
  const [language] = useLocaleState();
  const { required }: ImportColumns = IMPORT_COLUMNS[kind];
  const templateButton = (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      href={`/staff/imports/${kind}/template.csv?language=${language}`}
      download
    >
      {translate('imports.template')}
    </Button>
  );

  return (
    <SectionCard title="imports.columns" actions={templateButton}>
      <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }}>
        {translate(`imports.descriptions.${kind}`)}
      </Typography>
      <TextTable
        label={translate('imports.columns')}
        headings={['column', 'isRequired', 'content'].map(name =>
          translate(`imports.${name}`),
        )}
        rows={listImportColumns(kind).map(column => [
          getHeading(column),
          translate(`ra.boolean.${required.includes(column)}`),
          translate(`imports.hints.${kind}.${column}`, { _: '' }) ||
            translate(`imports.hints.${column}`),
        ])}
      />
    </SectionCard>
  );
}
