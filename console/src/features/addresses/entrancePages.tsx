import AddIcon from '@mui/icons-material/PlaylistAddOutlined';
import type { ReactNode } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { RecordInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { BUILDING_FILTERS } from './buildingFilters';

export function EntranceList(): ReactNode {
  return (
    <ListPage filters={BUILDING_FILTERS}>
      <Column source="name" />
      <Column source="buildingAddress" />
      <Column source="complexName" />
    </ListPage>
  );
}

export function EntranceCreation(): ReactNode {
  return (
    <CreatePage redirect="edit">
      <RecordInput source="buildingId" reference="buildings" isRequired />
      <TextInput source="name" isRequired />
    </CreatePage>
  );
}

export function EntranceEditor(): ReactNode {
  const addFlatsButton = (
    <ActionButton
      action="add-flats"
      label="addresses.addFlats"
      description="addresses.addFlatsDescription"
      icon={<AddIcon />}
    >
      <NumberInput source="firstNumber" isRequired />
      <NumberInput source="lastNumber" isRequired />
    </ActionButton>
  );
  return (
    <EditPage actions={addFlatsButton} isDeletable>
      <TextInput source="name" isRequired />
    </EditPage>
  );
}
