import type { ReactNode } from 'react';
import { TextField } from 'react-admin';
import { Column, RelatedList } from '../../components/lists';

export function SubscriberSection(): ReactNode {
  return (
    <RelatedList
      title="cameras.sectionTitle"
      reference="cameras"
      target="contractId"
    >
      <Column source="serial" />
      <Column source="model" />
      <Column source="name">
        <TextField source="name" emptyText="cameras.notAdded" />
      </Column>
      <Column source="retentionDays" />
    </RelatedList>
  );
}
