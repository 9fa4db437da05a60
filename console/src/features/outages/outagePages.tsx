import {
  OUTAGE_STATUSES,
  SERVICE_KINDS,
  type StaffOutage,
} from '@domivo/domain';
import { Box, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import {
  AutocompleteArrayInput,
  ReferenceArrayInput,
  TextInput,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { StatusField, TimeField } from '../../components/fields';
import {
  EnumGroupInput,
  EnumInput,
  InstantInput,
} from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage } from '../../components/pages';

const STATUS_PROPS = { source: 'status', labelPrefix: 'outages.statuses' };

const FILTERS = [
  SEARCH_FILTER,
  <EnumInput
    key="status"
    {...STATUS_PROPS}
    values={OUTAGE_STATUSES}
    alwaysOn
  />,
];

const ESTIMATE_INPUTS = (
  <>
    <InstantInput source="expectedEndAt" isRequired />
    <TextInput source="note" multiline helperText="outages.noteHint" />
  </>
);

function OutageSummary(): ReactNode {
  const translate = useTranslate();
  const { serviceKinds, addresses } = useRecordContext() as StaffOutage;
  return (
    <>
      {serviceKinds.map(kind => translate(`serviceKinds.${kind}`)).join(', ')}
      <Box sx={{ color: 'text.secondary' }}>{addresses.join('; ')}</Box>
    </>
  );
}

function OutageActions(): ReactNode {
  const { status, expectedEndAt, note } = useRecordContext() as StaffOutage;
  return (
    status === 'active' && (
      <Stack direction="row" spacing={1} sx={{ justifyContent: 'end' }}>
        <ActionButton
          action="update"
          label="outages.update"
          defaultValues={{ expectedEndAt, note }}
        >
          {ESTIMATE_INPUTS}
        </ActionButton>
        <ActionButton
          action="end"
          label="outages.end"
          description="outages.endDescription"
        />
      </Stack>
    )
  );
}

export function OutageList(): ReactNode {
  return (
    <ListPage filters={FILTERS} rowClick={false}>
      <Column source="serviceKinds" field={OutageSummary} />
      <Column source="status">
        <StatusField {...STATUS_PROPS} tones={{ active: 'warning' }} />
      </Column>
      <Column source="createdAt" field={TimeField} />
      <Column<StaffOutage>
        source="endedAt"
        render={({ endedAt }) => (
          <TimeField source={endedAt ? 'endedAt' : 'expectedEndAt'} />
        )}
      />
      <Column field={OutageActions} />
    </ListPage>
  );
}

export function OutageCreation(): ReactNode {
  return (
    <CreatePage>
      <ReferenceArrayInput source="buildingIds" reference="buildings">
        <AutocompleteArrayInput isRequired />
      </ReferenceArrayInput>
      <EnumGroupInput
        source="serviceKinds"
        values={SERVICE_KINDS}
        labelPrefix="serviceKinds"
        isRequired
      />
      {ESTIMATE_INPUTS}
    </CreatePage>
  );
}
