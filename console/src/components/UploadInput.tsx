import type { ReactNode } from 'react';
import { FileField, FileInput, required } from 'react-admin';
import type { FieldValues } from 'react-hook-form';

export function getUploadedFile(values: FieldValues): File {
  return values.file.rawFile;
}

/** The one file of a form, which `getUploadedFile` makes the request's body. */
export function UploadInput(): ReactNode {
  return (
    <FileInput source="file" label={false} validate={required()}>
      <FileField source="src" title="title" />
    </FileInput>
  );
}
