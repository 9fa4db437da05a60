import type { QueuedRequest } from '@domivo/domain';
import CallIcon from '@mui/icons-material/CallOutlined';
import { Box, Stack } from '@mui/material';
import { type ReactNode, useState } from 'react';
import {
  Form,
  TextInput,
  useNotify,
  useRefresh,
  useTranslate,
} from 'react-admin';
import { sendRequest } from '../../api/sendRequest';
import { ActionButton } from '../../components/ActionButton';
import { SubmitButton } from '../../components/SubmitButton';
import { useSubmission } from '../../components/useSubmission';

/** A constant record, so that polling does not reset the typed text. */
const EMPTY_REPLY = { text: null };

export function ReplyForm({ ticket }: { ticket: QueuedRequest }): ReactNode {
  const translate = useTranslate();
  const notify = useNotify();
  const refreshData = useRefresh();
  const [sentCount, setSentCount] = useState(0);
  const { submitForm, failureAlert } = useSubmission(async values => {
    await sendRequest('POST', `tickets/${ticket.id}/reply`, values);
    notify('requests.replySent', { type: 'success' });
    setSentCount(sentCount + 1);
    refreshData();
  });

  return (
    <Box sx={{ mt: 2.5 }}>
      <Form
        key={`${ticket.id}/${sentCount}`}
        record={EMPTY_REPLY}
        onSubmit={submitForm}
        warnWhenUnsavedChanges
        disableInvalidFormNotification
      >
        {failureAlert}
        <TextInput
          source="text"
          label="requests.fields.answer"
          helperText={`requests.replyHints.${ticket.replyChannel}`}
          multiline
          minRows={3}
        />
        <Stack sx={{ alignItems: 'flex-end' }}>
          <SubmitButton>{translate('requests.sendReply')}</SubmitButton>
        </Stack>
      </Form>
    </Box>
  );
}

export function LogCallButton(): ReactNode {
  return (
    <ActionButton
      action="log-call"
      label="requests.logCall"
      description="requests.transitionDescription"
      successMessage="requests.callLogged"
      icon={<CallIcon />}
    >
      <TextInput
        source="text"
        label="requests.fields.callSummary"
        multiline
        minRows={3}
        isRequired
      />
    </ActionButton>
  );
}
