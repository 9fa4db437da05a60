import KeyIcon from '@mui/icons-material/KeyOutlined';
import type { ComponentType, ReactNode } from 'react';
import {
  ArrayField,
  RecordField,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import {
  AmountField,
  EnumField,
  PhoneField,
  StatusField,
  TimeField,
} from '../../components/fields';
import { NewPasswordInput } from '../../components/inputs';
import { Column, RecordTable } from '../../components/lists';
import { ShowPage } from '../../components/pages';
import { DetailGrid, SectionCard } from '../../components/SectionCard';
import { ContractStatusField } from './ContractStatusField';
import { FlatSection } from './FlatSection';
import { RecentPayments } from './paymentLists';

const FEATURE_SECTIONS = import.meta.glob<ComponentType>(
  '../*/SubscriberSection.tsx',
  {
    eager: true,
    import: 'SubscriberSection',
  },
);

/** With a cache key of its own, the page does not start from the list's brief record. */
const QUERY_OPTIONS = { meta: { isBrief: false } };

function ContractSection(): ReactNode {
  return (
    <SectionCard title="fields.contractId" actions={<ContractStatusField />}>
      <DetailGrid>
        <RecordField source="contractNumber" />
        <RecordField source="holderName" />
        <RecordField source="phone" field={PhoneField} />
        <RecordField source="address" />
        <RecordField source="balance" field={AmountField} />
        <RecordField source="monthlyFee" field={AmountField} />
        <RecordField source="synchronizedAt" field={TimeField} />
      </DetailGrid>
    </SectionCard>
  );
}

function ServiceSection(): ReactNode {
  return (
    <SectionCard title="subscribers.services">
      <ArrayField source="services">
        <RecordTable rowClick={false}>
          <Column source="kind">
            <EnumField source="kind" labelPrefix="serviceKinds" />
          </Column>
          <Column source="tariffName" />
          <Column source="monthlyPrice" field={AmountField} align="right" />
          <Column source="status">
            <StatusField
              source="status"
              labelPrefix="subscribers.serviceStatuses"
              tones={{
                active: 'success',
                suspended: 'warning',
                pending: 'primary',
              }}
            />
          </Column>
        </RecordTable>
      </ArrayField>
    </SectionCard>
  );
}

function SignInMethodField(): ReactNode {
  const translate = useTranslate();
  return useRecordContext()?.phone ? (
    <PhoneField source="phone" />
  ) : (
    translate('subscribers.passwordUser')
  );
}

function UserSection(): ReactNode {
  const resetButton = !useRecordContext()?.isClosed && (
    <ActionButton
      action="reset-password"
      label="subscribers.resetPassword"
      description="subscribers.resetPasswordDescription"
      successMessage="console.passwordChanged"
      icon={<KeyIcon />}
    >
      <NewPasswordInput />
    </ActionButton>
  );
  return (
    <SectionCard title="subscribers.users" actions={resetButton}>
      <ArrayField source="users">
        <RecordTable rowClick={false}>
          <Column source="signInMethod" field={SignInMethodField} />
          <Column source="role">
            <EnumField source="role" labelPrefix="subscribers.roles" />
          </Column>
        </RecordTable>
      </ArrayField>
    </SectionCard>
  );
}

export function SubscriberPage(): ReactNode {
  return (
    <ShowPage queryOptions={QUERY_OPTIONS}>
      <ContractSection />
      <FlatSection />
      <ServiceSection />
      <UserSection />
      <RecentPayments />
      {Object.entries(FEATURE_SECTIONS).map(([path, Section]) => (
        <Section key={path} />
      ))}
    </ShowPage>
  );
}
