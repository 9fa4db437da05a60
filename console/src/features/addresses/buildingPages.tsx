import type { ReactNode } from 'react';
import {
  AutocompleteInput,
  BooleanInput,
  TextInput,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { StatusField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

const FILTERS = [
  SEARCH_FILTER,
  <RecordInput
    key="complex"
    source="complexId"
    reference="complexes"
    alwaysOn
  />,
];

export function BuildingList(): ReactNode {
  const translate = useTranslate();
  return (
    <ListPage filters={FILTERS}>
      <Column source="address" />
      <Column source="complexName" />
      <Column
        source="timeZone"
        render={({ timeZone }) =>
          timeZone ?? translate('addresses.operatorZone')
        }
      />
      <Column label="addresses.managementCompany">
        <StatusField
          source="isConnected"
          labelPrefix="addresses.isConnected"
          tones={{ true: 'success' }}
        />
      </Column>
    </ListPage>
  );
}

function BuildingInputs(): ReactNode {
  // The browser can list the stored zone under another name.
  const timeZones = new Set([
    ...Intl.supportedValuesOf('timeZone'),
    useRecordContext()?.timeZone ?? 'UTC',
  ]);
  return (
    <>
      <TextInput source="address" isRequired />
      <AutocompleteInput
        source="timeZone"
        choices={[...timeZones].map(id => ({ id, name: id }))}
        translateChoice={false}
        helperText="addresses.timeZoneHint"
      />
      <BooleanInput
        source="isConnected"
        helperText="addresses.connectionHint"
      />
    </>
  );
}

export function BuildingCreation(): ReactNode {
  return (
    <CreatePage>
      <RecordInput source="complexId" reference="complexes" isRequired />
      <BuildingInputs />
    </CreatePage>
  );
}

export function BuildingEditor(): ReactNode {
  return (
    <EditPage isDeletable>
      <BuildingInputs />
    </EditPage>
  );
}
