import type { ReactNode } from 'react';
import { TextInput, useRecordContext } from 'react-admin';
import { useSession } from '../../api/useSession';
import { RecordInput } from '../../components/inputs';
import { SEARCH_FILTER } from '../../components/lists';

export const FLAT_FILTERS = [
  SEARCH_FILTER,
  <TextInput key="flatNumber" source="flatNumber" alwaysOn />,
];

/** Names the complex too, for staff who work with several. */
export function BuildingField(): ReactNode {
  const record = useRecordContext();
  return useSession()?.complexId
    ? record?.buildingAddress
    : `${record?.complexName}, ${record?.buildingAddress}`;
}

/** Preselects a dispatcher's own complex. */
export function ComplexInput(): ReactNode {
  return (
    <RecordInput
      source="complexId"
      reference="complexes"
      defaultValue={useSession()?.complexId}
      isRequired
    />
  );
}
