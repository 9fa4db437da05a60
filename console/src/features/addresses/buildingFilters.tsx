import { SearchInput } from 'react-admin';
import { RecordInput } from '../../components/inputs';

export const BUILDING_FILTERS = [
  <SearchInput key="q" source="q" alwaysOn />,
  <RecordInput
    key="building"
    source="buildingId"
    reference="buildings"
    alwaysOn
  />,
];
