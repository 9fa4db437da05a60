import { type Camera, cameraNameSchema } from '@domivo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { showToast } from '../../components/ToastHost';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useRemoveCameraMutation,
  useUpdateCameraMutation,
} from '../../services/endpoints/camerasApi';
import { CameraGate } from './CameraGate';

function CameraSettings({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCamera] = useUpdateCameraMutation();
  const [sendRemoval, removal] = useRemoveCameraMutation();
  // The list shows a new name before the server accepts it, which must not
  // replace the default and so discard the draft of a save that then fails.
  const [initialName] = useState(camera.name);
  const form = useDraftForm({
    draftKey: `camera/${camera.id}`,
    schema: cameraNameSchema,
    defaultValues: { name: initialName },
  });
  const submitForm = form.createSubmitHandler(async body => {
    await updateCamera({ camera, body }).unwrap();
    form.clearDraft();
    showToast('success', t('cameras.renamed'));
    navigation.goBack();
  });

  async function removeCamera(): Promise<void> {
    if (!(await sendRemoval(camera.id)).error) {
      form.clearDraft();
      showToast('success', t('cameras.removed'));
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <Screen
      title={t('cameras.settings')}
      footer={
        <SubmitButton
          form={form}
          label={t('common.save')}
          isDisabled={!form.hasDraft}
          onPress={submitForm}
        />
      }
    >
      <SectionCard>
        <TextField
          control={form.control}
          name="name"
          label={t('cameras.name')}
          onSubmitEditing={submitForm}
        />
        <Column>
          <DetailRow label={t('cameras.serial')} value={camera.serial} />
          <DetailRow
            label={t('cameras.recording')}
            value={t('cameras.retention', { dayCount: camera.retentionDays })}
          />
        </Column>
      </SectionCard>
      <ErrorNotice error={removal.error} />
      <ConfirmButton
        label={t('cameras.remove')}
        isLoading={removal.isLoading}
        dialog={{
          title: t('cameras.removeTitle', { name: camera.name }),
          message: t('cameras.removeMessage'),
          confirmLabel: t('cameras.removeConfirm'),
        }}
        onConfirm={removeCamera}
      />
    </Screen>
  );
}

export function CameraSettingsScreen({
  route,
}: RootScreenProps<'CameraSettings'>): ReactNode {
  return (
    <CameraGate cameraId={route.params.cameraId}>
      {camera => <CameraSettings camera={camera} />}
    </CameraGate>
  );
}
