import type {
  QueuedRequest,
  RequestThread,
  TicketMessage,
} from '@domivo/domain';
import { Box, Stack, Typography, useTheme } from '@mui/material';
import type { PropsWithChildren, ReactNode } from 'react';
import { RecordContextProvider, useTranslate } from 'react-admin';
import { BRAND } from '../../brand';
import { TimeField } from '../../components/fields';

function Message({
  from,
  channel,
  text,
  at,
  children,
}: PropsWithChildren<Omit<TicketMessage, 'id'>>): ReactNode {
  const translate = useTranslate();
  const colors = BRAND.colors[useTheme().palette.mode];
  const isOutgoing = from === 'support';
  return (
    <Stack
      sx={{
        alignSelf: isOutgoing ? 'flex-end' : 'flex-start',
        maxWidth: 'min(85%, 640px)',
        gap: 0.5,
        p: 1.5,
        borderRadius: 1,
        backgroundColor: isOutgoing ? colors.primaryTint : colors.mutedTint,
      }}
    >
      <Typography variant="caption" color="textSecondary">
        {translate(`requests.senders.${isOutgoing ? channel : from}`)}
        {' · '}
        <RecordContextProvider value={{ at }}>
          <TimeField source="at" />
        </RecordContextProvider>
      </Typography>
      <Typography sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {text}
      </Typography>
      {children}
    </Stack>
  );
}

/** The author's text and photos, then the replies. */
export function Conversation({
  request,
  thread,
}: {
  request: QueuedRequest;
  thread: RequestThread;
}): ReactNode {
  const translate = useTranslate();
  return (
    <Stack role="log" sx={{ gap: 1.5 }}>
      <Message
        from="subscriber"
        channel="chat"
        text={request.comment}
        at={request.createdAt}
      >
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          {thread.photoUrls.map((url, index) => (
            <a key={url} href={url} target="_blank" rel="noreferrer">
              <Box
                component="img"
                src={url}
                alt={translate('requests.photo', { number: index + 1 })}
                sx={{
                  display: 'block',
                  width: 140,
                  height: 140,
                  objectFit: 'cover',
                  borderRadius: 1,
                }}
              />
            </a>
          ))}
        </Stack>
      </Message>
      {thread.messages.map(message => (
        <Message key={message.id} {...message} />
      ))}
    </Stack>
  );
}
