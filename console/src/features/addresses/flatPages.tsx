import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { TextInput, useRecordContext } from 'react-admin';
import { TimeField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { Column, ListPage, RelatedList } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { BUILDING_FILTERS } from './buildingFilters';

export function FlatList(): ReactNode {
  return (
    <ListPage filters={BUILDING_FILTERS}>
      <Column source="number" />
      <Column source="entranceName" />
      <Column source="buildingAddress" />
      <Column source="complexName" />
    </ListPage>
  );
}

function FlatInputs(): ReactNode {
  const buildingId = useRecordContext()?.buildingId;
  return (
    <>
      <RecordInput
        source="entranceId"
        reference="entrances"
        filter={{ buildingId }}
        isRequired
      />
      <TextInput source="number" isRequired />
    </>
  );
}

export function FlatCreation(): ReactNode {
  return (
    <CreatePage>
      <FlatInputs />
    </CreatePage>
  );
}

export function FlatEditor(): ReactNode {
  const contractList = (
    <Box sx={{ mt: 2.5 }}>
      <RelatedList
        title="addresses.contracts"
        reference="subscribers"
        target="flatId"
      >
        <Column source="contractNumber" />
        <Column source="holderName" />
        <Column source="flatAssignedAt" field={TimeField} />
      </RelatedList>
    </Box>
  );
  return (
    <EditPage aside={contractList} isDeletable>
      <FlatInputs />
    </EditPage>
  );
}
