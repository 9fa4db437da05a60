import { LANGUAGES, listMonths } from '@domivo/domain';
import DownloadIcon from '@mui/icons-material/DownloadOutlined';
import { Button } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { SelectInput, useLocaleState, useTranslate } from 'react-admin';
import { FormDialog } from '../../components/FormDialog';
import { EnumInput } from '../../components/inputs';

const EXPORT_MONTH_COUNT = 36;

/** The browser streams the file to disk. */
async function startDownload(query: Record<string, string>): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: `/staff/meters/readings.csv?${new URLSearchParams(query)}`,
    download: '',
  }).click();
}

export function ReadingExportButton(): ReactNode {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const [isOpen, setIsOpen] = useState(false);
  const today = new Date();
  const month = `${today.getFullYear()}-${String(today.getMonth() + 1).padStart(2, '0')}`;
  const monthChoices = listMonths(month, EXPORT_MONTH_COUNT)
    .reverse()
    .map(id => ({
      id,
      name: new Date(`${id}-15`).toLocaleDateString(language, {
        month: 'long',
        year: 'numeric',
      }),
    }));

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<DownloadIcon />}
        onClick={() => setIsOpen(true)}
      >
        {translate('meters.export')}
      </Button>
      {isOpen && (
        <FormDialog
          label="meters.export"
          description="meters.exportDescription"
          successMessage="meters.exportStarted"
          defaultValues={{ month, language }}
          onSubmit={startDownload}
          onClose={() => setIsOpen(false)}
        >
          <SelectInput
            source="month"
            choices={monthChoices}
            translateChoice={false}
            isRequired
          />
          <EnumInput
            source="language"
            labelPrefix="meters.exportFormats"
            values={LANGUAGES}
            isRequired
          />
        </FormDialog>
      )}
    </>
  );
}
