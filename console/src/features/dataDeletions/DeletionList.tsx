import {
  type StaffDeletionRequest,
  staffDeletionRequestSchema,
} from '@domivo/domain';
import type { ReactNode } from 'react';
import { Link, useTranslate } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import {
  ContractField,
  PhoneField,
  StatusField,
  TimeField,
} from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';

const STATUS_PROPS = {
  source: 'status',
  labelPrefix: 'dataDeletions.statuses',
};

const FILTERS = [
  <EnumInput
    key="status"
    {...STATUS_PROPS}
    values={staffDeletionRequestSchema.shape.status.options}
    alwaysOn
  />,
];

export function DeletionList(): ReactNode {
  const translate = useTranslate();
  return (
    <ListPage
      filters={FILTERS}
      filterDefaultValues={{ status: 'pending' }}
      rowClick={false}
    >
      <Column<StaffDeletionRequest>
        source="id"
        render={({ id }) => <Link to={`/tickets/${id}/show`}>{id}</Link>}
      />
      <Column source="createdAt" field={TimeField} />
      <Column<StaffDeletionRequest>
        source="phone"
        render={({ userId, phone }) =>
          userId && !phone ? (
            translate('dataDeletions.passwordUser')
          ) : (
            <PhoneField source="phone" />
          )
        }
      />
      <Column source="contractNumber" field={ContractField} />
      <Column source="status">
        <StatusField
          {...STATUS_PROPS}
          tones={{ pending: 'warning', erased: 'success' }}
        />
      </Column>
      <Column<StaffDeletionRequest>
        label="dataDeletions.action"
        render={({ status }) =>
          status === 'pending' && (
            <ActionButton
              action="erase"
              label="dataDeletions.erase"
              description="dataDeletions.description"
              successMessage="dataDeletions.erased"
              isDestructive
            />
          )
        }
      />
    </ListPage>
  );
}
