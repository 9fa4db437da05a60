import type { EpgImport } from '@domivo/domain';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { HttpError, useRecordContext, useTranslate } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { EMPTY_VALUE, EnumField, TimeField } from '../../components/fields';
import { Column, ListPage } from '../../components/lists';
import { getUploadedFile, UploadInput } from '../../components/UploadInput';

/** Keeps the dialog open, with the cause, after a failed import. */
function assertImported({ failureReason }: EpgImport): void {
  if (failureReason) {
    throw new HttpError(`tv.failureReasons.${failureReason}`, 422);
  }
}

function OutcomeField(): ReactNode {
  const translate = useTranslate();
  const failureReason = useRecordContext<EpgImport>()?.failureReason;
  return (
    <Typography
      variant="body2"
      color={failureReason ? 'error' : 'success'}
      sx={{ maxWidth: 280 }}
    >
      {translate(
        failureReason ? `tv.failureReasons.${failureReason}` : 'tv.imported',
      )}
    </Typography>
  );
}

function SkippedField(): ReactNode {
  const translate = useTranslate();
  const { skippedCounts = {}, unknownXmltvIds = [] } =
    useRecordContext<EpgImport>() ?? {};
  const lines = Object.entries(skippedCounts).map(([reason, skippedCount]) => (
    <Typography key={reason} variant="body2" sx={{ maxWidth: 360 }}>
      {`${translate(`tv.skipReasons.${reason}`)}: ${skippedCount}`}
      {reason === 'unknown_channel' && ` (${unknownXmltvIds.join(', ')})`}
    </Typography>
  ));
  return lines.length > 0 ? lines : EMPTY_VALUE;
}

export function EpgImportList(): ReactNode {
  const outcomeProps = {
    successMessage: 'tv.imported',
    onSuccess: assertImported,
  };
  const actions = (
    <>
      <ActionButton
        {...outcomeProps}
        path="epg-imports/download"
        label="tv.download"
        description="tv.downloadDescription"
      />
      <ActionButton
        {...outcomeProps}
        path="epg-imports"
        label="tv.upload"
        description="tv.uploadDescription"
        icon={<UploadIcon />}
        isPrimary
        createBody={getUploadedFile}
      >
        <UploadInput />
      </ActionButton>
    </>
  );
  return (
    <ListPage actions={actions} rowClick={false}>
      <Column source="createdAt" field={TimeField} />
      <Column source="source">
        <EnumField source="source" labelPrefix="tv.sources" />
      </Column>
      <Column source="failureReason" field={OutcomeField} />
      <Column source="channelCount" />
      <Column source="programmeCount" />
      <Column source="skippedCounts" field={SkippedField} />
    </ListPage>
  );
}
