import { type ChannelRecord, getChannelLogoPath } from '@domivo/domain';
import ImageIcon from '@mui/icons-material/ImageOutlined';
import { Avatar } from '@mui/material';
import type { ReactNode } from 'react';
import { NumberInput, TextInput, useRecordContext } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { TimeField } from '../../components/fields';
import { Column, ListPage, SEARCH_FILTER } from '../../components/lists';
import { CreatePage, EditPage } from '../../components/pages';
import { getUploadedFile, UploadInput } from '../../components/UploadInput';

function LogoField(): ReactNode {
  const logoId = useRecordContext<ChannelRecord>()?.logoId;
  return (
    <Avatar
      variant="rounded"
      alt=""
      src={logoId ? getChannelLogoPath(logoId) : undefined}
      sx={{ width: 36, height: 36 }}
    >
      <ImageIcon />
    </Avatar>
  );
}

export function ChannelList(): ReactNode {
  return (
    <ListPage filters={[SEARCH_FILTER]}>
      <Column source="number" />
      <Column source="logoId" field={LogoField} />
      <Column source="name" />
      <Column source="xmltvId" />
      <Column source="guideEndsAt" field={TimeField} />
    </ListPage>
  );
}

function ChannelInputs({ isNew }: { isNew?: boolean }): ReactNode {
  return (
    <>
      <NumberInput source="number" min={1} isRequired />
      <TextInput source="name" isRequired />
      <TextInput
        source="sourceUrl"
        autoComplete="off"
        isRequired={isNew}
        helperText={isNew ? 'tv.sourceUrlHint' : 'tv.storedSourceUrlHint'}
      />
      <TextInput source="xmltvId" helperText="tv.xmltvIdHint" />
    </>
  );
}

export function ChannelCreation(): ReactNode {
  return (
    <CreatePage redirect="edit">
      <ChannelInputs isNew />
    </CreatePage>
  );
}

export function ChannelEditor(): ReactNode {
  const logoActions = (
    <>
      <LogoField />
      <ActionButton
        action="set-logo"
        label="tv.setLogo"
        description="tv.setLogoDescription"
        createBody={getUploadedFile}
      >
        <UploadInput />
      </ActionButton>
    </>
  );
  return (
    <EditPage actions={logoActions} isDeletable>
      <ChannelInputs />
    </EditPage>
  );
}
