import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ContractField, TimeField } from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { RequestStatusField, SummaryField } from './requestFields';

/** The console has no socket, so an open queue or request polls. */
export const POLLING_OPTIONS = { refetchInterval: 10_000 };

const OPEN_STATUS_FILTER = 'new,in_progress';

interface QueueListProps extends PropsWithChildren {
  /** Values of the status filter. The first is selected initially. */
  statuses?: readonly string[];
  filters?: ReactElement[];
}

/** The list of a resource of registerRequestQueue. Children are further Columns. */
export function QueueList({
  statuses = [OPEN_STATUS_FILTER, 'new', 'in_progress', 'done', 'rejected'],
  filters = [],
  children,
}: QueueListProps): ReactNode {
  return (
    <ListPage
      filters={[
        SEARCH_FILTER,
        <EnumInput
          key="status"
          source="status"
          labelPrefix="requests.statuses"
          values={statuses}
          alwaysOn
        />,
        ...filters,
      ]}
      filterDefaultValues={{ status: statuses[0] }}
      queryOptions={POLLING_OPTIONS}
    >
      <Column source="id" label="requests.fields.id" />
      <Column label="requests.fields.subject">
        <SummaryField />
      </Column>
      <Column source="contractNumber" field={ContractField} />
      {children}
      <Column source="status" field={RequestStatusField} />
      <Column
        source="updatedAt"
        label="requests.fields.updatedAt"
        field={TimeField}
      />
    </ListPage>
  );
}
