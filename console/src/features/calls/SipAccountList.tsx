import type { SipCredentials } from '@domivo/domain';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { type ReactNode, useState } from 'react';
import { SearchInput, useTranslate } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { TimeField } from '../../components/fields';
import { Column, ListPage } from '../../components/lists';

const FILTERS = [<SearchInput key="q" source="q" alwaysOn />];
const CREDENTIAL_PROPS = {
  input: { readOnly: true, sx: { fontFamily: 'monospace' } },
};

export function SipAccountList(): ReactNode {
  const translate = useTranslate();
  const [credentials, setCredentials] = useState<SipCredentials>();

  return (
    <>
      <ListPage filters={FILTERS} rowClick={false}>
        <Column source="buildingAddress" />
        <Column source="name" />
        <Column source="sipUsername" />
        <Column source="issuedAt">
          <TimeField source="issuedAt" />
        </Column>
        <Column
          label="calls.previewPath"
          render={({ id }) => `intercom-${id}`}
        />
        <Column label="calls.credentials">
          <ActionButton<SipCredentials>
            action="issue-credentials"
            label="calls.issue"
            title="calls.issueTitle"
            description="calls.issueDescription"
            onSuccess={setCredentials}
          />
        </Column>
      </ListPage>
      {credentials && (
        <Dialog open fullWidth maxWidth="xs">
          <DialogTitle>{translate('calls.credentials')}</DialogTitle>
          <DialogContent>
            <DialogContentText>{translate('calls.issued')}</DialogContentText>
            {Object.entries(credentials).map(([name, value]) => (
              <TextField
                key={name}
                label={translate(`calls.${name}`)}
                value={value}
                margin="normal"
                slotProps={CREDENTIAL_PROPS}
              />
            ))}
          </DialogContent>
          <DialogActions>
            <Button onClick={() => setCredentials(undefined)}>
              {translate('ra.action.close')}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
