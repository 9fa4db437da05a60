import type { PlateCameraRecord, PlateCameraUrl } from '@domivo/domain';
import LinkIcon from '@mui/icons-material/LinkOutlined';
import { Alert, Box } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { TextInput, useRecordContext, useTranslate } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { StatusField, TimeField } from '../../components/fields';
import { RecordInput } from '../../components/inputs';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';

export function PlateCameraList(): ReactNode {
  return (
    <ListPage filters={[SEARCH_FILTER]}>
      <Column source="name" />
      <Column source="complexName" />
      <Column source="barrierName" />
      <Column source="lastEventAt">
        <TimeField source="lastEventAt" />
      </Column>
      <Column source="lastOutcome">
        <StatusField
          source="lastOutcome"
          labelPrefix="doors.plateOutcomes"
          tones={{
            opened: 'success',
            failed: 'error',
            unconfirmed: 'warning',
            stale: 'warning',
          }}
        />
      </Column>
    </ListPage>
  );
}

function PlateCameraInputs(): ReactNode {
  return (
    <>
      <TextInput source="name" isRequired />
      <RecordInput source="barrierId" reference="barriers" isRequired />
    </>
  );
}

function EventUrlNotice({ eventUrl }: Partial<PlateCameraUrl>): ReactNode {
  const translate = useTranslate();
  const camera = useRecordContext<PlateCameraRecord>();
  if (!eventUrl && camera?.hasEventUrl !== false) {
    return null;
  }
  return (
    <Alert
      severity={eventUrl ? 'success' : 'warning'}
      sx={{ mb: 2, width: '100%' }}
    >
      {translate(eventUrl ? 'doors.eventUrlIssued' : 'doors.eventUrlMissing')}
      {eventUrl && (
        <Box
          component="code"
          sx={{
            display: 'block',
            mt: 1,
            overflowWrap: 'anywhere',
            userSelect: 'all',
          }}
        >
          {eventUrl}
        </Box>
      )}
    </Alert>
  );
}

export function PlateCameraCreation(): ReactNode {
  return (
    <CreatePage redirect="edit">
      <PlateCameraInputs />
    </CreatePage>
  );
}

export function PlateCameraEditor(): ReactNode {
  const [issuedUrl, setIssuedUrl] = useState<PlateCameraUrl>();
  const issueButton = (
    <ActionButton<PlateCameraUrl>
      action="issue-url"
      label="doors.issueUrl"
      description="doors.issueUrlDescription"
      icon={<LinkIcon />}
      onSuccess={setIssuedUrl}
    />
  );
  return (
    <EditPage actions={issueButton} isDeletable>
      <EventUrlNotice {...issuedUrl} />
      <PlateCameraInputs />
    </EditPage>
  );
}
