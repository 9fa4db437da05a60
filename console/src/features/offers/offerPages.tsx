import { SERVICE_KINDS, staffOfferSchema } from '@domivo/domain';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  EditButton,
  InfiniteListBase,
  InfinitePagination,
  RecordField,
  TextField,
  TextInput,
  useRecordContext,
} from 'react-admin';
import {
  ContractField,
  EnumField,
  StatusField,
  TimeField,
} from '../../components/fields';
import { EnumInput, InstantInput } from '../../components/inputs';
import {
  Column,
  ListPage,
  RecordTable,
  SEARCH_FILTER,
} from '../../components/lists';
import { CreatePage, EditPage, ShowPage } from '../../components/pages';
import { DetailGrid, SectionCard } from '../../components/SectionCard';

const PARTICIPANT_PAGE_SIZE = 50;
const STATUS_PROPS = { source: 'status', labelPrefix: 'offers.statuses' };
const SERVICE_PROPS = {
  source: 'serviceKind',
  labelPrefix: 'serviceKinds',
};

const FILTERS = [
  SEARCH_FILTER,
  <EnumInput
    key="status"
    {...STATUS_PROPS}
    values={staffOfferSchema.shape.status.options}
    alwaysOn
  />,
];

const STATUS_FIELD = (
  <StatusField
    {...STATUS_PROPS}
    tones={{ running: 'success', scheduled: 'primary' }}
  />
);

export function OfferList(): ReactNode {
  return (
    <ListPage filters={FILTERS}>
      <Column source="title" />
      <Column source="status">{STATUS_FIELD}</Column>
      <Column source="startsAt" field={TimeField} />
      <Column source="endsAt" field={TimeField} />
      <Column source="participantCount" />
    </ListPage>
  );
}

function OfferInputs(): ReactNode {
  return (
    <>
      <TextInput source="title" isRequired />
      <TextInput source="body" multiline minRows={4} isRequired />
      <EnumInput
        {...SERVICE_PROPS}
        values={SERVICE_KINDS}
        helperText="offers.serviceHint"
      />
      <InstantInput source="startsAt" isRequired />
      <InstantInput source="endsAt" isRequired />
      <BooleanInput
        source="shouldNotify"
        helperText="offers.notificationHint"
      />
    </>
  );
}

export function OfferCreation(): ReactNode {
  return (
    <CreatePage>
      <OfferInputs />
    </CreatePage>
  );
}

export function OfferEditor(): ReactNode {
  return (
    <EditPage isDeletable redirect="show">
      <OfferInputs />
    </EditPage>
  );
}

function ParticipantList(): ReactNode {
  return (
    <InfiniteListBase
      resource="offer-participants"
      filter={{ offerId: useRecordContext()?.id }}
      perPage={PARTICIPANT_PAGE_SIZE}
      storeKey={false}
      disableSyncWithLocation
    >
      <RecordTable rowClick={false}>
        <Column source="contractNumber" field={ContractField} />
        <Column source="holderName" />
        <Column source="address" />
        <Column source="joinedAt" field={TimeField} />
      </RecordTable>
      <InfinitePagination />
    </InfiniteListBase>
  );
}

export function OfferPage(): ReactNode {
  return (
    <ShowPage actions={<EditButton variant="outlined" size="medium" />}>
      <SectionCard title="resources.offers.fields.body">
        <TextField
          source="body"
          component="p"
          sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', mb: 2 }}
        />
        <DetailGrid>
          <RecordField source="status">{STATUS_FIELD}</RecordField>
          <RecordField source="serviceKind">
            <EnumField {...SERVICE_PROPS} />
          </RecordField>
          <RecordField source="startsAt" field={TimeField} />
          <RecordField source="endsAt" field={TimeField} />
          <RecordField source="announcedAt" field={TimeField} />
          <RecordField source="participantCount" />
        </DetailGrid>
      </SectionCard>
      <SectionCard title="resources.offers.fields.participantCount">
        <ParticipantList />
      </SectionCard>
    </ShowPage>
  );
}
