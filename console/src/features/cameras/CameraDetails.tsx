import type { CameraDevice } from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  CanAccess,
  EditButton,
  RecordField,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { ContractField, EnumField, TimeField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { ShowPage } from '../../components/pages';
import { DetailGrid, SectionCard } from '../../components/SectionCard';
import { AssignmentField } from './cameraPages';

function AssignmentActions({ device }: { device: CameraDevice }): ReactNode {
  const { assignment, buildingId, name } = device;
  return (
    <CanAccess action="edit">
      {assignment === 'none' && (
        <>
          <ActionButton
            action="assign"
            label="cameras.assign"
            description="cameras.assignDescription"
            isPrimary
          >
            <TextInput source="contractNumber" isRequired />
          </ActionButton>
          <ActionButton
            action="share"
            label="cameras.share"
            description="cameras.shareDescription"
          >
            <RecordInput source="buildingId" reference="buildings" isRequired />
            <TextInput source="name" isRequired />
          </ActionButton>
        </>
      )}
      {assignment === 'building' && (
        <ActionButton
          action="share"
          label="cameras.rename"
          defaultValues={{ buildingId, name }}
        >
          <TextInput source="name" isRequired />
        </ActionButton>
      )}
      {assignment !== 'none' && (
        <ActionButton
          action="unassign"
          label="cameras.unassign"
          description="cameras.unassignDescription"
          isDestructive
        />
      )}
    </CanAccess>
  );
}

function AssignmentCard(): ReactNode {
  const device = useRecordContext<CameraDevice>();
  return (
    device && (
      <SectionCard
        title="resources.cameras.fields.assignment"
        actions={<AssignmentActions device={device} />}
      >
        <DetailGrid>
          <RecordField label="fields.status">
            <AssignmentField />
          </RecordField>
          {device.contractId && (
            <RecordField source="contractNumber" field={ContractField} />
          )}
          {device.buildingId && <RecordField source="buildingAddress" />}
          {device.assignedAt && (
            <>
              <RecordField source="name" empty="cameras.notAdded" />
              <RecordField source="assignedAt" field={TimeField} />
            </>
          )}
        </DetailGrid>
      </SectionCard>
    )
  );
}

export function CameraDetails(): ReactNode {
  return (
    <ShowPage>
      <SectionCard title="cameras.device" actions={<EditButton />}>
        <DetailGrid>
          <RecordField source="serial" />
          <RecordField source="model" />
          <RecordField source="retentionDays" />
          <RecordField source="hasVerificationCode">
            <EnumField
              source="hasVerificationCode"
              labelPrefix="cameras.hasVerificationCode"
            />
          </RecordField>
        </DetailGrid>
      </SectionCard>
      <AssignmentCard />
    </ShowPage>
  );
}
