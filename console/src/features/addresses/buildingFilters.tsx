import { RecordInput } from '../../components/inputs';
import { SEARCH_FILTER } from '../../components/lists';

export const BUILDING_FILTERS = [
  SEARCH_FILTER,
  <RecordInput
    key="building"
    source="buildingId"
    reference="buildings"
    alwaysOn
  />,
];
