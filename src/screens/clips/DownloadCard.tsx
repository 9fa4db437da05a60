import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/dialog/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  type ClipDownload,
  downloadChanged,
  downloadRemoved,
} from '../../store/downloadsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ClipFileActions } from './ClipFileActions';
import { useDurationLabel } from './useDurationLabel';

const STATUS_TONES: Record<ClipDownload['status'], Tone> = {
  queued: 'muted',
  ready: 'primary',
  failed: 'error',
  saved: 'success',
};

interface DownloadProps {
  download: ClipDownload;
}

function TransferProgress({ download: { id } }: DownloadProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipDownloader } = useRuntime();
  const isConnected = useAppSelector(state => state.connectivity.isConnected);
  const progress = useSyncExternalStore(clipDownloader.subscribe, () =>
    clipDownloader.getProgress(id),
  );
  const isTransferring = typeof progress === 'number';
  const label = isTransferring
    ? t('clips.statuses.downloading', { percent: progress })
    : t(`clips.statuses.${progress ?? 'queued'}`);

  return (
    <Row gap="lg">
      <Column isFlexible gap="sm">
        <AppText color="muted">
          {isConnected ? label : t('common.offline')}
        </AppText>
        <ProgressBar fraction={isTransferring ? progress / 100 : 0} />
      </Column>
      <IconButton
        icon="close"
        label={t('common.cancel')}
        onPress={() => dispatch(downloadRemoved(id))}
      />
    </Row>
  );
}

function DeleteButton({ download }: DownloadProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('clips.delete')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('clips.deleteTitle')}
        message={t('clips.deleteMessage')}
        confirmLabel={t('clips.delete')}
        onConfirm={() => dispatch(downloadRemoved(download.id))}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

function DownloadActions({ download }: DownloadProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, status, failure } = download;
  const deleteButton = <DeleteButton download={download} />;

  if (status === 'queued') {
    return <TransferProgress download={download} />;
  }
  if (status !== 'failed') {
    return (
      <ClipFileActions download={download}>{deleteButton}</ClipFileActions>
    );
  }
  return (
    <>
      {typeof failure === 'string' ? (
        <Notice tone="error" message={t(`clips.failures.${failure}`)} />
      ) : (
        <ErrorNotice error={failure} />
      )}
      <Row gap="sm">
        <Column isFlexible>
          <Button
            label={t('common.retry')}
            variant="secondary"
            isSmall
            onPress={() => dispatch(downloadChanged({ id, status: 'queued' }))}
          />
        </Column>
        {deleteButton}
      </Row>
    </>
  );
}

export function DownloadCard({ download }: DownloadProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getDurationLabel = useDurationLabel();
  const { status } = download;

  return (
    <SectionCard style={styles.card}>
      <Row>
        <IconCircle icon="movie-open-outline" tone={STATUS_TONES[status]} />
        <Column isFlexible>
          <Row gap="xs" style={styles.titleRow}>
            <AppText variant="rowTitle">{download.cameraName}</AppText>
            {status !== 'queued' && (
              <StatusChip
                label={t(`clips.statuses.${status}`)}
                tone={STATUS_TONES[status]}
              />
            )}
          </Row>
          <AppText color="muted">
            {`${formatDateTime(download.from)} · ${getDurationLabel(download.durationSeconds)}`}
          </AppText>
        </Column>
      </Row>
      <DownloadActions download={download} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.md },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
