import {
  DATA_DELETION_TOPIC,
  type QueuedRequest,
  REPLY_CHANNELS,
  REQUEST_TRANSITIONS,
  SERVICE_ACTIONS,
  TICKET_STATUSES,
  TICKET_TOPICS,
} from '@domivo/domain';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import { useRecordContext, useTranslate } from 'react-admin';
import { EnumInput } from '../../components/inputs';
import { Column } from '../../components/lists';
import { QueueList } from './QueueList';
import { DesiredDateField, ReplyChannelField } from './requestFields';
import { RequestPage } from './RequestPage';

const TICKET_FILTERS = [
  <EnumInput
    key="topic"
    source="topic"
    label="requests.fields.topic"
    labelPrefix="requests.topics"
    values={[...TICKET_TOPICS, DATA_DELETION_TOPIC]}
    alwaysOn
  />,
  <EnumInput
    key="replyChannel"
    source="replyChannel"
    label="requests.fields.replyChannel"
    labelPrefix="requests.channels"
    values={REPLY_CHANNELS}
    alwaysOn
  />,
];

const SERVICE_REQUEST_FILTERS = [
  <EnumInput
    key="action"
    source="action"
    label="requests.fields.action"
    labelPrefix="requests.actions"
    values={SERVICE_ACTIONS}
    alwaysOn
  />,
];

export function TicketList(): ReactNode {
  return (
    <QueueList statuses={TICKET_STATUSES} filters={TICKET_FILTERS}>
      <Column label="requests.fields.replyChannel">
        <ReplyChannelField />
      </Column>
    </QueueList>
  );
}

export function ServiceRequestList(): ReactNode {
  return (
    <QueueList filters={SERVICE_REQUEST_FILTERS}>
      <Column label="requests.fields.desiredDate">
        <DesiredDateField />
      </Column>
    </QueueList>
  );
}

function BillingReminder(): ReactNode {
  const translate = useTranslate();
  const request = useRecordContext<QueuedRequest>();
  return (
    request?.type === 'service' &&
    REQUEST_TRANSITIONS[request.status].includes('done') && (
      <Alert severity="info">{translate('requests.billingReminder')}</Alert>
    )
  );
}

export function ServiceRequestPage(): ReactNode {
  return (
    <RequestPage>
      <BillingReminder />
    </RequestPage>
  );
}
