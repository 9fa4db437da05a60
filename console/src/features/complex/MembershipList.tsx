import { MEMBERSHIP_STATUSES, type MembershipRecord } from '@domivo/domain';
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useRecordContext } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import {
  ContractField,
  PhoneField,
  StatusField,
} from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage } from '../../components/lists';
import { BuildingField, FLAT_FILTERS } from './flatParts';

const STATUS_PROPS = { source: 'status', labelPrefix: 'memberships.statuses' };

const FILTERS = [
  ...FLAT_FILTERS,
  <EnumInput
    key="status"
    {...STATUS_PROPS}
    values={MEMBERSHIP_STATUSES}
    alwaysOn
  />,
];

function DecisionButtons(): ReactNode {
  const isPending = useRecordContext<MembershipRecord>()?.status === 'pending';
  const endKey = isPending ? 'memberships.decline' : 'memberships.end';
  return (
    <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end' }}>
      {isPending && (
        <ActionButton
          action="approve"
          label="memberships.approve"
          description="memberships.approveDescription"
          isPrimary
        />
      )}
      <ActionButton
        action="end"
        label={endKey}
        description={`${endKey}Description`}
        isDestructive
      />
    </Stack>
  );
}

export function MembershipList(): ReactNode {
  return (
    <ListPage filters={FILTERS} rowClick={false}>
      <Column source="buildingAddress" field={BuildingField} />
      <Column source="flatNumber" />
      <Column source="holderName" />
      <Column source="phone" field={PhoneField} />
      <Column source="contractNumber" field={ContractField} />
      <Column source="status">
        <StatusField
          {...STATUS_PROPS}
          tones={{ pending: 'warning', confirmed: 'success' }}
        />
      </Column>
      <Column>
        <DecisionButtons />
      </Column>
    </ListPage>
  );
}
