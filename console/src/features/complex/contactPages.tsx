import type { ReactNode } from 'react';
import { TextInput } from 'react-admin';
import { Column, ListPage } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { ComplexInput } from './flatParts';

const INPUTS = (
  <>
    <ComplexInput />
    <TextInput source="name" isRequired />
    <TextInput
      source="phone"
      type="tel"
      helperText="managementContacts.phoneHint"
      isRequired
    />
  </>
);

export function ContactList(): ReactNode {
  return (
    <ListPage>
      <Column source="complexName" />
      <Column source="name" />
      <Column source="phone" />
    </ListPage>
  );
}

export function ContactCreation(): ReactNode {
  return <CreatePage>{INPUTS}</CreatePage>;
}

export function ContactEditor(): ReactNode {
  return <EditPage isDeletable>{INPUTS}</EditPage>;
}
