import { DATA_DELETION_TOPIC, type Ticket } from '@domivo/domain';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialog/Dialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { PageTitle } from '../../components/screen/PageTitle';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { useScrollProps } from '../../components/screen/useScrollProps';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useCloseTicketMutation,
  useGetTicketQuery,
} from '../../services/endpoints/requestsApi';
import { getVisibleData } from '../../services/queryResult';
import { SPACING } from '../../theme/metrics';
import { RequestStatusChip } from '../requests/RequestStatusChip';
import { getTopicLabel } from '../requests/requestTitle';
import { StatusHistory } from '../requests/StatusHistory';
import { MessageBubble } from './MessageBubble';
import { ReplyComposer } from './ReplyComposer';

interface TicketProps {
  ticket: Ticket;
}

function HistoryButton({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);

  return (
    <>
      <IconButton
        icon="history"
        label={t('requests.history')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('requests.history')}
        onClose={closeDialog}
      >
        <StatusHistory history={ticket.history} />
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}

/** Says what happens next, and offers to close the ticket. */
function NextStep({ ticket }: TicketProps): ReactNode {
  const { id, topic, status, replyChannel } = ticket;
  const { t } = useTranslation();
  const [closeTicket, { isLoading, error }] = useCloseTicketMutation();
  const staffNote = ticket.history.at(-1)?.reason;

  return (
    <Column gap="xs">
      {staffNote ? <Notice message={staffNote} /> : null}
      <AppText color="muted" isCentered>
        {t(
          status === 'open'
            ? `support.channels.${replyChannel}.description`
            : `support.nextSteps.${status}`,
        )}
      </AppText>
      <ErrorNotice error={error} />
      {status !== 'closed' && (
        <Button
          isSmall
          variant="text"
          label={t(
            topic === DATA_DELETION_TOPIC ? 'requests.cancel' : 'support.close',
          )}
          isLoading={isLoading}
          onPress={() => closeTicket(id)}
        />
      )}
    </Column>
  );
}

function Thread({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row style={styles.topicRow}>
        <AppText variant="subtitle" color="muted">
          {getTopicLabel(t, ticket.topic)}
        </AppText>
        <RequestStatusChip status={ticket.status} />
      </Row>
      <Column role="log" aria-live="polite" gap="md">
        <MessageBubble
          from="subscriber"
          channel="chat"
          text={ticket.text}
          at={ticket.createdAt}
          photoUrls={ticket.photoUrls}
        />
        {ticket.messages.map(message => (
          <MessageBubble key={message.id} {...message} />
        ))}
      </Column>
      <NextStep ticket={ticket} />
    </>
  );
}

export function TicketScreen({ route }: RootScreenProps<'Ticket'>): ReactNode {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const query = useGetTicketQuery(ticketId);
  const ticket = getVisibleData(query);
  const scrollProps = useScrollProps({
    gap: SPACING.lg,
    hasFooter: ticket !== undefined,
    refresh: useRefresh([query]),
  });
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const showLatestMessage = (): void =>
    scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScreenFrame
      headerAction={ticket && <HistoryButton ticket={ticket} />}
      footer={ticket && <ReplyComposer ticketId={ticketId} />}
    >
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        onContentSizeChange={showLatestMessage}
        onLayout={showLatestMessage}
      >
        <PageTitle title={t('support.ticketTitle', { number: ticketId })} />
        <QueryState query={query}>
          {data => <Thread ticket={data} />}
        </QueryState>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topicRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
});
