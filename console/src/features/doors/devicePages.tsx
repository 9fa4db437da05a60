import { DEVICE_MODELS } from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  NumberInput,
  PasswordInput,
  SearchInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { EnumField } from '../../components/fields';
import { EnumInput, RecordInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const MODEL_PROPS = { source: 'model', labelPrefix: 'doors.models' };

export const SEARCH_FILTERS = [<SearchInput key="q" source="q" alwaysOn />];

function DeviceInputs(): ReactNode {
  const isNew = !useRecordContext()?.id;
  return (
    <>
      <EnumInput
        {...MODEL_PROPS}
        label="doors.model"
        values={DEVICE_MODELS}
        isRequired
      />
      <TextInput
        source="url"
        label="doors.url"
        helperText="doors.urlHint"
        isRequired
      />
      <NumberInput
        source="relayNumber"
        label="doors.relayNumber"
        helperText="doors.relayNumberHint"
        defaultValue={1}
        min={1}
        isRequired
      />
      <TextInput
        source="username"
        label="doors.username"
        autoComplete="off"
        isRequired
      />
      <PasswordInput
        source="password"
        label="doors.password"
        helperText={isNew ? 'doors.newPasswordHint' : 'doors.passwordHint'}
        autoComplete="new-password"
        isRequired={isNew}
      />
    </>
  );
}

function IntercomInputs(): ReactNode {
  return (
    <>
      <TextInput source="name" helperText="doors.nameHint" isRequired />
      <RecordInput source="entranceId" reference="entrances" isRequired />
      <BooleanInput source="isShared" label="doors.isShared" />
      <DeviceInputs />
    </>
  );
}

function BarrierInputs(): ReactNode {
  return (
    <>
      <TextInput source="name" helperText="doors.nameHint" isRequired />
      <RecordInput source="complexId" reference="complexes" isRequired />
      <DeviceInputs />
    </>
  );
}

function DeviceList({ addressFields }: { addressFields: string[] }): ReactNode {
  return (
    <ListPage filters={SEARCH_FILTERS}>
      <Column source="name" sx={{ minWidth: 140 }} />
      {addressFields.map(source => (
        <Column key={source} source={source} />
      ))}
      <Column label="doors.model">
        <EnumField {...MODEL_PROPS} />
      </Column>
      <Column
        source="url"
        label="doors.url"
        sx={{ overflowWrap: 'anywhere' }}
      />
    </ListPage>
  );
}

export function IntercomList(): ReactNode {
  return <DeviceList addressFields={['buildingAddress', 'entranceName']} />;
}

export function IntercomCreation(): ReactNode {
  return (
    <CreatePage>
      <IntercomInputs />
    </CreatePage>
  );
}

export function IntercomEditor(): ReactNode {
  return (
    <EditPage isDeletable>
      <IntercomInputs />
    </EditPage>
  );
}

export function BarrierList(): ReactNode {
  return <DeviceList addressFields={['complexName']} />;
}

export function BarrierCreation(): ReactNode {
  return (
    <CreatePage>
      <BarrierInputs />
    </CreatePage>
  );
}

export function BarrierEditor(): ReactNode {
  return (
    <EditPage isDeletable>
      <BarrierInputs />
    </EditPage>
  );
}
