import { DATA_DELETION_TOPIC, type Ticket } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialog/Dialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { StaleNotice } from '../../components/StaleNotice';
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
import { useScrollToEnd } from './useScrollToEnd';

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

function ThreadHeader({ ticket }: TicketProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row style={styles.topicRow}>
        <AppText variant="subtitle" color="muted">
          {getTopicLabel(t, ticket.topic)}
        </AppText>
        <RequestStatusChip status={ticket.status} />
      </Row>
      <MessageBubble
        from="subscriber"
        channel="chat"
        text={ticket.text}
        at={ticket.createdAt}
        photoUrls={ticket.photoUrls}
      />
    </>
  );
}

export function TicketScreen({ route }: RootScreenProps<'Ticket'>): ReactNode {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const query = useGetTicketQuery(ticketId);
  const ticket = getVisibleData(query);
  const messages = ticket?.messages ?? [];
  const scrollProps = useScrollToEnd(messages.length);

  return (
    <ListScreen
      title={t('support.ticketTitle', { number: ticketId })}
      headerAction={ticket && <HistoryButton ticket={ticket} />}
      footer={ticket && <ReplyComposer ticketId={ticketId} />}
      refresh={useRefresh([query])}
      items={messages}
      listFooter={
        ticket && (
          <Column gap="md">
            <StaleNotice queries={[query]} />
            <NextStep ticket={ticket} />
          </Column>
        )
      }
      listProps={{ ...scrollProps, role: 'log' }}
      renderItem={message => <MessageBubble {...message} />}
    >
      <QueryState query={query} hasStaleNotice={false}>
        {data => <ThreadHeader ticket={data} />}
      </QueryState>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  topicRow: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
  },
});
