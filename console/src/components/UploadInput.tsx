import type { ReactNode } from 'react';
import { FileField, FileInput, required, useTranslate } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

export function getUploadedFile(values: FieldValues): File {
  return values.file.rawFile;
}

/** The one file of a form, which `getUploadedFile` makes the request's body. */
export function UploadInput(): ReactNode {
  const translate = useTranslate();
  return (
    <FileInput
      source="file"
      label={false}
      validate={required()}
      inputProps={{ 'aria-label': translate('ra.input.file.upload_single') }}
    >
      <FileField source="src" title="title" />
    </FileInput>
  );
}
