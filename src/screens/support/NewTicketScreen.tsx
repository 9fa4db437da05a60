import {
  REPLY_CHANNELS,
  TICKET_TOPICS,
  ticketFormSchema,
} from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFields } from '../../components/form/RequestFields';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { IconButton } from '../../components/IconButton';
import { OutageNotices } from '../../components/OutageNotices';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateTicketMutation } from '../../services/endpoints/requestsApi';

export function NewTicketScreen({
  navigation,
  route,
}: RootScreenProps<'NewTicket'>): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const hasPhone = useAccount().user.phone !== null;
  const createTicket = useIdempotentMutation(useCreateTicketMutation()[0]);
  const [hasPendingPhotos, setHasPendingPhotos] = useState(false);

  const form = useDraftForm({
    draftKey: `ticket/${contractId}`,
    schema: ticketFormSchema,
    defaultValues: {
      topic: route.params?.topic ?? '',
      text: '',
      photoUrls: [],
      replyChannel: 'chat',
    },
  });
  const submitForm = form.createSubmitHandler(async values => {
    const ticket = await createTicket({ ...values, contractId });
    form.clearDraft();
    navigation.replace('Ticket', { ticketId: ticket.id });
  });

  return (
    <Screen
      title={t('support.title')}
      subtitle={t('support.subtitle')}
      headerAction={
        <IconButton
          icon="history"
          label={t('requests.view')}
          onPress={() => navigation.popTo('Requests')}
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={t('support.send')}
          isDisabled={hasPendingPhotos}
          onPress={submitForm}
        />
      }
    >
      <OutageNotices />
      <SectionCard>
        <RequestFields
          control={form.control}
          topics={TICKET_TOPICS}
          topicField={{
            label: t('support.topic'),
            placeholder: t('support.chooseTopic'),
          }}
          textField={{
            label: t('support.text'),
            placeholder: t('support.textPlaceholder'),
          }}
          onPendingChange={setHasPendingPhotos}
        />
        {hasPhone && (
          <SelectField
            control={form.control}
            name="replyChannel"
            label={t('support.replyChannel')}
            options={REPLY_CHANNELS.map(value => ({
              value,
              label: t(`support.channels.${value}.label`),
              description: t(`support.channels.${value}.description`),
            }))}
          />
        )}
      </SectionCard>
    </Screen>
  );
}
