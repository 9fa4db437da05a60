import { KNOWN_TOPICS, type QueuedRequest } from '@domivo/domain';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import {
  DateField,
  RecordContextProvider,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import type { Tone } from '../../brand';
import { EMPTY_VALUE, EnumField, StatusField } from '../../components/fields';
import { useIntlLocale } from '../../i18n/useIntlLocale';

const STATUS_TONES: Record<string, Tone> = {
  new: 'primary',
  in_progress: 'warning',
  done: 'success',
  rejected: 'error',
  open: 'primary',
  answered: 'success',
};

export function RequestStatusField(): ReactNode {
  const { status, isCancelled } = useRecordContext<QueuedRequest>() ?? {};
  const isWithdrawn = isCancelled && status === 'rejected';
  return (
    <RecordContextProvider
      value={{ status: isWithdrawn ? 'cancelled' : status }}
    >
      <StatusField
        source="status"
        labelPrefix="requests.statuses"
        tones={STATUS_TONES}
      />
    </RecordContextProvider>
  );
}

/** What is asked for: a topic, or an action with its service. */
export function SubjectField(): ReactNode {
  const translate = useTranslate();
  const { action, serviceKind, tariffName, previousTariffName, topic } =
    useRecordContext<QueuedRequest>() ?? {};
  if (action) {
    const actionName = translate(
      `requests.actions.${previousTariffName ? 'change' : action}`,
    );
    const tariffNames = [previousTariffName, tariffName].filter(Boolean);
    return `${actionName}: ${translate(`serviceKinds.${serviceKind}`)} · ${tariffNames.join(' → ')}`;
  }
  if (!topic) {
    return translate('requests.buildingConnection');
  }
  return KNOWN_TOPICS.some(name => name === topic)
    ? translate(`requests.topics.${topic}`)
    : topic;
}

/** The subject above the first line of the author's text. */
export function SummaryField(): ReactNode {
  return (
    <>
      <SubjectField />
      <Box
        sx={{
          display: '-webkit-box',
          WebkitBoxOrient: 'vertical',
          WebkitLineClamp: 1,
          minWidth: 160,
          overflow: 'hidden',
          overflowWrap: 'anywhere',
          color: 'text.secondary',
        }}
      >
        {useRecordContext<QueuedRequest>()?.comment}
      </Box>
    </>
  );
}

export function ReplyChannelField(): ReactNode {
  return <EnumField source="replyChannel" labelPrefix="requests.channels" />;
}

export function DesiredDateField(): ReactNode {
  const locale = useIntlLocale();
  return (
    <DateField
      source="desiredDate"
      noWrap
      locales={locale}
      options={{ dateStyle: 'medium', timeZone: 'UTC' }}
      emptyText={EMPTY_VALUE}
    />
  );
}
