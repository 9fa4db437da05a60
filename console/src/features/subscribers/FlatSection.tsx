import type { SubscriberRecord } from '@domivo/domain';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
  CanAccess,
  RecordField,
  required,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { TimeField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { DetailGrid, SectionCard } from '../../components/SectionCard';

function FlatInputs(): ReactNode {
  const buildingId = useWatch({ name: 'buildingId' });
  const { setValue } = useFormContext();
  return (
    <>
      <RecordInput
        source="buildingId"
        reference="buildings"
        validate={required()}
        onChange={() => setValue('flatId', null)}
      />
      {buildingId && (
        <RecordInput
          key={buildingId}
          source="flatId"
          reference="flats"
          filter={{ buildingId }}
          optionText="number"
          validate={required()}
        />
      )}
    </>
  );
}

export function FlatSection(): ReactNode {
  const translate = useTranslate();
  const { id, flatId, buildingId } = useRecordContext() as SubscriberRecord;
  const path = `flat-assignments/${id}`;
  const actions = (
    <CanAccess resource="flat-assignments" action="edit">
      {flatId && (
        <ActionButton
          path={path}
          label="subscribers.unassignFlat"
          description="subscribers.unassignFlatDescription"
          createBody={() => ({ flatId: null })}
          isDestructive
        />
      )}
      <ActionButton
        path={path}
        label="subscribers.assignFlat"
        description="subscribers.assignFlatDescription"
        defaultValues={{ buildingId }}
      >
        <FlatInputs />
      </ActionButton>
    </CanAccess>
  );

  return (
    <SectionCard title="fields.flatId" actions={actions}>
      {flatId ? (
        <DetailGrid>
          <RecordField source="buildingAddress" />
          <RecordField source="flatNumber" />
          <RecordField source="flatAssignedAt" field={TimeField} />
        </DetailGrid>
      ) : (
        <Typography variant="body2" color="textSecondary">
          {translate('subscribers.noFlat')}
        </Typography>
      )}
    </SectionCard>
  );
}
