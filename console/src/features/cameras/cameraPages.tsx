import { CAMERA_ASSIGNMENTS, MAX_RETENTION_DAYS } from '@domivo/domain';
import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { ContractField, StatusField } from '../../components/fields';
import { EnumInput, RecordInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const DEFAULT_RETENTION_DAYS = 7;
const ASSIGNMENT_PROPS = {
  source: 'assignment',
  labelPrefix: 'cameras.assignments',
};

const FILTERS = [
  SEARCH_FILTER,
  <EnumInput
    key="assignment"
    {...ASSIGNMENT_PROPS}
    values={CAMERA_ASSIGNMENTS}
    alwaysOn
  />,
  <RecordInput
    key="building"
    source="buildingId"
    reference="buildings"
    alwaysOn
  />,
];

export function AssignmentField(): ReactNode {
  return (
    <StatusField
      {...ASSIGNMENT_PROPS}
      tones={{ contract: 'success', building: 'primary' }}
    />
  );
}

export function CameraList(): ReactNode {
  return (
    <ListPage filters={FILTERS}>
      <Column source="serial" />
      <Column source="model" />
      <Column source="assignment" field={AssignmentField} />
      <Column source="contractNumber" field={ContractField} />
      <Column source="buildingAddress" />
      <Column source="name" />
      <Column source="retentionDays" />
    </ListPage>
  );
}

function CameraInputs({ isNew }: { isNew?: boolean }): ReactNode {
  return (
    <>
      <TextInput source="serial" isRequired />
      <TextInput source="model" isRequired />
      <NumberInput
        source="retentionDays"
        helperText="cameras.retentionHint"
        min={1}
        max={MAX_RETENTION_DAYS}
        defaultValue={DEFAULT_RETENTION_DAYS}
        isRequired
      />
      <TextInput
        source="sourceUrl"
        autoComplete="off"
        helperText={isNew ? 'cameras.sourceUrlHint' : 'cameras.secretHint'}
        isRequired={isNew}
      />
      <TextInput
        source="verificationCode"
        autoComplete="off"
        helperText={
          isNew ? 'cameras.verificationCodeHint' : 'cameras.secretHint'
        }
      />
    </>
  );
}

export function CameraCreation(): ReactNode {
  return (
    <CreatePage redirect="show">
      <CameraInputs isNew />
    </CreatePage>
  );
}

export function CameraEditor(): ReactNode {
  return (
    <EditPage redirect="show" isDeletable>
      <CameraInputs />
    </EditPage>
  );
}
