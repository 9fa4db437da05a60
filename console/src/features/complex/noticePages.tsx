import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { TimeField } from '../../components/fields';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { ComplexInput } from './flatParts';

export function NoticeList(): ReactNode {
  return (
    <ListPage filters={[SEARCH_FILTER]}>
      <Column source="title" />
      <Column source="complexName" />
      <Column source="publishedAt" field={TimeField} />
    </ListPage>
  );
}

function NoticeInputs({ hint }: { hint: string }): ReactNode {
  return (
    <>
      <TextInput source="title" isRequired />
      <TextInput
        source="body"
        helperText={hint}
        multiline
        minRows={6}
        isRequired
      />
    </>
  );
}

export function NoticeCreation(): ReactNode {
  return (
    <CreatePage>
      <ComplexInput />
      <NoticeInputs hint="notices.creationHint" />
    </CreatePage>
  );
}

export function NoticeEditor(): ReactNode {
  return (
    <EditPage isDeletable>
      <NoticeInputs hint="notices.editHint" />
    </EditPage>
  );
}
