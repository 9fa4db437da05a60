import { PASS_LIMIT_SCOPES } from '@domivo/domain';
import type { ReactNode } from 'react';
import { required, TextInput } from 'react-admin';
import { EnumField } from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const SCOPE_PROPS = {
  source: 'passLimitScope',
  labelPrefix: 'addresses.passLimitScopes',
};

const INPUTS = (
  <>
    <TextInput source="name" isRequired />
    <EnumInput
      {...SCOPE_PROPS}
      values={PASS_LIMIT_SCOPES}
      defaultValue="contract"
      validate={required()}
    />
  </>
);

export function ComplexList(): ReactNode {
  return (
    <ListPage filters={[SEARCH_FILTER]}>
      <Column source="name" />
      <Column source="passLimitScope">
        <EnumField {...SCOPE_PROPS} />
      </Column>
    </ListPage>
  );
}

export function ComplexCreation(): ReactNode {
  return <CreatePage>{INPUTS}</CreatePage>;
}

export function ComplexEditor(): ReactNode {
  return <EditPage isDeletable>{INPUTS}</EditPage>;
}
