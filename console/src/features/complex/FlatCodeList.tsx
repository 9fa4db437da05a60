import { FLAT_CODE_TTL_DAYS, type IssuedFlatCode } from '@domivo/domain';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Typography,
} from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useRecordContext, useTranslate } from 'react-admin';
import { ActionButton } from '../../components/ActionButton';
import { StatusField } from '../../components/fields';
import { Column, ListPage } from '../../components/lists';
import { BuildingField, FLAT_FILTERS } from './flatParts';

function IssueButton(): ReactNode {
  const translate = useTranslate();
  const flat = useRecordContext();
  const [code, setCode] = useState<string>();

  return (
    <>
      <ActionButton<IssuedFlatCode>
        action="issue"
        label="flatCodes.issue"
        description="flatCodes.issueDescription"
        onSuccess={result => setCode(result.code)}
      />
      {code && (
        <Dialog open fullWidth maxWidth="xs">
          <DialogTitle>{translate('flatCodes.title', flat)}</DialogTitle>
          <DialogContent>
            <Typography variant="h3" component="p" align="center" gutterBottom>
              {code.replace(/^\d{3}/, '$& ')}
            </Typography>
            <DialogContentText>
              {translate('flatCodes.hint', { dayCount: FLAT_CODE_TTL_DAYS })}
            </DialogContentText>
          </DialogContent>
          <DialogActions>
            <Button onClick={() => setCode(undefined)}>
              {translate('ra.action.close')}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}

export function FlatCodeList(): ReactNode {
  return (
    <ListPage filters={FLAT_FILTERS} rowClick={false}>
      <Column source="buildingAddress" field={BuildingField} />
      <Column source="flatNumber" />
      <Column label="fields.status">
        <StatusField
          source="isRegistered"
          labelPrefix="flatCodes.isRegistered"
          tones={{ true: 'success' }}
        />
      </Column>
      <Column align="right">
        <IssueButton />
      </Column>
    </ListPage>
  );
}
