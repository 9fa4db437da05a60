import { MESSAGE_AUDIENCES, MESSAGE_SMS_RULES } from '@domivo/domain';
import SendIcon from '@mui/icons-material/SendOutlined';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import {
  BooleanInput,
  Create,
  SaveButton,
  SimpleForm,
  TextInput,
  Toolbar,
  useTranslate,
} from 'react-admin';
import { type FieldValues, useWatch } from 'react-hook-form';
import { EnumInput, RecordInput } from '../../components/inputs';

function createBody({ hasSms, smsText, ...values }: FieldValues): FieldValues {
  return { ...values, smsText: hasSms ? (smsText ?? '') : null };
}

function MessageInputs(): ReactNode {
  const translate = useTranslate();
  const [audience, hasSms, smsText] = useWatch({
    name: ['audience', 'hasSms', 'smsText'],
  });
  return (
    <>
      <EnumInput
        source="audience"
        labelPrefix="importantMessages.audiences"
        values={MESSAGE_AUDIENCES}
        isRequired
      />
      {audience === 'complex' && (
        <RecordInput source="complexId" reference="complexes" isRequired />
      )}
      {audience === 'building' && (
        <RecordInput source="buildingId" reference="buildings" isRequired />
      )}
      <TextInput source="title" isRequired />
      <TextInput source="body" multiline minRows={5} isRequired />
      <BooleanInput source="hasSms" helperText="importantMessages.smsHint" />
      {hasSms && (
        <TextInput
          source="smsText"
          multiline
          minRows={2}
          isRequired
          helperText={`${[...(smsText ?? '')].length} / ${MESSAGE_SMS_RULES.maxLength}`}
        />
      )}
      <Alert
        severity={audience === 'everyone' ? 'warning' : 'info'}
        sx={{ my: 2, width: '100%' }}
      >
        {translate(
          audience === 'everyone'
            ? 'importantMessages.everyoneWarning'
            : 'importantMessages.finalWarning',
        )}
      </Alert>
    </>
  );
}

export function MessageCreation(): ReactNode {
  const toolbar = (
    <Toolbar>
      <SaveButton label="importantMessages.send" icon={<SendIcon />} />
    </Toolbar>
  );
  return (
    <Create redirect="show" transform={createBody} sx={{ maxWidth: 640 }}>
      <SimpleForm
        toolbar={toolbar}
        defaultValues={{ audience: 'building' }}
        warnWhenUnsavedChanges
        sx={{ px: 3, pt: 3 }}
      >
        <MessageInputs />
      </SimpleForm>
    </Create>
  );
}
