import { DEVICE_MODELS, type IntercomRecord } from '@domivo/domain';
import CameraOffIcon from '@mui/icons-material/VideocamOffOutlined';
import type { ReactNode } from 'react';
import {
  BooleanField,
  BooleanInput,
  NumberInput,
  PasswordInput,
  SearchInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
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
  const hasSourceUrl = useRecordContext<IntercomRecord>()?.hasSourceUrl;
  return (
    <>
      <TextInput source="name" helperText="doors.nameHint" isRequired />
      <RecordInput source="entranceId" reference="entrances" isRequired />
      <BooleanInput source="isShared" label="doors.isShared" />
      <DeviceInputs />
      <TextInput
        source="sourceUrl"
        label="doors.sourceUrl"
        helperText={
          hasSourceUrl ? 'doors.storedSourceUrlHint' : 'doors.sourceUrlHint'
        }
        autoComplete="off"
      />
    </>
  );
}

function CameraRemovalButton(): ReactNode {
  return (
    useRecordContext<IntercomRecord>()?.hasSourceUrl && (
      <ActionButton
        action="remove-camera"
        label="doors.removeCamera"
        description="doors.removeCameraDescription"
        icon={<CameraOffIcon />}
        isDestructive
      />
    )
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

interface DeviceListProps {
  addressFields: string[];
  /** Further columns. */
  children?: ReactNode;
}

function DeviceList({ addressFields, children }: DeviceListProps): ReactNode {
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
        sx={{ minWidth: 200, overflowWrap: 'anywhere' }}
      />
      {children}
    </ListPage>
  );
}

export function IntercomList(): ReactNode {
  return (
    <DeviceList addressFields={['buildingAddress', 'entranceName']}>
      <Column source="hasSourceUrl" label="doors.camera" field={BooleanField} />
    </DeviceList>
  );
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
    <EditPage actions={<CameraRemovalButton />} isDeletable>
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
