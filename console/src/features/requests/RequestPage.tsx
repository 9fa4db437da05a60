import {
  type QueuedRequest,
  REQUEST_TRANSITIONS,
  type RequestThread,
} from '@domivo/domain';
import { LinearProgress, Stack } from '@mui/material';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  RecordContextProvider,
  RecordField,
  TextInput,
  useGetOne,
  useRecordContext,
  useResourceContext,
  useTranslate,
  WithRecord,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import {
  ContractField,
  EMPTY_VALUE,
  PhoneField,
  TimeField,
} from '../../components/fields';
import { LoadFailure } from '../../components/LoadFailure';
import { ShowPage } from '../../components/pages';
import { DetailGrid, SectionCard } from '../../components/SectionCard';
import { Conversation } from './Conversation';
import { POLLING_OPTIONS } from './QueueList';
import { LogCallButton, ReplyForm } from './ReplyForm';
import {
  DesiredDateField,
  ReplyChannelField,
  RequestStatusField,
  SubjectField,
} from './requestFields';

interface RequestProps {
  request: QueuedRequest;
}

function StatusButtons(): ReactNode {
  const request = useRecordContext<QueuedRequest>();
  // The ticket of an erased user is only a record.
  if (!request || (request.type === 'ticket' && !request.userId)) {
    return null;
  }
  return REQUEST_TRANSITIONS[request.status]
    .filter(status => status !== 'answered')
    .map(status => {
      const isRejection = status === 'rejected';
      return (
        <ActionButton
          key={status}
          action="change-status"
          label={`requests.transitions.${status}`}
          description="requests.transitionDescription"
          successMessage="requests.statusChanged"
          isPrimary={status === 'done'}
          isDestructive={isRejection}
          createBody={values => ({ ...values, status })}
        >
          <TextInput
            source="reason"
            label={`requests.fields.${isRejection ? 'reason' : 'note'}`}
            isRequired={isRejection}
            multiline
            minRows={2}
          />
        </ActionButton>
      );
    });
}

function RequestDetails({ request }: RequestProps): ReactNode {
  return (
    <SectionCard title="requests.sections.details">
      <DetailGrid>
        <RecordField label="requests.fields.subject">
          <SubjectField />
        </RecordField>
        <RecordField source="status">
          <RequestStatusField />
        </RecordField>
        {request.replyChannel && (
          <RecordField label="requests.fields.replyChannel">
            <ReplyChannelField />
          </RecordField>
        )}
        {request.desiredDate && (
          <RecordField label="requests.fields.desiredDate">
            <DesiredDateField />
          </RecordField>
        )}
        <RecordField source="createdAt" field={TimeField} />
        <RecordField source="contractNumber" field={ContractField} />
        <RecordField
          source="holderName"
          label="requests.fields.holderName"
          empty={EMPTY_VALUE}
        />
        <RecordField source="phone" field={PhoneField} />
        <RecordField source="address" empty={EMPTY_VALUE} />
      </DetailGrid>
    </SectionCard>
  );
}

function ThreadSections({ request }: RequestProps): ReactNode {
  const translate = useTranslate();
  const {
    data: thread,
    error,
    refetch,
  } = useGetOne<RequestThread & { id: string }>(
    `${useResourceContext()}/${request.id}`,
    { id: 'thread' },
    POLLING_OPTIONS,
  );
  if (!thread) {
    return error ? (
      <LoadFailure error={error} refetch={refetch} />
    ) : (
      <LinearProgress aria-label={translate('ra.page.loading')} />
    );
  }
  const isTicket = request.type === 'ticket';

  return (
    <>
      {(request.comment !== '' || thread.photoUrls.length > 0) && (
        <SectionCard
          title={`requests.sections.${isTicket ? 'thread' : 'content'}`}
          actions={isTicket && <LogCallButton />}
        >
          <Conversation request={request} thread={thread} />
          {isTicket && <ReplyForm ticket={request} />}
        </SectionCard>
      )}
      <SectionCard title="requests.sections.history">
        <Stack sx={{ gap: 1, typography: 'body2', overflowWrap: 'anywhere' }}>
          {thread.history.map((change, index) => (
            <RecordContextProvider
              key={index}
              value={{ ...request, ...change }}
            >
              <Stack
                direction="row"
                sx={{ flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 }}
              >
                <TimeField source="at" />
                <RequestStatusField />
                {change.reason}
              </Stack>
            </RecordContextProvider>
          ))}
        </Stack>
      </SectionCard>
    </>
  );
}

/** The page of a record of registerRequestQueue. Children precede its sections. */
export function RequestPage({ children }: PropsWithChildren): ReactNode {
  return (
    <ShowPage actions={<StatusButtons />} queryOptions={POLLING_OPTIONS}>
      {children}
      <WithRecord<QueuedRequest>
        render={request => (
          <>
            <RequestDetails request={request} />
            <ThreadSections request={request} />
          </>
        )}
      />
    </ShowPage>
  );
}
