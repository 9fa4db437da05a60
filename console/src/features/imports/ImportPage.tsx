import { IMPORT_ENCODINGS, IMPORT_KINDS } from '@domivo/domain';
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Form, required, Title } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { EnumInput } from '../../components/inputs';
import { SectionCard } from '../../components/SectionCard';
import { UploadInput } from '../../components/UploadInput';
import { ColumnGuide } from './ColumnGuide';
import { ReportCard } from './ReportCard';

const DEFAULT_VALUES = { kind: IMPORT_KINDS[0], encoding: IMPORT_ENCODINGS[0] };

function ImportSections(): ReactNode {
  const { kind, encoding, file } = useWatch();
  return (
    <Stack spacing={2.5} sx={{ maxWidth: 960, my: 2, contain: 'inline-size' }}>
      <SectionCard title="imports.file">
        <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2 }}>
          <EnumInput
            source="kind"
            labelPrefix="imports.kinds"
            values={IMPORT_KINDS}
            validate={required()}
          />
          <EnumInput
            source="encoding"
            labelPrefix="imports.encodings"
            values={IMPORT_ENCODINGS}
            validate={required()}
          />
        </Stack>
        <UploadInput />
      </SectionCard>
      {file && (
        <ReportCard
          key={[kind, encoding, file.src].join()}
          kind={kind}
          encoding={encoding}
          file={file.rawFile}
        />
      )}
      <ColumnGuide kind={kind} />
    </Stack>
  );
}

export function ImportPage(): ReactNode {
  return (
    <Form defaultValues={DEFAULT_VALUES}>
      <Title title="resources.imports.name" preferenceKey={false} />
      <ImportSections />
    </Form>
  );
}
