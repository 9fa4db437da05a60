import type { ReactNode } from 'react';
import { TimeField } from '../../components/fields';
import { Column, RelatedList } from '../../components/lists';
import { RequestStatusField, SummaryField } from './requestFields';

const QUEUES = [
  { reference: 'tickets', title: 'requests.sections.tickets' },
  { reference: 'service-requests', title: 'requests.sections.serviceRequests' },
] as const;

export function SubscriberSection(): ReactNode {
  return QUEUES.map(queue => (
    <RelatedList key={queue.reference} {...queue} target="unfinishedContractId">
      <Column source="id" label="requests.fields.id" />
      <Column label="requests.fields.subject">
        <SummaryField />
      </Column>
      <Column source="status" field={RequestStatusField} />
      <Column source="createdAt" field={TimeField} />
    </RelatedList>
  ));
}
