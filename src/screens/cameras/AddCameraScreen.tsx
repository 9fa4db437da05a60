import { cameraFormSchema, type CameraLabel } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import type { RootScreenProps } from '../../navigation/routes';
import { useAddCameraMutation } from '../../services/endpoints/camerasApi';
import { LabelScanner } from './LabelScanner';

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function AddCameraScreen({
  navigation,
}: RootScreenProps<'AddCamera'>): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const addCamera = useIdempotentMutation(useAddCameraMutation()[0]);
  const form = useDraftForm({
    draftKey: `addCamera/${contractId}`,
    schema: cameraFormSchema,
    defaultValues: { serial: '', name: '', verificationCode: '' },
    secretFields: ['verificationCode'],
    errorFields: { camera_already_added: 'serial' },
  });
  const submitForm = form.createSubmitHandler(async values => {
    await addCamera({ ...values, contractId });
    form.clearDraft();
    showToast('success', t('cameras.added'));
    navigation.goBack();
  });

  function applyLabel({ serial, verificationCode = '' }: CameraLabel): void {
    form.setValue('serial', serial, { shouldValidate: true });
    form.setValue('verificationCode', verificationCode, {
      shouldValidate: true,
    });
  }

  const footer = (
    <>
      <SubmitButton form={form} label={t('cameras.add')} onPress={submitForm} />
      {form.submitError?.code === 'camera_not_found' && (
        <Button
          label={t('cameras.contactSupport')}
          variant="text"
          isSmall
          onPress={() => navigation.navigate('NewTicket', { topic: 'cameras' })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('cameras.add')}
      subtitle={t('cameras.addSubtitle')}
      footer={footer}
    >
      <LabelScanner onScan={applyLabel} />
      <SectionCard>
        <TextField
          {...IDENTIFIER_INPUT_PROPS}
          control={form.control}
          name="serial"
          label={t('cameras.serial')}
          hint={t('cameras.serialHint')}
        />
        <TextField
          control={form.control}
          name="name"
          label={t('cameras.name')}
          placeholder={t('cameras.namePlaceholder')}
        />
        <TextField
          {...IDENTIFIER_INPUT_PROPS}
          control={form.control}
          name="verificationCode"
          label={t('cameras.verificationCode')}
          hint={t('cameras.verificationCodeHint')}
          onSubmitEditing={submitForm}
        />
      </SectionCard>
    </Screen>
  );
}
