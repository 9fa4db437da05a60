import { MANAGEMENT_TOPICS } from '@domivo/domain';
import type { ReactNode } from 'react';
import { EnumInput } from '../../components/inputs';
import { Column } from '../../components/lists';
import { QueueList } from '../requests/QueueList';

const FILTERS = [
  <EnumInput
    key="topic"
    source="topic"
    labelPrefix="requests.topics"
    values={MANAGEMENT_TOPICS}
    alwaysOn
  />,
];

export function ManagementRequestList(): ReactNode {
  return (
    <QueueList filters={FILTERS}>
      <Column source="address" />
    </QueueList>
  );
}
