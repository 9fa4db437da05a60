import { MANAGEMENT_TOPICS, managementRequestSchema } from '@domivo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFields } from '../../components/form/RequestFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useCreateManagementRequestMutation } from '../../services/endpoints/complexApi';

export function NewManagementRequestScreen({
  navigation,
}: RootScreenProps<'NewManagementRequest'>): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const createRequest = useIdempotentMutation(
    useCreateManagementRequestMutation()[0],
  );
  const [hasPendingPhotos, setHasPendingPhotos] = useState(false);
  const form = useDraftForm({
    draftKey: `managementRequest/${contractId}`,
    schema: managementRequestSchema,
    defaultValues: { topic: '', text: '', photoUrls: [] },
  });
  const submitRequest = form.createSubmitHandler(async values => {
    const { id: requestId } = await createRequest({ ...values, contractId });
    form.clearDraft();
    navigation.replace('RequestDetail', { requestId });
  });

  return (
    <Screen
      title={t('requests.create')}
      subtitle={t('complex.requests.subtitle')}
      footer={
        <SubmitButton
          form={form}
          label={t('complex.requests.send')}
          isDisabled={hasPendingPhotos}
          onPress={submitRequest}
        />
      }
    >
      <SectionCard>
        <RequestFields
          control={form.control}
          topics={MANAGEMENT_TOPICS}
          topicField={{
            label: t('complex.requests.category'),
            placeholder: t('complex.requests.chooseCategory'),
          }}
          textField={{
            label: t('complex.requests.text'),
            placeholder: t('complex.requests.textPlaceholder'),
          }}
          onPendingChange={setHasPendingPhotos}
        />
      </SectionCard>
    </Screen>
  );
}
