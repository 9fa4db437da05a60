import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PhoneSettingsButton } from '../../components/PhoneSettingsButton';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../runtime/RuntimeContext';
import { type ClipDownload, downloadChanged } from '../../store/downloadsSlice';
import { useAppDispatch } from '../../store/hooks';

type SaveRefusal = 'denied' | 'blocked' | 'rejected';

/** The buttons of a downloaded clip, followed by `children`. */
export function ClipFileActions({
  download: { id, fileName, status },
  children,
}: PropsWithChildren<{ download: ClipDownload }>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { downloads, gallery, permissions, share } = useRuntime().platform;
  const [isSaving, setIsSaving] = useState(false);
  const [refusal, setRefusal] = useState<SaveRefusal | null>(null);

  async function findFileUri(): Promise<string | undefined> {
    const file = await downloads.findFile(fileName);
    if (!file) {
      dispatch(
        downloadChanged({ id, status: 'failed', failure: 'file_missing' }),
      );
    }
    return file?.uri;
  }

  async function shareClip(): Promise<void> {
    try {
      const uri = await findFileUri();
      if (uri) {
        await share.shareFile({ uri, fileName, mimeType: 'video/mp4' });
      }
    } catch {
      showToast('error', t('clips.shareFailed'));
    }
  }

  async function copyToGallery(): Promise<SaveRefusal | null> {
    const permission = await permissions.requestPermission('media');
    if (permission !== 'granted') {
      return permission;
    }
    const uri = await findFileUri();
    if (uri) {
      await gallery.saveVideo(uri);
      dispatch(downloadChanged({ id, status: 'saved' }));
      showToast('success', t('clips.saved'));
    }
    return null;
  }

  async function saveClip(): Promise<void> {
    setIsSaving(true);
    const result = await copyToGallery().catch(() => 'rejected' as const);
    setIsSaving(false);
    setRefusal(result);
    if (result) {
      await shareClip();
    }
  }

  return (
    <>
      {refusal && (
        <Notice tone="warning" message={t(`clips.saveRefusals.${refusal}`)} />
      )}
      <Row gap="sm">
        <Column isFlexible>
          {status === 'saved' ? (
            <Button
              label={t('clips.share')}
              variant="secondary"
              isSmall
              onPress={shareClip}
            />
          ) : (
            <Button
              label={t('clips.save')}
              variant="secondary"
              isSmall
              isLoading={isSaving}
              onPress={saveClip}
            />
          )}
        </Column>
        {status !== 'saved' && (
          <IconButton
            icon="share-variant-outline"
            label={t('clips.share')}
            onPress={shareClip}
          />
        )}
        {children}
      </Row>
      {refusal === 'blocked' && <PhoneSettingsButton />}
    </>
  );
}
