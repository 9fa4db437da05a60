import { isComplexRole, STAFF_ROLES } from '@domivo/domain';
import KeyIcon from '@mui/icons-material/KeyOutlined';
import type { ReactNode } from 'react';
import { BooleanInput, TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { EnumField, StatusField } from '../../components/fields';
import {
  EnumInput,
  NewPasswordInput,
  RecordInput,
} from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const ROLE_PROPS = { source: 'role', labelPrefix: 'staff.roles' };

const FILTERS = [
  SEARCH_FILTER,
  <EnumInput key="role" {...ROLE_PROPS} values={STAFF_ROLES} alwaysOn />,
];

export function AccountList(): ReactNode {
  return (
    <ListPage filters={FILTERS}>
      <Column source="fullName" />
      <Column source="username" />
      <Column source="role">
        <EnumField {...ROLE_PROPS} />
      </Column>
      <Column source="complexName" />
      <Column label="fields.status">
        <StatusField
          source="isActive"
          labelPrefix="staff.isActive"
          tones={{ true: 'success' }}
        />
      </Column>
    </ListPage>
  );
}

function AccountInputs(): ReactNode {
  const role = useWatch({ name: 'role' });
  return (
    <>
      <TextInput source="fullName" isRequired />
      <TextInput source="username" autoComplete="off" isRequired />
      <EnumInput {...ROLE_PROPS} values={STAFF_ROLES} isRequired />
      {isComplexRole(role) && (
        <RecordInput source="complexId" reference="complexes" isRequired />
      )}
    </>
  );
}

export function AccountCreation(): ReactNode {
  return (
    <CreatePage>
      <AccountInputs />
      <NewPasswordInput />
    </CreatePage>
  );
}

export function AccountEditor(): ReactNode {
  const resetButton = (
    <ActionButton
      action="reset-password"
      label="staff.resetPassword"
      description="staff.resetPasswordDescription"
      successMessage="console.passwordChanged"
      icon={<KeyIcon />}
    >
      <NewPasswordInput />
    </ActionButton>
  );
  return (
    <EditPage actions={resetButton}>
      <AccountInputs />
      <BooleanInput source="isActive" helperText="staff.deactivationHint" />
    </EditPage>
  );
}
