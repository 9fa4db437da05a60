import type { ReactNode } from 'react';
import { RecordField, TextField, useRecordContext } from 'react-admin';
import { StatusField, TimeField } from '../../components/fields';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { ShowPage } from '../../components/pages';
import { DetailGrid, SectionCard } from '../../components/SectionCard';

const PROGRESS_INTERVAL_MS = 2_000;
const TEXT_STYLE = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', mb: 2 };

const STATUS_FIELD = (
  <StatusField
    source="status"
    labelPrefix="importantMessages.statuses"
    tones={{ sending: 'warning', sent: 'success' }}
  />
);
const AUDIENCE_FIELD = (
  <TextField
    source="audienceName"
    emptyText="importantMessages.audiences.everyone"
  />
);

export function MessageList(): ReactNode {
  return (
    <ListPage filters={[SEARCH_FILTER]}>
      <Column source="createdAt" field={TimeField} />
      <Column source="title" />
      <Column source="audienceName">{AUDIENCE_FIELD}</Column>
      <Column source="status">{STATUS_FIELD}</Column>
      <Column source="recipientCount" />
      <Column source="sentSmsCount" />
    </ListPage>
  );
}

function SmsCard(): ReactNode {
  return (
    useRecordContext()?.smsText && (
      <SectionCard title="resources.important-messages.fields.smsText">
        <TextField source="smsText" component="p" sx={TEXT_STYLE} />
        <DetailGrid>
          <RecordField source="smsCount" />
          <RecordField source="sentSmsCount" />
        </DetailGrid>
      </SectionCard>
    )
  );
}

export function MessagePage(): ReactNode {
  return (
    <ShowPage
      queryOptions={{
        refetchInterval: ({ state }) =>
          state.data?.status === 'sending' && PROGRESS_INTERVAL_MS,
      }}
    >
      <SectionCard title="resources.important-messages.fields.body">
        <TextField source="body" component="p" sx={TEXT_STYLE} />
        <DetailGrid>
          <RecordField source="status">{STATUS_FIELD}</RecordField>
          <RecordField source="audienceName">{AUDIENCE_FIELD}</RecordField>
          <RecordField source="createdAt" field={TimeField} />
          <RecordField source="recipientCount" />
        </DetailGrid>
      </SectionCard>
      <SmsCard />
    </ShowPage>
  );
}
