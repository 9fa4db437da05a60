import type { CreditResendResult, PaymentStage } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useRecordContext } from 'react-admin';
import type { Tone } from '../../brand';
import { ActionButton } from '../../components/ActionButton';
import {
  AmountField,
  ContractField,
  EnumField,
  StatusField,
  TimeField,
} from '../../components/fields';
import { EnumInput } from '../../components/inputs';
import { Column, ListPage, RelatedList } from '../../components/lists';

const STAGE_PROPS = { source: 'stage', labelPrefix: 'payments.stages' };

const STAGE_TONES: Record<PaymentStage, Tone> = {
  pending: 'warning',
  failed: 'muted',
  queued: 'primary',
  unconfirmed: 'error',
  credited: 'primary',
  synchronized: 'success',
};

const UNSETTLED_STAGES: PaymentStage[] = [
  'unconfirmed',
  'queued',
  'credited',
  'pending',
];

const FILTERS = [
  <EnumInput key="stage" {...STAGE_PROPS} values={UNSETTLED_STAGES} alwaysOn />,
];

function StageField(): ReactNode {
  return <StatusField {...STAGE_PROPS} tones={STAGE_TONES} />;
}

function ResendButton(): ReactNode {
  return (
    useRecordContext()?.stage === 'unconfirmed' && (
      <ActionButton<CreditResendResult>
        action="resend-credit"
        label="payments.resend"
        description="payments.resendDescription"
        successMessage={({ isResent }) => `payments.isResent.${isResent}`}
      />
    )
  );
}

export function PaymentQueue(): ReactNode {
  return (
    <ListPage filter={{ isUnsettled: true }} filters={FILTERS}>
      <Column source="createdAt" field={TimeField} />
      <Column source="contractNumber" field={ContractField} />
      <Column source="amount" field={AmountField} align="right" />
      <Column source="gatewayRef" />
      <Column source="stage" field={StageField} />
      <Column align="right">
        <ResendButton />
      </Column>
    </ListPage>
  );
}

export function RecentPayments(): ReactNode {
  return (
    <RelatedList
      title="payments.recent"
      reference="payments"
      target="contractId"
    >
      <Column source="createdAt" field={TimeField} />
      <Column source="amount" field={AmountField} align="right" />
      <Column source="source">
        <EnumField source="source" labelPrefix="payments.sources" />
      </Column>
      <Column source="cardMask" />
      <Column source="stage" field={StageField} />
      <Column align="right">
        <ResendButton />
      </Column>
    </RelatedList>
  );
}
